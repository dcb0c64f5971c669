/** Has no effect: a phone has no document. */
export function useDocumentMetadata(): void {}

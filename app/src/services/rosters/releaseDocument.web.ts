/** A browser makes no copy of a picked document, only an object URL. */
export function releaseDocument(uri: string): void {
  URL.revokeObjectURL(uri);
}

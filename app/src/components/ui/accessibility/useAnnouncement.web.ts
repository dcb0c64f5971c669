/** Has no effect: a browser announces an element with the `alert` or `status` role. */
export function useAnnouncement(_message: string | undefined): void {}

/** The platform's part of making a report. */
export interface Printer {
  /** Returns a URL of the font asset `moduleId` that a printed document can load. */
  embedFont(moduleId: number): Promise<string>;
  /** Returns the temporary JPEG at `uri` as a `data:` URL, and removes it. */
  embedPicture(uri: string): Promise<string>;
  /**
   * A phone returns the URI of a temporary PDF. A browser opens its print dialog, returns
   * undefined, and keeps the document until `signal` is aborted.
   */
  printDocument(html: string, signal: AbortSignal): Promise<string | undefined>;
}

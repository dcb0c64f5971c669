export const MIME_TYPES = {
  csv: 'text/csv',
  pdf: 'application/pdf',
  zip: 'application/zip',
};

export interface ExportedFile {
  /** Any text. It is turned into a safe file name. */
  title: string;
  extension: keyof typeof MIME_TYPES;
  /**
   * On a phone, `uri` names a temporary local file, which is moved and later deleted.
   * In a browser it is an object URL or an address of the app's own origin.
   */
  content: { text: string } | { uri: string };
}

export interface FileSharing {
  /** Opens the share sheet, or starts a download. Neither reports whether the teacher cancelled. */
  shareFile(file: ExportedFile): Promise<void>;
  /** Deletes the app's own copies of everything that was shared. */
  removeCopies(): Promise<void>;
}

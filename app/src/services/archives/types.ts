import type { TransferControls } from '../media/deviceTypes';

export interface ArchiveDownload extends TransferControls {
  /** A signed URL. */
  url: string;
  /** The size of the media. The archive is streamed without a length, and is somewhat larger. */
  mediaBytes: number;
}

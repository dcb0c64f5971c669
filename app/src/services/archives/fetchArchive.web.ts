import type { ArchiveDownload } from './types';

/** Returns the URL itself, which the browser's download manager then fetches. */
export async function fetchArchive({ url }: ArchiveDownload): Promise<string> {
  return url;
}

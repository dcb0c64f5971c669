/** An element may have been given the URL and not have loaded it yet. */
const REVOCATION_DELAY_MS = 10_000;

/** The blob behind each URL, which saves copying a video through `fetch`. */
const blobsByUrl = new Map<string, Blob>();

export function createObjectUrl(blob: Blob): string {
  const url = URL.createObjectURL(blob);
  blobsByUrl.set(url, blob);
  return url;
}

export function releaseObjectUrl(url: string): void {
  if (blobsByUrl.delete(url))
    setTimeout(() => URL.revokeObjectURL(url), REVOCATION_DELAY_MS);
}

export function revokeAllObjectUrls(): void {
  for (const url of blobsByUrl.keys()) URL.revokeObjectURL(url);
  blobsByUrl.clear();
}

/** Reads a `blob:` or `data:` URI. */
export async function readBlob(uri: string): Promise<Blob> {
  return blobsByUrl.get(uri) ?? (await fetch(uri)).blob();
}

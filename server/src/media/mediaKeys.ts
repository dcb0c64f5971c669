import type { MediaStore } from './store/mediaStore';

/** Identifies the evidence that objects belong to. Both ids are validated UUIDs. */
export interface MediaOwner {
  teacherId: string;
  evidenceId: string;
}

/** Every object of one evidence record is under this prefix. */
export function getEvidencePrefix(owner: MediaOwner): string {
  return `${owner.teacherId}/${owner.evidenceId}`;
}

/** Also the evidence's `remotePath`. Different content has a different key, so no commit replaces it. */
export function getMediaKey(
  owner: MediaOwner,
  file: { sha256: string; extension: string },
): string {
  return `${getEvidencePrefix(owner)}/${file.sha256}.${file.extension}`;
}

export function getThumbnailKey(owner: MediaOwner, extension: string): string {
  return `${getEvidencePrefix(owner)}/thumbnail.${extension}`;
}

export function isThumbnailKey(owner: MediaOwner, key: string): boolean {
  return key.startsWith(getThumbnailKey(owner, ''));
}

export async function findThumbnailKey(
  store: MediaStore,
  owner: MediaOwner,
): Promise<string | undefined> {
  const objects = await store.listObjects(getEvidencePrefix(owner));
  return objects.find(object => isThumbnailKey(owner, object.key))?.key;
}

export function getPartsPrefix(owner: MediaOwner): string {
  return `${getEvidencePrefix(owner)}/parts`;
}

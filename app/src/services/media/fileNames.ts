import type { MediaKind } from '@noticebook/domain';

/** `unprocessed` is a photo as the camera wrote it, with its metadata. It is never uploaded. */
export type FileRole = MediaKind | 'unprocessed' | 'thumbnail';

const FILE_NAME_PATTERN =
  /^([^.]+)\.(photo|video|audio|unprocessed|thumbnail)(?:\.|$)/;
const EXTENSION_PATTERN = /^file:.*(\.\w{2,4})$/;

/**
 * The name alone identifies a file's evidence and kind, so a file outlives the loss of its marker.
 * A recording keeps the extension of `sourceUri`, from which iOS infers its format.
 */
export function buildFileName(
  evidenceId: string,
  role: FileRole,
  sourceUri = '',
): string {
  const isRecording = role === 'video' || role === 'audio';
  const extension = isRecording
    ? (EXTENSION_PATTERN.exec(sourceUri)?.[1] ?? '')
    : '.jpg';
  return `${evidenceId}.${role}${extension}`;
}

export function parseFileName(
  name: string,
): { evidenceId: string; role: FileRole } | undefined {
  const [, evidenceId, role] = FILE_NAME_PATTERN.exec(name) ?? [];
  return evidenceId ? { evidenceId, role: role as FileRole } : undefined;
}

import { parse as parseExif } from 'exifr/dist/lite.esm.js';
import { createObjectUrl, releaseObjectUrl } from '../media/browser/objectUrls';
import type { BytePatch, FilePicker, PickedFile } from './types';

function readVideoDurationSec(uri: string): Promise<number> {
  return new Promise(resolve => {
    const video = document.createElement('video');
    video.onloadedmetadata = () => resolve(video.duration);
    video.onerror = () => resolve(NaN);
    video.preload = 'metadata';
    video.src = uri;
  });
}

/** A slice refers to the file on disk, so only the patches are held in memory. */
function patchBlob(blob: Blob, patches: BytePatch[]): Blob {
  const parts: BlobPart[] = [];
  let position = 0;
  for (const { offset, bytes } of patches) {
    parts.push(blob.slice(position, offset), bytes);
    position = offset + bytes.length;
  }
  return new Blob([...parts, blob.slice(position)], { type: blob.type });
}

function getKind({ type }: File): PickedFile['kind'] {
  if (type.startsWith('image/')) return 'photo';
  return type.startsWith('video/') ? 'video' : undefined;
}

function adaptFile(file: File): PickedFile {
  const uri = createObjectUrl(file);
  return {
    name: file.name,
    kind: getKind(file),
    uri,
    sizeBytes: file.size,
    modifiedAt: new Date(file.lastModified),
    async readExifTags() {
      // The parser rejects formats other than JPEG, HEIC and AVIF.
      const tags = await parseExif(file, {
        reviveValues: false,
        gps: false,
      }).catch(() => undefined);
      return tags ?? {};
    },
    readDurationSec: () => readVideoDurationSec(uri),
    readBytes: async ({ start, end }) =>
      new Uint8Array(await file.slice(start, end).arrayBuffer()),
    applyPatches: async patches => createObjectUrl(patchBlob(file, patches)),
  };
}

/** In a browser, expo-image-picker reads no EXIF and rejects a whole selection over one file of another type. */
export const filePicker: FilePicker = {
  pickFiles() {
    const input = document.createElement('input');
    input.type = 'file';
    input.accept = 'image/*,video/*';
    input.multiple = true;
    input.hidden = true;
    // Safari sends no events to a detached input.
    document.body.append(input);
    return new Promise(resolve => {
      function resolveFiles(): void {
        input.remove();
        resolve(Array.from(input.files ?? [], adaptFile));
      }
      input.addEventListener('change', resolveFiles);
      input.addEventListener('cancel', resolveFiles);
      input.click();
    });
  },

  releaseFiles(files) {
    for (const { uri } of files) releaseObjectUrl(uri);
  },
};

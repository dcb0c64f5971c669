import { createFileName } from '@noticebook/domain/signIn';
import { MIME_TYPES, type FileSharing } from './types';

/** Safari reads an object URL only after the teacher has allowed the download. */
const OBJECT_URL_LIFETIME_MS = 60_000;

const objectUrls = new Set<string>();

function revokeObjectUrl(url: string): void {
  URL.revokeObjectURL(url);
  objectUrls.delete(url);
}

function createTextUrl(text: string, type: string): string {
  const url = URL.createObjectURL(new Blob([text], { type }));
  objectUrls.add(url);
  setTimeout(() => revokeObjectUrl(url), OBJECT_URL_LIFETIME_MS);
  return url;
}

export const fileSharing: FileSharing = {
  async shareFile({ title, extension, content }) {
    const link = document.createElement('a');
    link.download = createFileName(title, extension);
    link.href =
      'text' in content
        ? createTextUrl(content.text, MIME_TYPES[extension])
        : content.uri;
    link.click();
  },
  async removeCopies() {
    objectUrls.forEach(revokeObjectUrl);
  },
};

import { Asset } from 'expo-asset';
import { readBlob, releaseObjectUrl } from '../media/browser/objectUrls';
import type { Printer } from './types';

function readDataUrl(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () =>
      reject(
        new Error(`FileReader could not read a blob of ${blob.size} bytes`, {
          cause: reader.error,
        }),
      );
    reader.readAsDataURL(blob);
  });
}

/** A `srcdoc` frame inherits the page's content security policy. Some browsers print nothing for `display: none`. */
function createFrame(html: string): HTMLIFrameElement {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  frame.ariaHidden = 'true';
  frame.tabIndex = -1;
  frame.srcdoc = html;
  return frame;
}

export const printer: Printer = {
  embedFont: async moduleId => Asset.fromModule(moduleId).uri,

  async embedPicture(uri) {
    const blob = await readBlob(uri);
    releaseObjectUrl(uri);
    return readDataUrl(blob);
  },

  // Phone browsers fire `afterprint` while their dialog still needs the document, so it does not remove the frame.
  async printDocument(html, signal) {
    const frame = createFrame(html);
    signal.addEventListener('abort', () => frame.remove());
    await new Promise(resolve => {
      frame.onload = resolve;
      document.body.append(frame);
    });
    const fontLoads: Promise<FontFace>[] = [];
    frame.contentDocument?.fonts.forEach(font => fontLoads.push(font.load()));
    await Promise.allSettled(fontLoads);
    frame.contentWindow?.print();
    return undefined;
  },
};

import { createTestMedia } from '../support/device/testMedia';
import { buildMultipartEnvelope } from '../support/httpTransfers';
import { padBytes } from '../support/mediaSamples';

const JPEG_HEADER = Buffer.from('ffd8ffe0', 'hex');
const MAX_THUMBNAIL_EDGE = 480;

export function createJpegBytes(sizeBytes = 100) {
  return padBytes(JPEG_HEADER, sizeBytes);
}

/** In-memory files whose uploads join the phone's other requests. Resizing a photo only copies it. */
export function createPhoneMedia(phone) {
  const media = createTestMedia();

  async function writeImage(bytes) {
    if (phone.isStorageFull) throw new Error('The disk is full');
    return media.writeTemporaryFile(bytes);
  }

  media.images = {
    renderPhoto: async (uri, { maxEdge }) =>
      writeImage(
        maxEdge > MAX_THUMBNAIL_EDGE ? media.readFile(uri) : createJpegBytes(),
      ),
    renderVideoPoster: () => writeImage(createJpegBytes()),
  };
  media.transfers = {
    async uploadFile({ url, uri, range, fieldName, headers, signal }) {
      const { contentType, opening, closing } =
        buildMultipartEnvelope(fieldName);
      const content = media
        .readFile(uri)
        .subarray(range?.offset, range && range.offset + range.length);
      const { pathname, search } = new URL(url);
      const { status, body } = await phone.enqueueRequest({
        method: 'POST',
        path: pathname + search,
        headers: { ...headers, 'content-type': contentType },
        body: Buffer.concat([
          Buffer.from(opening),
          content,
          Buffer.from(closing),
        ]),
        signal,
      });
      return { status, body: body.toString() };
    },
  };
  return media;
}

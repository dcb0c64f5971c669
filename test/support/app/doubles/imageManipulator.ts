import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import { File, fileSystemState, Paths } from './fileSystem';

export const SaveFormat = { JPEG: 'jpeg' };

/** A file is decoded upright. Any other source is a native image, of which only the size is known. */
function decodeSource(source) {
  if (typeof source !== 'string') {
    const { width, height } = source;
    return sharp({
      create: { width, height, channels: 3, background: 'gray' },
    });
  }
  const file = fileSystemState.files.get(source);
  if (!file) throw new Error(`Could not load the image: ${source}`);
  return sharp(file.bytes).autoOrient();
}

function createImageRef({ data, info: { width, height, channels } }) {
  return {
    width,
    height,
    /** Encodes the pixels only. On a full disk, Android leaves a truncated file and reports no error. */
    async saveAsync({ compress = 1 } = {}) {
      const bytes = await sharp(data, { raw: { width, height, channels } })
        .jpeg({ quality: Math.round(compress * 100) })
        .toBuffer();
      const file = new File(
        Paths.cache,
        'ImageManipulator',
        `${randomUUID()}.jpg`,
      );
      file.create({ intermediates: true });
      file.write(bytes);
      return { uri: file.uri, width, height };
    },
    release() {},
  };
}

export const ImageManipulator = {
  manipulate(source) {
    let targetSize = {};
    return {
      /** Enlarges as readily as it shrinks. */
      resize(size) {
        targetSize = size;
        return this;
      },
      async renderAsync() {
        const image = decodeSource(source).resize(targetSize);
        return createImageRef(
          await image.raw().toBuffer({ resolveWithObject: true }),
        );
      },
      release() {},
    };
  },
};

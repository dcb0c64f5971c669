import { createHash, randomBytes } from 'node:crypto';
import sharp from 'sharp';

export const MEGABYTE = 1024 * 1024;

export function hashBytes(bytes: Uint8Array) {
  return createHash('sha256').update(bytes).digest('hex');
}

/** `header` followed by random bytes. The server detects a format from the header alone. */
export function padBytes(header: Buffer, sizeBytes: number) {
  return Buffer.concat([header, randomBytes(sizeBytes - header.length)]);
}

/** An ISO base media file, such as MP4, with the four-character major `brand`. */
export function createIsoMediaBytes(brand: string, sizeBytes = 20_000) {
  return padBytes(
    Buffer.from(`\0\0\0\x14ftyp${brand}\0\0\0\0${brand}`, 'latin1'),
    sizeBytes,
  );
}

export function createVideoBytes(sizeBytes?: number) {
  return createIsoMediaBytes('mp42', sizeBytes);
}

export function createAudioBytes(sizeBytes?: number) {
  return createIsoMediaBytes('M4A ', sizeBytes);
}

/** A JPEG as a camera writes it, with the camera's name and a GPS position. */
export function createPhotoBytes({
  width = 400,
  height = 200,
  orientation = 1,
} = {}) {
  return sharp({
    create: { width, height, channels: 3, background: '#0b5fff' },
  })
    .withMetadata({ orientation })
    .withExifMerge({
      IFD0: { Make: 'Example Camera' },
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' },
    })
    .jpeg()
    .toBuffer();
}

export async function describeImage(bytes: Uint8Array) {
  const { width, height, exif } = await sharp(bytes).metadata();
  return { width, height, hasExif: exif !== undefined };
}

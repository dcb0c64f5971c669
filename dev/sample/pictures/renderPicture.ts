import sharp from 'sharp';
import { SVG_DEFINITIONS, VIEW_BOX } from './drawing';

const THUMBNAIL_WIDTH = 400;

function createJpegBlob(content: Buffer): Blob {
  return new Blob([new Uint8Array(content)], { type: 'image/jpeg' });
}

/** Rasterises SVG markup into the two JPEG files of a photo upload. */
export async function renderPicture(
  markup: string,
): Promise<{ file: Blob; thumbnail: Blob }> {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1000" height="750" viewBox="${VIEW_BOX}">${SVG_DEFINITIONS}${markup}</svg>`;
  const photo = await sharp(Buffer.from(svg)).jpeg().toBuffer();
  const thumbnail = await sharp(photo).resize(THUMBNAIL_WIDTH).toBuffer();
  return { file: createJpegBlob(photo), thumbnail: createJpegBlob(thumbnail) };
}

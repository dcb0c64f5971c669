// Writes Brotli and gzip copies of the scripts and fonts of the web export in the directory that the first argument names.
import { readdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, gzip } from 'node:zlib';

/** Only names with a content hash, so that a copy cannot become stale. */
const COMPRESSED_FILE_PATTERN = /[0-9a-f]{32}\.(js|ttf)$/;
const COMPRESSORS = { br: promisify(brotliCompress), gz: promisify(gzip) };

const exportDirectory = process.argv[2];

async function compressFile(relativePath) {
  const filePath = path.join(exportDirectory, relativePath);
  const bytes = await readFile(filePath);
  for (const [extension, compress] of Object.entries(COMPRESSORS))
    await writeFile(`${filePath}.${extension}`, await compress(bytes));
}

const relativePaths = await readdir(exportDirectory, { recursive: true });
await Promise.all(
  relativePaths
    .filter(relativePath => COMPRESSED_FILE_PATTERN.test(relativePath))
    .map(compressFile),
);

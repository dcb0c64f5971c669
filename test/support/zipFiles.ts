import { unzipSync } from 'fflate';
import mapValues from 'lodash/mapValues.js';

/** Maps each entry's name to its bytes. */
export function readZip(bytes: Uint8Array) {
  return mapValues(unzipSync(new Uint8Array(bytes)), content =>
    Buffer.from(content),
  );
}

/** Every entry's name and content as one text, to search for a value that must be absent. */
export function joinZipText(files) {
  return Object.entries(files).flat().join('\n');
}

import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

// Relative to the repository root, because Jest, which loads this file too, has no import.meta.
const SAMPLES_DIRECTORY = path.resolve('test/formats/samples');

export const SAMPLE_NAMES = readdirSync(SAMPLES_DIRECTORY).filter(
  name => !name.startsWith('.'),
);

export function getSamplePath(sampleName, fileName) {
  return path.join(SAMPLES_DIRECTORY, sampleName, fileName);
}

export function readSampleJson(sampleName, fileName) {
  return JSON.parse(readFileSync(getSamplePath(sampleName, fileName), 'utf8'));
}

/** Repeats the encoding in a scope on purpose: if the app's changes, it no longer finds its data. */
function encodeServerUrl(serverUrl) {
  return serverUrl.replaceAll(':', '_3a').replaceAll('/', '_2f');
}

/** Returns the sample's `{scope, keychain, values, unsentFiles}`, with `serverUrl` as its server's address. */
export function readDeviceSample(sampleName, serverUrl) {
  const sample = readSampleJson(sampleName, 'device.json');
  const sampleUrl = JSON.parse(sample.values.account).serverUrl;
  const { unsentFiles, ...storedValues } = JSON.parse(
    JSON.stringify(sample)
      .replaceAll(sampleUrl, serverUrl)
      .replaceAll(encodeServerUrl(sampleUrl), encodeServerUrl(serverUrl)),
  );
  return {
    ...storedValues,
    unsentFiles: Object.entries(unsentFiles).map(([name, base64]) => ({
      name,
      bytes: Buffer.from(base64, 'base64'),
    })),
  };
}

import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createUploadedEvidence } from '../support/mediaApi';
import {
  createIsoMediaBytes,
  createPhotoBytes,
  padBytes,
} from '../support/mediaSamples';
import { setUpMediaFixture } from './mediaFixture';

const fixture = setUpMediaFixture();
const jpeg = await createPhotoBytes();
const longXmp = `<x:xmpmeta xmlns:x="adobe:ns:meta/">${padBytes(jpeg, 20_000).toString('hex')}</x:xmpmeta>`;

function createBytes(header: string) {
  return padBytes(Buffer.from(header, 'latin1'), 100_000);
}

const webm = createBytes(
  '\x1a\x45\xdf\xa3\x8b\x42\x86\x81\x01\x42\x82\x84webm',
);
const matroska = createBytes(
  '\x1a\x45\xdf\xa3\x8f\x42\x86\x81\x01\x42\x82\x88matroska',
);

test.each([
  ['a JPEG', 'photo', 'image/jpeg', jpeg],
  ['a PNG', 'photo', 'image/png', await sharp(jpeg).png().toBuffer()],
  [
    'a PNG with long metadata',
    'photo',
    'image/png',
    await sharp(jpeg).withXmp(longXmp).png().toBuffer(),
  ],
  ['a WebP image', 'photo', 'image/webp', await sharp(jpeg).webp().toBuffer()],
  ['a HEIC image', 'photo', 'image/heic', createIsoMediaBytes('heic')],
  ['an iOS recording', 'video', 'video/quicktime', createIsoMediaBytes('qt  ')],
  ['an Android recording', 'video', 'video/mp4', createIsoMediaBytes('mp42')],
  ['a Safari recording', 'video', 'video/mp4', createIsoMediaBytes('iso5')],
  ['a WebM recording', 'video', 'video/webm', webm],
  ['a Matroska recording', 'video', 'video/x-matroska', matroska],
  ['an iOS recording', 'audio', 'audio/mp4', createIsoMediaBytes('M4A ')],
  ['an Android recording', 'audio', 'audio/mp4', createIsoMediaBytes('mp42')],
  ['a Chromium recording', 'audio', 'audio/webm', webm],
  [
    'a Firefox recording',
    'audio',
    'audio/ogg',
    createBytes(`OggS${'\0'.repeat(24)}OpusHead`),
  ],
  ['a WAV file', 'audio', 'audio/wav', createBytes('RIFF\0\0\0\0WAVEfmt ')],
  [
    'an MP3 with cover art',
    'audio',
    'audio/mpeg',
    createBytes('ID3\x03\0\0\0\x02\0\0'),
  ],
])(
  '%s is accepted as %s and served as %s',
  async (_name, kind, contentType, file) => {
    const { id } = await createUploadedEvidence(fixture.client, kind, { file });
    const response = await fixture.client.fetch(`/evidence/${id}/media`, {
      method: 'HEAD',
    });
    expect(response.headers.get('content-type')).toBe(contentType);
  },
);

test("the client's file name and content type are ignored", async () => {
  const id = await fixture.createEvidenceId('photo');
  const form = new FormData();
  form.append('file', new Blob([jpeg], { type: 'text/html' }), '../page.html');
  await fixture.client.fetch(`/evidence/${id}/upload`, {
    method: 'POST',
    body: form,
  });
  expect(await fixture.listStoredFiles()).toEqual([
    expect.stringMatching(/\/[0-9a-f]{64}\.jpg$/),
  ]);
});

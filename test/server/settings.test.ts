import path from 'node:path';
import { parseSettings } from '@noticebook/server';
import { expect, test } from 'vitest';

const DATABASE_URL = 'postgresql://localhost/noticebook';

test('only DATABASE_URL is required, and the defaults are safe', () => {
  expect(parseSettings({ DATABASE_URL })).toEqual({
    databaseUrl: DATABASE_URL,
    host: '127.0.0.1',
    port: 3000,
    publicUrl: 'http://127.0.0.1:3000',
    mediaDirectory: path.resolve('media'),
    s3: null,
    trustProxy: false,
    mail: null,
    sentryOrigin: null,
    logLevel: 'info',
  });
});

test('an empty variable is unset', () => {
  expect(parseSettings({ DATABASE_URL, PORT: '', TRUST_PROXY: '' })).toEqual(
    parseSettings({ DATABASE_URL }),
  );
});

test('PUBLIC_URL loses its trailing slash', () => {
  expect(
    parseSettings({ DATABASE_URL, PUBLIC_URL: 'https://school.example/' })
      .publicUrl,
  ).toBe('https://school.example');
});

test('TRUST_PROXY is a list of addresses and ranges', () => {
  expect(
    parseSettings({ DATABASE_URL, TRUST_PROXY: '::1, 10.0.0.0/8' }).trustProxy,
  ).toEqual(['::1', '10.0.0.0/8']);
});

test('a missing DATABASE_URL is named', () => {
  expect(() => parseSettings({})).toThrow(
    /^DATABASE_URL is not set: expected .+$/,
  );
});

const S3_VARIABLES = {
  S3_URL: 'https://s3.school.example:9000/school/noticebook/',
  S3_ACCESS_KEY_ID: 'key',
  S3_SECRET_ACCESS_KEY: 'secret',
};

test('S3_URL names an endpoint, a bucket and a key prefix', () => {
  expect(parseSettings({ DATABASE_URL, ...S3_VARIABLES }).s3).toMatchObject({
    endpoint: 'https://s3.school.example:9000',
    bucket: 'school',
    keyPrefix: 'noticebook/',
  });
});

test.each(Object.keys(S3_VARIABLES))('an object store requires %s', name => {
  expect(() =>
    parseSettings({ DATABASE_URL, ...S3_VARIABLES, [name]: '' }),
  ).toThrow(new RegExp(`^${name} is not set`));
});

test('SMTP_URL requires MAIL_FROM', () => {
  expect(() =>
    parseSettings({ DATABASE_URL, SMTP_URL: 'smtp://localhost' }),
  ).toThrow(/^MAIL_FROM is not set/);
});

test('SMTP_URL requires PUBLIC_URL when HOST is a wildcard', () => {
  expect(() =>
    parseSettings({
      DATABASE_URL,
      HOST: '0.0.0.0',
      SMTP_URL: 'smtp://localhost',
      MAIL_FROM: 'Noticebook <noticebook@school.example>',
    }),
  ).toThrow(/^PUBLIC_URL is not set/);
});

test.each([
  ['DATABASE_URL', 'mysql://user:secret@localhost/noticebook'],
  ['HOST', 'http://localhost'],
  ['PORT', 'eighty'],
  ['PORT', '65536'],
  ['PUBLIC_URL', 'school.example'],
  ['PUBLIC_URL', 'https://school.example/noticebook'],
  ['S3_URL', 'https://s3.school.example'],
  ['S3_URL', 's3://noticebook'],
  ['S3_URL', 'https://key:secret@s3.school.example/noticebook'],
  ['SMTP_URL', 'mail.school.example:587'],
  ['MAIL_FROM', 'Noticebook'],
  ['NOTICEBOOK_SENTRY_DSN', 'key'],
  ['TRUST_PROXY', 'true'],
  ['LOG_LEVEL', 'verbose'],
])('%s=%s is refused in one line that names the variable', (name, value) => {
  expect(() => parseSettings({ DATABASE_URL, [name]: value })).toThrow(
    new RegExp(`^${name} is invalid: expected .+$`),
  );
});

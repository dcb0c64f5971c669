import { existsSync, readFileSync } from 'node:fs';
import { isIPv6 } from 'node:net';
import path from 'node:path';
import { parseEnv } from 'node:util';
import pickBy from 'lodash/pickBy.js';
import { z } from 'zod';
import { OperatorError } from './operatorError';

const LOG_LEVELS = ['silent', 'error', 'warn', 'info'] as const;
const WILDCARD_HOSTS = ['0.0.0.0', '::'];
const REQUIRED_S3_NAMES = [
  'S3_URL',
  'S3_ACCESS_KEY_ID',
  'S3_SECRET_ACCESS_KEY',
] as const;
/** A bucket, optionally followed by a key prefix. */
const BUCKET_PATH = /^(\/[\w.-]+)+\/?$/;

export type Environment = Record<string, string | undefined>;

export interface MailSettings {
  smtpUrl: string;
  from: string;
}

export interface S3Settings {
  endpoint: string;
  bucket: string;
  /** Empty, or ends in a slash. */
  keyPrefix: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

export interface Settings {
  databaseUrl: string;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  /** An absolute path. With `s3`, it holds only uploads that are being received. */
  mediaDirectory: string;
  /** Null when media is kept in `mediaDirectory`. */
  s3: S3Settings | null;
  /** The addresses and ranges whose `X-Forwarded-*` headers are trusted. */
  trustProxy: string[] | false;
  /** Null when the server sends no mail. */
  mail: MailSettings | null;
  /** Where the browser app may send crash reports. */
  sentryOrigin: string | null;
  logLevel: (typeof LOG_LEVELS)[number];
}

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.literal('loopback'),
]);

const environmentSchema = z.object({
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//)
    .describe(
      'a PostgreSQL address such as postgresql://user:password@localhost/noticebook',
    ),
  HOST: z
    .union([z.ipv6(), z.hostname()])
    .default('127.0.0.1')
    .describe('an IP address or a host name'),
  PORT: z.coerce
    .number()
    .int()
    .min(0)
    .max(65_535)
    .default(3000)
    .describe('an integer from 0 to 65535'),
  PUBLIC_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url))
    .refine(url => url.href === `${url.origin}/`)
    .optional()
    .describe(
      'an http or https address without a path, such as https://noticebook.school.example',
    ),
  MEDIA_DIR: z.string().default('media').describe('a directory path'),
  S3_URL: z
    .url({ protocol: /^https?$/ })
    .transform(url => new URL(url))
    .refine(
      url =>
        url.href === url.origin + url.pathname &&
        BUCKET_PATH.test(url.pathname),
    )
    .optional()
    .describe(
      "an object store's address and bucket, such as https://s3.school.example/noticebook",
    ),
  S3_REGION: z
    .string()
    .regex(/^[a-z\d-]+$/i)
    .default('us-east-1')
    .describe('a region name such as us-east-1'),
  S3_ACCESS_KEY_ID: z
    .string()
    .optional()
    .describe("the object store's access key"),
  S3_SECRET_ACCESS_KEY: z
    .string()
    .optional()
    .describe("the object store's secret key"),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, hostname: /./ })
    .optional()
    .describe(
      'a mail server address such as smtps://user:password@mail.school.example',
    ),
  MAIL_FROM: z
    .string()
    .trim()
    .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>)$/)
    .optional()
    .describe('a sender such as Noticebook <noticebook@school.example>'),
  NOTICEBOOK_SENTRY_DSN: z
    .url({ protocol: /^https?$/ })
    .optional()
    .describe('a Sentry DSN such as https://key@sentry.school.example/1'),
  TRUST_PROXY: z
    .union([
      z.literal('false').transform(() => false as const),
      z
        .string()
        .transform(list => list.split(',').map(address => address.trim()))
        .pipe(z.array(proxyAddressSchema)),
    ])
    .default(false)
    .describe("the proxy's IP addresses or CIDR ranges, separated by commas"),
  LOG_LEVEL: z
    .enum(LOG_LEVELS)
    .default('info')
    .describe(`one of ${LOG_LEVELS.join(', ')}`),
});

function getMailSettings(
  variables: z.output<typeof environmentSchema>,
): MailSettings | null {
  const { SMTP_URL: smtpUrl, MAIL_FROM: from } = variables;
  if (!smtpUrl) return null;
  if (!from)
    throw new OperatorError(
      `MAIL_FROM is not set: SMTP_URL requires ${environmentSchema.shape.MAIL_FROM.description}`,
    );
  if (!variables.PUBLIC_URL && WILDCARD_HOSTS.includes(variables.HOST))
    throw new OperatorError(
      `PUBLIC_URL is not set: links in mail cannot point to HOST ${variables.HOST}`,
    );
  return { smtpUrl, from };
}

function getS3Settings(
  variables: z.output<typeof environmentSchema>,
): S3Settings | null {
  const {
    S3_URL: url,
    S3_REGION: region,
    S3_ACCESS_KEY_ID: accessKeyId,
    S3_SECRET_ACCESS_KEY: secretAccessKey,
  } = variables;
  if (!url && !accessKeyId && !secretAccessKey) return null;
  if (!url || !accessKeyId || !secretAccessKey) {
    const missingName = REQUIRED_S3_NAMES.find(name => !variables[name]);
    throw new OperatorError(
      `${missingName} is not set: an object store requires ${REQUIRED_S3_NAMES.join(', ')}`,
    );
  }
  const [bucket = '', ...prefixSegments] = url.pathname
    .split('/')
    .filter(Boolean);
  const keyPrefix = prefixSegments.map(segment => `${segment}/`).join('');
  return {
    endpoint: url.origin,
    bucket,
    keyPrefix,
    region,
    accessKeyId,
    secretAccessKey,
  };
}

/** The process environment over the `.env` file of the working directory. */
export function loadEnvironment(): Environment {
  const fileVariables = existsSync('.env')
    ? parseEnv(readFileSync('.env', 'utf8').trim())
    : {};
  return { ...fileVariables, ...process.env };
}

/** Treats an empty variable as unset. The error names the variable but not its value, which may hold a password. */
export function parseSettings(environment: Environment): Settings {
  const result = environmentSchema.safeParse(pickBy(environment));
  if (!result.success) {
    const invalidNames = result.error.issues.map(issue => issue.path[0]);
    const problems = Object.entries(environmentSchema.shape)
      .filter(([name]) => invalidNames.includes(name))
      .map(
        ([name, schema]) =>
          `${name} is ${environment[name] ? 'invalid' : 'not set'}: expected ${schema.description}`,
      );
    throw new OperatorError(problems.join('; '));
  }
  const {
    HOST: host,
    PORT: port,
    NOTICEBOOK_SENTRY_DSN: sentryDsn,
    ...variables
  } = result.data;
  return {
    databaseUrl: variables.DATABASE_URL,
    host,
    port,
    publicUrl:
      variables.PUBLIC_URL?.origin ??
      `http://${isIPv6(host) ? `[${host}]` : host}:${port}`,
    mediaDirectory: path.resolve(variables.MEDIA_DIR),
    s3: getS3Settings(result.data),
    trustProxy: variables.TRUST_PROXY,
    mail: getMailSettings(result.data),
    sentryOrigin: sentryDsn ? new URL(sentryDsn).origin : null,
    logLevel: variables.LOG_LEVEL,
  };
}

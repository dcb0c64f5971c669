import { isLoopbackHost } from '@noticebook/domain/signIn';
import { z } from 'zod';

export type ServerAddress =
  | { url: string; problem?: undefined }
  | { url?: undefined; problem: 'invalid' | 'insecure' };

const SCHEME_PATTERN = /^[a-z]+:\//;

const serverUrlSchema = z
  .url({ protocol: /^https?$/ })
  .transform(text => new URL(text))
  // An e-mail address would otherwise parse as a user name and a host.
  .refine(url => url.username === '' && url.password === '');

/** Reduces a typed or pasted address to its origin, which must use HTTPS unless it is loopback. */
export function parseServerAddress(text: string): ServerAddress {
  const address = text.replace(/[\s\p{Cf}]/gu, '').toLowerCase();
  const hasScheme = SCHEME_PATTERN.test(address);
  const url = serverUrlSchema.safeParse(
    hasScheme ? address : `https://${address}`,
  ).data;
  if (!url) return { problem: 'invalid' };
  if (isLoopbackHost(url.hostname))
    return { url: hasScheme ? url.origin : `http://${url.host}` };
  return url.protocol === 'https:'
    ? { url: url.origin }
    : { problem: 'insecure' };
}

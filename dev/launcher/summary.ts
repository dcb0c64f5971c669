import { renderUnicodeCompact } from 'uqr';
import { EMPTY_TEACHER, SAMPLE_TEACHER } from '../testLogins';
import { LOOPBACK_ADDRESS, type DevOptions } from './options';

export function formatSummary({
  isLan,
  publicAddress,
  ports,
  apiUrl,
  appUrl,
}: DevOptions): string {
  const phoneUrl = `exp://${publicAddress}:${ports.app}`;
  const phoneHint = isLan
    ? `${phoneUrl} in Expo Go (gallery: ${phoneUrl}/--/gallery)`
    : 'npm run dev -- --lan';
  const qrCode = isLan
    ? `\n${renderUnicodeCompact(phoneUrl, { border: 2 })}\n`
    : '';
  return `${qrCode}
Noticebook is ready.

  App            ${appUrl}
  Gallery        ${appUrl}/gallery
  Mail           http://${LOOPBACK_ADDRESS}:${ports.inbox}
  API            ${apiUrl}
  Phone          ${phoneHint}

Test logins (e-mail / password):

  Sample school  ${SAMPLE_TEACHER.email} / ${SAMPLE_TEACHER.password}
  New teacher    ${EMPTY_TEACHER.email} / ${EMPTY_TEACHER.password}

Ctrl-C stops everything.
`;
}

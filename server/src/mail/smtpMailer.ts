import { isLoopbackHost } from '@noticebook/domain';
import { createTransport } from 'nodemailer';
import type { MailSettings } from '../settings';
import type { Mailer } from './mailer';

/** nodemailer's defaults reach 10 minutes, for which a shutdown would wait. */
const TIMEOUT_MS = 20_000;

/** Adds our default nodemailer options to `smtpUrl`, unless its query sets them. */
export function buildTransportUrl(smtpUrl: string): string {
  const url = new URL(smtpUrl);
  const defaultOptions = {
    // A sign-in mail is a credential.
    requireTLS: !isLoopbackHost(url.hostname),
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  };
  for (const [name, value] of Object.entries(defaultOptions)) {
    if (!url.searchParams.has(name)) url.searchParams.set(name, String(value));
  }
  return url.href;
}

export function createSmtpMailer({ smtpUrl, from }: MailSettings): Mailer {
  const transport = createTransport(buildTransportUrl(smtpUrl));
  return {
    async send(message) {
      await transport.sendMail({
        ...message,
        from,
        // Suppresses out-of-office replies, which may quote the mail.
        headers: { 'Auto-Submitted': 'auto-generated' },
      });
    },
  };
}

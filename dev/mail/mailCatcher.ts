import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { fastify } from 'fastify';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { renderInboxPage } from './inboxPage';
import type { CaughtMessage } from './message';

const HOST = '127.0.0.1';
const DELIVERY_TIMEOUT_MS = 15_000;

export interface MailCatcher {
  /** The value for the server's `SMTP_URL`. */
  smtpUrl: string;
  /** Serves the inbox page at `/` and its JSON at `/messages`, newest first. */
  inboxUrl: string;
  /** Every message received, oldest first. */
  messages: CaughtMessage[];
  /** Resolves with the oldest message to `recipient` that no earlier call returned. */
  waitForMessage(recipient: string): Promise<CaughtMessage>;
  close(): Promise<void>;
}

/** Starts a loopback SMTP server that keeps mail in memory. Ports default to ephemeral ones. */
export async function startMailCatcher({
  smtpPort = 0,
  inboxPort = 0,
} = {}): Promise<MailCatcher> {
  const messages: CaughtMessage[] = [];
  const returnedMessages = new Set<CaughtMessage>();
  const events = new EventEmitter();

  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData(stream, session, callback) {
      simpleParser(stream).then(mail => {
        messages.push({
          from: mail.from?.text ?? '',
          to: session.envelope.rcptTo.map(recipient => recipient.address),
          subject: mail.subject ?? '',
          text: mail.text ?? '',
          html: mail.html || null,
          receivedAt: new Date().toISOString(),
        });
        events.emit('message');
        callback();
      }, callback);
    },
  });
  smtpServer.on('error', error =>
    console.error(`Mail catcher: ${error.message}`),
  );
  const smtpListener = smtpServer.listen(smtpPort, HOST);
  await once(smtpListener, 'listening');

  const inboxServer = fastify({ forceCloseConnections: true });
  inboxServer.get('/messages', () => messages.toReversed());
  inboxServer.get('/', (_request, reply) =>
    reply
      .type('text/html; charset=utf-8')
      .send(renderInboxPage(messages.toReversed())),
  );

  return {
    smtpUrl: `smtp://${HOST}:${(smtpListener.address() as AddressInfo).port}`,
    inboxUrl: await inboxServer.listen({ host: HOST, port: inboxPort }),
    messages,
    async waitForMessage(recipient) {
      const signal = AbortSignal.timeout(DELIVERY_TIMEOUT_MS);
      for (;;) {
        const message = messages.find(
          candidate =>
            candidate.to.includes(recipient) &&
            !returnedMessages.has(candidate),
        );
        if (message) {
          returnedMessages.add(message);
          return message;
        }
        await once(events, 'message', { signal }).catch(() => {
          throw new Error(
            `No message to ${recipient} arrived within ${DELIVERY_TIMEOUT_MS} ms`,
          );
        });
      }
    },
    async close() {
      await inboxServer.close();
      await new Promise<void>(resolve => smtpServer.close(resolve));
    },
  };
}

import { probePort } from '../../dev/launcher/ports';
import { startMailCatcher } from '../../dev/mail/mailCatcher';
import { startTestServer } from './server';

/** A test server whose mail goes to `mail`, with links that lead back to the server. */
export async function startServerWithMail({
  environment,
  ...serverOptions
} = {}) {
  const mail = await startMailCatcher();
  const server = await startTestServer({
    ...serverOptions,
    environment: {
      PORT: String(await probePort(0)),
      SMTP_URL: mail.smtpUrl,
      MAIL_FROM: 'noticebook@school.example',
      ...environment,
    },
  }).catch(async error => {
    await mail.close();
    throw error;
  });
  return {
    ...server,
    mail,
    async stop() {
      await server.stop();
      await mail.close();
    },
  };
}

import { emailSchema, parseInput } from '@noticebook/domain';
import type { Command } from 'commander';
import { z } from 'zod';
import { recordAuditEvent } from '../database/auditLog';
import { createSmtpMailer } from '../mail/smtpMailer';
import { OperatorError } from '../operatorError';
import type { AdminContext } from './adminContext';

const TEST_MAIL_TEXT = 'Noticebook can send mail to this address.';

async function sendTestMail(
  context: AdminContext,
  address: string,
): Promise<void> {
  const { email } = parseInput(z.object({ email: emailSchema }), {
    email: address,
  });
  const { mail } = context.settings;
  if (!mail) throw new OperatorError('SMTP_URL is not set');
  const database = await context.openDatabase();
  try {
    await createSmtpMailer(mail).send({
      to: email,
      subject: 'Noticebook test mail',
      text: TEST_MAIL_TEXT,
      html: `<p>${TEST_MAIL_TEXT}</p>`,
    });
  } catch (error) {
    const cause = (error as Error).message.replace(/\s+/g, ' ');
    throw new OperatorError(
      `The mail was not accepted: ${cause}. Check SMTP_URL and MAIL_FROM.`,
    );
  }
  await recordAuditEvent(database, 'testMailSent');
  await context.printLine(`The mail server accepted a test mail to ${email}`);
}

export function addMailCommands(program: Command, context: AdminContext): void {
  program
    .command('mail')
    .description('check the mail settings')
    .command('test')
    .description('send a test mail now')
    .argument('<email>', 'the recipient')
    .action((email: string) => sendTestMail(context, email));
}

import { text } from 'node:stream/consumers';
import {
  mailLanguageSchema,
  SIGN_IN_LINK_MINUTES,
  type MailLanguage,
  type Teacher,
} from '@noticebook/domain';
import { Command, Option } from 'commander';
import { createSignInLink } from '../auth/signInLinks';
import { enqueueSignInMail } from '../auth/signInMail';
import { addTeacher, findTeacherByEmail } from '../auth/teachers';
import type { Database } from '../database/tables';
import { OperatorError } from '../operatorError';
import type { Settings } from '../settings';
import { runWithDatabase } from './runWithDatabase';

/** Drops the line ending that `echo` or a file adds. Other white space is part of the password. */
async function readPassword(): Promise<string> {
  return (await text(process.stdin)).replace(/\r?\n$/, '');
}

async function deliverSignInLink(
  database: Database,
  { mail, publicUrl }: Settings,
  teacher: Teacher,
  language: MailLanguage,
): Promise<void> {
  if (mail) {
    await enqueueSignInMail(database, teacher.email, language);
    process.stdout.write(
      `Queued a sign-in mail to ${teacher.email}. The running server sends it.\n`,
    );
    return;
  }
  const { url } = await createSignInLink(database, teacher, publicUrl);
  process.stdout.write(
    `SMTP_URL is not set, so pass this sign-in link on. It works once, for ${SIGN_IN_LINK_MINUTES} minutes:\n${url}\n`,
  );
}

async function runAddTeacher(
  email: string,
  options: { name: string; passwordStdin?: boolean; language: MailLanguage },
): Promise<void> {
  const password = options.passwordStdin ? await readPassword() : undefined;
  await runWithDatabase(async (database, settings) => {
    const teacher = await addTeacher(database, {
      email,
      displayName: options.name,
      password,
    });
    process.stdout.write(
      `Added teacher ${teacher.email} with id ${teacher.id}\n`,
    );
    if (password === undefined)
      await deliverSignInLink(database, settings, teacher, options.language);
  });
}

function runLinkTeacher(
  email: string,
  options: { language: MailLanguage },
): Promise<void> {
  return runWithDatabase(async (database, settings) => {
    const teacher = await findTeacherByEmail(database, email);
    if (!teacher) throw new OperatorError(`email: ${email} has no account`);
    await deliverSignInLink(database, settings, teacher, options.language);
  });
}

export function createTeacherCommand(): Command {
  const command = new Command('teacher').description('manage teacher accounts');
  const languageOption = new Option(
    '--language <code>',
    'the language of the sign-in mail',
  )
    .choices(mailLanguageSchema.options)
    .default('en');
  command
    .command('add')
    .description('create an account')
    .argument('<email>', 'the address that the teacher signs in with')
    .requiredOption('--name <name>', 'the name that the app shows')
    .option(
      '--password-stdin',
      'read a password from standard input instead of issuing a sign-in link',
    )
    .addOption(languageOption)
    .action(runAddTeacher);
  command
    .command('link')
    .description('mail a new sign-in link, or print it without SMTP_URL')
    .argument('<email>', 'the address of an existing account')
    .addOption(languageOption)
    .action(runLinkTeacher);
  return command;
}

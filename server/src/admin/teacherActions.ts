import {
  parseInput,
  SIGN_IN_LINK_MINUTES,
  teacherSchema,
  type MailLanguage,
  type Teacher,
} from '@noticebook/domain';
import { createSignInLink } from '../auth/signInLinks';
import { enqueueSignInMail } from '../auth/signInMail';
import {
  findTeacherByEmail,
  isTeacherActive,
  type NewTeacher,
} from '../auth/teachers';
import { recordAuditEvent } from '../database/auditLog';
import type { DatabasePool } from '../database/databasePool';
import {
  addTeachers,
  deleteTeacher,
  disableTeacher,
  enableTeacher,
  listAccounts,
  resetPassword,
  revokeDevices,
} from '../operations/accounts';
import { EXIT_CODES, OperatorError } from '../operatorError';
import type { AdminContext } from './adminContext';
import { assertConfirmed } from './options';
import { readTeacherFile } from './teacherFile';

interface SignInOptions {
  passwordStdin?: boolean;
  language: MailLanguage;
}

async function openAccount(
  context: AdminContext,
  address: string,
): Promise<{ database: DatabasePool; teacher: Teacher }> {
  const { email } = parseInput(teacherSchema.pick({ email: true }), {
    email: address,
  });
  const database = await context.openDatabase();
  const teacher = await findTeacherByEmail(database, email);
  if (!teacher)
    throw new OperatorError(
      `email: ${email} has no account`,
      EXIT_CODES.notFound,
    );
  return { database, teacher };
}

async function deliverSignInLink(
  context: AdminContext,
  teacher: Teacher,
  language: MailLanguage,
): Promise<void> {
  const { mail, publicUrl } = context.settings;
  const database = await context.openDatabase();
  await recordAuditEvent(database, 'signInLinkIssued', {
    teacherId: teacher.id,
  });
  if (mail) {
    await enqueueSignInMail(database, teacher.email, language);
    await context.printLine(
      `Queued a sign-in mail to ${teacher.email}. The running server sends it.`,
    );
    return;
  }
  const { url } = await createSignInLink(database, teacher, publicUrl);
  await context.printLine(
    `SMTP_URL is not set, so pass this sign-in link on. It works once, for ${SIGN_IN_LINK_MINUTES} minutes:`,
  );
  await context.printLine(url);
}

async function createAccounts(
  context: AdminContext,
  newTeachers: NewTeacher[],
  language: MailLanguage,
): Promise<void> {
  const teachers = await addTeachers(
    await context.openDatabase(),
    newTeachers,
    addedCount =>
      context.reportProgress('Adding teachers', addedCount, newTeachers.length),
  );
  for (const [index, teacher] of teachers.entries()) {
    await context.printLine(
      `Added teacher ${teacher.email} with id ${teacher.id}`,
    );
    if (newTeachers[index]?.password === undefined)
      await deliverSignInLink(context, teacher, language);
  }
}

export async function runAdd(
  context: AdminContext,
  email: string,
  options: SignInOptions & { name: string },
): Promise<void> {
  const password = options.passwordStdin
    ? await context.readPassword()
    : undefined;
  await createAccounts(
    context,
    [{ email, displayName: options.name, password }],
    options.language,
  );
}

export async function runImport(
  context: AdminContext,
  path: string,
  { language }: SignInOptions,
): Promise<void> {
  const listedTeachers = await readTeacherFile(context.resolvePath(path));
  const accounts = await listAccounts(await context.openDatabase());
  const knownEmails = new Set(accounts.map(account => account.email));
  const newTeachers = listedTeachers.filter(
    ({ email }) => !knownEmails.has(email),
  );
  await createAccounts(context, newTeachers, language);
  await context.printLine(
    `Added: ${newTeachers.length}. Already had an account: ${listedTeachers.length - newTeachers.length}.`,
  );
}

export async function runList(context: AdminContext): Promise<void> {
  const database = await context.openDatabase();
  await recordAuditEvent(database, 'teachersListed');
  await context.printLine(
    'id',
    'status',
    'devices',
    'last used',
    'email',
    'name',
  );
  for (const account of await listAccounts(database))
    await context.printLine(
      account.id,
      account.isDisabled ? 'disabled' : 'active',
      account.deviceCount,
      account.lastUsedAt?.toISOString() ?? '-',
      account.email,
      account.displayName,
    );
}

export async function runLink(
  context: AdminContext,
  email: string,
  { language }: SignInOptions,
): Promise<void> {
  const { database, teacher } = await openAccount(context, email);
  if (!(await isTeacherActive(database, teacher.id)))
    throw new OperatorError(`email: ${teacher.email} is disabled`);
  await deliverSignInLink(context, teacher, language);
}

export async function runResetPassword(
  context: AdminContext,
  email: string,
  options: SignInOptions,
): Promise<void> {
  const { database, teacher } = await openAccount(context, email);
  const password = options.passwordStdin
    ? await context.readPassword()
    : undefined;
  await resetPassword(database, teacher.id, password);
  await context.printLine(
    `Reset the password of ${teacher.email} and revoked their devices`,
  );
  if (password === undefined && (await isTeacherActive(database, teacher.id)))
    await deliverSignInLink(context, teacher, options.language);
}

export async function runRevokeDevices(
  context: AdminContext,
  email: string,
): Promise<void> {
  const { database, teacher } = await openAccount(context, email);
  await revokeDevices(database, teacher.id);
  await context.printLine(`Revoked every device of ${teacher.email}`);
}

export async function runDisable(
  context: AdminContext,
  email: string,
): Promise<void> {
  const { database, teacher } = await openAccount(context, email);
  await disableTeacher(database, teacher.id);
  await context.printLine(
    `Disabled ${teacher.email} and revoked their devices`,
  );
}

export async function runEnable(
  context: AdminContext,
  email: string,
): Promise<void> {
  const { database, teacher } = await openAccount(context, email);
  await enableTeacher(database, teacher.id);
  await context.printLine(`Enabled ${teacher.email}`);
}

export async function runDelete(
  context: AdminContext,
  email: string,
  options: { yes?: boolean },
): Promise<void> {
  const store = await context.openExistingStore();
  const { database, teacher } = await openAccount(context, email);
  assertConfirmed(
    options,
    `delete ${teacher.email} with all their classes, students and media`,
  );
  context.reportProgress('Deleting records and media');
  await deleteTeacher({ database, store }, teacher.id);
  await context.printLine(
    `Deleted teacher ${teacher.email} with id ${teacher.id}`,
  );
}

import type { MailLanguage } from '@noticebook/domain';
import type { Database } from '../database/tables';
import { hashText } from '../hashText';
import { enqueueJob, type JobPayloads } from '../jobs/jobQueue';
import type { Mailer } from '../mail/mailer';
import { buildSignInMessage } from '../mail/signInMessage';
import { createSignInLink } from './signInLinks';
import { findTeacherByEmail, getTeacher, isTeacherActive } from './teachers';

/**
 * Enqueues a job for an unknown `email` too, so that timing does not reveal which
 * accounts exist. Requests made while the mail server is down result in one mail.
 */
export async function enqueueSignInMail(
  database: Database,
  email: string,
  language: MailLanguage,
): Promise<void> {
  const teacher = await findTeacherByEmail(database, email);
  await enqueueJob(
    database,
    'sendSignInMail',
    { teacherId: teacher?.id ?? null, language },
    { key: `signInMail:${hashText(email).toString('hex')}` },
  );
}

/** Each attempt creates its own link, so the job holds no secret and a late mail is valid for the full time. */
export async function sendSignInMail(
  services: { database: Database; mailer: Mailer; publicUrl: string },
  { teacherId, language }: JobPayloads['sendSignInMail'],
): Promise<void> {
  const { database, mailer, publicUrl } = services;
  if (teacherId === null || !(await isTeacherActive(database, teacherId)))
    return;
  const teacher = await getTeacher(database, teacherId);
  const link = await createSignInLink(database, teacher, publicUrl);
  await mailer.send(buildSignInMessage({ ...link, teacher, language }));
}

import { open } from 'node:fs/promises';
import { commands } from '@noticebook/domain';
import { updateTeacher } from '../auth/teachers';
import { auditEventSchema, type AuditEvent } from '../database/auditLog';
import {
  deleteTeacher,
  disableTeacher,
  enableTeacher,
  resetPassword,
  revokeDevices,
} from '../operations/accounts';
import {
  openWorkspace,
  type StorageServices,
} from '../operations/openWorkspace';
import { OperatorError } from '../operatorError';

type ReplayHandler = (
  services: StorageServices,
  teacherId: string,
  subjectId: string | null,
) => Promise<void>;

const replayHandlers: { [Action in AuditEvent['action']]?: ReplayHandler } = {
  teacherDisabled: ({ database }, teacherId) =>
    disableTeacher(database, teacherId),
  teacherEnabled: ({ database }, teacherId) =>
    enableTeacher(database, teacherId),
  teacherDeleted: deleteTeacher,
  devicesRevoked: ({ database }, teacherId) =>
    revokeDevices(database, teacherId),
  // The backup holds the password that was replaced, perhaps because it had leaked.
  passwordReset: ({ database }, teacherId) =>
    resetPassword(database, teacherId, undefined),
  passwordChanged: ({ database }, teacherId) =>
    updateTeacher(database, teacherId, { passwordHash: null }),
  async studentErased(services, teacherId, studentId) {
    const workspace = openWorkspace(services, teacherId);
    if (studentId && (await workspace.getRecord('students', studentId)))
      await workspace.runCommand(commands.deleteStudent, { id: studentId });
  },
};

/** Reads the output of `admin log`, and returns the events that a restore can repeat. */
export async function readReplayableEvents(
  path: string,
): Promise<AuditEvent[]> {
  const file = await open(path).catch((error: Error) => {
    throw new OperatorError(`--replay: ${error.message}`);
  });
  const events: AuditEvent[] = [];
  let lineNumber = 1;
  try {
    for await (const line of file.readLines()) {
      // `npm run` prints blank lines and lines that start with ">" before the output.
      const isNpmBanner = /^(>|\s*$)/.test(line);
      if (!isNpmBanner) {
        const event = auditEventSchema.parse(JSON.parse(line));
        if (event.action in replayHandlers) events.push(event);
      }
      lineNumber += 1;
    }
  } catch {
    throw new OperatorError(
      `--replay: line ${lineNumber} of ${path} is not an event from the log command`,
    );
  } finally {
    await file.close();
  }
  return events;
}

/** Repeats the events from the instant `since` on whose teacher exists, and returns their count. */
export async function replayAuditEvents(
  services: StorageServices,
  events: AuditEvent[],
  since: string,
): Promise<number> {
  let replayedCount = 0;
  for (const { occurredAt, action, teacherId, subjectId } of events) {
    if (occurredAt < since) continue;
    const teacher = await services.database
      .selectFrom('teachers')
      .select('id')
      .where('id', '=', teacherId)
      .executeTakeFirst();
    if (!teacher) continue;
    await replayHandlers[action]?.(services, teacher.id, subjectId);
    replayedCount += 1;
  }
  return replayedCount;
}

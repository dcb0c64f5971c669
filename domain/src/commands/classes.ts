import { z } from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema, createInsertSchema } from '../models/fields';
import { classFieldsSchema, classSchema } from '../models/schoolClass';
import { newStudentSchema } from '../models/student';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { removeActivity } from './activities';
import { defineCommand, type CommandContext } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import {
  allocateId,
  assertDistinctIds,
  requireRecord,
  requireRecords,
} from './steps/lookups';
import { addEnrolment, insertStudent, removeEnrolment } from './students';

/** Roster changes that are saved with a class, all or none. */
const rosterChangeSchema = z.object({
  newStudents: z.array(newStudentSchema).max(LIMITS.rosterRowCount).nullish(),
  enrolStudentIds: createIdListSchema(LIMITS.rosterRowCount).nullish(),
  unenrolStudentIds: createIdListSchema(LIMITS.rosterRowCount).nullish(),
});

async function changeRoster(
  records: Records,
  classId: string,
  change: z.output<typeof rosterChangeSchema>,
  context: CommandContext,
): Promise<void> {
  const newStudents = change.newStudents ?? [];
  assertDistinctIds(newStudents, 'newStudents');
  await Promise.all(
    newStudents.map(student =>
      insertStudent(records, { ...student, classIds: [classId] }, context),
    ),
  );
  for (const student of await requireRecords(
    records,
    'students',
    change.enrolStudentIds ?? [],
    'enrolStudentIds',
  )) {
    addEnrolment(records, student, classId);
  }
  for (const student of await requireRecords(
    records,
    'students',
    change.unenrolStudentIds ?? [],
    'unenrolStudentIds',
  )) {
    removeEnrolment(records, student, classId);
  }
}

/** Removes the class with its activities, modules and announcements. Its students and evidence stay. */
export async function removeClass(
  records: Records,
  id: string,
  confirmedIds: string[] | null | undefined,
): Promise<void> {
  const [activities, modules, announcements, students] = await Promise.all([
    records.find('activities', 'classId', id),
    records.find('modules', 'classId', id),
    records.find('announcements', 'classId', id),
    records.find('students', 'classIds', id),
  ]);
  const affectedRecords = await Promise.all(
    activities.map(activity => removeActivity(records, activity.id)),
  );
  assertConfirmed(affectedRecords.flat(), confirmedIds);
  for (const classModule of modules) records.remove('modules', classModule.id);
  for (const announcement of announcements)
    records.remove('announcements', announcement.id);
  for (const student of students) removeEnrolment(records, student, id);
  for (const filing of await records.find('filings', 'classId', id)) {
    records.put('filings', { ...filing, classId: null });
  }
  records.remove('classes', id);
}

export const classCommands = {
  createClass: defineCommand({
    resource: 'classes',
    inputSchema: createInsertSchema(classSchema, ['name']).extend(
      rosterChangeSchema.shape,
    ),
    async apply(records, input, context) {
      const schoolClass = records.put('classes', {
        id: await allocateId(records, 'classes', input.id, context),
        name: input.name,
        term: input.term ?? '',
        colour: input.colour ?? null,
        archived: input.archived ?? false,
        createdAt: input.createdAt ?? context.now,
      });
      await changeRoster(records, schoolClass.id, input, context);
      return schoolClass;
    },
  }),

  updateClass: defineCommand({
    resource: 'classes',
    inputSchema: createEditSchema(classFieldsSchema, { term: '' }).extend(
      rosterChangeSchema.shape,
    ),
    async apply(
      records,
      { newStudents, enrolStudentIds, unenrolStudentIds, ...edit },
      context,
    ) {
      const schoolClass = await requireRecord(records, 'classes', edit.id);
      await changeRoster(
        records,
        edit.id,
        { newStudents, enrolStudentIds, unenrolStudentIds },
        context,
      );
      return records.put('classes', applyEdit(schoolClass, edit));
    },
  }),

  deleteClass: defineCommand({
    resource: 'classes',
    inputSchema: cascadingDeleteSchema,
    async apply(records, { id, confirmedIds }) {
      const schoolClass = await requireRecord(records, 'classes', id);
      if (!schoolClass.archived) {
        throw new Refusal(
          'classNotArchived',
          `Class ${id} must be archived before it is deleted`,
          { ids: [id] },
        );
      }
      await removeClass(records, id, confirmedIds);
      return schoolClass;
    },
  }),
};

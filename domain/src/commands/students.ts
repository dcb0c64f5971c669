import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../models/fields';
import {
  newStudentSchema,
  studentSchema,
  type NewStudent,
  type Student,
} from '../models/student';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { parseInput } from '../validation';
import { defineCommand, type CommandContext } from './command';
import { applyEdit, createEditSchema } from './steps/edits';
import { allocateId, requireRecord, requireRecords } from './steps/lookups';

export async function insertStudent(
  records: Records,
  input: NewStudent,
  context: CommandContext,
): Promise<Student> {
  const classIds = input.classIds ?? [];
  const [id] = await Promise.all([
    allocateId(records, 'students', input.id, context),
    requireRecords(records, 'classes', classIds, 'classIds'),
  ]);
  return records.put('students', {
    id,
    firstName: input.firstName ?? '',
    lastName: input.lastName ?? '',
    externalId: input.externalId ?? null,
    email: input.email ?? null,
    notes: input.notes ?? null,
    noPhotos: input.noPhotos ?? false,
    classIds,
  });
}

export function addEnrolment(
  records: Records,
  student: Student,
  classId: string,
): Student {
  if (student.classIds.includes(classId)) return student;
  const limit = LIMITS.referenceCount;
  if (student.classIds.length >= limit) {
    throw new Refusal(
      'invalid',
      `classIds: student ${student.id} is at the limit of ${limit} classes`,
      { field: 'classIds', ids: [student.id], limit },
    );
  }
  return records.put('students', {
    ...student,
    classIds: [...student.classIds, classId],
  });
}

export function removeEnrolment(
  records: Records,
  student: Student,
  classId: string,
): Student {
  return records.put('students', {
    ...student,
    classIds: student.classIds.filter(id => id !== classId),
  });
}

function defineEnrolmentCommand(changeEnrolment: typeof addEnrolment) {
  return defineCommand({
    resource: 'students',
    inputSchema: z.object({
      id: idSchema.describe('The class id'),
      studentId: idSchema,
    }),
    async apply(records, { id, studentId }) {
      const [, student] = await Promise.all([
        requireRecord(records, 'classes', id),
        requireRecord(records, 'students', studentId, 'studentId'),
      ]);
      return changeEnrolment(records, student, id);
    },
  });
}

export const studentCommands = {
  createStudent: defineCommand({
    resource: 'students',
    inputSchema: newStudentSchema,
    apply: insertStudent,
  }),

  updateStudent: defineCommand({
    resource: 'students',
    inputSchema: createEditSchema(studentSchema, {
      firstName: '',
      lastName: '',
    }),
    async apply(records, edit) {
      const student = applyEdit(
        await requireRecord(records, 'students', edit.id),
        edit,
        ['classIds'],
      );
      parseInput(newStudentSchema, student);
      return records.put('students', student);
    },
  }),

  enrolStudent: defineEnrolmentCommand(addEnrolment),
  unenrolStudent: defineEnrolmentCommand(removeEnrolment),
};

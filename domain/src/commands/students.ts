import { z } from 'zod';
import { LIMITS } from '../limits';
import { createIdListSchema, idSchema } from '../models/fields';
import {
  newStudentSchema,
  studentSchema,
  type NewStudent,
  type Student,
} from '../models/student';
import type { Records } from '../records/records';
import { Refusal } from '../refusal';
import { hasTeacherInput } from '../rules/grades';
import { parseInput } from '../validation';
import { defineCommand, type CommandContext } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './deletion';
import { applyEdit, createEditSchema } from './edits';
import { removeEvidence } from './evidence';
import { removeFilings } from './filingWrites';
import {
  allocateId,
  getExistingRecords,
  requireRecord,
  requireRecords,
} from './lookups';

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

  deleteStudent: defineCommand({
    resource: 'students',
    inputSchema: cascadingDeleteSchema.extend({
      /** Group evidence, and notes that mention the student, to delete as well. */
      deleteEvidenceIds: createIdListSchema(LIMITS.rosterRowCount).nullish(),
      /** Other students' filings whose captions mention the student and are to be cleared. */
      clearCaptionFilingIds: createIdListSchema(
        LIMITS.rosterRowCount,
      ).nullish(),
    }),
    async apply(
      records,
      { id, confirmedIds, deleteEvidenceIds, clearCaptionFilingIds },
    ) {
      const [student, goals, grades, filings] = await Promise.all([
        requireRecord(records, 'students', id),
        records.find('goals', 'studentId', id),
        records.find('grades', 'studentId', id),
        records.find('filings', 'studentId', id),
      ]);
      records.remove('students', id);
      for (const goal of goals) records.remove('goals', goal.id);
      for (const grade of grades) records.remove('grades', grade.id);
      await removeFilings(records, filings);

      const filedEvidence = await getExistingRecords(
        records,
        'evidence',
        filings.map(filing => filing.evidenceId),
      );
      for (const evidence of filedEvidence) {
        if (!evidence.filed) records.remove('evidence', evidence.id);
      }

      const selectedEvidence = await getExistingRecords(
        records,
        'evidence',
        deleteEvidenceIds ?? [],
      );
      const otherFilings = await removeEvidence(
        records,
        selectedEvidence.map(evidence => evidence.id),
      );
      for (const filing of await getExistingRecords(
        records,
        'filings',
        clearCaptionFilingIds ?? [],
      )) {
        records.put('filings', { ...filing, caption: null });
      }
      assertConfirmed(
        [...filings, ...otherFilings, ...grades.filter(hasTeacherInput)],
        confirmedIds,
      );
      return student;
    },
  }),
};

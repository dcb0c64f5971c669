import { z } from 'zod';
import { LIMITS } from '../limits';
import { idSchema } from '../models/fields';
import { newStudentSchema, studentFieldsSchema } from '../models/student';
import { defineCommand } from './command';
import {
  assertDistinctIds,
  getExistingRecords,
  requireRecord,
} from './steps/lookups';
import { addEnrolment, insertStudent } from './students';

const matchedStudentSchema = studentFieldsSchema
  .pick({ externalId: true, email: true })
  .partial()
  .extend({ studentId: idSchema });
export type MatchedStudent = z.output<typeof matchedStudentSchema>;

export const studentImportCommands = {
  importStudents: defineCommand({
    resource: 'classes',
    inputSchema: z.object({
      id: idSchema.describe('The class id'),
      newStudents: z
        .array(newStudentSchema)
        .max(LIMITS.rosterRowCount)
        .nullish(),
      matchedStudents: z
        .array(matchedStudentSchema)
        .max(LIMITS.rosterRowCount)
        .nullish()
        .describe(
          'Students to enrol. externalId and email fill unset fields only. A deleted student is skipped',
        ),
    }),
    async apply(records, { id, newStudents, matchedStudents }, context) {
      const schoolClass = await requireRecord(records, 'classes', id);
      assertDistinctIds(newStudents ?? [], 'newStudents');
      await Promise.all(
        (newStudents ?? []).map(student =>
          insertStudent(records, { ...student, classIds: [id] }, context),
        ),
      );

      const matchesById = new Map(
        matchedStudents?.map(match => [match.studentId, match]),
      );
      for (const student of await getExistingRecords(records, 'students', [
        ...matchesById.keys(),
      ])) {
        const match = matchesById.get(student.id);
        const completedStudent = records.put('students', {
          ...student,
          externalId: student.externalId ?? match?.externalId ?? null,
          email: student.email ?? match?.email ?? null,
        });
        addEnrolment(records, completedStudent, id);
      }
      return schoolClass;
    },
  }),
};

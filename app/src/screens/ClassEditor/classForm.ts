import {
  classFieldsSchema,
  idSchema,
  studentFieldsSchema,
  studentNameCheck,
} from '@noticebook/domain';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

const studentDraftSchema = z.object({
  firstName: z.string(),
  lastName: z.string(),
  externalId: z.string(),
});
type StudentDraft = z.output<typeof studentDraftSchema>;

const newStudentSchema = studentFieldsSchema
  .omit({ email: true, notes: true })
  .check(studentNameCheck);

export const BLANK_STUDENT_DRAFT: StudentDraft = {
  firstName: '',
  lastName: '',
  externalId: '',
};

/** A blank row becomes null rather than being removed, so that errors keep the index of their row. */
function replaceBlankDraft(
  draft: StudentDraft,
): z.input<typeof newStudentSchema> | null {
  return Object.values(draft).some(text => text.trim()) ? draft : null;
}

export const classFormSchema = classFieldsSchema
  .omit({ archived: true })
  .extend({
    /** The existing students who will be in the class. */
    studentIds: z.array(idSchema),
    newStudents: z
      .array(
        studentDraftSchema
          .transform(replaceBlankDraft)
          .pipe(newStudentSchema.nullable()),
      )
      .transform(students => students.filter(student => student !== null)),
  });

export type ClassFormValues = z.input<typeof classFormSchema>;
export type ClassFormOutput = z.output<typeof classFormSchema>;
export type ClassForm = UseFormReturn<
  ClassFormValues,
  unknown,
  ClassFormOutput
>;

import {
  filingFieldsSchema,
  findRatedLevel,
  hasRatings,
  idSchema,
  LIMITS,
  ratingsSchema,
  type Filing,
  type QualityMatrix,
  type Ratings,
} from '@noticebook/domain';
import pick from 'lodash/pick';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';

const trialSchema = filingFieldsSchema.pick({ goalIds: true, trialMet: true });
export type Trial = z.output<typeof trialSchema>;

const NO_TRIAL: Trial = { goalIds: [], trialMet: null };

function isTrialComplete({ goalIds, trialMet }: Trial = NO_TRIAL): boolean {
  return goalIds.length > 0 && trialMet !== null;
}

/** The values for every purpose and matrix are kept, so switching between them loses nothing. */
export const filingFormSchema = filingFieldsSchema
  .pick({ purpose: true, activityId: true, caption: true, matrixId: true })
  .extend({
    studentIds: z.array(idSchema).min(1).max(LIMITS.filingStudentCount),
    trialsByStudentId: z.record(idSchema, trialSchema),
    ratingsByMatrixId: z.record(idSchema, ratingsSchema),
  })
  .refine(
    ({ purpose, activityId }) =>
      purpose !== 'submission' || activityId !== null,
    { path: ['activityId'] },
  )
  .refine(
    ({ purpose, studentIds, trialsByStudentId }) =>
      purpose !== 'goalTrial' ||
      studentIds.every(id => isTrialComplete(trialsByStudentId[id])),
    { path: ['trialsByStudentId'] },
  );

export type FilingFormValues = z.output<typeof filingFormSchema>;
export type FilingForm = UseFormReturn<
  FilingFormValues,
  unknown,
  FilingFormValues
>;

/** The fields of a filing that the form edits. */
type FilingDraft = Pick<
  Filing,
  | 'studentId'
  | 'purpose'
  | 'activityId'
  | 'goalIds'
  | 'trialMet'
  | 'caption'
  | 'matrixId'
  | 'ratings'
>;

type PartialDraft = {
  [Field in keyof FilingDraft]?: FilingDraft[Field] | null;
};

/** A refused filing may hold cells that its matrix no longer has. */
function pickKnownRatings(matrix: QualityMatrix, ratings: Ratings): Ratings {
  const criterionIds = matrix.criteria
    .map(({ id }) => id)
    .filter(id => findRatedLevel(matrix, ratings, id));
  return pick(ratings, criterionIds);
}

/** The values for `drafts`, which differ only in their student and trial. References to deleted records are dropped. */
export function buildFormValues(
  records: WorkspaceRecords,
  drafts: PartialDraft[],
): FilingFormValues {
  const { purpose, activityId, caption, matrixId, ratings } = drafts[0] ?? {};
  const activity = activityId
    ? records.get('activities', activityId)
    : undefined;
  const matrix = matrixId ? records.get('matrices', matrixId) : undefined;
  const values: FilingFormValues = {
    purpose: purpose ?? 'artifact',
    activityId: activity?.id ?? null,
    caption: caption ?? '',
    matrixId: matrix?.id ?? activity?.matrixId ?? null,
    ratingsByMatrixId: matrix
      ? { [matrix.id]: pickKnownRatings(matrix, ratings ?? {}) }
      : {},
    studentIds: [],
    trialsByStudentId: {},
  };
  for (const { studentId, goalIds, trialMet } of drafts) {
    if (!studentId || !records.get('students', studentId)) continue;
    values.studentIds.push(studentId);
    if (purpose !== 'goalTrial') continue;
    values.trialsByStudentId[studentId] = {
      goalIds: (goalIds ?? []).filter(id => records.get('goals', id)),
      trialMet: trialMet ?? null,
    };
  }
  return values;
}

/** One draft per student, with only the values that apply to the chosen purpose and matrix. */
export function buildFilingDrafts(values: FilingFormValues): FilingDraft[] {
  const { purpose, caption, matrixId } = values;
  const isTrial = purpose === 'goalTrial';
  const ratings = (matrixId && values.ratingsByMatrixId[matrixId]) || {};
  return values.studentIds.map(studentId => ({
    studentId,
    purpose,
    caption,
    activityId: isTrial ? null : values.activityId,
    ...((isTrial && values.trialsByStudentId[studentId]) || NO_TRIAL),
    matrixId: hasRatings(ratings) ? matrixId : null,
    ratings,
  }));
}

import {
  filingFieldsSchema,
  hasRatings,
  idSchema,
  LIMITS,
  pickKnownRatings,
  ratingsSchema,
  type Filing,
  type Ratings,
} from '@noticebook/domain';
import isEqual from 'lodash/isEqual';
import uniqBy from 'lodash/uniqBy';
import type { UseFormReturn } from 'react-hook-form';
import { z } from 'zod';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';

const trialSchema = filingFieldsSchema.pick({ goalIds: true, trialMet: true });
export type Trial = z.output<typeof trialSchema>;

const NO_TRIAL: Trial = { goalIds: [], trialMet: null };

function isTrialComplete({ goalIds, trialMet }: Trial = NO_TRIAL): boolean {
  return goalIds.length > 0 && trialMet !== null;
}

const ratingsByMatrixIdSchema = z.record(idSchema, ratingsSchema);

/** `note` is validated as part of the caption, and only while it applies. */
const studentDetailsSchema = z
  .object({ note: z.string(), ratingsByMatrixId: ratingsByMatrixIdSchema })
  .partial();

/** A filing has one caption: the group's, followed by the student's own note. */
function joinCaption(caption: string | null, note = ''): string | null {
  return [caption, note.trim()].filter(Boolean).join('\n') || null;
}

/** The values for every purpose and matrix are kept, so switching between them loses nothing. */
export const filingFormSchema = filingFieldsSchema
  .pick({ purpose: true, activityId: true, caption: true, matrixId: true })
  .extend({
    studentIds: z.array(idSchema).min(1).max(LIMITS.filingStudentCount),
    trialsByStudentId: z.record(idSchema, trialSchema),
    ratingsByMatrixId: ratingsByMatrixIdSchema,
    isPerStudent: z.boolean(),
    detailsByStudentId: z.record(idSchema, studentDetailsSchema),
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
  )
  .superRefine((values, context) => {
    if (!values.isPerStudent) return;
    for (const id of values.studentIds) {
      const { error } = filingFieldsSchema.shape.caption.safeParse(
        joinCaption(values.caption, values.detailsByStudentId[id]?.note),
      );
      const path = ['detailsByStudentId', id, 'note'];
      // Without its message, the issue is translated by the form's resolver.
      for (const issue of error?.issues ?? [])
        context.addIssue({ ...issue, path, message: undefined });
    }
  });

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

function hasDifferentDetails(
  first: PartialDraft,
  second: PartialDraft,
): boolean {
  return (
    (first.caption ?? '') !== (second.caption ?? '') ||
    !isEqual(first.ratings ?? {}, second.ratings ?? {})
  );
}

/** The values for `drafts`, which share their purpose, activity and matrix. References to deleted records and cells are dropped. */
export function buildFormValues(
  records: WorkspaceRecords,
  drafts: PartialDraft[],
): FilingFormValues {
  const [firstDraft = {}] = drafts;
  const { purpose, activityId } = firstDraft;
  const matrixId = drafts.find(draft => draft.matrixId)?.matrixId;
  const activity = activityId
    ? records.get('activities', activityId)
    : undefined;
  const matrix = matrixId ? records.get('matrices', matrixId) : undefined;
  const isPerStudent = drafts.some(draft =>
    hasDifferentDetails(draft, firstDraft),
  );

  function buildRatingsByMatrixId({
    ratings,
  }: PartialDraft): Record<string, Ratings> {
    return matrix
      ? { [matrix.id]: pickKnownRatings(matrix, ratings ?? {}) }
      : {};
  }

  const values: FilingFormValues = {
    purpose: purpose ?? 'artifact',
    activityId: activity?.id ?? null,
    caption: isPerStudent ? '' : (firstDraft.caption ?? ''),
    matrixId: matrix?.id ?? activity?.matrixId ?? null,
    ratingsByMatrixId: isPerStudent ? {} : buildRatingsByMatrixId(firstDraft),
    studentIds: [],
    trialsByStudentId: {},
    isPerStudent,
    detailsByStudentId: {},
  };
  for (const draft of uniqBy(drafts, 'studentId')) {
    const { studentId, goalIds, trialMet, caption } = draft;
    if (!studentId || !records.get('students', studentId)) continue;
    values.studentIds.push(studentId);
    if (isPerStudent) {
      values.detailsByStudentId[studentId] = {
        note: caption ?? '',
        ratingsByMatrixId: buildRatingsByMatrixId(draft),
      };
    }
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
  return values.studentIds.map(studentId => {
    const details = values.isPerStudent
      ? values.detailsByStudentId[studentId]
      : undefined;
    const ratingsByMatrixId = {
      ...values.ratingsByMatrixId,
      ...details?.ratingsByMatrixId,
    };
    const ratings = (matrixId && ratingsByMatrixId[matrixId]) || {};
    return {
      studentId,
      purpose,
      caption: joinCaption(caption, details?.note),
      activityId: isTrial ? null : values.activityId,
      ...((isTrial && values.trialsByStudentId[studentId]) || NO_TRIAL),
      matrixId: hasRatings(ratings) ? matrixId : null,
      ratings,
    };
  });
}

import {
  EVIDENCE_KINDS,
  instantSchema,
  type EvidenceKind,
} from '@noticebook/domain';
import type { FilingFilter } from '@/hooks/evidence/review';
import { DATE_PRESETS, type DateFilter, type DateRange } from './dateFilter';

/** The filters as the teacher chose them. */
export type ReviewSelection = FilingFilter & {
  kind?: EvidenceKind;
  date?: DateFilter;
};

/** In the order of their chips. */
export const FILTER_NAMES = [
  'class',
  'student',
  'kind',
  'date',
  'activity',
  'goal',
] as const;
export type FilterName = (typeof FILTER_NAMES)[number];

/** A selection as flat route parameters. `date` names a preset. */
export type ReviewParams = FilingFilter &
  Partial<Record<'kind' | 'date' | 'from' | 'to', string>>;

/** Ignores an unknown kind or date, since an address can hold any text. */
export function parseSelection(params: ReviewParams = {}): ReviewSelection {
  const { classId, studentId, activityId, goalId } = params;
  const from = instantSchema.safeParse(params.from).data;
  const to = instantSchema.safeParse(params.to).data;
  return {
    classId,
    studentId,
    activityId,
    goalId,
    kind: EVIDENCE_KINDS.find(kind => kind === params.kind),
    date:
      from || to
        ? { from, to }
        : DATE_PRESETS.find(preset => preset === params.date),
  };
}

/** Includes every key, because `setParams` keeps those that are omitted. */
export function serializeSelection({
  classId,
  studentId,
  activityId,
  goalId,
  kind,
  date,
}: ReviewSelection): ReviewParams {
  const { from, to }: DateRange = typeof date === 'object' ? date : {};
  const preset = typeof date === 'string' ? date : undefined;
  return {
    classId,
    studentId,
    activityId,
    goalId,
    kind,
    date: preset,
    from,
    to,
  };
}

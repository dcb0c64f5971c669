import type { EvidenceKind } from '@noticebook/domain';
import type { FilingFilter } from '@/hooks/review';
import type { DateFilter } from './dateFilter';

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

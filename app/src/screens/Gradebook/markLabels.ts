import {
  formatStudentName,
  getPossiblePoints,
  type Grade,
  type GradebookColumn,
  type MarkStatus,
} from '@noticebook/domain';
import type { TFunction } from 'i18next';
import mapValues from 'lodash/mapValues';
import type { Formatters } from '@/components/texts/useFormatters';
import type { Mark } from './useMarkWriter';

const LABEL_KEYS = {
  blank: 'grading.statuses.notGraded',
  missing: 'gradebook.missing',
  submitted: 'grading.statuses.submitted',
  excused: 'grading.statuses.excused',
  rated: 'gradebook.rated',
  incomplete: 'matrices.incomplete',
  newEvidence: 'grading.newEvidence',
  pending: 'shell.syncStates.pending',
  stale: 'shell.syncStates.stale',
  refused: 'shell.syncStates.refused',
  unsaved: 'gradebook.unsaved',
} as const;

/** Translated once for the whole grid, because `useTranslation` in every cell slows scrolling. */
export type CellLabels = Record<keyof typeof LABEL_KEYS, string> &
  Pick<Formatters, 'formatNumber'>;

export function createCellLabels(
  t: TFunction,
  { formatNumber }: Formatters,
): CellLabels {
  return { ...mapValues(LABEL_KEYS, key => t(key)), formatNumber };
}

export function formatCellValue(
  status: MarkStatus,
  grade: Grade | null,
  labels: CellLabels,
): string {
  if (status === 'scored') return labels.formatNumber(grade?.score ?? 0);
  return status === 'rated' && grade?.ratingTotal === null
    ? labels.incomplete
    : labels[status];
}

/** Undefined for an activity without points. */
export function formatPossiblePoints(
  { activity, matrix }: GradebookColumn,
  t: TFunction,
): string | undefined {
  const maximum = getPossiblePoints(activity, matrix);
  return maximum === null ? undefined : t('grading.outOf', { maximum });
}

export function formatInputLabel(
  { student, activity }: Mark,
  t: TFunction,
): string {
  return t('gradebook.scoreFor', {
    name: formatStudentName(student),
    title: activity.title,
  });
}

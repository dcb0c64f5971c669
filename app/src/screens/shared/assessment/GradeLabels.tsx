import {
  calculateMatrixMaximum,
  getPossiblePoints,
  hasRatings,
  type Activity,
  type Grade,
  type GradeContext,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Typography, useFormatters } from '@/components/texts';
import { Badge, StatusDisc } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { SyncBadge } from '../changes/SyncBadge';

const statusStyles = {
  notSubmitted: { tone: 'neutral', icon: 'more-horiz' },
  notGraded: { tone: 'neutral', icon: 'more-horiz' },
  submitted: { tone: 'warning', icon: 'move-to-inbox' },
  graded: { tone: 'success', icon: 'check' },
  excused: { tone: 'info', icon: 'remove' },
} as const;

interface GradeProps {
  grade: Grade;
  /** An activity that takes no submissions shows "Not graded" instead of "Not submitted". */
  activity?: Activity;
}

function getDisplayStatus({
  grade,
  activity,
}: GradeProps): keyof typeof statusStyles {
  if (grade.excused) return 'excused';
  return grade.status === 'notSubmitted' && activity?.type === 'activity'
    ? 'notGraded'
    : grade.status;
}

export function GradeDisc(props: GradeProps): ReactElement {
  return <StatusDisc {...statusStyles[getDisplayStatus(props)]} />;
}

/** The status, "New evidence" and the sync state. Belongs in a wrapping Row. */
export function GradeBadges({ grade, activity }: GradeProps): ReactElement {
  const { t } = useTranslation();
  const status = getDisplayStatus({ grade, activity });
  return (
    <>
      <Badge
        tone={statusStyles[status].tone}
        label={t(`grading.statuses.${status}`)}
      />
      {grade.newFilingIds.length > 0 && (
        <Badge tone="primary" label={t('grading.newEvidence')} />
      )}
      <SyncBadge recordId={grade.id} />
    </>
  );
}

/** Returns a function that formats a mark: its score, or else its rating. Undefined for no mark. */
export function useFormatMark(): (context: GradeContext) => string | undefined {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return ({ grade: { score, ratings, ratingTotal }, activity, matrix }) => {
    if (score !== null) {
      const maximum = getPossiblePoints(activity, matrix);
      return maximum === null
        ? formatNumber(score)
        : t('grading.scoreOutOf', { score, maximum });
    }
    if (!matrix || !hasRatings(ratings)) return undefined;
    if (ratingTotal === null) return t('matrices.incomplete');
    const maximum = calculateMatrixMaximum(matrix);
    return t('matrices.total', { total: ratingTotal, maximum });
  };
}

export function GradeScore(context: GradeContext): ReactElement | null {
  const mark = useFormatMark()(context);
  if (mark === undefined) return null;
  const hasScore = context.grade.score !== null;
  return (
    <Typography
      variant={hasScore ? 'subheading' : 'small'}
      tone={hasScore && !context.grade.excused ? 'heading' : 'secondary'}
      align="right">
      {mark}
    </Typography>
  );
}

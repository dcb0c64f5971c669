import { isToday } from 'date-fns/isToday';
import { isTomorrow } from 'date-fns/isTomorrow';
import { isYesterday } from 'date-fns/isYesterday';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '@/components/layouts';
import { joinDetails, useFormatters } from '@/components/texts';
import { Badge, ListRow, StatusDisc } from '@/components/ui';
import type { ActivitySummary } from '@/hooks/assessment/activities';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

const typeIcons = { assignment: 'assignment', activity: 'extension' } as const;

function isFullyGraded({
  gradedCount,
  studentCount,
}: ActivitySummary): boolean {
  return gradedCount > 0 && gradedCount === studentCount;
}

function ActivityDisc({ summary }: { summary: ActivitySummary }): ReactElement {
  if (isFullyGraded(summary)) return <StatusDisc icon="check" tone="success" />;
  if (summary.awaitingGradingCount > 0)
    return <StatusDisc icon="move-to-inbox" tone="warning" />;
  return <StatusDisc icon={typeIcons[summary.activity.type]} tone="primary" />;
}

interface ActivityRowProps {
  summary: ActivitySummary;
  actions?: ReactNode;
  variant?: 'card' | 'plain';
}

/** An activity with its grading progress. Opens the grading queue. */
export function ActivityRow({
  summary,
  actions,
  variant,
}: ActivityRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRelativeDate } = useFormatters();
  const { isSpaceLimited } = useWindowLayout();
  const { activity, awaitingGradingCount, gradedCount, studentCount } = summary;
  const { id, title, type, dueAt, maxPoints } = activity;

  function formatDueDate(instant: string): string {
    if (isToday(instant)) return t('activities.dueToday');
    if (isTomorrow(instant)) return t('activities.dueTomorrow');
    if (isYesterday(instant)) return t('activities.dueYesterday');
    return t('activities.due', { date: formatRelativeDate(instant) });
  }

  const details = [
    // A due date implies an assignment, which keeps the details on one line.
    (type === 'activity' || dueAt === null) && t(`activities.types.${type}`),
    dueAt !== null && formatDueDate(dueAt),
    maxPoints !== null && t('matrices.pointCount', { count: maxPoints }),
  ];
  return (
    <ListRow
      leading={!isSpaceLimited && <ActivityDisc summary={summary} />}
      title={title}
      titleLines={3}
      subtitle={joinDetails(details)}
      actions={actions}
      variant={variant}
      onPress={() => navigation.navigate('GradingQueue', { activityId: id })}>
      <Row wrap gap="xs">
        {awaitingGradingCount > 0 && (
          <Badge
            tone="warning"
            label={t('activities.toGrade', { count: awaitingGradingCount })}
          />
        )}
        {gradedCount > 0 && (
          <Badge
            tone={isFullyGraded(summary) ? 'success' : 'neutral'}
            label={t('activities.progress', { gradedCount, studentCount })}
          />
        )}
        <SyncBadge recordId={id} />
      </Row>
    </ListRow>
  );
}

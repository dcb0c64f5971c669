import { getPossiblePoints } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, useFormatters } from '@/components/texts';
import { Badge, Card, ProgressRing } from '@/components/ui';
import type { ActivitySummary } from '@/hooks/activities';
import { useRecord } from '@/hooks/workspace';
import { ExpandableText } from '@/components/ui/ExpandableText';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

export function ActivityDetails({
  summary: { activity, gradedCount, studentCount },
}: {
  summary: ActivitySummary;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatPercent } = useFormatters();
  const matrix = useRecord('matrices', activity.matrixId);
  const classModule = useRecord('modules', activity.moduleId);
  const possiblePoints = getPossiblePoints(activity, matrix);
  const progress = t('activities.progress', { gradedCount, studentCount });
  const ratio = studentCount > 0 ? gradedCount / studentCount : 0;
  const details = [
    t(`activities.types.${activity.type}`),
    possiblePoints !== null &&
      t('matrices.pointCount', { count: possiblePoints }),
  ];
  return (
    <Card>
      <Row gap="md">
        <ProgressRing
          size="small"
          tone={ratio === 1 ? 'success' : 'primary'}
          label={progress}
          value={ratio}
          text={formatPercent(ratio)}
        />
        <Column grow gap="none">
          <Body strong>{progress}</Body>
          <Caption>{details.filter(Boolean).join(' · ')}</Caption>
          {activity.dueAt !== null && (
            <Caption>
              {t('activities.due', { date: formatDateTime(activity.dueAt) })}
            </Caption>
          )}
          <SyncBadge recordId={activity.id} />
        </Column>
      </Row>
      {activity.description ? (
        <ExpandableText text={activity.description} />
      ) : null}
      {(classModule || matrix) && (
        <Row wrap gap="xs">
          {classModule && (
            <Badge icon="folder-open" label={classModule.title} />
          )}
          {matrix && <Badge icon="grid-on" label={matrix.name} />}
        </Row>
      )}
    </Card>
  );
}

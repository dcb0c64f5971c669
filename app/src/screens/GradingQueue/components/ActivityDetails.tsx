import { getPossiblePoints } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, joinDetails, useFormatters } from '@/components/texts';
import {
  Button,
  Card,
  Icon,
  ProgressRing,
  type IconName,
} from '@/components/ui';
import type { ActivitySummary } from '@/hooks/assessment/activities';
import { useRecord } from '@/hooks/workspace';
import { ExpandableText } from '@/components/ui/content/ExpandableText';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

function LinkedRecord({
  icon,
  name,
}: {
  icon: IconName;
  name: string;
}): ReactElement {
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon name={icon} tone="secondary" size={16} />
      <Caption numberOfLines={1}>{name}</Caption>
    </Row>
  );
}

export function ActivityDetails({
  summary: { activity, gradedCount, studentCount },
  onStartGrading,
}: {
  summary: ActivitySummary;
  /** Undefined while no submission awaits grading. */
  onStartGrading: (() => void) | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime, formatPercent } = useFormatters();
  const { isWide, isSpaceLimited } = useWindowLayout();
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
  const startButton = onStartGrading && (
    <Button
      variant="secondary"
      size="medium"
      label={t('grading.start')}
      onPress={onStartGrading}
    />
  );
  return (
    <Card>
      <Row gap="md">
        {studentCount > 0 && !isSpaceLimited && (
          <ProgressRing
            size="small"
            tone={ratio === 1 ? 'success' : 'primary'}
            label={progress}
            value={ratio}
            text={formatPercent(ratio)}
          />
        )}
        <Column grow gap="none">
          {studentCount > 0 && <Body strong>{progress}</Body>}
          <Caption>{joinDetails(details)}</Caption>
          {activity.dueAt !== null && (
            <Caption>
              {t('activities.due', { date: formatDateTime(activity.dueAt) })}
            </Caption>
          )}
          <SyncBadge recordId={activity.id} />
        </Column>
        {isWide && startButton}
      </Row>
      {activity.description ? (
        <ExpandableText text={activity.description} />
      ) : null}
      {(classModule || matrix) && (
        <Row wrap gap="md">
          {classModule && (
            <LinkedRecord icon="folder-open" name={classModule.title} />
          )}
          {matrix && <LinkedRecord icon="grid-on" name={matrix.name} />}
        </Row>
      )}
      {!isWide && startButton}
    </Card>
  );
}

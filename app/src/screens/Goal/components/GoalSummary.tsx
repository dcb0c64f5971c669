import type { Goal } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, Heading, useFormatters } from '@/components/texts';
import { Card } from '@/components/ui';
import { ExpandableText } from '@/components/ui/content/ExpandableText';
import { useTranslation } from '@/locales/useTranslation';
import {
  GoalRing,
  GoalStatusBadge,
  useGoalProgressLabel,
} from '@/screens/shared/goals/GoalLabels';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

export function GoalSummary({ goal }: { goal: Goal }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const progressLabel = useGoalProgressLabel(goal);
  const statusLabel = t('goals.statusLabel', {
    status: t(`goals.statuses.${goal.status}`),
  });
  return (
    <Card>
      <Column gap="xs">
        <Heading>{goal.title}</Heading>
        {goal.description ? <ExpandableText text={goal.description} /> : null}
      </Column>
      <Row gap="lg">
        <GoalRing goal={goal} size="medium" />
        <Column grow gap="xs">
          <Row wrap gap="xs">
            <View accessible role="status" aria-label={statusLabel}>
              <GoalStatusBadge status={goal.status} />
            </View>
            <SyncBadge recordId={goal.id} />
          </Row>
          <Body strong>{progressLabel}</Body>
          <Caption>
            {t('goals.createdAt', { date: formatDate(goal.createdAt) })}
          </Caption>
        </Column>
      </Row>
    </Card>
  );
}

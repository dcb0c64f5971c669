import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Heading, MonoLabel } from '@/components/texts';
import { Badge, Card } from '@/components/ui';
import type { ClassSummary } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';

const ColorBar = styled.View<{ $color: string | null }>`
  align-self: stretch;
  width: 6px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $color }) => $color ?? theme.colors.hairline};
`;

export function ClassCard({
  summary,
}: {
  summary: ClassSummary;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { schoolClass, studentCount, awaitingGradingCount } = summary;
  return (
    <Card
      padding="md"
      onPress={() => navigation.navigate('Class', { classId: schoolClass.id })}>
      <Row gap="md" align="stretch" style={{ flexGrow: 1 }}>
        <ColorBar $color={schoolClass.colour} />
        <Column grow gap="sm" justify="space-between">
          <Row justify="space-between" wrap style={{ rowGap: 0 }}>
            <Heading size="small">{schoolClass.name}</Heading>
            {schoolClass.term ? (
              <MonoLabel>{schoolClass.term}</MonoLabel>
            ) : null}
          </Row>
          <Row wrap>
            <Badge
              icon="people-outline"
              label={t('students.count', { count: studentCount })}
            />
            <Badge
              tone={awaitingGradingCount > 0 ? 'warning' : 'neutral'}
              icon="grading"
              label={t('dashboard.awaitingGrading', {
                count: awaitingGradingCount,
              })}
            />
            <SyncBadge recordId={schoolClass.id} />
          </Row>
        </Column>
      </Row>
    </Card>
  );
}

import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Row, Separator } from '@/components/layouts';
import { Heading } from '@/components/texts';
import { Avatar, Card, IconButton } from '@/components/ui';
import type { StudentGoals } from '@/hooks/goals';
import { useStackNavigation } from '@/hooks/navigation';
import { GoalRow } from '@/screens/shared/goals/GoalRow';

export function StudentGoalsCard({
  student,
  goals,
  classId,
}: StudentGoals & { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const name = formatStudentName(student);
  return (
    <Card gap="xs" padding="md">
      <Row>
        <Avatar name={name} seed={student.id} size="small" />
        <Column grow>
          <Heading size="small" aria-level={3}>
            {name}
          </Heading>
        </Column>
        <IconButton
          icon="add"
          tone="primary"
          label={t('goals.addFor', { name })}
          onPress={() =>
            navigation.navigate('GoalEditor', { studentId: student.id })
          }
        />
      </Row>
      <Separator />
      {goals.map(goal => (
        <GoalRow key={goal.id} variant="plain" goal={goal} classId={classId} />
      ))}
    </Card>
  );
}

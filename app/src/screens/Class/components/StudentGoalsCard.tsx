import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Separator } from '@/components/layouts';
import { Avatar, Card, IconButton, ListRow } from '@/components/ui';
import type { StudentGoals } from '@/hooks/students/goals';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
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
      <ListRow
        variant="plain"
        leading={<Avatar name={name} seed={student.id} />}
        title={name}
        onPress={() =>
          navigation.navigate('StudentProfile', {
            studentId: student.id,
            classId,
          })
        }
        actions={
          <IconButton
            icon="add"
            tone="primary"
            label={t('goals.addFor', { name })}
            onPress={() =>
              navigation.navigate('GoalEditor', { studentId: student.id })
            }
          />
        }
      />
      <Separator />
      {goals.map(goal => (
        <GoalRow key={goal.id} variant="plain" goal={goal} classId={classId} />
      ))}
    </Card>
  );
}

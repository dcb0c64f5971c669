import { formatStudentName, LOOKBACK_WEEK_COUNT } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { CardGrid, Section } from '@/components/layouts';
import { ListRow } from '@/components/ui';
import { useMostOverdueStudents } from '@/hooks/classes/coverage';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { RecencyLabel } from '@/screens/shared/students/RecencyLabel';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';

const STUDENT_COUNT = 3;

/** The students who have gone longest without evidence. Left out if nobody is overdue. */
export function OverdueStudents(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { columnCount } = useWindowLayout();
  const overdueStudents = useMostOverdueStudents(STUDENT_COUNT);
  if (!overdueStudents?.length) return null;
  return (
    <Section title={t('coverage.dashboardTitle')}>
      <CardGrid gap={columnCount === 1 ? 'sm' : 'xl'}>
        {overdueStudents.map(({ student, schoolClass, dayCount }) => (
          <ListRow
            key={student.id}
            title={formatStudentName(student)}
            subtitle={t('dashboard.inClass', { name: schoolClass.name })}
            actions={
              <StudentCaptureButton
                studentId={student.id}
                classId={schoolClass.id}
              />
            }
            onPress={() =>
              navigation.navigate('Coverage', { classId: schoolClass.id })
            }>
            <RecencyLabel
              isOverdue
              text={
                dayCount === null
                  ? t('coverage.gapOverWeeks', { count: LOOKBACK_WEEK_COUNT })
                  : t('coverage.gapDays', { count: dayCount })
              }
            />
          </ListRow>
        ))}
      </CardGrid>
    </Section>
  );
}

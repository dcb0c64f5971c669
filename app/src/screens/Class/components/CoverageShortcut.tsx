import compact from 'lodash/compact';
import filter from 'lodash/filter';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, StatusDisc } from '@/components/ui';
import { useClassCoverage } from '@/hooks/coverage';
import { useStackNavigation } from '@/hooks/navigation';

export function CoverageShortcut({
  classId,
}: {
  classId: string;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const coverage = useClassCoverage(classId);
  const studentCount = filter(coverage?.students, 'isOverdue').length;
  const goalCount = filter(coverage?.goals, 'isOverdue').length;
  const summary = compact([
    studentCount > 0 && t('coverage.overdueStudents', { count: studentCount }),
    goalCount > 0 && t('coverage.overdueGoals', { count: goalCount }),
  ]).join(' · ');
  return (
    <ListRow
      leading={
        <StatusDisc
          icon="calendar-view-month"
          tone={summary ? 'warning' : 'primary'}
        />
      }
      title={t('coverage.title')}
      subtitle={summary || t('coverage.shortcutHint')}
      onPress={() => navigation.navigate('Coverage', { classId })}
    />
  );
}

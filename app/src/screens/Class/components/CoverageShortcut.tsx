import compact from 'lodash/compact';
import filter from 'lodash/filter';
import type { ReactElement } from 'react';
import { ListRow, StatusDisc } from '@/components/ui';
import { useClassCoverage } from '@/hooks/classes/coverage';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';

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
  const counts = compact([
    studentCount > 0 && t('students.count', { count: studentCount }),
    goalCount > 0 && t('goals.count', { count: goalCount }),
  ]).join(', ');
  return (
    <ListRow
      leading={
        <StatusDisc
          icon="calendar-view-month"
          tone={counts ? 'warning' : 'primary'}
        />
      }
      title={t('coverage.title')}
      subtitle={
        counts
          ? t('coverage.overdueCounts', { counts })
          : t('coverage.shortcutHint')
      }
      onPress={() => navigation.navigate('Coverage', { classId })}
    />
  );
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { TabBar } from '@/components/ui';
import { useClassCoverage } from '@/hooks/classes/coverage';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { GoalGaps } from './components/GoalGaps';
import { HeatMap } from './components/HeatMap';
import { useHeatMapLayout } from './useHeatMapLayout';

/** Who in a class has gone longest without evidence, and which goals without a trial. */
export function CoverageScreen({
  route,
}: StaticScreenProps<{
  classId: string;
  tab?: 'students' | 'goals';
}>): ReactElement {
  const { classId } = route.params;
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', classId);
  const coverage = useClassCoverage(classId, useHeatMapLayout().weekCount);
  const navigation = useStackNavigation();
  const tab = route.params.tab === 'goals' ? 'goals' : 'students';
  if (!schoolClass || !coverage)
    return <MissingRecordScreen title={t('coverage.title')} />;

  return (
    <WorkspaceScreen
      title={t('coverage.title')}
      subtitle={schoolClass.name}
      scroll={false}
      toolbar={
        <TabBar
          tabs={[
            { value: 'students', label: t('coverage.studentsTab') },
            {
              value: 'goals',
              label: t('coverage.goalsTab', { count: coverage.goals.length }),
            },
          ]}
          value={tab}
          onChange={value => navigation.setParams({ tab: value })}
        />
      }>
      {tab === 'students' ? (
        <HeatMap classId={classId} students={coverage.students} />
      ) : (
        <GoalGaps classId={classId} goals={coverage.goals} />
      )}
    </WorkspaceScreen>
  );
}

import type { ReactElement } from 'react';
import { Column, Section, SectionedList } from '@/components/layouts';
import { Caption } from '@/components/texts';
import type { Action } from '@/components/ui';
import { useActivitySummaries } from '@/hooks/assessment/activities';
import { useStartOfToday } from '@/hooks/platform/clock';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { groupActivities } from '../activityGroups';
import { ActivityRow } from './ActivityRow';
import { GradebookShortcut } from './GradebookShortcut';

export function ActivitiesTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const summaries = useActivitySummaries(classId);
  const startOfToday = useStartOfToday();
  const addAction: Action = {
    label: t('activities.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ActivityEditor', { classId }),
  };
  return (
    <SectionedList
      columnCount={isWide ? 2 : 1}
      sections={groupActivities(summaries, startOfToday).map(group => ({
        ...group,
        heading: (
          <Caption strong tone="heading" role="heading" aria-level={3}>
            {t(`activities.groups.${group.key}`)}
          </Caption>
        ),
      }))}
      keyExtractor={({ activity }) => activity.id}
      renderItem={summary => <ActivityRow summary={summary} />}
      header={
        summaries.length > 0 ? (
          <Column>
            <GradebookShortcut classId={classId} />
            <Section
              title={t('activities.count', { count: summaries.length })}
              action={addAction}
            />
          </Column>
        ) : null
      }
      empty={
        <RecordsEmptyState
          icon="assignment"
          title={t('activities.emptyTitle')}
          message={t('activities.emptyMessage')}
          action={addAction}
        />
      }
    />
  );
}

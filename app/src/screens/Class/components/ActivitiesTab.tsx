import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, List, Section } from '@/components/layouts';
import { EmptyState, type Action } from '@/components/ui';
import { useActivitySummaries } from '@/hooks/activities';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { ActivityRow } from './ActivityRow';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { GradebookShortcut } from './GradebookShortcut';

export function ActivitiesTab({ classId }: { classId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const summaries = useActivitySummaries(classId);
  const isLoaded = useCompleteness() === 'all';
  const addAction: Action = {
    label: t('activities.add'),
    icon: 'add',
    onPress: () => navigation.navigate('ActivityEditor', { classId }),
  };
  return (
    <List
      layout="grid"
      columnCount={isWide ? 2 : 1}
      gap="sm"
      data={summaries}
      keyExtractor={({ activity }) => activity.id}
      renderItem={({ item }) => <ActivityRow summary={item} />}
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
        isLoaded ? (
          <EmptyState
            icon="assignment"
            title={t('activities.emptyTitle')}
            message={t('activities.emptyMessage')}
            action={addAction}
          />
        ) : (
          <RecordsLoading />
        )
      }
    />
  );
}

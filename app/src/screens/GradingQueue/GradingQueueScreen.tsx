import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Column, List } from '@/components/layouts';
import { ActionMenu, EmptyState, IconButton } from '@/components/ui';
import { useActivitySummary } from '@/hooks/assessment/activities';
import {
  filterQueue,
  useGradingQueue,
  type QueueFilter,
} from '@/hooks/assessment/grades';
import { useStackNavigation } from '@/hooks/navigation';
import { useHasAllRecords, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { QueueFilterChips } from '@/screens/shared/assessment/QueueFilterChips';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { ActivityDetails } from './components/ActivityDetails';
import { QueueRow } from './components/QueueRow';

export function GradingQueueScreen({
  route,
}: StaticScreenProps<{
  activityId: string;
  filter?: QueueFilter;
}>): ReactElement {
  const { activityId, filter = 'all' } = route.params;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const summary = useActivitySummary(activityId);
  const schoolClass = useRecord('classes', summary?.activity.classId);
  const entries = useGradingQueue(activityId);
  const isLoaded = useHasAllRecords();
  if (!summary || !isLoaded)
    return <MissingRecordScreen title={t('grading.title')} />;

  const { title, classId } = summary.activity;
  const [firstToGrade] = filterQueue(entries, 'toGrade');

  return (
    <WorkspaceScreen
      title={title}
      subtitle={schoolClass?.name}
      recordIds={[activityId]}
      scroll={false}
      headerActions={
        <>
          <IconButton
            icon="edit"
            label={t('activities.edit')}
            onPress={() =>
              navigation.navigate('ActivityEditor', { activityId })
            }
          />
          <ActionMenu
            label={t('activities.actions')}
            title={title}
            actions={[
              {
                icon: 'grid-on',
                label: t('gradebook.title'),
                onPress: () => navigation.navigate('Gradebook', { classId }),
              },
              {
                icon: 'content-copy',
                label: t('copies.copyToClasses'),
                onPress: () =>
                  navigation.navigate('ActivityCopy', { activityId }),
              },
            ]}
          />
        </>
      }
      floatingAction={
        <CaptureButton classId={classId} activityId={activityId} />
      }>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap="sm"
        data={filterQueue(entries, filter)}
        keyExtractor={entry => entry.student.id}
        renderItem={({ item }) => <QueueRow entry={item} filter={filter} />}
        header={
          <Column gap="lg">
            <ActivityDetails
              summary={summary}
              onStartGrading={
                firstToGrade &&
                (() =>
                  navigation.navigate('Grading', {
                    activityId,
                    studentId: firstToGrade.student.id,
                    filter: 'toGrade',
                  }))
              }
            />
            <QueueFilterChips queue={entries} filter={filter} />
          </Column>
        }
        empty={
          entries.length === 0 ? (
            <EmptyState
              icon="groups"
              title={t('students.emptyTitle')}
              message={t('grading.noStudentsMessage')}
              action={{
                label: t('students.add'),
                onPress: () =>
                  navigation.navigate('StudentEditor', { classId }),
              }}
            />
          ) : (
            <EmptyState
              icon="done-all"
              tone="success"
              title={t('grading.filterEmptyTitle')}
              action={{
                label: t('grading.showEveryone'),
                onPress: () => navigation.setParams({ filter: 'all' }),
              }}
            />
          )
        }
      />
    </WorkspaceScreen>
  );
}

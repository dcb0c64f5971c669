import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CardGrid, Section } from '@/components/layouts';
import { EmptyState } from '@/components/ui';
import { useClassSummaries } from '@/hooks/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { CaptureButton } from '../shared/CaptureButton';
import { RecordsLoading } from '../shared/RecordsLoading';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';
import { ClassCard } from './components/ClassCard';
import { InboxShortcut } from './components/InboxShortcut';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const summaries = useClassSummaries({ archived: false });
  const hasRosters = useCompleteness() !== 'none';
  const isEmpty = summaries.length === 0;
  const openClassEditor = (): void => navigation.navigate('ClassEditor');

  return (
    <WorkspaceScreen
      isDestination
      title={t('dashboard.title')}
      centered={isEmpty}
      floatingAction={<CaptureButton />}>
      <InboxShortcut />
      {isEmpty && !hasRosters && <RecordsLoading />}
      {isEmpty && hasRosters && (
        <EmptyState
          icon="school"
          title={t('dashboard.emptyTitle')}
          message={t('dashboard.emptyMessage')}
          action={{
            label: t('classes.create'),
            icon: 'add',
            onPress: openClassEditor,
          }}
        />
      )}
      {!isEmpty && (
        <Section
          title={t('dashboard.yourClasses')}
          action={{
            label: t('classes.create'),
            icon: 'add',
            onPress: openClassEditor,
          }}>
          <CardGrid>
            {summaries.map(summary => (
              <ClassCard key={summary.schoolClass.id} summary={summary} />
            ))}
          </CardGrid>
        </Section>
      )}
    </WorkspaceScreen>
  );
}

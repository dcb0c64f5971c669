import type { ReactElement } from 'react';
import { CardGrid, Row, Section } from '@/components/layouts';
import { Button, EmptyState, IconButton, type Action } from '@/components/ui';
import {
  useArchivedClassCount,
  useClassSummaries,
} from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { UpdateNotice } from '@/screens/shared/layout/UpdateNotice';
import { Agenda } from './components/Agenda';
import { ClassCard } from './components/ClassCard';
import { EvidenceShortcuts } from './components/EvidenceShortcuts';
import { FirstSteps } from './components/FirstSteps';
import { OverdueStudents } from './components/OverdueStudents';

export function DashboardScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { columnCount } = useWindowLayout();
  const summaries = useClassSummaries();
  const archivedCount = useArchivedClassCount();
  const hasRosters = useCompleteness() !== 'none';
  const isEmpty = summaries.length === 0;
  const hasArchive = archivedCount > 0;

  const createAction: Action = {
    label: t('classes.create'),
    icon: 'add',
    onPress: () => navigation.navigate('ClassEditor'),
  };
  const importAction: Action = {
    label: t('rosters.importClasses'),
    icon: 'upload-file',
    onPress: () => navigation.navigate('ClassesImport'),
  };
  const openArchiveAction: Action = {
    label: t('dashboard.archivedClasses', { count: archivedCount }),
    icon: 'inventory-2',
    onPress: () => navigation.navigate('ArchivedClasses'),
  };

  return (
    <WorkspaceScreen
      isDestination
      title={t('dashboard.title')}
      centered={isEmpty}
      headerActions={
        <IconButton
          icon="search"
          label={t('dashboard.search')}
          onPress={() => navigation.navigate('StudentSearch')}
        />
      }
      floatingAction={<CaptureButton />}>
      <UpdateNotice />
      <FirstSteps />
      <EvidenceShortcuts />
      {isEmpty && !hasRosters && <RecordsLoading />}
      {isEmpty && hasRosters && (
        <EmptyState
          icon="school"
          title={
            hasArchive
              ? t('dashboard.allArchivedTitle')
              : t('dashboard.emptyTitle')
          }
          message={
            hasArchive
              ? t('dashboard.allArchivedMessage')
              : t('dashboard.emptyMessage')
          }
          action={createAction}
          secondaryAction={hasArchive ? openArchiveAction : importAction}
        />
      )}
      {!isEmpty && (
        <>
          <Section title={t('dashboard.yourClasses')} action={createAction}>
            <CardGrid gap={columnCount === 1 ? 'sm' : 'xl'}>
              {summaries.map(summary => (
                <ClassCard key={summary.schoolClass.id} summary={summary} />
              ))}
            </CardGrid>
          </Section>
          <OverdueStudents />
          <Agenda summaries={summaries} />
          <Row wrap>
            <Button {...importAction} variant="tertiary" size="medium" />
            {hasArchive && (
              <Button {...openArchiveAction} variant="tertiary" size="medium" />
            )}
          </Row>
        </>
      )}
    </WorkspaceScreen>
  );
}

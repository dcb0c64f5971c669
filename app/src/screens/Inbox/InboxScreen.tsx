import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { EmptyState } from '@/components/ui';
import { useInbox } from '@/hooks/evidence';
import { useCompleteness } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { RecordsLoading } from '@/screens/shared/layout/RecordsLoading';
import { useDeleteEvidence } from '@/screens/shared/evidence/useDeleteEvidence';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { InboxRow } from './components/InboxRow';
import { InboxToolbar } from './components/InboxToolbar';
import { SelectionActions } from './components/SelectionActions';
import { useInboxSelection } from './useInboxSelection';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const deleteEvidence = useDeleteEvidence();
  const { isWide } = useWindowLayout();
  const inbox = useInbox();
  const isLoaded = useCompleteness() === 'all';
  const selection = useInboxSelection(inbox);

  function getSubtitle(): string | undefined {
    const count = selection.evidenceIds.length;
    if (count > 0) return t('evidence.selection.count', { count });
    if (selection.isActive) return t('evidence.selection.hint');
    return inbox.length > 0
      ? t('evidence.inboxCount', { count: inbox.length })
      : undefined;
  }

  return (
    <WorkspaceScreen
      isDestination
      title={t('evidence.inbox')}
      subtitle={getSubtitle()}
      scroll={false}
      toolbar={<InboxToolbar inbox={inbox} selection={selection} />}
      footer={
        selection.isActive && (
          <SelectionActions evidenceIds={selection.evidenceIds} />
        )
      }
      floatingAction={!selection.isActive && <CaptureButton />}>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap={isWide ? 'md' : 'sm'}
        data={inbox}
        keyExtractor={evidence => evidence.id}
        renderItem={({ item }) => (
          <InboxRow
            evidence={item}
            selection={selection}
            onDelete={deleteEvidence}
          />
        )}
        empty={
          isLoaded ? (
            <EmptyState
              icon="inbox"
              title={t('evidence.inboxEmptyTitle')}
              message={t('evidence.inboxEmptyMessage')}
            />
          ) : (
            <RecordsLoading />
          )
        }
      />
    </WorkspaceScreen>
  );
}

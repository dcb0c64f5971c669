import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { PaneList } from '@/components/layouts';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '@/screens/shared/capture/CaptureButton';
import { useDeleteEvidence } from '@/screens/shared/evidence/useDeleteEvidence';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { InboxRow } from './InboxRow';
import { InboxToolbar } from './InboxToolbar';
import { SelectionActions } from './SelectionActions';
import type { InboxSelection } from '../useInboxSelection';

interface InboxListProps {
  inbox: Evidence[];
  selection: InboxSelection;
  /** The evidence that is open beside the list. */
  currentId: string | undefined;
  onOpen(evidenceId: string): void;
}

export function InboxList({
  inbox,
  selection,
  currentId,
  onOpen,
}: InboxListProps): ReactElement {
  const { t } = useTranslation();
  const deleteEvidence = useDeleteEvidence();
  const { isWide, hasTwoPanes } = useWindowLayout();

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
      <PaneList
        currentIndex={inbox.findIndex(({ id }) => id === currentId)}
        layout={isWide ? 'grid' : 'rows'}
        gap={isWide ? 'md' : 'sm'}
        data={inbox}
        keyExtractor={evidence => evidence.id}
        renderItem={({ item }) => (
          <InboxRow
            evidence={item}
            selection={selection}
            isCurrent={item.id === currentId}
            onOpen={onOpen}
            onDelete={hasTwoPanes ? undefined : deleteEvidence}
          />
        )}
        empty={
          <RecordsEmptyState
            icon="inbox"
            title={t('evidence.inboxEmptyTitle')}
            message={t('evidence.inboxEmptyMessage')}
          />
        }
      />
    </WorkspaceScreen>
  );
}

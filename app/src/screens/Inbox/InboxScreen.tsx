import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { EmptyState, IconButton } from '@/components/ui';
import { useInbox } from '@/hooks/evidence';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { useWindowLayout } from '@/themes';
import { CaptureButton } from '../shared/CaptureButton';
import { EvidenceRow } from '../shared/EvidenceRow';
import { RecordsLoading } from '../shared/RecordsLoading';
import { useDeleteEvidence } from '../shared/useDeleteEvidence';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { formatRelativeDateTime } = useFormatters();
  const deleteEvidence = useDeleteEvidence();
  const { isWide } = useWindowLayout();
  const inbox = useInbox();
  const isLoaded = useCompleteness() === 'all';
  return (
    <WorkspaceScreen
      isDestination
      title={t('evidence.inbox')}
      subtitle={
        inbox.length > 0
          ? t('evidence.inboxCount', { count: inbox.length })
          : undefined
      }
      scroll={false}
      floatingAction={<CaptureButton />}>
      <List
        layout="grid"
        columnCount={isWide ? 2 : 1}
        gap={isWide ? 'md' : 'sm'}
        data={inbox}
        keyExtractor={evidence => evidence.id}
        renderItem={({ item }) => (
          <EvidenceRow
            evidence={item}
            onPress={() =>
              navigation.navigate('FileEvidence', { evidenceId: item.id })
            }
            actions={
              <IconButton
                icon="delete-outline"
                tone="secondary"
                label={t('evidence.deleteItem', {
                  kind: t(`evidence.kinds.${item.kind}`),
                  time: formatRelativeDateTime(item.capturedAt),
                })}
                onPress={() => deleteEvidence(item.id)}
              />
            }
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

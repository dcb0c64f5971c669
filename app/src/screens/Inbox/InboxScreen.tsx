import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { EmptyState } from '@/components/ui';
import { useInbox } from '@/hooks/evidence';
import { useStackNavigation } from '@/hooks/navigation';
import { useCompleteness } from '@/hooks/workspace';
import { CaptureButton } from '../shared/CaptureButton';
import { EvidenceRow } from '../shared/EvidenceRow';
import { RecordsLoading } from '../shared/RecordsLoading';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';

export function InboxScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const inbox = useInbox();
  const isLoaded = useCompleteness() === 'all';
  return (
    <WorkspaceScreen
      isDestination
      title={t('evidence.inbox')}
      scroll={false}
      floatingAction={<CaptureButton />}>
      <List
        data={inbox}
        keyExtractor={evidence => evidence.id}
        renderItem={({ item }) => (
          <EvidenceRow
            evidence={item}
            onPress={() =>
              navigation.navigate('FileEvidence', { evidenceId: item.id })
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

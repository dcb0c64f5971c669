import type { StaticScreenProps } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { ListDetail } from '@/components/layouts';
import { EmptyState } from '@/components/ui';
import { useInbox } from '@/hooks/evidence/evidence';
import { useHardwareBack } from '@/hooks/platform/hardwareBack';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import {
  FileEvidenceForm,
  type FileEvidenceFormHandle,
} from '@/screens/shared/filingForm/FileEvidenceForm';
import { InboxList } from './components/InboxList';
import { useInboxSelection } from './useInboxSelection';

/** Lists the unfiled evidence. Where two panes fit, `evidenceId` is filed beside the list. */
export function InboxScreen({
  route,
}: StaticScreenProps<{ evidenceId?: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { hasTwoPanes } = useWindowLayout();
  const inbox = useInbox();
  const selection = useInboxSelection(inbox);
  const evidence = inbox.find(({ id }) => id === route.params?.evidenceId);
  const formRef = useRef<FileEvidenceFormHandle>(null);

  async function showInPane(evidenceId: string | undefined): Promise<void> {
    if (evidenceId === evidence?.id) return;
    if (!formRef.current || (await formRef.current.confirmLeaving()))
      navigation.setParams({ evidenceId });
  }

  function closePane(): void {
    void showInPane(undefined);
  }

  function openEvidence(evidenceId: string): void {
    if (hasTwoPanes) void showInPane(evidenceId);
    else navigation.navigate('FileEvidence', { evidenceId });
  }

  function showNextEvidence(): void {
    const index = inbox.findIndex(({ id }) => id === evidence?.id);
    const nextEvidence = inbox[index + 1] ?? inbox[index - 1];
    navigation.setParams({
      evidenceId: hasTwoPanes ? nextEvidence?.id : undefined,
    });
  }

  const isListHidden = evidence !== undefined && !hasTwoPanes;
  useHardwareBack(
    isListHidden || selection.isActive,
    isListHidden ? closePane : selection.endSelection,
  );

  return (
    <ListDetail
      list={
        <InboxList
          inbox={inbox}
          selection={selection}
          currentId={evidence?.id}
          onOpen={openEvidence}
        />
      }
      detail={
        evidence && (
          <FileEvidenceForm
            key={evidence.id}
            ref={formRef}
            evidenceList={[evidence]}
            onBack={isListHidden ? closePane : undefined}
            onFinished={showNextEvidence}
          />
        )
      }
      placeholder={
        inbox.length > 0 &&
        !selection.isActive && (
          <EmptyState
            icon="drive-file-move"
            title={t('evidence.chooseTitle')}
            message={t('evidence.chooseMessage')}
          />
        )
      }
    />
  );
}

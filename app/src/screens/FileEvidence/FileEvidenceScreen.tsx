import type { StaticScreenProps } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { useStackNavigation } from '@/hooks/navigation';
import { useRefusedCommand } from '@/hooks/sync';
import { useRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useDismissToastOnMount } from '@/screens/shared/actions/useDismissToastOnMount';
import type { FilingTarget } from '@/screens/shared/capture/filingTarget';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { FileEvidenceForm } from '@/screens/shared/filingForm/FileEvidenceForm';

interface EvidenceLoaderProps {
  evidenceIds: string[];
  target: FilingTarget;
  /** A refused outbox entry. Its evidence replaces `evidenceIds`. */
  entryId?: string;
}

function EvidenceLoader({
  evidenceIds,
  target,
  entryId,
}: EvidenceLoaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  useDismissToastOnMount();
  const refusedCommand = useRefusedCommand('createFilings', entryId);
  // Read once, because saving ends the refusal.
  const [ids] = useState(() =>
    uniq(
      refusedCommand?.input.items.map(item => item.evidenceId) ?? evidenceIds,
    ),
  );
  const evidenceList = useRecords(['evidenceList', ids], records =>
    ids.flatMap(id => records.get('evidence', id) ?? []),
  );
  if (evidenceList.length === 0)
    return <MissingRecordScreen title={t('filing.title')} />;
  return (
    <FileEvidenceForm
      evidenceList={evidenceList}
      target={target}
      refusedCommand={refusedCommand}
      onFinished={() => navigation.goBack()}
    />
  );
}

export function FileEvidenceScreen({
  route,
}: StaticScreenProps<
  FilingTarget & { evidenceId: string; entryId?: string }
>): ReactElement {
  const { evidenceId, entryId, ...target } = route.params;
  return (
    <EvidenceLoader
      key={`${evidenceId}/${entryId}`}
      evidenceIds={[evidenceId]}
      target={target}
      entryId={entryId}
    />
  );
}

/** Files several captures with one form. */
export function FileBatchScreen({
  route,
}: StaticScreenProps<FilingTarget & { evidenceIds: string[] }>): ReactElement {
  const { evidenceIds, ...target } = route.params;
  return (
    <EvidenceLoader
      key={evidenceIds.join()}
      evidenceIds={evidenceIds}
      target={target}
    />
  );
}

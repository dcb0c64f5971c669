import { formatStudentName, type Evidence } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import uniq from 'lodash/uniq';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Caption } from '@/components/texts';
import { ActionMenu, useToast } from '@/components/ui';
import { useFilings } from '@/hooks/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useRefusedCommand } from '@/hooks/sync';
import { useCommand, useRecord, useWorkspace } from '@/hooks/workspace';
import { FilingFormLayout } from '../shared/filingForm/FilingFormLayout';
import {
  buildFilingDrafts,
  buildFormValues,
  filingFormSchema,
  type FilingFormValues,
} from '../shared/filingForm/filingFormValues';
import type { FilingTarget } from '../shared/filingTarget';
import { MissingRecordScreen } from '../shared/MissingRecordScreen';
import { SaveFooter } from '../shared/SaveFooter';
import { useDeleteEvidence } from '../shared/useDeleteEvidence';
import { useEditorForm } from '../shared/useEditorForm';
import { buildTargetValues } from './targetValues';

interface FileEvidenceFormProps {
  evidence: Evidence;
  target: FilingTarget;
  /** The refused outbox entry that this form corrects. */
  entryId: string | undefined;
}

function FileEvidenceForm({
  evidence,
  target,
  entryId,
}: FileEvidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const createFilings = useCommand('createFilings');
  const deleteEvidence = useDeleteEvidence();
  const refusedCommand = useRefusedCommand('createFilings', entryId);
  const refusedItems = refusedCommand?.input.items ?? [];
  const captureClass = useRecord(
    'classes',
    refusedItems[0]?.classId ?? target.classId,
  );
  // Read once, so that the filings being saved do not appear here as the screen closes.
  const [existingFilings] = useState(
    useFilings('evidenceId', evidence.id).filter(
      ({ filing }) => !refusedItems.some(item => item.id === filing.id),
    ),
  );

  function saveFilings(values: FilingFormValues): Promise<void> {
    const items = buildFilingDrafts(values).map(draft => ({
      ...draft,
      // Queued edits of a refused filing refer to its id.
      id:
        refusedItems.find(item => item.studentId === draft.studentId)?.id ??
        generateId(),
      evidenceId: evidence.id,
      classId: captureClass?.id,
      createdAt: new Date().toISOString(),
    }));
    return (refusedCommand?.replace ?? createFilings)({ items });
  }

  function closeWithToast({ studentIds }: FilingFormValues): void {
    const [name] = studentIds
      .flatMap(id => store.records.get('students', id) ?? [])
      .map(formatStudentName);
    showToast({
      message: t('filing.filed', { count: studentIds.length, name }),
    });
    navigation.goBack();
  }

  const { form, submit, formError, allowLeaving } = useEditorForm({
    schema: filingFormSchema,
    defaultValues: refusedCommand
      ? buildFormValues(store.records, refusedItems)
      : buildTargetValues(store.records, target),
    save: saveFilings,
    onSaved: closeWithToast,
  });

  function closeAfterDelete(): void {
    allowLeaving();
    navigation.goBack();
  }

  const filedNames = uniq(
    existingFilings.map(({ student }) => formatStudentName(student)),
  );
  return (
    <FilingFormLayout
      title={t('filing.title')}
      form={form}
      evidence={evidence}
      classId={
        captureClass?.id ?? existingFilings[0]?.filing.classId ?? undefined
      }
      hint={
        filedNames.length > 0 && (
          <Caption numberOfLines={2}>
            {t('filing.alreadyFiled', { names: filedNames.join(', ') })}
          </Caption>
        )
      }
      headerActions={
        <ActionMenu
          actions={[
            {
              icon: 'edit',
              label: t('evidence.editDetails'),
              onPress: () =>
                navigation.navigate('EvidenceEditor', {
                  evidenceId: evidence.id,
                }),
            },
            {
              icon: 'delete-outline',
              label: t('evidence.delete'),
              destructive: true,
              onPress: () => deleteEvidence(evidence.id, closeAfterDelete),
            },
          ]}
        />
      }
      footer={<SaveFooter onSave={submit} error={formError} />}
    />
  );
}

export function FileEvidenceScreen({
  route,
}: StaticScreenProps<
  FilingTarget & { evidenceId: string; entryId?: string }
>): ReactElement {
  const { t } = useTranslation();
  const { evidenceId, entryId, ...target } = route.params;
  const evidence = useRecord('evidence', evidenceId);
  if (!evidence) return <MissingRecordScreen title={t('filing.title')} />;
  return (
    <FileEvidenceForm
      key={`${evidenceId}/${entryId}`}
      evidence={evidence}
      target={target}
      entryId={entryId}
    />
  );
}

import { formatStudentName, type Evidence } from '@noticebook/domain';
import uniq from 'lodash/uniq';
import {
  useImperativeHandle,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { Caption, useFormatters } from '@/components/texts';
import { useRecentTarget } from '@/hooks/capture/recentTarget';
import type { RefusedCommand } from '@/hooks/sync';
import { useRecord, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { EvidencePreview } from './EvidencePreview';
import {
  FilingFormLayout,
  type FilingFormLayoutProps,
} from './FilingFormLayout';
import { buildFormValues, filingFormSchema } from './filingFormValues';
import { buildTargetValues } from './targetValues';
import { useSaveFilings } from './useSaveFilings';
import type { FilingTarget } from '@/screens/shared/capture/filingTarget';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { BatchPreview } from './BatchPreview';
import { EvidenceMenu } from './EvidenceMenu';
import { FilingFooter } from './FilingFooter';

export interface FileEvidenceFormHandle {
  confirmLeaving(): Promise<boolean>;
}

interface FileEvidenceFormProps extends Pick<FilingFormLayoutProps, 'onBack'> {
  evidenceList: Evidence[];
  target?: FilingTarget;
  /** The refused outbox entry that this form corrects. */
  refusedCommand?: RefusedCommand<'createFilings'>;
  /** Called once the evidence is filed or deleted. */
  onFinished(): void;
  ref?: Ref<FileEvidenceFormHandle>;
}

export function FileEvidenceForm({
  evidenceList,
  target = {},
  refusedCommand,
  onFinished,
  ref,
  ...layoutProps
}: FileEvidenceFormProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { store } = useWorkspace();
  const saveFilings = useSaveFilings();
  const recentTarget = useRecentTarget();

  const evidenceIds = evidenceList.map(({ id }) => id);
  const refusedItems = refusedCommand?.input.items ?? [];
  const captureClass = useRecord(
    'classes',
    refusedItems[0]?.classId ?? target.classId,
  );
  // Read once, so that the filings being saved do not appear here as the screen closes.
  const [existingFilings] = useState(() =>
    evidenceIds
      .flatMap(id => store.records.find('filings', 'evidenceId', id))
      .filter(filing => !refusedItems.some(item => item.id === filing.id)),
  );
  const [chosenClassId, setChosenClassId] = useState<string>();
  // A preselected student's own classes come before the last class.
  const hasPreselectedStudent = Boolean(target.studentId ?? refusedCommand);
  const rosterClassId =
    chosenClassId ??
    captureClass?.id ??
    existingFilings[0]?.classId ??
    (hasPreselectedStudent ? undefined : recentTarget.classId);

  const { form, submit, formError, allowLeaving, confirmLeaving } =
    useEditorForm({
      schema: filingFormSchema,
      defaultValues: refusedCommand
        ? buildFormValues(store.records, refusedItems)
        : buildTargetValues(store.records, target),
      save: values =>
        saveFilings({
          evidenceIds,
          values,
          classId: captureClass?.id,
          rosterClassId,
          refusedCommand,
        }),
      onSaved: onFinished,
    });
  useImperativeHandle(ref, () => ({ confirmLeaving }));

  function closeAfterDelete(): void {
    allowLeaving();
    onFinished();
  }

  const singleEvidence =
    evidenceList.length === 1 ? evidenceList[0] : undefined;
  const filedNames = uniq(existingFilings.map(filing => filing.studentId))
    .flatMap(id => store.records.get('students', id) ?? [])
    .map(formatStudentName);
  return (
    <FilingFormLayout
      {...layoutProps}
      title={t('filing.title')}
      form={form}
      preview={
        <>
          {singleEvidence ? (
            <EvidencePreview evidence={singleEvidence} />
          ) : (
            <BatchPreview evidenceList={evidenceList} />
          )}
          {filedNames.length > 0 && (
            <Caption numberOfLines={2}>
              {t('filing.alreadyFiled', { names: formatList(filedNames) })}
            </Caption>
          )}
        </>
      }
      classId={rosterClassId}
      onClassChange={setChosenClassId}
      recentActivity={target.activityId ? undefined : recentTarget.activity}
      headerActions={
        singleEvidence && (
          <EvidenceMenu
            evidenceId={singleEvidence.id}
            onDeleted={closeAfterDelete}
          />
        )
      }
      footer={
        <FilingFooter
          control={form.control}
          captureCount={evidenceList.length}
          error={formError}
          onSave={submit}
        />
      }
    />
  );
}

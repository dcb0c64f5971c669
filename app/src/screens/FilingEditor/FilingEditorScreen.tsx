import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { Notice } from '@/components/ui';
import { useFiling, type FilingDetails } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { EvidencePreview } from '../shared/filingForm/EvidencePreview';
import { FilingFormLayout } from '../shared/filingForm/FilingFormLayout';
import {
  buildFilingDrafts,
  buildFormValues,
  filingFormSchema,
  type FilingFormValues,
} from '../shared/filingForm/filingFormValues';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { useDismissToastOnMount } from '@/screens/shared/actions/useDismissToastOnMount';
import { useMoveFiling } from './useMoveFiling';

function FilingEditorForm({
  details,
}: {
  details: FilingDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { store } = useWorkspace();
  const moveFiling = useMoveFiling();
  useDismissToastOnMount();
  // The edit is made against the values that the teacher saw, so that a change from another device is a conflict.
  const [{ filing, matrix }] = useState(details);

  async function saveFiling(values: FilingFormValues): Promise<void> {
    const [draft] = buildFilingDrafts(values);
    if (draft) await moveFiling(filing, draft);
  }

  const { form, submit, formError } = useEditorForm({
    schema: filingFormSchema,
    defaultValues: buildFormValues(store.records, [filing]),
    save: saveFiling,
    onSaved: () => navigation.goBack(),
  });
  const matrixId = useWatch({ control: form.control, name: 'matrixId' });

  return (
    <FilingFormLayout
      title={t('filing.moveTitle')}
      form={form}
      preview={<EvidencePreview evidence={details.evidence} />}
      classId={filing.classId ?? undefined}
      singleStudent
      footer={
        <>
          {matrix && matrix.id !== matrixId && (
            <Notice
              tone="warning"
              message={t('filing.ratingReplaced', { name: matrix.name })}
            />
          )}
          <SaveFooter onSave={submit} error={formError} />
        </>
      }
    />
  );
}

/** Moves a filing to another student or purpose. */
export function FilingEditorScreen({
  route,
}: StaticScreenProps<{ filingId: string }>): ReactElement {
  const { t } = useTranslation();
  const details = useFiling(route.params.filingId);
  if (!details) return <MissingRecordScreen title={t('filing.moveTitle')} />;
  return <FilingEditorForm key={details.filing.id} details={details} />;
}

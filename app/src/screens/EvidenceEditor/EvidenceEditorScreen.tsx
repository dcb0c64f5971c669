import {
  buildEdit,
  evidenceFieldsSchema,
  filingFieldsSchema,
  type Evidence,
  type Filing,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import isEmpty from 'lodash/isEmpty';
import { useRef, type ReactElement } from 'react';
import { z } from 'zod';
import { FormDateTimeField, FormTextField } from '@/components/forms';
import { Notice, useToast } from '@/components/ui';
import { useFilings } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useCommand, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

const detailsSchema = evidenceFieldsSchema.extend({
  caption: filingFieldsSchema.shape.caption,
});

const noteDetailsSchema = detailsSchema.extend({
  text: evidenceFieldsSchema.shape.text.pipe(z.string()),
});

interface EvidenceEditorFormProps {
  evidence: Evidence;
  filing: Filing | undefined;
}

function EvidenceEditorForm({
  evidence,
  filing,
}: EvidenceEditorFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const updateEvidence = useCommand('updateEvidence');
  const updateFiling = useCommand('updateFiling');
  const isNote = evidence.kind === 'text' && !evidence.sitting;
  const filingCount = useFilings('evidenceId', evidence.id).length;
  // Edits are made against the values that the teacher saw, so that a change from another device is a conflict.
  const seenValuesRef = useRef({
    ...evidence,
    caption: filing?.caption ?? null,
  });

  const { form, submit, formError } = useEditorForm({
    schema: isNote ? noteDetailsSchema : detailsSchema,
    defaultValues: {
      caption: filing?.caption ?? '',
      text: evidence.text ?? '',
      capturedAt: evidence.capturedAt,
    },
    async save({ caption, ...evidenceFields }) {
      const evidenceEdit = buildEdit(seenValuesRef.current, evidenceFields);
      if (!isEmpty(evidenceEdit.was))
        await updateEvidence({ id: evidence.id, ...evidenceEdit });
      Object.assign(seenValuesRef.current, evidenceFields);
      const filingEdit = buildEdit(seenValuesRef.current, { caption });
      if (filing && !isEmpty(filingEdit.was))
        await updateFiling({ id: filing.id, ...filingEdit });
    },
    onSaved() {
      showToast({ message: t('evidence.detailsSaved') });
      navigation.goBack();
    },
  });

  return (
    <WorkspaceScreen
      width="form"
      title={t(
        evidence.sitting ? 'evidence.editDetails' : 'evidence.detailsTitle',
      )}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      {filing && (
        <FormTextField
          control={form.control}
          name="caption"
          label={t('filing.caption')}
          optional
          multiline
          minLines={2}
        />
      )}
      <FormTextField
        control={form.control}
        name="text"
        label={t('evidence.note')}
        optional={!isNote}
        autoFocus={evidence.sitting && evidence.text === null}
        multiline
        minLines={isNote ? 6 : 3}
      />
      <FormDateTimeField
        control={form.control}
        name="capturedAt"
        label={t('evidence.capturedAt')}
      />
      {filingCount > 1 && (
        <Notice
          message={t(
            evidence.sitting ? 'trials.noteShared' : 'evidence.detailsShared',
            { count: filingCount },
          )}
        />
      )}
    </WorkspaceScreen>
  );
}

/** Edits the note and date of evidence. With `filingId`, it also edits that filing's caption. */
export function EvidenceEditorScreen({
  route,
}: StaticScreenProps<{ evidenceId: string; filingId?: string }>): ReactElement {
  const { t } = useTranslation();
  const evidence = useRecord('evidence', route.params.evidenceId);
  const filing = useRecord('filings', route.params.filingId);
  if (!evidence)
    return <MissingRecordScreen title={t('evidence.detailsTitle')} />;
  return (
    <EvidenceEditorForm key={evidence.id} evidence={evidence} filing={filing} />
  );
}

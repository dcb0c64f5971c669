import { buildEdit, filingFieldsSchema, type Filing } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { FormChipGroup } from '@/components/forms';
import { Button, Dialog } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import {
  usePromptLevelOptions,
  useTrialResultOptions,
} from '@/screens/shared/goals/TrialLabels';

const trialFormSchema = filingFieldsSchema.pick({
  trialMet: true,
  promptLevel: true,
});

interface TrialDialogProps {
  /** The trial as it was when the dialog opened. */
  trial: Filing;
  number: number;
  onDelete(): void;
  onClose(): void;
}

/** Corrects one trial. Mount it to open it. */
export function TrialDialog({
  trial,
  number,
  onDelete,
  onClose,
}: TrialDialogProps): ReactElement {
  const { t } = useTranslation();
  const resultOptions = useTrialResultOptions();
  const promptLevelOptions = usePromptLevelOptions();
  const updateFiling = useCommand('updateFiling');
  const { form, submit, formError } = useValidatedForm({
    schema: trialFormSchema,
    defaultValues: { trialMet: trial.trialMet, promptLevel: trial.promptLevel },
    async onSubmit(fields) {
      await updateFiling({ id: trial.id, ...buildEdit(trial, fields) });
      onClose();
    },
  });
  return (
    <Dialog
      visible
      title={t('trials.trialNumber', { number })}
      onClose={onClose}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <FormChipGroup
        control={form.control}
        name="trialMet"
        label={t('trials.result')}
        options={resultOptions}
      />
      <FormChipGroup
        control={form.control}
        name="promptLevel"
        label={t('trials.promptLevel')}
        options={promptLevelOptions}
      />
      <Button
        variant="destructiveTertiary"
        size="medium"
        icon="delete-outline"
        label={t('trials.deleteTrial')}
        onPress={onDelete}
      />
    </Dialog>
  );
}

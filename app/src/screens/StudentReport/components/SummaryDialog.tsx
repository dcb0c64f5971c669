import type { ReactElement } from 'react';
import { Button, Dialog, TextField } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface SummaryDialogProps {
  summary: string;
  /** Called for every keystroke, so closing the dialog loses nothing. */
  onChange(summary: string): void;
  onClose(): void;
}

/** Mount it to open it. */
export function SummaryDialog({
  summary,
  onChange,
  onClose,
}: SummaryDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      title={t('reports.addSummary')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={onClose} />}>
      <TextField
        label={t('reports.summary')}
        placeholder={t('reports.summaryPlaceholder')}
        hint={t('reports.summaryHint')}
        autoFocus
        multiline
        minLines={6}
        maxLines={6}
        value={summary}
        onChangeText={onChange}
      />
    </Dialog>
  );
}

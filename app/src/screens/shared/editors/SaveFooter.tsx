import type { ReactElement } from 'react';
import { Button, Notice } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface SaveFooterProps {
  onSave(): Promise<void>;
  error: string | undefined;
  /** For a save that waits for the server. */
  loading?: boolean;
  /** Defaults to "Save". */
  label?: string;
}

export function SaveFooter({
  onSave,
  error,
  loading,
  label,
}: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button
        label={label ?? t('common.save')}
        loading={loading}
        onPress={onSave}
      />
    </>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '@/components/ui';

interface SaveFooterProps {
  onSave(): Promise<void>;
  error: string | undefined;
}

export function SaveFooter({ onSave, error }: SaveFooterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {error ? <Notice tone="error" message={error} /> : null}
      <Button label={t('common.save')} onPress={onSave} />
    </>
  );
}

import { setStringAsync } from 'expo-clipboard';
import type { ReactElement } from 'react';
import { Button, useToast } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from './useRunAction';

interface CopyButtonProps {
  /** The name of the field or record that `text` belongs to. */
  label: string;
  text: string;
}

export function CopyButton({ label, text }: CopyButtonProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useToast();
  const runAction = useRunAction();

  async function copyText(): Promise<void> {
    const isCopied = await setStringAsync(text);
    showToast(
      isCopied
        ? { message: t('changes.copied') }
        : { message: t('errors.unexpected'), tone: 'error' },
    );
  }

  return (
    <Button
      variant="tertiary"
      size="small"
      icon="content-copy"
      label={t('changes.copy')}
      aria-label={t('changes.copyField', { label })}
      onPress={() => runAction(copyText)}
    />
  );
}

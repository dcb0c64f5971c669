import type { ReactElement } from 'react';
import { Notice } from '@/components/ui/feedback/Notice';
import { useApplyUpdate } from '@/hooks/platform/updates';
import { useTranslation } from '@/locales/useTranslation';

/** Offers a downloaded version. Updating restarts the app, so this is for screens without unsaved work. */
export function UpdateNotice(): ReactElement | null {
  const { t } = useTranslation();
  const applyUpdate = useApplyUpdate();
  if (!applyUpdate) return null;
  return (
    <Notice
      icon="system-update"
      title={t('shell.updateReadyTitle')}
      message={t('shell.updateReadyMessage')}
      actions={[{ label: t('shell.update'), onPress: applyUpdate }]}
    />
  );
}

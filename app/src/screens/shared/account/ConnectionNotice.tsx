import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';

/** While offline, says that this screen's changes cannot be queued. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice icon="cloud-off" message={t('account.needsConnection')} />;
}

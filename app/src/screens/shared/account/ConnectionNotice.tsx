import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

/** While offline, says that this screen's changes cannot be queued. */
export function ConnectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  if (isOnline) return null;
  return <Notice icon="cloud-off" message={t('account.needsConnection')} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusStrip } from '@/components/ui';
import { useIsOnline } from '@/hooks/sync';

export function SyncBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  return isOnline ? null : <StatusStrip message={t('shell.offline')} />;
}

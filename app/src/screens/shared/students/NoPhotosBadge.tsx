import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

export function NoPhotosBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone="warning" icon="no-photography" label={t('consent.noPhotos')} />
  );
}

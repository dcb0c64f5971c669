import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Badge } from '@/components/ui';

export function NoPhotosBadge(): ReactElement {
  const { t } = useTranslation();
  return (
    <Badge tone="warning" icon="no-photography" label={t('consent.noPhotos')} />
  );
}

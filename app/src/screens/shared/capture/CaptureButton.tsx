import type { ReactElement } from 'react';
import { FloatingButton } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import type { FilingTarget } from './filingTarget';

export function CaptureButton(target: FilingTarget): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  return (
    <FloatingButton
      icon="photo-camera"
      label={t('evidence.capture')}
      onPress={() => navigation.navigate('Capture', target)}
    />
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import {
  IS_BROWSER,
  useOpenInApp,
  usePendingLink,
} from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';

/** In a browser, hands the pending sign-in link to the phone app. */
export function OpenAppButton(): ReactElement | null {
  const { t } = useTranslation();
  const link = usePendingLink();
  const openInApp = useOpenInApp();
  if (!IS_BROWSER || !link) return null;
  return (
    <Button
      variant="secondary"
      icon="smartphone"
      label={t('signIn.link.openApp')}
      onPress={() => openInApp(link)}
    />
  );
}

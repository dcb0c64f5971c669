import { useState, type ReactElement } from 'react';
import { Notice, StatusDisc, SwitchRow } from '@/components/ui';
import { useAuthenticate, useIsAppLockEnabled } from '@/hooks/account/appLock';
import { usePreferences } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import type { AuthenticationResult } from '@/services/lock/types';

export function AppLockSwitch(): ReactElement {
  const { t } = useTranslation();
  const authenticate = useAuthenticate();
  const isEnabled = useIsAppLockEnabled();
  const [, updatePreferences] = usePreferences();
  const [denial, setDenial] = useState<AuthenticationResult>();

  async function setEnabled(isAppLockEnabled: boolean): Promise<void> {
    const result = await authenticate(
      isAppLockEnabled ? t('appLock.enablePrompt') : t('appLock.disablePrompt'),
    );
    const isAllowed =
      result === 'success' || (result === 'noPasscode' && !isAppLockEnabled);
    setDenial(isAllowed ? undefined : result);
    if (isAllowed) updatePreferences({ isAppLockEnabled });
  }

  return (
    <>
      <SwitchRow
        variant="card"
        leading={<StatusDisc icon="fingerprint" tone="primary" />}
        label={t('appLock.switchLabel')}
        description={t('appLock.switchDescription')}
        checked={isEnabled}
        onChange={setEnabled}
      />
      {(denial === 'failed' || denial === 'noPasscode') && (
        <Notice tone="error" message={t(`appLock.${denial}`)} />
      )}
    </>
  );
}

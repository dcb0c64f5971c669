import type { ReactElement } from 'react';
import { Screen } from '@/components/layouts/Screen';
import { EmptyState } from '@/components/ui';
import { useSessionController } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { UpdateNotice } from '@/screens/shared/layout/UpdateNotice';

interface StartupScreenProps {
  status: 'starting' | 'inOtherTab' | 'startFailed' | 'updateRequired';
}

/** Shown while the app has no access to its storage. */
export function StartupScreen({ status }: StartupScreenProps): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  return (
    <Screen width="form" centered>
      {status === 'inOtherTab' && (
        <EmptyState
          isScreenTitle
          icon="tab"
          title={t('shell.otherTabTitle')}
          message={t('shell.otherTabMessage')}
          action={{
            label: t('shell.useHere'),
            onPress: () => controller.start({ steal: true }),
          }}
        />
      )}
      {status === 'updateRequired' && (
        <EmptyState
          isScreenTitle
          icon="system-update"
          title={t('shell.updateRequiredTitle')}
          message={t('shell.updateRequiredMessage')}
        />
      )}
      {status === 'startFailed' && (
        <EmptyState
          isScreenTitle
          icon="error-outline"
          tone="error"
          title={t('shell.startFailedTitle')}
          message={t('shell.startFailedMessage')}
          action={{
            label: t('common.retry'),
            onPress: () => controller.start(),
          }}
        />
      )}
      {(status === 'updateRequired' || status === 'startFailed') && (
        <UpdateNotice />
      )}
    </Screen>
  );
}

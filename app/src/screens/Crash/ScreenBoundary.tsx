import { useRoute } from '@react-navigation/native';
import { useState, type ReactElement, type ReactNode } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { Screen } from '@/components/layouts';
import { EmptyState, type Action } from '@/components/ui';
import { FormRecovery, FormRecoveryContext } from '@/hooks/forms/formRecovery';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import { useLeaveGuard } from '@/screens/shared/editors/useLeaveGuard';

interface CrashedScreenProps {
  hasUnsavedInput: boolean;
  onRetry(): void;
}

/** Reads no records, since one of them may have caused the crash. */
function CrashedScreen({
  hasUnsavedInput,
  onRetry,
}: CrashedScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const route = useRoute();
  const confirmDiscard = useConfirmDiscard();
  useLeaveGuard(hasUnsavedInput, confirmDiscard);

  // The Dashboard has no screen below it. Settings has the menu, the unsent work and sign-out.
  const leaveAction: Action =
    route.name === 'Dashboard'
      ? {
          label: t('shell.destinations.Settings'),
          onPress: () => navigation.navigate('Settings'),
        }
      : { label: t('shell.goBack'), onPress: () => navigation.goBack() };
  return (
    <Screen width="form" centered>
      <EmptyState
        isScreenTitle
        icon="error-outline"
        tone="error"
        title={t('crash.screenTitle')}
        message={
          hasUnsavedInput ? t('crash.unsavedMessage') : t('crash.message')
        }
        action={{ label: t('common.retry'), onPress: onRetry }}
        secondaryAction={leaveAction}
      />
    </Screen>
  );
}

/** Contains a rendering error to one screen, so that the other screens, sync and uploads carry on. */
export function ScreenBoundary({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { crashReporter } = useServices();
  const route = useRoute();
  const [formRecovery] = useState(() => new FormRecovery());
  const [hasUnsavedInput, setHasUnsavedInput] = useState(false);
  return (
    <ErrorBoundary
      onError={error => {
        setHasUnsavedInput(formRecovery.retainValues());
        crashReporter?.reportError(error, route.name);
      }}
      fallbackRender={({ resetErrorBoundary }) => (
        <CrashedScreen
          hasUnsavedInput={hasUnsavedInput}
          onRetry={resetErrorBoundary}
        />
      )}>
      <FormRecoveryContext value={formRecovery}>{children}</FormRecoveryContext>
    </ErrorBoundary>
  );
}

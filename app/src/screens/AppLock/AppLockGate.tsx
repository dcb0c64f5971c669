import type { ReactElement, ReactNode } from 'react';
import { BackHandler, Platform } from 'react-native';
import { Column, Screen } from '@/components/layouts';
import {
  BrandMark,
  Button,
  Concealable,
  ConcealmentContext,
  EmptyState,
  Notice,
} from '@/components/ui';
import { ModalLayer } from '@/components/ui/overlays/ModalLayer';
import { AppLockedContext, useAppLock } from '@/hooks/account/appLock';
import { useTranslation } from '@/locales/useTranslation';

interface AppLockGateProps {
  /** False right after signing in, which has already identified the teacher. */
  startsLocked: boolean;
  children: ReactNode;
}

/** Covers `children` while the app is locked. They stay mounted, so typed work, saving and sync continue. */
export function AppLockGate({
  startsLocked,
  children,
}: AppLockGateProps): ReactElement {
  const { t } = useTranslation();
  const { isLocked, isInactive, hasFailed, requestUnlock } =
    useAppLock(startsLocked);
  // On iOS, expo-screen-capture blurs only the root view, and neither dialogs nor full-screen media.
  const isCovered = isLocked || (isInactive && Platform.OS === 'ios');
  return (
    <>
      <AppLockedContext value={isLocked}>
        <ConcealmentContext value={isLocked || isInactive}>
          <Concealable>{children}</Concealable>
        </ConcealmentContext>
      </AppLockedContext>
      {isCovered && (
        <ModalLayer
          label={t('appLock.title')}
          onRequestClose={BackHandler.exitApp}>
          <Screen
            width="form"
            centered
            footer={
              isLocked && (
                <>
                  {hasFailed && (
                    <Notice tone="error" message={t('appLock.failed')} />
                  )}
                  <Button
                    icon="lock-open"
                    label={t('appLock.unlock')}
                    onPress={requestUnlock}
                  />
                </>
              )
            }>
            <Column align="center">
              <BrandMark withName />
            </Column>
            {isLocked && (
              <EmptyState
                isScreenTitle
                icon="lock-outline"
                title={t('appLock.title')}
                message={t('appLock.message')}
              />
            )}
          </Screen>
        </ModalLayer>
      )}
    </>
  );
}

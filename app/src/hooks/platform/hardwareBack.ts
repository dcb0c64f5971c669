import { useContext, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { FocusScopeContext } from '@/components/layouts/FocusScopeContext';

/** For a step or mode that is not a route: while `isEnabled`, Android's Back calls `onBack` instead of closing the screen. */
export function useHardwareBack(isEnabled: boolean, onBack: () => void): void {
  const { isCovered } = useContext(FocusScopeContext);
  const handleBack = useEffectEvent(() => {
    if (isCovered()) return false;
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}

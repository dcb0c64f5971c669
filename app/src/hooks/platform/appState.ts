import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';

/** Calls `onActivate` each time the app returns to the foreground. */
export function useAppActivation(onActivate: () => void): void {
  const handleActivation = useEffectEvent(onActivate);
  useEffect(() => {
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'active') handleActivation();
    });
    return () => subscription.remove();
  }, []);
}

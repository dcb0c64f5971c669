import { useIsFocused } from '@react-navigation/native';
import { useContext, useEffect } from 'react';
import { AppLockedContext } from '@/hooks/account/appLock';

/**
 * Pauses `player` when another screen or the app lock covers this one. An effect cleanup would also
 * run on unmount, when the native player is already released and `pause` throws.
 */
export function usePauseOnBlur(player: { pause(): void }): void {
  const isFocused = useIsFocused();
  const isLocked = useContext(AppLockedContext);
  useEffect(() => {
    if (!isFocused || isLocked) player.pause();
  }, [isFocused, isLocked, player]);
}

import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

/**
 * Pauses `player` when another screen covers this one. An effect cleanup would also
 * run on unmount, when the native player is already released and `pause` throws.
 */
export function usePauseOnBlur(player: { pause(): void }): void {
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) player.pause();
  }, [isFocused, player]);
}

import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { FocusScopeContext } from '../../layouts/FocusScopeContext';
import { ConcealmentContext } from '../overlays/Concealable';

/** Sends `message` to VoiceOver or TalkBack whenever it changes. For browsers, also give its element the `alert` or `status` role. */
export function useAnnouncement(message: string | undefined): void {
  const isConcealed = useContext(ConcealmentContext);
  const { isCovered } = useContext(FocusScopeContext);
  const announceText = useEffectEvent((text: string) => {
    if (isConcealed || isCovered()) return;
    // Without `queue`, iOS speaks only the last of several errors.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, {
      queue: true,
    });
  });
  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}

import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { ConcealmentContext } from './Concealable';

/**
 * Sends `message` to VoiceOver or TalkBack whenever it changes. This is a no-op
 * in a browser, where the element needs the `alert` or `status` role instead.
 */
export function useAnnouncement(message: string | undefined): void {
  const isConcealed = useContext(ConcealmentContext);
  const announceText = useEffectEvent((text: string) => {
    if (!isConcealed) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (message) announceText(message);
  }, [message]);
}

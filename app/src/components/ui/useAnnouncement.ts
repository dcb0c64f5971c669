import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

/**
 * Sends `message` to VoiceOver or TalkBack whenever it changes. This is a no-op
 * in a browser, where the element needs the `alert` or `status` role instead.
 */
export function useAnnouncement(message: string | undefined): void {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}

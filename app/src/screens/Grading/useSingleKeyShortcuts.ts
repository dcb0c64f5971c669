import { usePreferences } from '@/hooks/session';

/** Whether keys without a modifier act as shortcuts. Speech input and screen readers would trigger them by accident. */
export function useSingleKeyShortcuts(): [
  boolean,
  (isEnabled: boolean) => void,
] {
  const [{ hasSingleKeyShortcuts = true }, updatePreferences] =
    usePreferences();
  return [
    hasSingleKeyShortcuts,
    isEnabled => updatePreferences({ hasSingleKeyShortcuts: isEnabled }),
  ];
}

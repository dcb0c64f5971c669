import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';
import { useStackNavigation } from '@/hooks/navigation';
import { useUnloadWarning } from '@/hooks/unloadWarning';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';

/**
 * The teacher's summary, which is never stored. Leaving asks first, even after
 * printing, because no platform reports whether its dialog was cancelled.
 */
export function useReportSummary(): [string, (summary: string) => void] {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [summary, setSummary] = useState('');
  const hasSummary = summary.trim() !== '';
  useUnloadWarning(hasSummary);
  usePreventRemove(hasSummary, async ({ data }) => {
    if (await confirmDiscard()) navigation.dispatch(data.action);
  });
  return [summary, setSummary];
}

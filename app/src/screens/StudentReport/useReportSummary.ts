import { useState } from 'react';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import { useLeaveGuard } from '@/screens/shared/editors/useLeaveGuard';

/**
 * The teacher's summary, which is never stored. Leaving asks first, even after
 * printing, because no platform reports whether its dialog was cancelled.
 */
export function useReportSummary(): [string, (summary: string) => void] {
  const confirmDiscard = useConfirmDiscard();
  const [summary, setSummary] = useState('');
  const hasSummary = summary.trim() !== '';
  useLeaveGuard(hasSummary, confirmDiscard);
  return [summary, setSummary];
}

import compact from 'lodash/compact';
import { useConfirm, useToast } from '@/components/ui';
import { useProblemCommands, useProblemDetails } from '@/hooks/problems';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { useRunAction } from '../actions/useRunAction';
import { useDescribeChange } from './useDescribeChange';

const MAX_LISTED_COUNT = 5;

/** Returns a function that discards a problem's entries, after a confirmation that lists them. */
export function useDiscardProblem(
  problem: SyncProblem,
  onDiscarded?: () => void,
): () => Promise<void> {
  const { t } = useTranslation();
  const { entries } = useProblemDetails(problem);
  const { discard } = useProblemCommands(problem);
  const confirm = useConfirm();
  const showToast = useToast();
  const runAction = useRunAction();
  const describeChange = useDescribeChange();

  function buildMessage(): string {
    const lines = entries
      .slice(0, MAX_LISTED_COUNT)
      .map(({ call }) => `• ${describeChange(call)}`);
    if (entries.length > MAX_LISTED_COUNT)
      lines.push(
        t('changes.andMore', { count: entries.length - MAX_LISTED_COUNT }),
      );
    const captureCount = entries.filter(
      ({ call }) => call.name === 'createEvidence',
    ).length;
    return compact([
      lines.join('\n'),
      t('changes.discardMessage', { count: entries.length }),
      captureCount > 0 && t('changes.discardCaptures', { count: captureCount }),
    ]).join('\n\n');
  }

  return () =>
    runAction(async () => {
      const isConfirmed = await confirm({
        title: t('changes.discardTitle', { count: entries.length }),
        message: buildMessage(),
        confirmLabel: t('common.discard'),
        destructive: true,
      });
      if (!isConfirmed) return;
      await discard();
      showToast({ message: t('changes.discarded') });
      onDiscarded?.();
    });
}

import truncate from 'lodash/truncate';
import { useDescribeRefusal } from '@/hooks/errors';
import { useSyncProblems } from '@/hooks/sync';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { useConflicts } from './useConflicts';
import { useDescribeChange } from './useDescribeChange';

const MAX_EXCERPT_LENGTH = 40;

interface ProblemText {
  title: string;
  reason: string;
  /** The reason, or both values of a conflict, followed by the number of dependent changes. */
  summary: string;
}

function formatExcerpt(text: string): string {
  return truncate(text.replace(/\n+/g, ', '), {
    length: MAX_EXCERPT_LENGTH,
    omission: '…',
  });
}

export function useProblemText(problem: SyncProblem): ProblemText {
  const { t } = useTranslation();
  const describeChange = useDescribeChange();
  const describeRefusal = useDescribeRefusal();
  const [conflict] = useConflicts(problem);
  const { id, call, state } = problem.entry;
  const isDependent = useSyncProblems().every(({ entry }) => entry.id !== id);
  const dependentCount = problem.dependentEntries.length;

  if (state.type === 'lost') {
    const reason = t('changes.restoredMessage', { count: dependentCount + 1 });
    return { title: t('changes.restoredTitle'), reason, summary: reason };
  }

  function describeReason(): string {
    if (state.type !== 'refused') return t('changes.failed');
    return isDependent && !conflict
      ? t('changes.waitingReason')
      : describeRefusal(state.error);
  }

  const reason = describeReason();
  const sentences = [
    conflict
      ? t('changes.conflictSummary', {
          label: t(`changes.fields.${conflict.field}`),
          submitted: formatExcerpt(conflict.texts.submitted),
          stored: formatExcerpt(conflict.texts.stored),
        })
      : reason,
  ];
  if (dependentCount > 0)
    sentences.push(t('changes.dependentCount', { count: dependentCount }));
  return { title: describeChange(call), reason, summary: sentences.join(' ') };
}

import type { ReactElement } from 'react';
import { Notice } from '@/components/ui';
import type { SyncProblem } from '@/services/store/problems';
import { ProblemButtons } from './ProblemButtons';
import { useProblemText } from './useProblemText';

/** A problem on the screen of the record that it concerns. */
export function ProblemNotice({
  problem,
}: {
  problem: SyncProblem;
}): ReactElement {
  const { title, summary } = useProblemText(problem);
  return (
    <Notice tone="error" title={title} message={summary}>
      <ProblemButtons problem={problem} title={title} />
    </Notice>
  );
}

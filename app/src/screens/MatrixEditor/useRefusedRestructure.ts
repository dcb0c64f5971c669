import type { QualityMatrix } from '@noticebook/domain';
import { useServices } from '@/hooks/session';
import { useRetryProblem, useSyncProblems } from '@/hooks/sync';

/**
 * The server refuses a structural edit if another device has rated with the matrix in the meantime.
 * Returns a function that resends such an edit as a replacement matrix, or undefined if there is none.
 */
export function useRefusedRestructure(
  matrix: QualityMatrix,
): (() => Promise<void>) | undefined {
  const { generateId } = useServices();
  const retryProblem = useRetryProblem();
  const problems = useSyncProblems();
  for (const problem of problems) {
    const { id, call, state } = problem.entry;
    if (call.name !== 'updateMatrix' || call.input.id !== matrix.id) continue;
    if (state.type !== 'refused' || state.error.code !== 'matrixInUse')
      continue;
    return () => {
      const { name, criteria, levels } = { ...matrix, ...call.input };
      const input = {
        id: generateId(),
        name,
        criteria,
        levels,
        replacesId: matrix.id,
      };
      return retryProblem(problem, entry =>
        entry.id === id ? { name: 'createMatrix', input } : entry.call,
      );
    };
  }
  return undefined;
}

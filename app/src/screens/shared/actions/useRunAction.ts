import { useToast } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';

/** Returns a function that runs an action outside a form and shows its failure in a toast. */
export function useRunAction(): (action: () => Promise<void>) => Promise<void> {
  const showToast = useToast();
  const describeError = useDescribeError();
  return async action => {
    try {
      await action();
    } catch (error) {
      showToast({ message: describeError(error), tone: 'error' });
    }
  };
}

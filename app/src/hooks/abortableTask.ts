import { useEffect, useRef, useState } from 'react';
import { useDescribeError } from './errors';

interface AbortableTask {
  isRunning: boolean;
  /** The last run's failure, formatted for the teacher. */
  errorMessage: string | undefined;
  /** The signal is aborted by `cancelTask`, by the next run and on unmount. */
  runTask: (task: (signal: AbortSignal) => Promise<void>) => Promise<void>;
  cancelTask: () => void;
}

export function useAbortableTask(): AbortableTask {
  const describeError = useDescribeError();
  const controllerRef = useRef<AbortController>(undefined);
  const [isRunning, setIsRunning] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runTask(
    task: (signal: AbortSignal) => Promise<void>,
  ): Promise<void> {
    controllerRef.current?.abort();
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setErrorMessage(undefined);
    setIsRunning(true);
    try {
      await task(signal);
    } catch (error) {
      if (!signal.aborted) setErrorMessage(describeError(error));
    }
    if (!signal.aborted) setIsRunning(false);
  }

  function cancelTask(): void {
    controllerRef.current?.abort();
    setIsRunning(false);
  }

  return { isRunning, errorMessage, runTask, cancelTask };
}

import type {
  CommandCall,
  CommandInput,
  CommandName,
  RecordOf,
  Resource,
} from '@noticebook/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useContext,
  useEffect,
  useSyncExternalStore,
} from 'react';
import {
  findEditConflict,
  resolveConflicts,
  type ConflictChoices,
  type EditConflict,
} from '@/services/store/conflicts';
import type { WorkspaceRecords } from '@/services/store/workspaceRecords';
import type { Completeness } from '@/services/store/workspaceStore';
import type { Workspace } from '@/services/workspace';
import { WorkspaceContext } from './session';

const RECORDS_QUERY_KEY = 'records';

/** Asks which value of each conflicting field to keep. Resolves to undefined if the teacher cancels. */
export type ConflictPrompt = (
  conflict: EditConflict,
) => Promise<ConflictChoices | undefined>;

export const ConflictPromptContext = createContext<ConflictPrompt | null>(null);

export function useWorkspace(): Workspace {
  const workspace = useContext(WorkspaceContext);
  if (!workspace)
    throw new Error('useWorkspace requires a WorkspaceContext provider');
  return workspace;
}

/** Reruns the mounted `useRecords` queries whenever the records change. */
export function useRecordsInvalidation(): void {
  const { store, queryClient } = useWorkspace();
  useEffect(() => {
    let seenRevision: number | undefined;
    function invalidateQueries(): void {
      if (seenRevision === store.revision) return;
      seenRevision = store.revision;
      void queryClient.invalidateQueries({ queryKey: [RECORDS_QUERY_KEY] });
    }
    invalidateQueries();
    return store.subscribe(invalidateQueries);
  }, [store, queryClient]);
}

/**
 * Reads from the device's records. The first render already has the result, and the
 * component renders again only when the result differs. `select` reruns after every
 * change, so it should use indexes. `key` must cover everything that it depends on.
 * While `isPaused`, the last result stays and `select` does not rerun.
 */
export function useRecords<Result>(
  key: readonly unknown[],
  select: (records: WorkspaceRecords) => Result,
  { isPaused = false }: { isPaused?: boolean } = {},
): Result {
  const { store } = useWorkspace();
  // React Query rejects `undefined` as data, so the result is wrapped.
  const readResult = (): { result: Result } => ({
    result: select(store.records),
  });
  const query = useQuery({
    queryKey: [RECORDS_QUERY_KEY, ...key],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    enabled: !isPaused,
  });
  return query.data.result;
}

/** Undefined without an `id`, and when the record is deleted or has not loaded. */
export function useRecord<R extends Resource>(
  resource: R,
  id: string | null | undefined,
): RecordOf<R> | undefined {
  return useRecords(['record', resource, id], records =>
    id ? records.get(resource, id) : undefined,
  );
}

export function useCompleteness(): Completeness {
  const { store } = useWorkspace();
  return useSyncExternalStore(store.subscribe, () => store.completeness);
}

/**
 * Returns a function that runs the command on the device and resolves once it is saved
 * in the outbox. The input must hold the ids and times of the records that it creates.
 * If an edit conflicts with the stored record, the teacher first chooses between the values.
 */
export function useCommand<Name extends CommandName>(
  name: Name,
): (input: CommandInput<Name>) => Promise<void> {
  const { store, sync } = useWorkspace();
  const promptForChoices = useContext(ConflictPromptContext);

  async function executeCall(call: CommandCall): Promise<void> {
    try {
      await store.execute(call);
    } catch (error) {
      const conflict = findEditConflict(store, call, error);
      const choices = conflict && (await promptForChoices?.(conflict));
      if (!choices) throw error;
      await executeCall(resolveConflicts(call, conflict.conflicts, choices));
    }
  }

  const mutation = useMutation({
    mutationFn: (input: CommandInput<Name>) =>
      executeCall({ name, input } as CommandCall),
    onSuccess: () => void sync.requestSync(),
  });
  return mutation.mutateAsync;
}

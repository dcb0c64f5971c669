import type {
  CommandCall,
  CommandInput,
  CommandName,
  RecordOf,
  Resource,
} from '@noticebook/domain';
import { MutationObserver, useQuery } from '@tanstack/react-query';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useRef,
  useSyncExternalStore,
} from 'react';
import { shareStructure } from '@/services/shareStructure';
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
const ROOT_SCOPE = 'root';

/** The key of the enclosing screen's route. Each screen has its own `useRecords` queries. */
export const RecordsScopeContext = createContext(ROOT_SCOPE);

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

function useQueryInvalidation(
  scope: string,
  { isExpensive, isPaused }: { isExpensive: boolean; isPaused: boolean },
): void {
  const { store, queryClient } = useWorkspace();
  const seenRevisionRef = useRef(store.revision);
  useEffect(() => {
    if (isPaused) return;
    function invalidateQueries(): void {
      if (seenRevisionRef.current === store.revision) return;
      seenRevisionRef.current = store.revision;
      void queryClient.invalidateQueries({
        queryKey: [RECORDS_QUERY_KEY, scope, isExpensive],
      });
    }
    invalidateQueries();
    return store.subscribe(invalidateQueries);
  }, [store, queryClient, scope, isExpensive, isPaused]);
}

/**
 * Reruns the `useRecords` queries of `scope` when the records change. `depth` is the number
 * of screens that cover it. At depth 1 a back swipe can reveal the screen, so it stays
 * current. A deeper screen catches up when it rises.
 */
export function useRecordsInvalidation(scope = ROOT_SCOPE, depth = 0): void {
  useQueryInvalidation(scope, { isExpensive: false, isPaused: depth > 1 });
  useQueryInvalidation(scope, { isExpensive: true, isPaused: depth > 0 });
}

/**
 * Reads from the device's records. The first render already has the result, and the
 * component renders again only when the result differs. `select` reruns after every
 * change, so it should use indexes. `key` must cover everything that it depends on.
 * If it `isExpensive`, it reruns only while its screen is on top.
 */
export function useRecords<Result>(
  key: readonly unknown[],
  select: (records: WorkspaceRecords) => Result,
  { isExpensive = false }: { isExpensive?: boolean } = {},
): Result {
  const { store } = useWorkspace();
  const scope = useContext(RecordsScopeContext);
  // React Query rejects `undefined` as data, so the result is wrapped.
  const readResult = (): { result: Result } => ({
    result: select(store.records),
  });
  const query = useQuery({
    queryKey: [RECORDS_QUERY_KEY, scope, isExpensive, ...key],
    queryFn: readResult,
    initialData: readResult,
    staleTime: Infinity,
    structuralSharing: shareStructure,
    notifyOnChangeProps: ['data'],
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

export function useHasAllRecords(): boolean {
  return useCompleteness() === 'all';
}

async function executeCall(
  store: Workspace['store'],
  call: CommandCall,
  promptForChoices: ConflictPrompt | null,
): Promise<void> {
  try {
    await store.execute(call);
  } catch (error) {
    const conflict = findEditConflict(store, call, error);
    const choices = conflict && (await promptForChoices?.(conflict));
    if (!choices) throw error;
    const resolvedCall = resolveConflicts(call, conflict.conflicts, choices);
    await executeCall(store, resolvedCall, promptForChoices);
  }
}

/**
 * Returns a function that runs the command on the device and resolves once it is saved
 * in the outbox. The input must hold the ids and times of the records that it creates.
 * If an edit conflicts with the stored record, the teacher first chooses between the values.
 */
export function useCommand<Name extends CommandName>(
  name: Name,
): (input: CommandInput<Name>) => Promise<void> {
  const { store, sync, queryClient } = useWorkspace();
  const promptForChoices = useContext(ConflictPromptContext);
  return useCallback(
    input => {
      // `useMutation` would render the caller again as the command starts and as it ends.
      const mutation = new MutationObserver(queryClient, {
        mutationFn: () =>
          executeCall(store, { name, input } as CommandCall, promptForChoices),
        onSuccess: () => void sync.requestSync(),
      });
      return mutation.mutate().finally(() => mutation.reset());
    },
    [name, store, sync, queryClient, promptForChoices],
  );
}

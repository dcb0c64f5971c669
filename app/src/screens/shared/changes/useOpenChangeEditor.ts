import { useStackNavigation } from '@/hooks/navigation';
import { useWorkspace } from '@/hooks/workspace';
import type { OutboxEntry } from '@/services/store/outboxEntry';

/** Returns a function that opens a set-aside entry: a refused filing in File Evidence, any other in the generic form. */
export function useOpenChangeEditor(): (entry: OutboxEntry) => void {
  const navigation = useStackNavigation();
  const { store } = useWorkspace();
  return ({ id: entryId, call, state }) => {
    // A failed filing may have been stored, and File Evidence would duplicate it under new ids.
    const evidenceId =
      call.name === 'createFilings' && state.type === 'refused'
        ? call.input.items[0]?.evidenceId
        : undefined;
    if (evidenceId && store.records.get('evidence', evidenceId))
      navigation.push('FileEvidence', { evidenceId, entryId });
    else navigation.push('RefusedChange', { entryId });
  };
}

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
        ? call.input.items
            .map(item => item.evidenceId)
            .find(id => store.records.get('evidence', id))
        : undefined;
    if (evidenceId) navigation.push('FileEvidence', { evidenceId, entryId });
    else navigation.push('RefusedChange', { entryId });
  };
}

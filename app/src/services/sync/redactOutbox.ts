import type { WorkspaceStore } from '../store/workspaceStore';
import { planErasure } from './erasurePlan';

/** Takes erased students out of the outbox, and returns whether it changed. No entry may be in flight. */
export async function redactOutbox(store: WorkspaceStore): Promise<boolean> {
  if (store.entries.length === 0) return false;
  return store.update(async ({ outbox, snapshot, overlay }) => {
    const plan = planErasure(outbox, snapshot, overlay.records);
    if (!plan) return false;
    try {
      await store.notifyEvidenceRemoval(plan.unsentEvidenceIds);
      for (const entry of plan.storedEntries) await outbox.put(entry);
      await outbox.remove(plan.removedEntries);
    } finally {
      await overlay.rebuild(outbox.entries);
    }
    return true;
  });
}

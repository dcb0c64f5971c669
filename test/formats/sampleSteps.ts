import sortBy from 'lodash/sortBy.js';
import { pullPages } from '../support/apiRecords';
import { waitUntilMediaSynced } from '../support/device/mediaActions';

/** Returns `{resource, id, record}` for each record, ordered by id. */
export async function listServerRecords(api) {
  const changes = (await pullPages(api)).flatMap(page => page.changes);
  return sortBy(
    changes.filter(change => change.record),
    'id',
  );
}

/** Reconnects, retries every set-aside entry once, and waits for the uploads. */
export async function deliverUnsentWork(device) {
  const { store, sync } = device.workspace;
  device.proxy.setOnline(true);
  for (const problem of store.problems) await store.retryProblem(problem);
  await sync.requestSync();
  await waitUntilMediaSynced(device);
}

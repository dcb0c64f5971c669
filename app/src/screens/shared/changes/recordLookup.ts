import {
  formatStudentName,
  type RecordOf,
  type Resource,
} from '@noticebook/domain';
import { useSyncExternalStore } from 'react';
import { useWorkspace } from '@/hooks/workspace';

export type NamedResource = Exclude<
  Resource,
  | 'evidence'
  | 'filings'
  | 'grades'
  | 'deletedEvidence'
  | 'deletedFilings'
  | 'erasures'
>;

export type FindRecord = <R extends Resource>(
  resource: R,
  id: string | null | undefined,
) => RecordOf<R> | undefined;

/** Returns a lookup that also finds a record whose deletion has not been sent yet. */
export function useFindRecord(): FindRecord {
  const { store } = useWorkspace();
  useSyncExternalStore(store.subscribe, () => store.revision);
  return (resource, id) =>
    id
      ? (store.records.get(resource, id) ??
        store.getSnapshotRecord(resource, id))
      : undefined;
}

export function getRecordName(record: RecordOf<NamedResource>): string {
  if ('firstName' in record) return formatStudentName(record);
  return 'name' in record ? record.name : record.title;
}

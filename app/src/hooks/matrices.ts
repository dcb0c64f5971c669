import { compareText, type QualityMatrix } from '@noticebook/domain';
import { useRecords } from './workspace';

/** By name. Lists the matrices that are not archived, unless `archived` is set. */
export function useMatrices({ archived = false } = {}): QualityMatrix[] {
  return useRecords(['matrices', archived], records =>
    records
      .list('matrices')
      .filter(matrix => matrix.archived === archived)
      .sort((first, second) => compareText(first.name, second.name)),
  );
}

import { compareText, type QualityMatrix } from '@noticebook/domain';
import { useRecords } from '../workspace';

/** By name. Lists the matrices that are not archived, unless `archived` is set. */
export function useMatrices({ archived = false } = {}): QualityMatrix[] {
  return useRecords(['matrices', archived], records =>
    records
      .list('matrices')
      .filter(matrix => matrix.archived === archived)
      .sort((first, second) => compareText(first.name, second.name)),
  );
}

interface MatrixUsage {
  activityCount: number;
  /** Filings and grades that are rated with the matrix, including filings in Recently deleted. */
  ratingCount: number;
}

export function useMatrixUsage(matrixId: string): MatrixUsage {
  return useRecords(['matrixUsage', matrixId], records => ({
    activityCount: records.count('activities', 'matrixId', matrixId),
    ratingCount:
      records.count('filings', 'matrixId', matrixId) +
      records.count('grades', 'matrixId', matrixId) +
      records
        .list('deletedFilings')
        .filter(filing => filing.matrixId === matrixId).length,
  }));
}

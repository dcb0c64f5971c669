import { calculateMatrixMaximum, type QualityMatrix } from '@noticebook/domain';
import { joinDetails } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';

/** Returns a function that formats a matrix's size, such as "2 criteria · 3 levels · 6 points". */
export function useDescribeMatrix(): (matrix: QualityMatrix) => string {
  const { t } = useTranslation();
  return matrix =>
    joinDetails([
      matrix.archived && t('matrices.archivedLabel'),
      t('matrices.criterionCount', { count: matrix.criteria.length }),
      t('matrices.levelCount', { count: matrix.levels.length }),
      t('matrices.pointCount', { count: calculateMatrixMaximum(matrix) }),
    ]);
}

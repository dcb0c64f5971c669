import type { QualityMatrix } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '@/components/ui';
import { useMatrixUsage } from '@/hooks/matrices';

/** What to know before editing an archived or rated matrix. */
export function MatrixNotice({
  matrix,
}: {
  matrix: QualityMatrix;
}): ReactElement | null {
  const { t } = useTranslation();
  const { ratingCount } = useMatrixUsage(matrix.id);
  const message = [
    matrix.archived && t('matrices.archivedNotice'),
    ratingCount > 0 && t('matrices.ratedNotice'),
  ]
    .filter(Boolean)
    .join(' ');
  return message ? <Notice message={message} /> : null;
}

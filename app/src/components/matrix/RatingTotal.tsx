import {
  calculateMatrixMaximum,
  calculateRatingTotal,
  hasRatings,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '../layouts';
import { Caption, Typography } from '../texts';
import { Badge } from '../ui';
import type { RatingProps } from './LevelCell';

export function RatingTotal({ matrix, ratings }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const total = calculateRatingTotal(matrix, ratings);
  const isStarted = hasRatings(ratings);
  return (
    // A constant height keeps the content below from moving between taps.
    <Row accessible aria-live="polite" style={{ minHeight: 36 }}>
      {total !== null && (
        <Typography variant="subheading" tone="heading">
          {t('matrices.total', {
            total,
            maximum: calculateMatrixMaximum(matrix),
          })}
        </Typography>
      )}
      {total === null && isStarted && (
        <Badge
          tone="warning"
          icon="timelapse"
          label={t('matrices.incomplete')}
        />
      )}
      {!isStarted && <Caption>{t('matrices.notRated')}</Caption>}
    </Row>
  );
}

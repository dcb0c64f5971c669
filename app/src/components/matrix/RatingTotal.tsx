import {
  calculateMatrixMaximum,
  calculateRatingTotal,
  hasRatings,
} from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Row } from '../layouts';
import { Caption, Typography } from '../texts';
import { Badge, useAnnouncement } from '../ui';
import type { RatingProps } from './LevelCell';

export function RatingTotal({ matrix, ratings }: RatingProps): ReactElement {
  const { t } = useTranslation();
  const total = calculateRatingTotal(matrix, ratings);
  const isStarted = hasRatings(ratings);
  const text =
    total === null
      ? t(isStarted ? 'matrices.incomplete' : 'matrices.notRated')
      : t('matrices.total', { total, maximum: calculateMatrixMaximum(matrix) });

  // Only changes are announced, not the text that the grid opens with.
  const [initialText, setInitialText] = useState<string | null>(text);
  if (initialText !== null && text !== initialText) setInitialText(null);
  useAnnouncement(initialText === null ? text : undefined);

  return (
    // A constant height keeps the content below from moving between taps.
    <Row accessible role="status" style={{ minHeight: 36 }}>
      {total !== null && (
        <Typography variant="subheading" tone="heading">
          {text}
        </Typography>
      )}
      {total === null && isStarted && (
        <Badge tone="warning" icon="timelapse" label={text} />
      )}
      {!isStarted && <Caption>{text}</Caption>}
    </Row>
  );
}

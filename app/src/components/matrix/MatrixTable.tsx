import { memo, type ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Column, Row } from '../layouts';
import { Caption, Typography } from '../texts';
import { LevelCell, type RatingProps } from './LevelCell';

const criterionColumnStyle = { flex: 1, minWidth: 108 };

/** The wide layout: a row per criterion and a column per level. */
export const MatrixTable = memo(function MatrixTable(
  ratingProps: RatingProps,
): ReactElement {
  const { t } = useTranslation();
  const { criteria, levels } = ratingProps.matrix;
  const levelColumnsStyle = { flex: levels.length };
  return (
    <Column gap="xs">
      {/* Each radio's accessible name repeats its column heading. */}
      <Row aria-hidden>
        <Column style={criterionColumnStyle} />
        <Row gap="xs" align="flex-end" style={levelColumnsStyle}>
          {levels.map(level => (
            <Column key={level.id} grow gap="none">
              <Typography variant="tiny" tone="heading" align="center">
                {level.label}
              </Typography>
              <Caption align="center">
                {t('matrices.pointCount', { count: level.points })}
              </Caption>
            </Column>
          ))}
        </Row>
      </Row>
      {criteria.map(criterion => (
        <Row key={criterion.id} align="stretch">
          <Column justify="center" style={criterionColumnStyle}>
            <Caption strong tone="heading">
              {criterion.label}
            </Caption>
          </Column>
          <Row
            role="radiogroup"
            aria-label={criterion.label}
            gap="xs"
            align="stretch"
            style={levelColumnsStyle}>
            {levels.map(level => (
              <LevelCell
                {...ratingProps}
                key={level.id}
                criterion={criterion}
                level={level}
                variant="table"
              />
            ))}
          </Row>
        </Row>
      ))}
    </Column>
  );
});

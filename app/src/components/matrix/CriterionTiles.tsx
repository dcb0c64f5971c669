import chunk from 'lodash/chunk';
import { memo, type ReactElement } from 'react';
import { Column, Row } from '../layouts';
import { Body } from '../texts';
import { LevelCell, type RatingProps } from './LevelCell';

/** The narrow layout: each criterion above its levels. With one column, the levels show their descriptors. */
export const CriterionTiles = memo(function CriterionTiles({
  columnCount,
  tileVariant,
  ...ratingProps
}: RatingProps & {
  columnCount: number;
  tileVariant: 'tile' | 'wideTile';
}): ReactElement {
  const { criteria, levels } = ratingProps.matrix;
  return (
    <Column gap="lg">
      {criteria.map(criterion => (
        <Column key={criterion.id} gap="sm">
          <Body strong>{criterion.label}</Body>
          <Column role="radiogroup" aria-label={criterion.label} gap="xs">
            {chunk(levels, columnCount).map((rowLevels, rowIndex) => (
              <Row key={rowIndex} gap="xs" align="stretch">
                {rowLevels.map(level => (
                  <LevelCell
                    {...ratingProps}
                    key={level.id}
                    criterion={criterion}
                    level={level}
                    variant={columnCount === 1 ? 'row' : tileVariant}
                  />
                ))}
              </Row>
            ))}
          </Column>
        </Column>
      ))}
    </Column>
  );
});

import type { Criterion, Level, Ratings } from '@noticebook/domain';
import omit from 'lodash/omit';
import { useEffect, useId, useRef, type ReactElement } from 'react';
import type { View } from 'react-native';
import { styled } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { Column, Row } from '../layouts';
import { Caption, Typography, useFormatters } from '../texts';
import { Touchable } from '../ui';
import type { MatrixAxes } from './gridLayout';
import { LevelMarker } from './LevelMarker';

/** The criterion that the digit keys rate next. */
export interface CriterionCursor {
  criterionId: string | undefined;
  /** True after a key has moved the cursor. Focusing the criterion scrolls it into view. */
  needsFocus: boolean;
  moveTo(criterionId: string): void;
}

export interface RatingProps {
  matrix: MatrixAxes;
  ratings: Ratings;
  /** Omit for a read-only grid. */
  onChange?: (ratings: Ratings) => void;
  cursor?: CriterionCursor;
}

/** `tile` omits the descriptor, `table` omits the label and points, and the others show all three. */
type CellVariant = 'tile' | 'wideTile' | 'row' | 'table';

interface LevelCellProps extends RatingProps {
  criterion: Criterion;
  level: Level;
  variant: CellVariant;
}

const PADDINGS = {
  tile: '7px 0px',
  wideTile: '7px 4px',
  row: '10px 12px',
  table: '10px 4px',
};

const Cell = styled(Touchable)<{ $variant: CellVariant; $selected: boolean }>`
  flex: 1;
  flex-direction: ${({ $variant }) => ($variant === 'row' ? 'row' : 'column')};
  align-items: ${({ $variant }) => ($variant === 'row' ? 'flex-start' : 'center')};
  gap: ${({ $variant }) => ($variant === 'row' ? 10 : 4)}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: ${({ $variant }) => PADDINGS[$variant]};
  border-width: 2px;
  border-color: ${({ theme, $selected }) => ($selected ? theme.tones.primary.fill : theme.colors.subtle)};
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme, $selected }) => ($selected ? theme.tones.primary.tint : theme.colors.subtle)};
`;

/** One level of one criterion. Pressing the selected level clears it. */
export function LevelCell({
  matrix,
  ratings,
  onChange,
  cursor,
  criterion,
  level,
  variant,
}: LevelCellProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const descriptorId = useId();
  const selectedLevelId = ratings[criterion.id];
  const isSelected = selectedLevelId === level.id;
  const isTabStop = level.id === (selectedLevelId ?? matrix.levels[0]?.id);
  const descriptor = criterion.descriptors?.[level.id];
  const tone = isSelected ? 'primary' : 'heading';
  const hasCursor = cursor?.criterionId === criterion.id;
  const needsFocus = hasCursor && cursor.needsFocus && isTabStop;
  const cellRef = useRef<View>(null);

  useEffect(() => {
    if (needsFocus) cellRef.current?.focus();
  }, [needsFocus]);

  function toggleLevel(): void {
    onChange?.(
      isSelected
        ? omit(ratings, criterion.id)
        : { ...ratings, [criterion.id]: level.id },
    );
  }

  const digit = hasCursor ? matrix.levels.indexOf(level) + 1 : undefined;
  const marker = <LevelMarker isSelected={isSelected} digit={digit} />;
  const pointsText = (
    <Caption strong tone={tone}>
      {variant === 'wideTile'
        ? t('matrices.pointCount', { count: level.points })
        : formatNumber(level.points)}
    </Caption>
  );
  const descriptorText =
    descriptor && variant !== 'tile' ? (
      <Caption
        id={descriptorId}
        tone="body"
        align={variant === 'row' ? 'auto' : 'center'}>
        {descriptor}
      </Caption>
    ) : null;

  return (
    <Cell
      ref={cellRef}
      $variant={variant}
      $selected={isSelected}
      role="radio"
      aria-label={t('matrices.levelWithPoints', {
        label: level.label,
        count: level.points,
      })}
      aria-checked={isSelected}
      aria-describedby={descriptorText ? descriptorId : undefined}
      accessibilityHint={descriptor}
      // VoiceOver and TalkBack do not read the radio group's name.
      accessibilityValue={{ text: criterion.label }}
      isTabStop={isTabStop}
      disabled={!onChange}
      onFocus={() => cursor?.moveTo(criterion.id)}
      onPress={toggleLevel}>
      {(variant === 'tile' || variant === 'wideTile') && (
        <>
          <Row gap="xs" wrap justify="center">
            {marker}
            {pointsText}
          </Row>
          <Typography variant="tiny" tone={tone} align="center">
            {level.label}
          </Typography>
          {descriptorText}
        </>
      )}
      {variant === 'row' && (
        <>
          {marker}
          <Column grow gap="none">
            <Caption strong tone={tone}>
              {level.label}
            </Caption>
            {descriptorText}
          </Column>
          {pointsText}
        </>
      )}
      {variant === 'table' && (
        <>
          {marker}
          {descriptorText}
        </>
      )}
    </Cell>
  );
}

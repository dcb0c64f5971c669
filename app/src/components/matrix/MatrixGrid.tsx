import { pickKnownRatings, type Ratings } from '@noticebook/domain';
import { useMemo, useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { Row, Separator } from '../layouts';
import { Button, Card } from '../ui';
import { useStableCallback } from '../ui/useStableCallback';
import { CriterionTiles } from './CriterionTiles';
import { useDescriptorVisibility } from './DescriptorVisibility';
import {
  fitsAsTable,
  fitsDescribedTiles,
  getTileColumnCount,
  hasDescriptors,
} from './gridLayout';
import type { RatingProps } from './LevelCell';
import { MatrixTable } from './MatrixTable';
import { RatingTotal } from './RatingTotal';
import { useRatingShortcuts } from './useRatingShortcuts';

export interface MatrixGridProps extends Omit<RatingProps, 'cursor'> {
  /** Lets the digit keys rate. At most one grid may have this at a time. */
  hasShortcuts?: boolean;
}

/** Rates with one tap per criterion and shows the total. It is a table where one fits, and tiles otherwise. */
export function MatrixGrid({
  matrix,
  ratings,
  onChange,
  hasShortcuts = false,
}: MatrixGridProps): ReactElement {
  const { t } = useTranslation();
  const { sizes, space } = useTheme();
  const { fontScale } = useWindowDimensions();
  const windowLayout = useWindowLayout();
  const isPhonePortrait = windowLayout.columnCount === 1;
  const [measuredWidth, setMeasuredWidth] = useState<number>();
  const [showsDescriptors, setShowsDescriptors] = useDescriptorVisibility();

  // A screen that is covered by another one measures 0 in a browser.
  const width =
    measuredWidth || windowLayout.pageWidth - 2 * (sizes.pageMargin + space.md);
  const unscaledWidth = width / fontScale;
  const isTable = !isPhonePortrait && fitsAsTable(matrix, unscaledWidth);
  const columnCount = getTileColumnCount(matrix, unscaledWidth);
  const hasWideTiles =
    !isPhonePortrait && fitsDescribedTiles(matrix, unscaledWidth);
  const canExpand =
    !isTable && !hasWideTiles && columnCount > 1 && hasDescriptors(matrix);

  // A form renders several times on opening and on saving. With stable props, the cells do not.
  const knownRatings = useMemo(
    () => pickKnownRatings(matrix, ratings),
    [matrix, ratings],
  );
  const handleChange = useStableCallback<Ratings>(nextRatings =>
    onChange?.(nextRatings),
  );
  const ratingProps = {
    matrix,
    ratings: knownRatings,
    onChange: onChange && handleChange,
  };
  const cursor = useRatingShortcuts(ratingProps, hasShortcuts);

  return (
    <Card padding="md">
      <View
        onLayout={event => setMeasuredWidth(event.nativeEvent.layout.width)}>
        {isTable ? (
          <MatrixTable {...ratingProps} cursor={cursor} />
        ) : (
          <CriterionTiles
            {...ratingProps}
            cursor={cursor}
            tileVariant={hasWideTiles ? 'wideTile' : 'tile'}
            columnCount={canExpand && showsDescriptors ? 1 : columnCount}
          />
        )}
      </View>
      <Separator />
      <Row justify="space-between" wrap>
        <RatingTotal {...ratingProps} />
        {canExpand && (
          <Button
            variant="tertiary"
            size="small"
            label={
              showsDescriptors
                ? t('matrices.hideDescriptors')
                : t('matrices.showDescriptors')
            }
            onPress={() => setShowsDescriptors(!showsDescriptors)}
          />
        )}
      </Row>
    </Card>
  );
}

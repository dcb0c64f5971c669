import memoize from 'lodash/memoize';
import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getTextColor, type TextTone } from '@/components/texts';
import type { TextVariant, Theme } from '@/themes';
import { MAX_FONT_SCALE } from '../useGridMetrics';

interface CellTextProps extends Pick<TextProps, 'numberOfLines' | 'children'> {
  variant: TextVariant;
  tone: TextTone;
  align?: 'center';
}

const getTextStyle = memoize(
  (
    theme: Theme,
    variant: TextVariant,
    tone: TextTone,
    align: CellTextProps['align'],
  ) =>
    StyleSheet.create({
      text: {
        ...theme.typography[variant],
        color: getTextColor(theme, tone),
        textAlign: align,
        // A browser paints and hit-tests each positioned element separately.
        position: 'static',
      },
    }).text,
  (theme, variant, tone, align) =>
    `${theme.scheme}/${variant}/${tone}/${align}`,
);

/** `Typography` without styled-components' parsing, for the hundreds of cells that mount during a scroll. */
export function CellText({
  variant,
  tone,
  align,
  numberOfLines = 1,
  children,
}: CellTextProps): ReactElement {
  const theme = useTheme();
  return (
    <Text
      numberOfLines={numberOfLines}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={getTextStyle(theme, variant, tone, align)}>
      {children}
    </Text>
  );
}

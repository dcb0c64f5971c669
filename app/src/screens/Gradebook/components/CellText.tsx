import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getTextColor, type TextTone } from '@/components/texts';
import type { TextVariant } from '@/themes';
import { MAX_FONT_SCALE } from '../useGridMetrics';

interface CellTextProps extends Pick<TextProps, 'numberOfLines' | 'children'> {
  variant: TextVariant;
  tone: TextTone;
  align?: 'center';
}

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
      style={{
        ...theme.typography[variant],
        color: getTextColor(theme, tone),
        textAlign: align,
      }}>
      {children}
    </Text>
  );
}

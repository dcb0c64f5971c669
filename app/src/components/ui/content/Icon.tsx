import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { getTextColor, type TextTone } from '../../texts';

export type IconName = keyof typeof MaterialIcons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: TextTone;
  /** A theme color for an icon on a fill. Takes precedence over `tone`. */
  color?: string;
}

/** Decorative: the glyph is excluded from the parent's accessible name. */
export const Icon = memo(function Icon({
  name,
  size = 24,
  tone = 'body',
  color,
}: IconProps): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <MaterialIcons
        name={name}
        size={size}
        color={color ?? getTextColor(theme, tone)}
      />
    </View>
  );
});

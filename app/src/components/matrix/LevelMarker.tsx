import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

/** An empty ring, or a check mark on the selected level. */
export function LevelMarker({
  isSelected,
}: {
  isSelected: boolean;
}): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <Svg width={22} height={22} style={{ flexShrink: 0 }}>
      <Circle
        cx={11}
        cy={11}
        r={10}
        strokeWidth={1.5}
        stroke={isSelected ? tones.primary.fill : colors.fieldBorder}
        fill={isSelected ? tones.primary.fill : colors.card}
      />
      {isSelected && (
        <Path
          d="M6.5 11.5l3 3 6-6.5"
          fill="none"
          stroke={tones.primary.onFill}
          strokeWidth={2.25}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      )}
    </Svg>
  );
}

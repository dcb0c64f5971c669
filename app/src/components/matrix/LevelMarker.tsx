import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { Typography } from '../texts';

interface LevelMarkerProps {
  isSelected: boolean;
  /** The key that selects this level. */
  digit: number | undefined;
}

const KeyCap = styled.View`
  align-items: center;
  width: 22px;
  height: 22px;
  border: 2px solid ${({ theme }) => theme.tones.primary.fill};
  border-radius: 6px;
  background-color: ${({ theme }) => theme.colors.card};
`;

/** An empty ring, a check mark on the selected level, or the level's key. */
export function LevelMarker({
  isSelected,
  digit,
}: LevelMarkerProps): ReactElement {
  const { colors, tones } = useTheme();
  if (digit !== undefined && !isSelected) {
    return (
      <KeyCap aria-hidden>
        <Typography variant="tiny" tone="primary">
          {digit}
        </Typography>
      </KeyCap>
    );
  }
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

import type { ReactElement } from 'react';
import { Circle, Path, Svg } from 'react-native-svg';
import { useTheme } from 'styled-components/native';

const SIZE = 22;
const CENTER = SIZE / 2;
const STROKE_WIDTH = 3;
const RADIUS = CENTER - STROKE_WIDTH / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface LevelMarkerProps {
  /** The level's share of the highest level's points, from 0 to 1. */
  ratio: number;
  isSelected: boolean;
}

/** A ring that closes as the level rises, or a check mark on the selected level. */
export function LevelMarker({
  ratio,
  isSelected,
}: LevelMarkerProps): ReactElement {
  const { colors, tones } = useTheme();
  const ringProps = {
    cx: CENTER,
    cy: CENTER,
    r: RADIUS,
    strokeWidth: STROKE_WIDTH,
    fill: 'none',
  };
  return (
    <Svg width={SIZE} height={SIZE} style={{ flexShrink: 0 }}>
      {isSelected ? (
        <>
          <Circle
            cx={CENTER}
            cy={CENTER}
            r={CENTER}
            fill={tones.primary.fill}
          />
          <Path
            d="M6.5 11.5l3 3 6-6.5"
            fill="none"
            stroke={tones.primary.onFill}
            strokeWidth={2.25}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </>
      ) : (
        <>
          <Circle {...ringProps} stroke={colors.hairline} />
          <Circle
            {...ringProps}
            stroke={colors.fieldBorder}
            strokeDasharray={[ratio * CIRCUMFERENCE, CIRCUMFERENCE]}
            transform={`rotate(-90 ${CENTER} ${CENTER})`}
          />
        </>
      )}
    </Svg>
  );
}

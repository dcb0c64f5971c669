import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import type { Tone } from '@/themes';
import { Typography } from '../../texts';
import { Disc } from '../content/Disc';

const RING_SIZES = {
  small: { diameter: 52, strokeWidth: 4, variant: 'tiny' },
  medium: { diameter: 76, strokeWidth: 6, variant: 'subheading' },
  large: { diameter: 120, strokeWidth: 10, variant: 'title' },
} as const;

interface ProgressProps {
  /** The accessible name. */
  label: string;
  /** From 0 to `max`. */
  value: number;
  max?: number;
  tone?: Tone;
}

interface RingProps extends ProgressProps {
  /** Short text in the center, such as "3/5". */
  text?: string;
  size?: keyof typeof RING_SIZES;
}

function getRatio(value: number, max: number): number {
  return max > 0 ? clamp(value / max, 0, 1) : 0;
}

function getAccessibilityProps(label: string, ratio: number): ViewProps {
  return {
    accessible: true,
    role: 'progressbar',
    'aria-label': label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(ratio * 100),
  };
}

const Bar = styled.View<{ $color: string }>`
  height: 8px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $color }) => $color};
`;

export function ProgressBar({
  label,
  value,
  max = 1,
  tone = 'primary',
}: ProgressProps): ReactElement {
  const { colors, tones } = useTheme();
  const ratio = getRatio(value, max);
  return (
    <Bar $color={colors.hairline} {...getAccessibilityProps(label, ratio)}>
      <Bar $color={tones[tone].fill} style={{ width: `${ratio * 100}%` }} />
    </Bar>
  );
}

export function ProgressRing({
  label,
  value,
  max = 1,
  tone = 'primary',
  text,
  size = 'medium',
}: RingProps): ReactElement {
  const { colors, tones } = useTheme();
  const ratio = getRatio(value, max);
  const { diameter, strokeWidth, variant } = RING_SIZES[size];
  const center = diameter / 2;
  const radius = center - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const circleProps = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth,
    fill: 'none',
  };
  return (
    <Disc
      $diameter={diameter}
      $color="transparent"
      {...getAccessibilityProps(label, ratio)}
      aria-valuetext={text}>
      <Svg width={diameter} height={diameter} style={StyleSheet.absoluteFill}>
        <Circle {...circleProps} stroke={colors.hairline} />
        {ratio > 0 && (
          <Circle
            {...circleProps}
            stroke={tones[tone].fill}
            strokeLinecap="round"
            strokeDasharray={[ratio * circumference, circumference]}
            transform={`rotate(-90 ${center} ${center})`}
          />
        )}
      </Svg>
      <Typography variant={variant} tone="heading" allowFontScaling={false}>
        {text}
      </Typography>
    </Disc>
  );
}

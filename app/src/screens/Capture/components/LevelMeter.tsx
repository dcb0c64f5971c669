import clamp from 'lodash/clamp';
import { useEffect, useState, type ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';

const SAMPLE_INTERVAL_MS = 80;
const REDUCED_MOTION_INTERVAL_MS = 500;
const SILENCE_DECIBELS = -55;
const BAR_COUNT = 36;
const BAR_WIDTH = 4;
const BAR_SPACING = 8;
const HEIGHT = 120;
const GAUGE_BAR_LEVEL = 0.2;

interface LevelMeterProps {
  isActive: boolean;
  readDecibels(): number | undefined;
}

const Frame = styled.View`
  flex-shrink: 1;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
  height: 180px;
`;

/** `levels` range from 0 to 1. */
function buildBarsPath(levels: number[]): string {
  return levels
    .map((level, index) => {
      const length = Math.max(1, level * (HEIGHT - BAR_WIDTH));
      return `M${(index + 0.5) * BAR_SPACING} ${(HEIGHT - length) / 2}v${length}`;
    })
    .join('');
}

/** Raises as many bars, from the left, as the newest level fills. */
function buildGauge(levels: number[]): number[] {
  const raisedCount = (levels.at(-1) ?? 0) * BAR_COUNT;
  return levels.map((_level, index) =>
    index < raisedCount ? GAUGE_BAR_LEVEL : 0,
  );
}

/** The microphone's recent levels, newest on the right. With reduced motion it is a slow gauge that does not scroll. */
export function LevelMeter({
  isActive,
  readDecibels,
}: LevelMeterProps): ReactElement {
  const { t } = useTranslation();
  const { colors, tones, motion } = useTheme();
  const [levels, setLevels] = useState(() => Array<number>(BAR_COUNT).fill(0));

  const intervalMs = motion.isReduced
    ? REDUCED_MOTION_INTERVAL_MS
    : SAMPLE_INTERVAL_MS;

  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => {
      const decibels = readDecibels() ?? SILENCE_DECIBELS;
      const level = clamp(1 - decibels / SILENCE_DECIBELS, 0, 1);
      setLevels(previous => [...previous.slice(1), level]);
    }, intervalMs);
    return () => clearInterval(timer);
  }, [isActive, readDecibels, intervalMs]);

  return (
    <Frame
      accessible
      role="meter"
      aria-label={t('capture.level')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(100 * Math.max(...levels))}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`0 0 ${BAR_COUNT * BAR_SPACING} ${HEIGHT}`}>
        <Path
          d={buildBarsPath(motion.isReduced ? buildGauge(levels) : levels)}
          stroke={isActive ? tones.success.fill : colors.fieldBorder}
          strokeWidth={BAR_WIDTH}
          strokeLinecap="round"
        />
      </Svg>
    </Frame>
  );
}

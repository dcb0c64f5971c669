import type { DailyTally } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { G, Line, Path, Polyline, Svg, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import {
  CHART_FONT_SIZE,
  layOutTrialChart,
  type ChartText,
} from './trialChartLayout';
import {
  useTrialChartDescription,
  useTrialChartLabels,
} from './useTrialChartText';

/** Used until the container is measured. It fits the narrowest phone. */
const INITIAL_WIDTH = 250;

function ChartLabel({
  text,
  x,
  y,
  anchor,
  isTitle = false,
}: ChartText & { isTitle?: boolean }): ReactElement {
  const { colors, typography } = useTheme();
  return (
    <Text
      x={x}
      y={y}
      textAnchor={anchor}
      fill={isTitle ? colors.heading : colors.secondary}
      fontFamily={typography[isTitle ? 'captionStrong' : 'caption'].fontFamily}
      fontSize={isTitle ? typography.captionStrong.fontSize : CHART_FONT_SIZE}>
      {text}
    </Text>
  );
}

/** A goal's accuracy and most used prompt level by date. It takes the parent's width. */
export function TrialChart({
  tallies,
}: {
  tallies: DailyTally[];
}): ReactElement {
  const { colors, tones } = useTheme();
  const [width, setWidth] = useState(INITIAL_WIDTH);
  const description = useTrialChartDescription(tallies);
  const { height, plotLeft, pointRadius, panels, dateLabels } =
    layOutTrialChart(tallies, width, useTrialChartLabels());
  const seriesColors = {
    accuracy: tones.primary.text,
    promptLevel: tones.info.text,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      // In a browser, a covered screen measures zero.
      onLayout={({ nativeEvent }) =>
        setWidth(nativeEvent.layout.width || width)
      }>
      <Svg width="100%" height={height}>
        {panels.map(({ name, title, gridLines, points }) => (
          <G key={name}>
            <ChartLabel {...title} isTitle />
            {gridLines.map(({ y, label }) => (
              <G key={y}>
                <ChartLabel {...label} />
                <Line
                  x1={plotLeft}
                  x2={width}
                  y1={y}
                  y2={y}
                  stroke={colors.hairline}
                />
              </G>
            ))}
            <Polyline
              points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
              fill="none"
              stroke={seriesColors[name]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
            {/* One path of round caps, since a year of days as circles is slow to mount. */}
            <Path
              d={points.map(({ x, y }) => `M${x},${y}h0.01`).join('')}
              stroke={seriesColors[name]}
              strokeWidth={2 * pointRadius}
              strokeLinecap="round"
            />
          </G>
        ))}
        {dateLabels.map(label => (
          <ChartLabel key={label.x} {...label} />
        ))}
      </Svg>
    </View>
  );
}

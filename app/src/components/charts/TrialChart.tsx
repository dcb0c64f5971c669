import type { DailyTally } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { G, Line, Path, Polyline, Svg, Text } from 'react-native-svg';
import { useTheme } from 'styled-components/native';
import { getSeriesColors } from './seriesColors';
import {
  CHART_FONT_SIZE,
  layOutTrialChart,
  type ChartText,
} from './trialChartLayout';
import {
  useTrialChartDescription,
  useTrialChartLabels,
} from './useTrialChartText';

/** The narrowest layout in which two date labels fit, in SVG units. */
const MIN_WIDTH = 220;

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
  const { fontScale } = useWindowDimensions();
  const [containerWidth, setContainerWidth] = useState(MIN_WIDTH);
  // SVG text ignores the text size, so the whole chart is enlarged as far as it fits.
  const scale = Math.max(1, Math.min(fontScale, containerWidth / MIN_WIDTH));
  const width = containerWidth / scale;
  const description = useTrialChartDescription(tallies);
  const { height, plotLeft, pointRadius, panels, dateLabels } =
    layOutTrialChart(tallies, width, useTrialChartLabels());
  const seriesColors = getSeriesColors(tones);

  return (
    <View
      accessible
      role="img"
      aria-label={description}
      // In a browser, a covered screen measures zero.
      onLayout={({ nativeEvent }) =>
        setContainerWidth(nativeEvent.layout.width || containerWidth)
      }>
      <Svg
        width="100%"
        height={height * scale}
        viewBox={`0 0 ${width} ${height}`}>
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

import { markup, type DailyTally, type Markup } from '@noticebook/domain';
import { getSeriesColors } from './seriesColors';
import {
  CHART_FONT_SIZE,
  layOutTrialChart,
  type ChartText,
  type TrialChartLabels,
} from './trialChartLayout';
import { lightTheme } from '@/themes';

/** In SVG units. Scaled to a card on A4, it gives labels of 8 points. */
const CHART_WIDTH = 720;

const { colors, tones } = lightTheme;
const SERIES_COLORS = getSeriesColors(tones);

function renderLabel({ text, x, y, anchor }: ChartText): Markup {
  return markup`<text x="${x}" y="${y}" text-anchor="${anchor}">${text}</text>`;
}

/** `TrialChart` for paper. */
export function renderChartSvg(
  tallies: DailyTally[],
  labels: TrialChartLabels,
): Markup {
  const { width, height, plotLeft, pointRadius, panels, dateLabels } =
    layOutTrialChart(tallies, CHART_WIDTH, labels);
  const panelShapes = panels.map(
    ({ name, title, gridLines, points }) => markup`
      <g fill="${colors.heading}" font-weight="600">${renderLabel(title)}</g>
      ${gridLines.map(({ label }) => renderLabel(label))}
      <g stroke="${colors.hairline}">
        ${gridLines.map(({ y }) => markup`<line x1="${plotLeft}" x2="${width}" y1="${y}" y2="${y}"/>`)}
      </g>
      <polyline points="${points.map(({ x, y }) => `${x},${y} `)}" fill="none"
        stroke="${SERIES_COLORS[name]}" stroke-width="2" stroke-linejoin="round"/>
      <g fill="${SERIES_COLORS[name]}">
        ${points.map(({ x, y }) => markup`<circle cx="${x}" cy="${y}" r="${pointRadius}"/>`)}
      </g>`,
  );
  return markup`
    <svg viewBox="0 0 ${width} ${height}" font-size="${CHART_FONT_SIZE}" fill="${colors.secondary}">
      ${panelShapes}${dateLabels.map(renderLabel)}
    </svg>`;
}

import {
  calculateAccuracy,
  PROMPT_LEVELS,
  type DailyTally,
  type PromptLevel,
} from '@noticebook/domain';
import clamp from 'lodash/clamp';

export const CHART_FONT_SIZE = 12;

const ACCURACY_TICKS = [1, 0.75, 0.5, 0.25, 0];
const PLOT_LEFT = 84;
const TICK_GAP = 6;
const PLOT_PADDING = 14;
const TITLE_HEIGHT = 32;
const PANEL_GAP = 28;
const ACCURACY_HEIGHT = 96;
const PROMPT_HEIGHT = 76;
const DATE_AXIS_HEIGHT = 28;
const MIN_DATE_SPACING = 80;
/** Half the width of the longest date label. */
const DATE_OVERHANG = 36;
const BASELINE_OFFSET = 4;

export interface TrialChartLabels {
  accuracyTitle: string;
  promptTitle: string;
  formatPromptLevel(level: PromptLevel): string;
  formatPercent(ratio: number): string;
  formatDay(day: string): string;
}

interface Point {
  x: number;
  y: number;
}

/** `y` is the baseline. */
export interface ChartText extends Point {
  text: string;
  anchor: 'start' | 'middle' | 'end';
}

/** One line chart. Each grid line runs from the layout's `plotLeft` to its `width`. */
interface ChartPanel {
  name: 'accuracy' | 'promptLevel';
  title: ChartText;
  gridLines: { y: number; label: ChartText }[];
  points: Point[];
  bottom: number;
}

/** In SVG coordinates, with no colours or fonts. */
export interface TrialChartLayout {
  width: number;
  height: number;
  plotLeft: number;
  pointRadius: number;
  panels: ChartPanel[];
  dateLabels: ChartText[];
}

interface PanelOptions {
  name: ChartPanel['name'];
  title: string;
  top: number;
  height: number;
  /** Evenly spaced, from the top. */
  tickLabels: string[];
  /** `ratio` is 0 at the bottom and 1 at the top. */
  values: { x: number; ratio: number }[];
}

function layOutPanel({
  name,
  title,
  top,
  height,
  tickLabels,
  values,
}: PanelOptions): ChartPanel {
  const bottom = top + TITLE_HEIGHT + height;
  return {
    name,
    bottom,
    title: { text: title, x: 0, y: top + CHART_FONT_SIZE, anchor: 'start' },
    gridLines: tickLabels.map((text, index) => {
      const y = bottom - height * (1 - index / (tickLabels.length - 1));
      return {
        y,
        label: {
          text,
          x: PLOT_LEFT - TICK_GAP,
          y: y + BASELINE_OFFSET,
          anchor: 'end',
        },
      };
    }),
    points: values.map(({ x, ratio }) => ({ x, y: bottom - height * ratio })),
  };
}

/** Returns a function that maps a day to its x, in proportion to time. A single day is centred. */
function createDayScale(
  tallies: DailyTally[],
  width: number,
): (day: string) => number {
  const times = tallies.map(({ day }) => Date.parse(day));
  const startTime = Math.min(...times);
  const duration = Math.max(...times) - startTime;
  const plotWidth = width - PLOT_LEFT - 2 * PLOT_PADDING;
  return day => {
    const ratio =
      duration === 0 ? 0.5 : (Date.parse(day) - startTime) / duration;
    return PLOT_LEFT + PLOT_PADDING + plotWidth * ratio;
  };
}

/** The first day, the last, and those between them whose labels fit. */
function selectLabelledDays(
  days: string[],
  getX: (day: string) => number,
  width: number,
): string[] {
  const maxInnerX = width - DATE_OVERHANG - MIN_DATE_SPACING;
  const labelledDays: string[] = [];
  let previousX = -Infinity;
  for (const [index, day] of days.entries()) {
    const x = getX(day);
    const hasSpace = x - previousX >= MIN_DATE_SPACING && x <= maxInnerX;
    if (!hasSpace && index > 0 && index < days.length - 1) continue;
    labelledDays.push(day);
    previousX = x;
  }
  return labelledDays;
}

/**
 * Places accuracy above prompt level, on one date axis. `tallies` must be in date order.
 * The prompt level is left out if no day has one.
 */
export function layOutTrialChart(
  tallies: DailyTally[],
  width: number,
  labels: TrialChartLabels,
): TrialChartLayout {
  const getX = createDayScale(tallies, width);
  const accuracyPanel = layOutPanel({
    name: 'accuracy',
    title: labels.accuracyTitle,
    top: 0,
    height: ACCURACY_HEIGHT,
    tickLabels: ACCURACY_TICKS.map(ratio => labels.formatPercent(ratio)),
    values: tallies.map(tally => ({
      x: getX(tally.day),
      ratio: calculateAccuracy(tally),
    })),
  });
  const promptPanel = layOutPanel({
    name: 'promptLevel',
    title: labels.promptTitle,
    top: accuracyPanel.bottom + PANEL_GAP,
    height: PROMPT_HEIGHT,
    tickLabels: PROMPT_LEVELS.map(level => labels.formatPromptLevel(level)),
    values: tallies.flatMap(({ day, promptLevel }) =>
      promptLevel
        ? {
            x: getX(day),
            ratio:
              1 -
              PROMPT_LEVELS.indexOf(promptLevel) / (PROMPT_LEVELS.length - 1),
          }
        : [],
    ),
  });
  const hasPromptLevels = promptPanel.points.length > 0;
  const height =
    (hasPromptLevels ? promptPanel : accuracyPanel).bottom + DATE_AXIS_HEIGHT;

  function layOutDateLabel(day: string): ChartText {
    const label = { text: labels.formatDay(day), y: height - BASELINE_OFFSET };
    return getX(day) + DATE_OVERHANG > width
      ? { ...label, x: width, anchor: 'end' }
      : { ...label, x: getX(day), anchor: 'middle' };
  }

  const days = tallies.map(({ day }) => day);
  return {
    width,
    height,
    plotLeft: PLOT_LEFT,
    pointRadius: clamp((width - PLOT_LEFT) / tallies.length / 3, 1, 4.5),
    panels: hasPromptLevels ? [accuracyPanel, promptPanel] : [accuracyPanel],
    dateLabels: selectLabelledDays(days, getX, width).map(layOutDateLabel),
  };
}

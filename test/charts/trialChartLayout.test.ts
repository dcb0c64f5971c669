import range from 'lodash/range.js';
import { expect, it } from 'vitest';
import { layOutTrialChart } from '@/components/charts/trialChartLayout';

const WIDTH = 300;
const labels = {
  accuracyTitle: 'Accuracy',
  promptTitle: 'Prompt level',
  formatPromptLevel: level => level,
  formatPercent: ratio => `${ratio * 100}%`,
  formatDay: day => day.slice(5, 10),
};

function buildTally(dayOfYear, fields = {}) {
  const day = new Date(Date.UTC(2027, 0, dayOfYear)).toISOString();
  return { day, metCount: 1, trialCount: 2, promptLevel: 'verbal', ...fields };
}

const layOutChart = tallies => layOutTrialChart(tallies, WIDTH, labels);

function listPointLabels({ points, gridLines }) {
  return points.map(
    point => gridLines.find(({ y }) => y === point.y).label.text,
  );
}

it('puts each point on the grid line of its value', () => {
  const { panels } = layOutChart([
    buildTally(1, { metCount: 0, promptLevel: 'physical' }),
    buildTally(2, { metCount: 1, promptLevel: null }),
    buildTally(3, { metCount: 2, promptLevel: 'independent' }),
  ]);
  expect(panels.map(listPointLabels)).toEqual([
    ['0%', '50%', '100%'],
    ['physical', 'independent'],
  ]);
});

it('spaces the days in proportion to time', () => {
  const [first, second, third] = layOutChart(
    [1, 2, 5].map(day => buildTally(day)),
  ).panels[0].points;
  expect(third.x - second.x).toBeCloseTo(3 * (second.x - first.x));
});

it('centres a single day', () => {
  const { panels, plotLeft } = layOutChart([buildTally(1)]);
  expect(panels[0].points[0].x).toBe((plotLeft + WIDTH) / 2);
});

it('leaves out the prompt level when no day has one', () => {
  const { panels } = layOutChart([buildTally(1, { promptLevel: null })]);
  expect(panels).toMatchObject([{ name: 'accuracy' }]);
});

it('labels the ends of a whole year, and only the days between that fit', () => {
  const { dateLabels } = layOutChart(range(1, 366).map(day => buildTally(day)));
  expect(dateLabels).toMatchObject([
    { text: '01-01' },
    { anchor: 'middle' },
    { text: '12-31', x: WIDTH, anchor: 'end' },
  ]);
});

import compact from 'lodash/compact.js';
import groupBy from 'lodash/groupBy.js';
import {
  calculateAccuracy,
  tallyTrials,
  type DailyTally,
} from '../rules/trials';
import { renderFacts, renderText } from './document';
import { markup, type Markup } from './markup';
import type { ReportContext } from './reportContext';
import type { ReportGoal } from './studentReport';
import { reportWords } from './words';

const STATUS_TONES = { active: 'primary', met: 'success', closed: 'neutral' };

/** Groups by the formatted date, which is in the reader's time zone. `day` is the time of a day's first trial. */
function tallyByDate(
  trials: ReportGoal['trials'],
  { formatDate }: ReportContext,
): DailyTally[] {
  return Object.values(
    groupBy(trials, trial => formatDate(trial.capturedAt)),
  ).flatMap(dayTrials =>
    dayTrials[0]
      ? { day: dayTrials[0].capturedAt, ...tallyTrials(dayTrials) }
      : [],
  );
}

function renderGoal(
  { goal, trials }: ReportGoal,
  context: ReportContext,
): Markup {
  const { formatNumber, formatPercent } = context;
  const words = reportWords[context.language];
  const tally = tallyTrials(trials);
  const { metCount, trialCount } = tally;
  const dailyTallies = tallyByDate(trials, context);
  const latestLevel = compact(dailyTallies.map(day => day.promptLevel)).at(-1);
  const facts = renderFacts([
    [words.metSoFar, formatNumber(goal.trialsMet)],
    [words.target, formatNumber(goal.targetTrials)],
    [
      words.inPeriod,
      trialCount > 0
        ? words.formatTally(formatNumber(metCount), formatNumber(trialCount))
        : words.noTrials,
    ],
    [words.accuracy, trialCount > 0 && formatPercent(calculateAccuracy(tally))],
    [words.latestPromptLevel, latestLevel && words.promptLevels[latestLevel]],
  ]);
  const progressPercent = Math.min(
    100,
    (100 * goal.trialsMet) / goal.targetTrials,
  );
  return markup`
    <article class="card ${STATUS_TONES[goal.status]}">
      <div class="row">
        <h3><bdi>${goal.title}</bdi></h3>
        <span class="badge">${words.goalStatuses[goal.status]}</span>
      </div>
      ${renderText(goal.description)}
      <div class="progress"><div style="width: ${progressPercent}%"></div></div>
      ${facts}
      ${trialCount > 0 && markup`<div class="trials">${context.renderTrials(dailyTallies)}</div>`}
    </article>`;
}

/** One block for each goal. The first also holds a key to the prompt levels, if any is shown. */
export function renderGoals(
  goals: ReportGoal[],
  context: ReportContext,
): Markup[] {
  const hasPromptLevels = goals.some(({ trials }) =>
    trials.some(trial => trial.promptLevel),
  );
  const key =
    hasPromptLevels &&
    markup`<p class="secondary key">${reportWords[context.language].trialKey}</p>`;
  return goals.map(
    (goal, index) => markup`${index === 0 && key}${renderGoal(goal, context)}`,
  );
}

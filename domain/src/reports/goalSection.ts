import groupBy from 'lodash/groupBy.js';
import { tallyTrials, type DailyTally } from '../rules/trials';
import { renderText } from './document';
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

export function renderGoal(
  { goal, trials }: ReportGoal,
  context: ReportContext,
): Markup {
  const { formatNumber } = context;
  const words = reportWords[context.language];
  const { metCount, trialCount } = tallyTrials(trials);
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
      <p class="secondary">
        ${words.formatGoalProgress(formatNumber(goal.trialsMet), formatNumber(goal.targetTrials))}
        ${trialCount > 0 ? words.formatPeriodTally(formatNumber(metCount), formatNumber(trialCount)) : words.noTrials}
      </p>
      ${trialCount > 0 && markup`<div class="trials">${context.renderTrials(tallyByDate(trials, context))}</div>`}
    </article>`;
}

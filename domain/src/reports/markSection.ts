import { getGradeDate } from '../rules/period';
import { getPossiblePoints, type GradeContext } from '../rules/grades';
import { calculateAverageScore } from '../rules/overview';
import { hasRatings } from '../rules/ratings';
import { renderText } from './document';
import { markup, type Markup } from './markup';
import { renderRatingTable } from './ratingTable';
import type { ReportContext } from './reportContext';
import type { ReportClassMarks } from './studentReport';
import { reportWords } from './words';

function formatScore(
  { grade, activity, matrix }: GradeContext,
  { language, formatNumber }: ReportContext,
): string {
  const words = reportWords[language];
  if (grade.excused) return words.excused;
  if (grade.score === null)
    return hasRatings(grade.ratings) && grade.ratingTotal === null
      ? words.incomplete
      : '';
  const possiblePoints = getPossiblePoints(activity, matrix);
  const score = formatNumber(grade.score);
  return possiblePoints === null
    ? score
    : `${score} / ${formatNumber(possiblePoints)}`;
}

function renderMark(mark: GradeContext, context: ReportContext): Markup {
  const { grade, activity, matrix } = mark;
  return markup`
    <article class="mark">
      <div class="row">
        <h4><bdi>${activity.title}</bdi></h4>
        <span class="secondary">${context.formatDate(getGradeDate(grade, activity))}</span>
        <span class="score">${formatScore(mark, context)}</span>
      </div>
      ${matrix && hasRatings(grade.ratings) && renderRatingTable(matrix, grade.ratings, context)}
      ${grade.feedback && markup`<blockquote>${renderText(grade.feedback)}</blockquote>`}
    </article>`;
}

/** One block for each mark. The first also holds the class's heading. */
export function renderClassMarks(
  { schoolClass, marks }: ReportClassMarks,
  context: ReportContext,
): Markup[] {
  const words = reportWords[context.language];
  const average = calculateAverageScore(marks);
  const [firstMark, ...otherMarks] = marks.map(mark =>
    renderMark(mark, context),
  );
  const firstBlock = markup`
    <div class="unbroken">
      <div class="row class-heading primary">
        <h3><bdi>${schoolClass.name}</bdi></h3>
        ${average && markup`<span class="badge">${words.average} ${context.formatPercent(average.ratio)}</span>`}
      </div>
      ${firstMark}
    </div>`;
  return [firstBlock, ...otherMarks];
}

import { formatStudentName } from '../rules/names';
import {
  renderDocument,
  renderHeader,
  renderInlineList,
  renderSection,
  renderText,
} from './document';
import { renderEvidenceItems } from './evidenceSection';
import { renderGoals } from './goalSection';
import { renderClassMarks } from './markSection';
import { markup } from './markup';
import type { ReportContext } from './reportContext';
import { isReportEmpty, type StudentReport } from './studentReport';
import { reportWords } from './words';

/** The equivalent of `<bdi>` for plain text. */
function isolateDirection(text: string): string {
  return `\u2068${text}\u2069`;
}

function formatPeriod({
  period,
  createdAt,
  language,
  formatDate,
}: ReportContext): string | undefined {
  if (!period) return undefined;
  const lastDate = formatDate(period.to ?? createdAt);
  return period.from
    ? `${formatDate(period.from)} – ${lastDate}`
    : `${reportWords[language].until} ${lastDate}`;
}

/** Returns an HTML document. `fontRules` holds trusted `@font-face` rules. */
export function renderStudentReport(
  report: StudentReport,
  context: ReportContext,
  fontRules?: string,
): string {
  const { student, currentClasses, goals, classMarks, evidenceItems } = report;
  const { language } = context;
  const words = reportWords[language];
  const name = formatStudentName(student);
  const body = [
    renderHeader(words.title, name, [
      [words.period, formatPeriod(context)],
      [words.teacher, context.teacherName],
      [words.externalId, student.externalId],
      [words.createdAt, context.formatDate(context.createdAt)],
      [
        words.classes,
        renderInlineList(currentClasses.map(schoolClass => schoolClass.name)),
      ],
    ]),
    report.summary &&
      renderSection(
        words.summary,
        report.summary
          .split('\n')
          .map(line => markup`${renderText(line) || markup`<br>`}`),
      ),
    renderSection(words.goals, renderGoals(goals, context)),
    renderSection(
      words.marks,
      classMarks.flatMap(group => renderClassMarks(group, context)),
    ),
    renderSection(words.evidence, renderEvidenceItems(evidenceItems, context)),
    student.notes &&
      renderSection(words.notes, [
        markup`<blockquote>${renderText(student.notes)}</blockquote>`,
      ]),
    isReportEmpty(report) &&
      markup`<p class="class-heading">${words.empty}</p>`,
  ];
  return renderDocument({
    language,
    title: `${words.title} · ${isolateDirection(name)}`,
    body,
    fontRules,
  });
}

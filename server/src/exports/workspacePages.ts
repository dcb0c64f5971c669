import {
  compareStudents,
  compareText,
  formatStudentName,
  markup,
  renderDocument,
  renderEvidenceItems,
  renderHeader,
  renderInlineList,
  renderSection,
  renderText,
  reportWords,
  type Evidence,
  type Markup,
  type MarkupValue,
  type MemoryRecords,
  type ReportContext,
  type SchoolClass,
  type Student,
} from '@noticebook/domain';
import compact from 'lodash/compact.js';
import sortBy from 'lodash/sortBy.js';
import { archiveWords } from './words';

const PRODUCT_NAME = 'Noticebook';

/** Named by id, because two students may share a name. */
export function getStudentPageName({ id }: Student): string {
  return `students/${id}.html`;
}

function renderStudentLinks(students: Student[]): Markup {
  const links = students
    .sort(compareStudents)
    .map(
      student =>
        markup`<li><a href="${getStudentPageName(student)}"><bdi>${formatStudentName(student)}</bdi></a></li>`,
    );
  return markup`<ul>${links}</ul>`;
}

function renderDetails(
  summary: string,
  items: { title: string; text?: string }[],
): MarkupValue {
  const articles = items.map(
    ({ title, text = null }) =>
      markup`<article class="mark"><h4><bdi>${title}</bdi></h4>${renderText(text)}</article>`,
  );
  return (
    items.length > 0 &&
    markup`<details><summary class="class-heading">${summary} (${items.length})</summary>${articles}</details>`
  );
}

function renderClass(
  records: MemoryRecords,
  { id, name, term, archived }: SchoolClass,
  { language }: ReportContext,
): MarkupValue {
  const words = archiveWords[language];
  const modules = sortBy(records.find('modules', 'classId', id), 'position');
  const activities = sortBy(
    records.find('activities', 'classId', id),
    'createdAt',
  ).map(({ title, description }) => ({ title, text: description }));
  const announcements = sortBy(
    records.find('announcements', 'classId', id),
    'createdAt',
  ).map(({ title, body }) => ({ title, text: body }));
  const card = markup`
    <article class="card">
      <p class="label">${renderInlineList(compact([term, archived && words.archived]))}</p>
      ${renderStudentLinks(records.find('students', 'classIds', id))}
      ${renderDetails(words.modules, modules)}
      ${renderDetails(words.activities, activities)}
      ${renderDetails(words.announcements, announcements)}
    </article>`;
  return renderSection(name, [card]);
}

export function renderWorkspaceIndex(
  records: MemoryRecords,
  context: ReportContext,
): string {
  const { language } = context;
  const words = archiveWords[language];
  const students = records.list('students');
  const studentsWithoutClass = students.filter(
    student => student.classIds.length === 0,
  );
  const classes = records
    .list('classes')
    .sort((first, second) => compareText(first.name, second.name));
  const body = [
    renderHeader(PRODUCT_NAME, words.title, [
      [reportWords[language].createdAt, context.formatDate(context.createdAt)],
      [reportWords[language].classes, context.formatNumber(classes.length)],
      [words.students, context.formatNumber(students.length)],
    ]),
    sortBy(classes, 'archived').map(schoolClass =>
      renderClass(records, schoolClass, context),
    ),
    studentsWithoutClass.length > 0 &&
      renderSection(words.withoutClass, [
        renderStudentLinks(studentsWithoutClass),
      ]),
    renderSection(words.inbox, [
      markup`<a href="inbox.html">${words.inboxLink}</a>`,
    ]),
  ];
  return renderDocument({ language, title: PRODUCT_NAME, body });
}

export function renderInboxPage(
  evidenceItems: Evidence[],
  context: ReportContext,
): string {
  const { language } = context;
  const words = archiveWords[language];
  const items = sortBy(evidenceItems, ['capturedAt', 'id']).map(evidence => ({
    evidence,
    captions: [],
    subjects: [],
  }));
  const body = [
    renderHeader(PRODUCT_NAME, words.inbox, [
      [words.itemCount, context.formatNumber(items.length)],
    ]),
    renderSection(words.inboxLink, renderEvidenceItems(items, context)),
  ];
  return renderDocument({ language, title: words.inbox, body });
}

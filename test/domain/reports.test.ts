import { buildStudentReport, renderStudentReport } from '@noticebook/domain';
import { beforeEach, expect, test } from 'vitest';
import { Classroom, PARTIAL_RATINGS } from '../support/memoryWorkspace';

const HTML_TEXT = `'"</style></title><img src=x onerror=alert(1)>`;

let classroom;

beforeEach(async () => {
  classroom = await Classroom.create();
});

function renderReport(context = {}) {
  return renderStudentReport(buildStudentReport(classroom.records), {
    language: 'en',
    createdAt: classroom.now,
    formatDate: instant => instant.slice(0, 10),
    formatNumber: String,
    formatPercent: ratio => `${ratio * 100}%`,
    renderTrials: tallies =>
      tallies.map(tally => `[${tally.metCount}/${tally.trialCount}]`),
    renderMedia: () => undefined,
    ...context,
  });
}

test("users' text is escaped in every field", async () => {
  const text = HTML_TEXT;
  await classroom.run('updateStudent', {
    id: classroom.student.id,
    firstName: text,
    externalId: text,
    notes: text,
  });
  await classroom.run('updateClass', {
    id: classroom.schoolClass.id,
    name: text,
  });
  const matrix = await classroom.addMatrix({
    criteria: [{ id: 'method', label: text, descriptors: { high: text } }],
    levels: [
      { id: 'low', label: 'Low', points: 1 },
      { id: 'high', label: text, points: 2 },
    ],
  });
  await classroom.saveGrade(
    await classroom.addActivity({ title: text, matrixId: matrix.id }),
    { ratings: { method: 'high' }, feedback: text },
  );
  const goal = await classroom.addGoal({ title: text, description: text });
  await classroom.addTrial(goal, {
    evidenceId: (await classroom.addNote({ text })).id,
    caption: text,
  });

  const html = renderReport({ teacherName: text });

  expect(html).toContain('&lt;img src=x');
  expect(html).not.toContain('<img');
});

test.each([
  [{ score: 0 }, '>0 / 6<'],
  [{ score: 4, excused: true }, '>Excused<'],
  [{ ratings: PARTIAL_RATINGS }, '>Incomplete<'],
  [{ ratings: PARTIAL_RATINGS }, '>Not rated<'],
  [{ score: 3 }, '>Average 50%<'],
])('the grade %j shows %s', async (fields, expectedHtml) => {
  await classroom.saveGrade(await classroom.addMatrixActivity(), fields);
  expect(renderReport()).toContain(expectedHtml);
});

test('a goal shows its accuracy and the prompt level of its latest day', async () => {
  const goal = await classroom.addGoal();
  await classroom.recordTrials(goal, [true, true], {
    capturedAt: '2026-03-05T09:00:00Z',
    promptLevel: 'verbal',
  });
  await classroom.recordTrials(goal, [true, false], {
    capturedAt: '2026-03-04T09:00:00Z',
    promptLevel: 'model',
  });

  expect(renderReport()).toMatch(/<dd>3 of 4 met<.*<dd>75%<.*<dd>Verbal</);
});

test("a goal's trials are tallied by day, earliest first", async () => {
  const goal = await classroom.addGoal();
  await classroom.recordTrials(goal, [true], {
    capturedAt: '2020-03-04T09:00:00Z',
  });
  await classroom.recordTrials(goal, [true, false], {
    capturedAt: '2020-03-03T09:00:00Z',
  });
  await classroom.recordTrials(goal, [false], {
    capturedAt: '2020-03-03T14:00:00Z',
  });
  expect(renderReport()).toContain('[1/3][1/1]');
});

test('a sitting without a note is not offered as evidence', async () => {
  await classroom.recordTrials(await classroom.addGoal(), [true]);
  expect(buildStudentReport(classroom.records).evidenceItems).toEqual([]);
});

test('records that hold a second student are rejected', async () => {
  await classroom.addStudent({ firstName: 'Ben' });
  expect(() => buildStudentReport(classroom.records)).toThrow(
    'exactly one student',
  );
});

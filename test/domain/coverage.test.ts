import { subDays } from 'date-fns/subDays';
import { beforeEach, describe, expect, it, vi } from 'vitest';
import {
  listOverdueStudents,
  measureClassCoverage,
} from '@/services/store/coverage';
import { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { Classroom } from '../support/memoryWorkspace';

/** A Friday, at local midnight. */
const TODAY = new Date(2027, 2, 12).getTime();
const getInstant = daysAgo => subDays(TODAY, daysAgo).toISOString();

let classroom;
beforeEach(async () => {
  classroom = new Classroom();
  classroom.records = new WorkspaceRecords();
  classroom.now = getInstant(100);
  classroom.schoolClass = await classroom.addClass();
  classroom.student = await classroom.addStudent();
});

async function fileNote(daysAgo, fields = {}) {
  const { id } = await classroom.addNote({ capturedAt: getInstant(daysAgo) });
  return classroom.addFiling({ evidenceId: id, ...fields });
}

function fileTrial(daysAgo, goal) {
  return fileNote(daysAgo, {
    purpose: 'goalTrial',
    goalIds: [goal.id],
    trialMet: false,
  });
}

const measureCoverage = () =>
  measureClassCoverage(classroom.records, classroom.schoolClass, TODAY, 3);
const listOverdue = () => listOverdueStudents(classroom.records, TODAY);
const listNames = items => items.map(({ student }) => student.firstName);

describe.each([
  [
    'in a class',
    () => measureCoverage().students.filter(item => item.isOverdue),
  ],
  ['across classes', listOverdue],
])('overdue students %s', (_, findOverdue) => {
  it.each([
    [13, []],
    [14, [{ dayCount: 14 }]],
  ])('after %i days are %j', async (daysAgo, expectedItems) => {
    await fileNote(daysAgo);
    expect(findOverdue()).toMatchObject(expectedItems);
  });

  it('start with the longest gap', async () => {
    const ben = await classroom.addStudent({ firstName: 'Ben' });
    await classroom.addStudent({ firstName: 'Cleo' });
    await fileNote(40);
    await fileNote(20);
    await fileNote(30, { studentId: ben.id });

    expect(listNames(findOverdue())).toEqual(['Cleo', 'Ben', 'Ada']);
  });

  it('ignore evidence from another class', async () => {
    const { id: classId } = await classroom.addClass({ name: 'Art' });
    await fileNote(1, { classId });
    expect(listNames(findOverdue())).toEqual(['Ada']);
  });

  it('ignore evidence with a future date', async () => {
    await fileNote(-365);
    expect(listNames(findOverdue())).toEqual(['Ada']);
  });

  it('exclude those who were rolled into a new class today', async () => {
    await fileNote(30);
    classroom.schoolClass = await classroom.run('rollOverClass', {
      classId: classroom.schoolClass.id,
      createdAt: getInstant(0),
      keepStudents: true,
      archivePrevious: true,
    });
    expect(findOverdue()).toEqual([]);
  });
});

describe('listOverdueStudents', () => {
  it('names a student of two classes once', async () => {
    await classroom.addClass({ enrolStudentIds: [classroom.student.id] });
    expect(listNames(listOverdue())).toEqual(['Ada']);
  });

  it('reads no filing older than the lookback', async () => {
    await fileNote(60);
    const findSpy = vi.spyOn(classroom.records, 'find');

    expect(listOverdue()).toMatchObject([{ dayCount: null }]);
    expect(findSpy.mock.calls.map(([resource]) => resource)).not.toContain(
      'filings',
    );
  });
});

describe('the heat map', () => {
  const listCounts = () =>
    measureCoverage().students[0].weeks.map(({ count }) => count);

  it('starts each week on Monday at local midnight', async () => {
    for (const daysAgo of [0, 4, 5, 19]) await fileNote(daysAgo);
    expect(listCounts()).toEqual([0, 1, 2]);
  });

  it('counts evidence that is filed twice once', async () => {
    const { evidenceId } = await fileNote(0);
    await classroom.addFiling({ evidenceId });
    expect(listCounts()).toEqual([0, 0, 1]);
  });
});

describe('goals without a recent trial', () => {
  it.each([
    [13, []],
    [14, [{ dayCount: 14, isOverdue: true }]],
  ])('after %i days are %j', async (daysAgo, expectedItems) => {
    await fileTrial(daysAgo, await classroom.addGoal());
    expect(measureCoverage().goals).toMatchObject(expectedItems);
  });

  it('include a new goal, which is not overdue', async () => {
    await classroom.addGoal({ createdAt: getInstant(0) });
    expect(measureCoverage().goals).toMatchObject([
      { dayCount: null, isOverdue: false },
    ]);
  });

  it('exclude closed goals', async () => {
    await classroom.addGoal({ status: 'closed' });
    expect(measureCoverage().goals).toEqual([]);
  });
});

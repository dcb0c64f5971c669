import { commands, executeCommand } from '@noticebook/domain';
import sortBy from 'lodash/sortBy.js';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, UNKNOWN_ID } from '../support/memoryWorkspace';

const PAST_DATE = '2027-03-01T09:00:00.000Z';
const FUTURE_DATE = '2027-04-01T09:00:00.000Z';
const DUE_DATE_CASES = [
  ['drops a past due date', PAST_DATE, null],
  ['keeps a future due date', FUTURE_DATE, FUTURE_DATE],
];

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const findInClass = (resource, { id }) =>
  classroom.records.find(resource, 'classId', id);

describe('copyActivity', () => {
  let targetClass;
  beforeEach(async () => {
    targetClass = await classroom.addClass({ name: 'Year 4 Science' });
  });

  const copyActivity = ({ id }) =>
    classroom.run('copyActivity', { id, items: [{ classId: targetClass.id }] });

  it('copies the wording, points and matrix', async () => {
    const activity = await classroom.addMatrixActivity({
      description: 'Measure daily',
      maxPoints: 10,
    });
    const copy = await copyActivity(activity);

    expect(copy).toEqual({ ...activity, id: copy.id, classId: targetClass.id });
    expect(classroom.reload('activities', activity)).toEqual(activity);
  });

  it.each(DUE_DATE_CASES)('%s', async (_, dueAt, expectedDueAt) => {
    const copy = await copyActivity(await classroom.addActivity({ dueAt }));
    expect(copy.dueAt).toBe(expectedDueAt);
  });

  it('joins the module of the same title', async () => {
    const sourceModule = await classroom.addModule();
    const targetModule = await classroom.addModule({ classId: targetClass.id });
    const activity = await classroom.addActivity({ moduleId: sourceModule.id });

    expect((await copyActivity(activity)).moduleId).toBe(targetModule.id);
  });

  it('joins no module of another title', async () => {
    const sourceModule = await classroom.addModule();
    await classroom.addModule({ classId: targetClass.id, title: 'Rocks' });
    const activity = await classroom.addActivity({ moduleId: sourceModule.id });

    expect((await copyActivity(activity)).moduleId).toBeNull();
  });

  it('is refused if any class is unknown', async () => {
    const { id } = await classroom.addActivity();
    const items = [{ classId: targetClass.id }, { classId: UNKNOWN_ID }];

    expect(
      await classroom.getRefusal('copyActivity', { id, items }),
    ).toMatchObject({ code: 'notFound', field: 'classId' });
  });

  it('cannot overwrite an activity', async () => {
    const { id } = await classroom.addActivity();
    const items = [{ id, classId: targetClass.id }];

    expect(
      await classroom.getRefusal('copyActivity', { id, items }),
    ).toMatchObject({ code: 'alreadyExists' });
  });
});

describe('rollOverClass', () => {
  const runRollover = (fields = {}) =>
    classroom.run('rollOverClass', {
      classId: classroom.schoolClass.id,
      term: 'Summer',
      ...fields,
    });

  it('copies modules with their activities', async () => {
    const { id: moduleId } = await classroom.addModule({ position: 4 });
    await classroom.addActivity({ moduleId });
    const newClass = await runRollover();

    const [newModule] = findInClass('modules', newClass);
    expect(newModule).toMatchObject({ title: 'Plants', position: 4 });
    expect(findInClass('activities', newClass)).toMatchObject([
      { title: 'Bean diary', moduleId: newModule.id },
    ]);
  });

  it('neither copies nor changes marks, filings and announcements', async () => {
    const activity = await classroom.addActivity();
    await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, { score: 7 });
    await classroom.addAnnouncement();
    const { grades, filings, announcements } = classroom.getSnapshot();
    await runRollover({ keepStudents: true, archivePrevious: true });

    expect(classroom.getSnapshot()).toEqual(
      expect.objectContaining({ grades, filings, announcements }),
    );
  });

  it.each(DUE_DATE_CASES)('%s', async (_, dueAt, expectedDueAt) => {
    await classroom.addActivity({ dueAt });
    expect(findInClass('activities', await runRollover())).toMatchObject([
      { dueAt: expectedDueAt },
    ]);
  });

  it('keeps the order of activities whose due dates it drops', async () => {
    for (const day of [3, 1, 2])
      await classroom.addActivity({
        title: `Day ${day}`,
        dueAt: `2027-02-0${day}T09:00:00Z`,
      });
    const copies = findInClass('activities', await runRollover());

    expect(sortBy(copies, 'createdAt', 'id').map(({ title }) => title)).toEqual(
      ['Day 1', 'Day 2', 'Day 3'],
    );
  });

  it('enrols the students in both classes with keepStudents', async () => {
    const newClass = await runRollover({ keepStudents: true });
    expect(classroom.reload('students', classroom.student).classIds).toEqual([
      classroom.schoolClass.id,
      newClass.id,
    ]);
  });

  it('archives only the old class with archivePrevious', async () => {
    const newClass = await runRollover({ archivePrevious: true });
    expect(classroom.records.find('classes', 'archived', false)).toEqual([
      newClass,
    ]);
  });

  it('changes no existing record by default', async () => {
    const snapshot = classroom.getSnapshot();
    await runRollover();
    expect(classroom.getSnapshot()).toMatchObject(snapshot);
  });

  it('derives the same ids on every run, as a replay needs', async () => {
    const { id: moduleId } = await classroom.addModule();
    await classroom.addActivity({ moduleId });
    const input = {
      id: classroom.generateId(),
      classId: classroom.schoolClass.id,
    };
    const previewRollover = () =>
      executeCommand(
        classroom.records,
        commands.rollOverClass,
        input,
        classroom,
      );

    expect(await previewRollover()).toEqual(await previewRollover());
  });
});

describe.each([
  {
    name: 'deleteRollover',
    async createCopies({ classId }) {
      const { id } = await classroom.run('rollOverClass', {
        classId,
        keepStudents: true,
        archivePrevious: true,
      });
      return { id, unarchiveClassId: classId };
    },
    fileToCopy: ({ id }) =>
      classroom.addSubmission(
        classroom.records.find('activities', 'classId', id)[0],
      ),
  },
  {
    name: 'deleteActivities',
    async createCopies() {
      const copies = [
        await classroom.addActivity(),
        await classroom.addActivity(),
      ];
      return { activityIds: copies.map(({ id }) => id), confirmedIds: [] };
    },
    fileToCopy: ({ activityIds }) =>
      classroom.addSubmission({ id: activityIds[1] }),
  },
  {
    name: 'deleteGoals',
    async createCopies() {
      const copies = [await classroom.addGoal(), await classroom.addGoal()];
      return { goalIds: copies.map(({ id }) => id), confirmedIds: [] };
    },
    fileToCopy: ({ goalIds }) =>
      classroom.addTrial(classroom.records.get('goals', goalIds[1])),
  },
])('$name', ({ name, createCopies, fileToCopy }) => {
  it('restores the records from before the copies', async () => {
    const activity = await classroom.addActivity();
    const expectedSnapshot = classroom.getSnapshot();
    await classroom.run(name, await createCopies(activity));
    expect(classroom.getSnapshot()).toEqual(expectedSnapshot);
  });

  it('is refused as a whole once evidence is filed to one copy', async () => {
    const input = await createCopies(await classroom.addActivity());
    const filing = await fileToCopy(input);
    expect(await classroom.getRefusal(name, input)).toMatchObject({
      code: 'conflict',
      ids: [filing.id],
    });
  });
});

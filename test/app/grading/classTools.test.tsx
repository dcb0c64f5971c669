import { screen, waitFor } from '@testing-library/react-native';
import { subDays } from 'date-fns/subDays';
import filter from 'lodash/filter';
import sortBy from 'lodash/sortBy';
import { StorageWriteError } from '@/services/storage/writeErrors';
import { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { WorkspaceStore } from '@/services/store/workspaceStore';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectText,
  fillField,
  listTexts,
  pressButton,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import {
  openActivities,
  openQueue,
  openStudent,
  renderGradingClass,
} from './steps';

const getInstant = daysAgo => subDays(new Date(), daysAgo).toISOString();

async function listSyncedRecords({ api, sync }, path) {
  await setOnline(true);
  await sync();
  return (await api.get(path)).body.items;
}

test('the Activities tab lists work to grade, then the soonest due, then the latest past', async () => {
  await renderGradingClass(
    { title: 'Task to grade', dueAt: getInstant(30) },
    async ({ api, ada, fileNote, schoolClass }) => {
      await fileNote(ada, 'First leaf');
      for (const daysAgo of [9, -9, 2, -2]) {
        await api.create('/activities', {
          classId: schoolClass.id,
          title: `Task on day ${-daysAgo}`,
          type: 'activity',
          dueAt: getInstant(daysAgo),
        });
      }
    },
  );
  await openActivities();
  await screen.findByText('Task on day -9');

  expect(listTexts(/^Task /)).toEqual([
    'Task to grade',
    'Task on day 2',
    'Task on day 9',
    'Task on day -2',
    'Task on day -9',
  ]);
});

test('sorting a class by last name orders its grading queue', async () => {
  await renderGradingClass({}, ({ api, ada }) =>
    api.patch(`/students/${ada.id}`, { lastName: 'Young' }),
  );
  await pressText('Year 3 Science');
  await pressLabel('Class actions');
  await pressLabel('Sort students by last name');
  await pressText('Activities');
  await pressText('Bean diary');
  await pressText('Ada Young');

  await expectText('3 of 3');
});

describe('copying an activity offline', () => {
  let context;
  beforeEach(async () => {
    context = await renderGradingClass({}, async ({ api }) => {
      for (const name of ['Year 4', 'Year 5'])
        await api.create('/classes', { name });
    });
    await openQueue();
    await setOnline(false);
    await pressLabel('Activity actions');
    await pressLabel('Copy to other classes');
    await pressText('Year 4');
    await pressText('Year 5');
    await pressLabel('Copy activity');
    await screen.findByText('Copied to 2 classes');
  });

  test('gives each chosen class a copy', async () => {
    const activities = await listSyncedRecords(context, '/activities');

    expect(new Set(activities.map(({ classId }) => classId)).size).toBe(3);
  });

  test('can be undone', async () => {
    await pressLabel('Undo');
    await expectText('Undone');

    expect(await listSyncedRecords(context, '/activities')).toEqual([
      context.activity,
    ]);
  });
});

describe('copying a module', () => {
  let context;
  let year4;

  async function copyPlants() {
    await pressLabel('Actions for Plants');
    await pressLabel('Copy to other classes');
    await pressText('Year 4');
    await pressLabel('Copy module');
    await screen.findByText('Copied to 1 class');
  }

  const listYear4 = resource =>
    listSyncedRecords(context, `/${resource}?classId=${year4.id}`);

  /** "Plants" holds "Bean diary" and "Quiz". Year 4 has its own "Quiz" in no module. */
  beforeEach(async () => {
    context = await renderGradingClass({}, async ({ api, activity }) => {
      const { classId } = activity;
      const { id: moduleId } = await api.create('/modules', {
        classId,
        title: 'Plants',
      });
      year4 = await api.create('/classes', { name: 'Year 4' });
      const quiz = { title: 'Quiz', type: 'activity' };
      await api.patch(`/activities/${activity.id}`, { moduleId });
      await api.create('/activities', { ...quiz, classId, moduleId });
      await api.create('/activities', { ...quiz, classId: year4.id });
    });
    await pressText('Year 3 Science');
    await pressText('Modules');
    await copyPlants();
  });

  test('twice gives the class each activity once, in one module', async () => {
    await copyPlants();

    const [{ id: moduleId }, ...otherModules] = await listYear4('modules');
    expect(otherModules).toEqual([]);
    expect(sortBy(await listYear4('activities'), 'title')).toMatchObject([
      { title: 'Bean diary', moduleId },
      { title: 'Quiz', moduleId },
    ]);
  });

  test('can be undone, which keeps what the class had', async () => {
    await pressLabel('Undo');
    await expectText('Undone');

    expect(await listYear4('modules')).toEqual([]);
    expect(await listYear4('activities')).toMatchObject([
      { title: 'Quiz', moduleId: null },
    ]);
  });
});

describe('a form for several classes', () => {
  let context;
  beforeEach(async () => {
    context = await renderGradingClass({}, ({ api }) =>
      api.create('/classes', { name: 'Year 4' }),
    );
    await pressText('Year 3 Science');
  });

  async function selectAllClasses(label) {
    await pressLabel(new RegExp(`^${label}`));
    await pressText('All classes');
    await pressLabel('Done');
  }

  async function countClassesWithTitle(path, title) {
    const records = await listSyncedRecords(context, path);
    return new Set(
      records
        .filter(record => record.title === title)
        .map(({ classId }) => classId),
    ).size;
  }

  async function addQuiz() {
    await pressText('Activities');
    await pressLabel('Add activity');
    await fillField('Title', 'Quiz');
    await selectAllClasses('Also add to');
    await pressLabel('Save');
  }

  async function postTrip() {
    await pressText('Announcements');
    await pressLabel('New announcement');
    await fillField('Title', 'Trip');
    await fillField('Message', 'Bring boots');
    await selectAllClasses('Also post to');
    await pressLabel('Publish now');
  }

  async function startSummerTerm() {
    await pressLabel('Class actions');
    await pressLabel('Roll into a new term');
    await fillField('New term', 'Summer');
    await selectAllClasses('Also roll over');
    await pressLabel('Start new term');
  }

  afterEach(() => jest.restoreAllMocks());

  test('adds an activity to each', async () => {
    await addQuiz();
    await expectText('Activity added to 2 classes');

    expect(await countClassesWithTitle('/activities', 'Quiz')).toBe(2);
  });

  test('posts an announcement to each', async () => {
    await postTrip();
    await expectText('Announcement published in 2 classes');

    expect(await countClassesWithTitle('/announcements', 'Trip')).toBe(2);
  });

  test('rolls each over under its own name', async () => {
    await startSummerTerm();
    await expectText('2 classes are ready for the new term');

    const classes = await listSyncedRecords(context, '/classes');
    expect(
      sortBy(
        classes.filter(({ archived }) => !archived),
        'name',
      ),
    ).toMatchObject([
      { name: 'Year 3 Science', term: 'Summer' },
      { name: 'Year 4', term: 'Summer' },
    ]);
  });

  test('does not roll over a class that the new term already has', async () => {
    const year4 = await context.api.create('/classes', {
      name: 'Year 4',
      term: 'Summer',
    });
    await context.sync();
    await startSummerTerm();
    await screen.findByText(/ready for the new term/);

    const classes = await listSyncedRecords(context, '/classes');
    expect(filter(classes, { name: 'Year 4', term: 'Summer' })).toEqual([
      year4,
    ]);
  });

  test.each([
    ['an activity', addQuiz],
    ['an announcement', postTrip],
    ['a rollover', startSummerTerm],
  ])(
    'names the classes for which %s was not saved',
    async (_name, submitForm) => {
      const { execute } = WorkspaceStore.prototype;
      jest
        .spyOn(WorkspaceStore.prototype, 'execute')
        .mockImplementationOnce(execute)
        .mockRejectedValueOnce(new StorageWriteError());

      await submitForm();

      await expectText(/^Saved, except for Year 4\./);
    },
  );
});

describe('rolling a class over offline', () => {
  let context;
  beforeEach(async () => {
    context = await renderGradingClass({}, ({ ada, saveGrade }) =>
      saveGrade(ada, { score: 4 }),
    );
    await pressText('Year 3 Science');
    await setOnline(false);
    await pressLabel('Class actions');
    await pressLabel('Roll into a new term');
    await fillField('New term', 'Summer');
    await pressLabel('Start new term');
    await screen.findByText('Archived classes (1)');
  });

  test('gives a class without marks, which can be graded before it syncs', async () => {
    await openQueue();
    await expectText('0 of 3 graded');
    await pressText('Ben');
    await fillField('Score', '5');
    await pressLabel('Save');
    await expectText('1 of 3 graded');

    expect(
      await listSyncedRecords(context, `/grades?studentId=${context.ben.id}`),
    ).toMatchObject([{ score: 5 }]);
  });

  test('can be undone', async () => {
    await pressLabel('Undo');
    await expectText('Undone');

    expect(await listSyncedRecords(context, '/classes')).toEqual([
      context.schoolClass,
    ]);
    expect(await listSyncedRecords(context, '/students')).toContainEqual(
      context.ada,
    );
  });
});

describe('coverage', () => {
  /** Ada, Ben and Cleo are also in a class that was made today. */
  beforeEach(() =>
    renderGradingClass({}, async ({ api, ada, ben, fileNote }) => {
      const createdAt = getInstant(90);
      const { id: classId } = await api.create('/classes', {
        name: 'Art',
        createdAt,
        enrolStudentIds: [ada.id, ben.id],
      });
      const filingFields = { classId, activityId: null, purpose: 'artifact' };
      await fileNote(ada, 'Mixed green', filingFields);
      const { evidenceId } = await fileNote(ben, 'Drew a fern', filingFields);
      await api.patch(`/evidence/${evidenceId}`, {
        capturedAt: getInstant(15),
      });
      await api.create('/goals', {
        studentId: ada.id,
        title: 'Holds a brush',
        targetTrials: 3,
        createdAt,
      });
    }),
  );

  test('a capture from the Dashboard takes the student off its list', async () => {
    await expectText('Nothing for 15 days');
    await pressLabel('Capture for Ben');
    await pressButton('Take photo');
    await pressLabel('Save');
    await expectText('Your classes');

    await waitFor(() =>
      expect(
        screen.queryByText('Longest without evidence'),
      ).not.toBeOnTheScreen(),
    );
  });

  test('a save on another screen does not recompute the Dashboard list', async () => {
    await openStudent('Ada');
    const scanSpy = jest.spyOn(
      WorkspaceRecords.prototype,
      'iterateEvidenceNewestFirst',
    );
    await pressLabel('Excuse');
    await expectText('2 of 3');

    expect(scanSpy).not.toHaveBeenCalled();
    scanSpy.mockRestore();
  });

  test('a screen reader gets each row as sentences, longest gap first', async () => {
    await pressText('Ben');

    const rows = await screen.findAllByLabelText(/Last evidence/);
    expect(rows[0]).toHaveAccessibleName(
      /^Ben\. Overdue\. Last evidence: 15 days ago\. 1 capture in the week of /,
    );
    expect(rows[1]).toHaveAccessibleName(/^Ada\. Last evidence: Today/);
  });

  test('a class leads to its goals without a recent trial', async () => {
    await pressText('Art');
    await pressText('Overdue: 1 student, 1 goal');
    await pressText('Goals to try (1)');

    await expectText('Holds a brush');
  });
});

describe('a pull that changes a field of an open editor', () => {
  let context;
  beforeEach(async () => {
    context = await renderGradingClass();
    await openQueue();
    await pressLabel('Edit activity');
    await fillField('Title', 'Bean log');
    await fillField('Points', '20');
    await context.api.patch(`/activities/${context.activity.id}`, {
      title: 'Seed diary',
    });
    await context.sync();
    await pressLabel('Save');
  });

  test.each([
    ['Your change: Bean log', 'Bean log'],
    ['Saved in the meantime: Seed diary', 'Seed diary'],
  ])(
    'lets the teacher pick "%s", and saves the other fields',
    async (choice, expectedTitle) => {
      await pressLabel(choice);
      await pressLabel('Save my choice');
      await expectText('Activity saved');

      expect(await listSyncedRecords(context, '/activities')).toMatchObject([
        { title: expectedTitle, maxPoints: 20 },
      ]);
    },
  );

  test('needs a choice', async () => {
    await pressLabel('Save my choice');

    await expectText('Choose one');
  });

  test('keeps the form and saves nothing if the question is closed', async () => {
    await pressLabel('Close');

    await expectFieldValue('Title', 'Bean log');
    expect(await listSyncedRecords(context, '/activities')).toMatchObject([
      { title: 'Seed diary', maxPoints: null },
    ]);
  });
});

import { screen, waitFor } from '@testing-library/react-native';
import { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { renderSignedInApp, setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { renderGradingClass } from '../grading/steps';

const FUTURE_TIME = '2999-03-15T08:00:00.000Z';

test('a teacher who only grades is not shown the first steps', async () => {
  await renderGradingClass({ dueAt: FUTURE_TIME }, ({ ada, saveGrade }) =>
    saveGrade(ada, { score: 4 }),
  );
  await expectText('Due next');

  expect(screen.queryByText(/^Step \d of 4$/)).not.toBeOnTheScreen();
});

describe('the class editor', () => {
  let context;

  beforeEach(async () => {
    context = await renderGradingClass();
    await expectText('Year 3 Science');
    await pressLabel('Create class');
    await fillField('Class name', 'Year 4 Art');
  });

  async function expectRoster(expectedNames) {
    await waitFor(async () => {
      const classes = (await context.api.get('/classes')).body.items;
      const { id } = classes.find(({ name }) => name === 'Year 4 Art');
      const { body } = await context.api.get(`/students?classId=${id}`);
      expect(body.items.map(({ firstName }) => firstName)).toEqual(
        expectedNames,
      );
    });
  }

  test('a name over the limit shows its error and keeps the typed values', async () => {
    await fillField('Class name', 'x'.repeat(81));
    await fillField('First name', 'Dara');
    await pressLabel('Save');

    await expectText('Use at most 80 characters');
    await expectFieldValue('Class name', 'x'.repeat(81));
    await expectFieldValue('First name', 'Dara');
  });

  test('a student with an ID needs a name', async () => {
    await fillField('Student ID', '00123');
    await pressLabel('Save');

    await expectText('Enter a first or last name');
  });

  test('blank student rows are ignored', async () => {
    await fillField('First name', 'Dara');
    await pressLabel('Add student');
    await pressLabel('Save');

    await expectRoster(['Dara']);
  });

  test('an existing student is offered, and is enrolled without a second record', async () => {
    await fillField('First name', 'Cleo');
    await pressLabel('Add Cleo to this class');
    await pressLabel('Save');

    await expectRoster(['Cleo']);
    expect((await context.api.get('/students')).body.items).toHaveLength(3);
  });

  test('leaving asks before it discards the typed values', async () => {
    await pressLabel('Back');
    await pressLabel('Keep editing');
    await expectFieldValue('Class name', 'Year 4 Art');
    await pressLabel('Back');
    await pressLabel('Discard');

    await expectText('Your classes');
    expect(screen.queryByText('Year 4 Art')).not.toBeOnTheScreen();
  });

  test('with storage full the form stays, and saves once there is space', async () => {
    await fillField('First name', 'Dara');
    asyncStorageState.capacityBytes = 0;
    await pressLabel('Save');
    await expectText(/Free some space/);
    asyncStorageState.capacityBytes = Infinity;
    await pressLabel('Save');

    await expectRoster(['Dara']);
  });
});

describe('archiving', () => {
  function renderArchivedClass() {
    return renderGradingClass(
      { dueAt: FUTURE_TIME },
      async ({ api, schoolClass, ada, ben, saveGrade, fileNote }) => {
        await fileNote(ben, 'First root');
        await saveGrade(ada, { score: 4 });
        await api.create('/modules', { classId: schoolClass.id, title: 'A' });
        await api.patch(`/classes/${schoolClass.id}`, { archived: true });
      },
    );
  }

  async function requestDeletion() {
    await pressLabel('Archived classes (1)');
    await pressText('Year 3 Science');
    await pressLabel('Class actions');
    await pressLabel('Delete class');
  }

  test('an archived class says so and leaves the Dashboard', async () => {
    await renderGradingClass();
    await pressText('Year 3 Science');
    await pressLabel('Class actions');
    expect(screen.queryByText('Delete class')).not.toBeOnTheScreen();
    await pressLabel('Archive class');
    await expectText('This class is archived');
    await pressLabel('Back');

    await expectText('All your classes are archived');
  });

  test('a restored class returns to the Dashboard', async () => {
    const { api } = await renderArchivedClass();
    await pressLabel('Archived classes (1)');
    await pressLabel('Restore Year 3 Science');
    await expectText('No archived classes');
    await pressLabel('Back');

    await expectText('Year 3 Science');
    await expectRecord(api, '/classes', { items: [{ archived: false }] });
  });

  test('deleting counts what goes, and keeps the evidence', async () => {
    const { api } = await renderArchivedClass();
    await requestDeletion();
    await expectText(
      /^Deleted with it: 1 activity, 1 grade, and 1 module\. .* 1 filing will stay/,
    );
    await pressLabel('Delete');

    await expectText('No archived classes');
    await expectRecord(api, '/classes', { items: [] });
    await expectRecord(api, '/filings', { items: [{ purpose: 'artifact' }] });
  });

  test('a mark that the confirmation did not count stops the deletion', async () => {
    const { api, cleo, saveGrade } = await renderArchivedClass();
    await requestDeletion();
    await setOnline(false);
    await pressLabel('Delete');
    await saveGrade(cleo, { score: 2 });
    await setOnline(true);

    await expectText(/so nothing was deleted/);
    await expectRecord(api, '/classes', { items: [{ archived: true }] });
  });

  test('the Dashboard reads no record of an archived class', async () => {
    const findSpy = jest.spyOn(WorkspaceRecords.prototype, 'find');
    const { schoolClass, activity } = await renderArchivedClass();
    await expectText('All your classes are archived');
    const indexValues = findSpy.mock.calls.map(([, , value]) => value);
    findSpy.mockRestore();

    expect(indexValues).not.toContain(schoolClass.id);
    expect(indexValues).not.toContain(activity.id);
  });
});

describe('the Dashboard', () => {
  test('work that awaits grading leads to its queue', async () => {
    await renderGradingClass({}, ({ ada, fileNote }) => fileNote(ada, 'Leaf'));
    await pressText('1 waiting');

    await expectText('Submitted');
  });

  test('a due date leads to its queue', async () => {
    await renderGradingClass({ dueAt: FUTURE_TIME });
    await expectText('Due next');
    await pressText('Bean diary');

    await expectText('Cleo');
  });

  test('a later scheduled announcement is shown on request and leads to its tab', async () => {
    await renderSignedInApp(async api => {
      const { id: classId } = await api.create('/classes', { name: 'Year 3' });
      for (const day of [1, 2, 3, 4]) {
        await api.create('/announcements', {
          classId,
          title: `Day ${day}`,
          body: 'Bring boots.',
          publishAt: `2999-03-0${day}T08:00:00.000Z`,
        });
      }
    });
    await expectText('Day 3');
    expect(screen.queryByText('Day 4')).not.toBeOnTheScreen();
    await pressLabel('Show 1 more');
    await pressText('Day 4');

    await expectText('New announcement');
  });
});

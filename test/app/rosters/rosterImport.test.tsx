import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { documentPickerState } from '../../support/app/doubles/documentPicker';
import {
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { buildWorkbook } from '../../support/rosterFiles';

const PASTE_LABEL = 'Or paste a list';

async function openImport(students = []) {
  const context = await renderSignedInApp(async api => {
    for (const fields of students) await api.create('/students', fields);
    return { art: await api.create('/classes', { name: 'Art' }) };
  });
  await pressText('Art');
  await pressLabel('Import a list');
  return context;
}

async function pasteLines(...lines) {
  await fillField(PASTE_LABEL, lines.join('\n'));
  await pressLabel('Preview');
}

async function chooseFile(content, name = 'list.csv') {
  documentPickerState.nextDocument = { name, bytes: Buffer.from(content) };
  await pressLabel('Choose a file');
}

function expectStudents(api, items) {
  return expectRecord(api, '/students', { items });
}

describe('importing without a class', () => {
  let api;
  beforeEach(async () => {
    ({ api } = await renderSignedInApp());
    await pressLabel('Import classes');
  });

  test('creates the listed classes in the typed term', async () => {
    await pasteLines('Name, Class', 'Maya Patel, 7A', 'Leo Jones, 8B');
    await fillField('Term', 'Spring');
    await pressLabel('Import 2 students');

    await expectText('8B');
    await expectRecord(api, '/classes', {
      items: [{ term: 'Spring' }, { term: 'Spring' }],
    });
  });

  test('asks for a name if the list has no classes', async () => {
    await pasteLines('Eva Diaz');
    await expectText('Name the class first');
    await fillField('Class name', 'Art');
    await pressLabel('Import 1 student');

    await expectRecord(api, '/classes', { items: [{ name: 'Art' }] });
  });

  test('keeps the typed class name and term when the sheet changes', async () => {
    const rows = [['Name'], ['Eva']];
    await chooseFile(buildWorkbook({ '3A': rows, '3B': rows }), 'list.xlsx');
    await fillField('Class name', 'Art');
    await fillField('Term', 'Spring');

    await pressLabel('3B');

    await expectFieldValue('Class name', 'Art');
    await expectFieldValue('Term', 'Spring');
  });
});

describe('a pasted list', () => {
  test('is imported offline and sent later', async () => {
    const { api, art } = await openImport();
    await setOnline(false);
    await pasteLines('Diaz, Eva');
    await pressLabel('Import 1 student');
    await expectText('1 student');

    await setOnline(true);

    await expectStudents(api, [
      { firstName: 'Eva', lastName: 'Diaz', classIds: [art.id] },
    ]);
  });

  test('is kept on going back from the preview', async () => {
    await openImport();
    await pasteLines('Eva Diaz');
    await expectText('Check the list');

    await pressLabel('Back');

    await expectFieldValue(PASTE_LABEL, 'Eva Diaz');
  });

  test('is kept on going back after a launch at the address of the import', async () => {
    const { art } = await openImport();
    Linking.getInitialURL.mockResolvedValueOnce(
      `noticebook://app/classes/${art.id}/import`,
    );
    await restartApp();
    await pasteLines('Eva Diaz');
    await expectText('Check the list');

    await pressLabel('Back');

    await expectFieldValue(PASTE_LABEL, 'Eva Diaz');
  });

  test('is not discarded without a question', async () => {
    await openImport();
    await fillField(PASTE_LABEL, 'Eva Diaz');

    await pressLabel('Back');

    await expectText('Keep editing');
  });
});

describe('the preview', () => {
  test('names the row and cause of a problem', async () => {
    await openImport();
    await pasteLines('Name,ID', 'Eva,7', ',8');
    await expectText('Row 3: The name is missing.');
  });

  test('blocks the import until guessed columns are confirmed', async () => {
    await openImport();
    await pasteLines('Eva\tDiaz');
    expect(
      await screen.findByLabelText('Check the columns first'),
    ).toBeDisabled();

    await pressLabel('Looks right');

    expect(await screen.findByLabelText('Import 1 student')).toBeEnabled();
  });

  test.each([
    ['Diaz\tEva', ['Swap names']],
    ['Diaz Eva', ['Name order', /^Last name first/]],
  ])('corrects the name order of %j', async (line, labels) => {
    const { api } = await openImport();
    await pasteLines(line);

    for (const label of labels) await pressLabel(label);
    await pressLabel('Import 1 student');

    await expectStudents(api, [{ firstName: 'Eva', lastName: 'Diaz' }]);
  });

  test('maps an unrecognised column', async () => {
    const { api } = await openImport();
    await pasteLines('Name,Badge', 'Eva Diaz,007');

    await pressLabel('Change columns');
    await pressLabel(/^Student ID/);
    await pressLabel('Badge, 007');
    await pressLabel('Done');
    await pressLabel('Import 1 student');

    await expectStudents(api, [{ externalId: '007' }]);
  });

  test('leaves out an unticked student', async () => {
    const { api } = await openImport();
    await pasteLines('Ms Dale', 'Eva Diaz');

    await pressText('Ms Dale');
    await pressLabel('Import 1 student');

    await expectStudents(api, [{ firstName: 'Eva' }]);
  });

  test('"Same student" enrols the existing student', async () => {
    const { api, art } = await openImport([
      { firstName: 'Eva', lastName: 'Díaz' },
    ]);
    await pasteLines('Name,ID', 'Eva Diaz,007');

    await pressText('Same student');
    await pressLabel('Import 1 student');

    await expectStudents(api, [
      { lastName: 'Díaz', externalId: '007', classIds: [art.id] },
    ]);
  });

  test('stays open when storage is full', async () => {
    await openImport();
    await pasteLines('Eva Diaz');
    asyncStorageState.capacityBytes = 0;

    await pressLabel('Import 1 student');

    await expectText(/could not be saved on your device/);
    expect(screen.getByLabelText('Import 1 student')).toBeEnabled();
  });
});

describe('a class column', () => {
  const LINES = ['Name,Class', 'Eva,ART', 'Kofi,Music'];

  test('selects the rows of the open class by default', async () => {
    const { api } = await openImport();
    await pasteLines(...LINES);

    await pressLabel('Import 1 student');

    await expectStudents(api, [{ firstName: 'Eva' }]);
  });

  test('lets the teacher take further classes', async () => {
    await openImport();
    await pasteLines(...LINES);

    await pressLabel(/^Classes to import/);
    await pressLabel('Music');
    await pressLabel('Done');
    await pressLabel('Import 2 students');

    await expectText('2 students');
  });

  test('can create the missing classes', async () => {
    await openImport();
    await pasteLines(...LINES);
    await pressText('Their own classes');
    await expectText('Creates 1 class: Music');

    await pressLabel('Import 2 students');

    await screen.findByLabelText('Search students');
    await expectText('Music');
  });
});

describe('a file', () => {
  const listRemainingCopies = () =>
    documentPickerState.copies.filter(file => file.exists);

  test('leaves neither a copy nor its other columns on the device', async () => {
    const { api } = await openImport();
    await chooseFile('Name,Allergy\nEva Diaz,Peanuts');
    await pressLabel('Import 1 student');
    await expectStudents(api, [{ firstName: 'Eva', notes: null }]);

    expect(listRemainingCopies()).toEqual([]);
    expect([...asyncStorageState.values.values()].join()).not.toContain(
      'Peanuts',
    );
  });

  test('is deleted after a refusal, which names the row', async () => {
    await openImport();
    await chooseFile('Name,ID\n"Eva,7');

    await expectText(/^Row 2 has a quotation mark/);
    expect(listRemainingCopies()).toEqual([]);
  });

  test('needs a connection', async () => {
    await openImport();
    await setOnline(false);

    await chooseFile('Eva Diaz');

    await expectText('No connection');
  });
});

test('a new class goes straight to the import', async () => {
  await renderSignedInApp(async () => ({}));
  await pressText('Create class');
  await fillField('Class name', 'Art');
  await pressLabel('Save and import a list');
  await pasteLines('Eva Diaz');

  await pressLabel('Import 1 student');

  await expectText('1 student');
});

test("a student's e-mail address is entered in the editor and shown on the profile", async () => {
  await renderSignedInApp(async api => ({
    art: await api.create('/classes', { name: 'Art' }),
  }));
  await pressText('Art');
  await pressLabel('Add student');
  await fillField('First name', 'Eva');
  await fillField('E-mail', 'Eva@School.example');
  await pressLabel('Save');

  await pressText('Eva');

  await expectText('eva@school.example');
});

import { screen, waitFor } from '@testing-library/react-native';
import { searchStudents } from '@/hooks/students/students';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectRecord,
  expectText,
  fillField,
  listTexts,
  pressLabel,
  pressText,
} from '../../support/app/steps';
import { Classroom } from '../../support/memoryWorkspace';
import { renderSchool } from './steps';

const FIELD_LABEL = 'Name or student ID';

async function openSearch(seed) {
  await renderSchool(seed);
  await setOnline(false);
  await pressLabel('Search students');
}

function seedStudents(students) {
  return ({ api }) =>
    Promise.all(students.map(fields => api.create('/students', fields)));
}

async function expectMatch(query, expectedName) {
  await fillField(FIELD_LABEL, '');
  await expectText('Find a student in any class');
  await fillField(FIELD_LABEL, query);
  await expectText(expectedName);
}

describe('Student search, offline', () => {
  test('the field is focused on opening', async () => {
    await openSearch();

    expect(await screen.findByLabelText(FIELD_LABEL)).toHaveProp(
      'autoFocus',
      true,
    );
  });

  test('matches start at two characters', async () => {
    await openSearch();
    await fillField(FIELD_LABEL, 'c');
    await expectText('Type at least 2 characters.');

    await fillField(FIELD_LABEL, 'cl');

    await expectText('1 student found');
  });

  test('a match shows every class, and marks the archived one', async () => {
    await openSearch(async ({ api, ada, art }) => {
      await api.put(`/classes/${art.id}/students/${ada.id}`);
      await api.patch(`/classes/${art.id}`, { archived: true });
    });
    await expectMatch('ad', 'Ada Okafor');

    expect(listTexts(/^Year/)).toEqual([
      'Year 3 Science',
      'Year 4 Art (archived)',
    ]);
  });

  test('a match opens the profile, and Back keeps the query', async () => {
    await openSearch();
    await fillField(FIELD_LABEL, 'ad');
    await pressText('Ada Okafor');
    await expectText('Count to twenty');
    await pressLabel('Back');

    await expectFieldValue(FIELD_LABEL, 'ad');
  });

  test('apostrophes make no difference', async () => {
    await openSearch(seedStudents([{ lastName: "O'Neil" }]));

    for (const query of ['o’n', "o'n", 'oneil'])
      await expectMatch(query, "O'Neil");
  });

  test('letters without an accent to strip match their plain forms', async () => {
    const namesByQuery = {
      lu: 'Łukasz',
      so: 'Søren',
      da: 'Đặng',
      isik: 'Işık',
      weiss: 'Weiß',
    };
    await openSearch(
      seedStudents(
        Object.values(namesByQuery).map(firstName => ({ firstName })),
      ),
    );

    for (const [query, name] of Object.entries(namesByQuery))
      await expectMatch(query, name);
  });

  test('a name typed without its space matches', async () => {
    await openSearch(seedStudents([{ firstName: '明', lastName: '李' }]));

    await expectMatch('李明', '明 李');
  });

  test('a query without matches says so', async () => {
    await openSearch();
    await fillField(FIELD_LABEL, '.*');

    await expectText('No student matches');
  });
});

test('matches are ordered by active class, then prefix match, then name', async () => {
  const classroom = await Classroom.create();
  await classroom.addStudent({ firstName: 'Dan', classIds: [] });
  await classroom.addStudent({ firstName: 'Dara' });
  await classroom.addStudent({ firstName: 'Đặng' });

  const matches = searchStudents(classroom.records, 'da');

  expect(matches.map(({ student }) => student.firstName)).toEqual([
    'Đặng',
    'Dara',
    'Ada',
    'Dan',
  ]);
});

describe('Add student', () => {
  let records;

  beforeEach(async () => {
    records = await renderSchool(({ api, cleo }) =>
      api.patch(`/students/${cleo.id}`, { externalId: '00123' }),
    );
    await pressText('Year 3 Science');
    await pressLabel('Add student');
  });

  function expectStudentCount(expectedCount) {
    return waitFor(async () =>
      expect((await records.api.get('/students')).body.items).toHaveLength(
        expectedCount,
      ),
    );
  }

  test('a matching name offers the existing student, who stays one record', async () => {
    const { api, cleo, art, science } = records;
    await fillField('First name', 'cle');
    await pressLabel('Add Cleo Park to this class');

    await expectText('3 students');
    await expectRecord(api, `/students/${cleo.id}`, {
      classIds: [art.id, science.id],
    });
    await expectStudentCount(3);
  });

  test('a matching ID offers the existing student', async () => {
    await fillField('Student ID', '00123');

    await expectText('Cleo Park');
  });

  test('two students may share a name', async () => {
    await fillField('First name', 'Cleo');
    await fillField('Last name', 'Park');
    await pressLabel('Save');

    await expectStudentCount(4);
  });

  test('one name is enough', async () => {
    await fillField('Last name', 'Wulan');
    await pressLabel('Save');

    await expectRecord(records.api, '/students?q=wulan', {
      items: [{ firstName: '', classIds: [records.science.id] }],
    });
  });

  test('each error is at its field, and the form is kept', async () => {
    await fillField('Student ID', '1'.repeat(201));
    await fillField('Notes', 'Left-handed');
    await pressLabel('Save');

    expect(
      await screen.findByHintText('Enter a first or last name'),
    ).toHaveAccessibleName('First name');
    expect(
      screen.getByHintText('Use at most 200 characters'),
    ).toHaveAccessibleName('Student ID');
    await expectFieldValue('Notes', 'Left-handed');
  });
});

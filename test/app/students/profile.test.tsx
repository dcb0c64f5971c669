import { screen, waitFor } from '@testing-library/react-native';
import { endOfDay, startOfDay, subDays } from 'date-fns';
import { setOnline } from '../../support/app/renderApp';
import {
  expectFieldValue,
  expectLabel,
  expectRecord,
  expectText,
  fillField,
  listTexts,
  pressLabel,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { createFiledNote } from '../../support/filingRecords';
import { expectFilings } from '../filing/steps';
import { openProfile, renderSchool, saveGrade } from './steps';

describe('Overview', () => {
  test('shows the ID, the classes and the notes', async () => {
    await renderSchool(async ({ api, ada, art }) => {
      await api.patch(`/students/${ada.id}`, {
        externalId: '00123',
        notes: 'Left-handed',
      });
      await api.put(`/classes/${art.id}/students/${ada.id}`);
    });
    await openProfile('Ada Okafor');

    expect(listTexts(/^(ID|Year|Left)/)).toEqual([
      'ID 00123',
      'Year 3 Science',
      'Year 4 Art',
      'Left-handed',
    ]);
  });

  test('counts the distinct evidence of the last 30 local days', async () => {
    await renderSchool(async ({ api, ada }) => {
      await createFiledNote(api, 'Too old', [ada], {
        capturedAt: endOfDay(subDays(new Date(), 30)).toISOString(),
      });
      const { evidence } = await createFiledNote(api, 'Filed twice', [ada], {
        capturedAt: startOfDay(subDays(new Date(), 29)).toISOString(),
      });
      await api.create('/filings', {
        evidenceId: evidence.id,
        studentId: ada.id,
      });
    });
    await openProfile('Ada Okafor');

    await expectLabel('Text: 1');
    await expectLabel('Photo: 0');
  });

  test('lists the five latest filings by capture time', async () => {
    await renderSchool(async ({ api, ada }) => {
      for (const day of [3, 6, 1, 5, 2, 4])
        await createFiledNote(api, `Day ${day}`, [ada], {
          capturedAt: `2026-03-0${day}T10:00:00Z`,
        });
    });
    await openProfile('Ada Okafor');

    expect(listTexts(/^Day/)).toEqual([
      'Day 6',
      'Day 5',
      'Day 4',
      'Day 3',
      'Day 2',
    ]);
  });

  test('averages 8/10, 0/10 and a blank to 40%', async () => {
    await renderSchool(async ({ api, ada, science }) => {
      for (const score of [8, 0, null]) {
        const activity = await api.create('/activities', {
          classId: science.id,
          title: 'Quiz',
          type: 'assignment',
          maxPoints: 10,
        });
        await saveGrade(api, activity, ada, { score });
      }
    });
    await openProfile('Ada Okafor');

    await expectText('40%');
    await expectText('From 2 scores');
  });

  test('leaves closed goals to the Goals tab', async () => {
    await renderSchool();
    await openProfile('Ada Okafor');
    await expectText('0 met · target 2');
    expect(screen.queryByText('Hold a pencil')).toBeNull();

    await pressLabel('All goals (2)');

    await expectText('Hold a pencil');
  });
});

test('the Grades tab lists every activity and opens its grade', async () => {
  await renderSchool(({ api, ada, beanDiary }) =>
    saveGrade(api, beanDiary, ada, { score: 3 }),
  );
  await openProfile('Ada Okafor');
  await pressLabel('Grades');
  await expectText('Pond walk');
  await expectText('Average 50%');

  await pressText('3 / 6');

  await expectFieldValue('Score', '3');
});

test('an offline edit shows as pending, then reaches the server', async () => {
  const { api, ada } = await renderSchool();
  await setOnline(false);
  await openProfile('Ada Okafor');
  await pressLabel('Edit student');
  await fillField('Notes', 'Left-handed');
  await pressLabel('Save');

  await expectText('Left-handed');
  await expectText('Pending');
  await setOnline(true);
  await expectRecord(api, `/students/${ada.id}`, { notes: 'Left-handed' });
});

describe('enrolment', () => {
  test('a student joins a second class', async () => {
    const { api, ada, science, art } = await renderSchool();
    await openProfile('Ada Okafor');
    await pressLabel('Edit classes');
    await pressLabel('Year 4 Art');

    await expectRecord(api, `/students/${ada.id}`, {
      classIds: [science.id, art.id],
    });
  });

  test('unenrolling keeps the grades of the former class', async () => {
    await renderSchool(({ api, ada, beanDiary }) =>
      saveGrade(api, beanDiary, ada, { score: 3 }),
    );
    await openProfile('Ada Okafor');
    await pressLabel('Edit classes');
    await pressLabel('Year 3 Science');
    await pressLabel('Done');
    await expectText('No class');
    await pressLabel('Grades');

    await expectText('Left the class');
    await expectText('3 / 6');
    expect(screen.queryByText('Pond walk')).toBeNull();
  });
});

describe('deletion', () => {
  let records;

  beforeEach(async () => {
    records = await renderSchool(async ({ api, ada, ben, beanDiary }) => {
      await saveGrade(api, beanDiary, ada, { score: 3 });
      await createFiledNote(api, 'Worked alone', [ada]);
      await createFiledNote(api, 'Built a bridge', [ada, ben]);
      await createFiledNote(api, 'Read a poem', [ben], {
        caption: 'Ada listened',
      });
      await api.create('/evidence', { kind: 'text', text: 'Call Ada’s mum' });
      await api.create('/evidence', { kind: 'text', text: 'Adapt the quiz' });
      await api.create('/announcements', {
        classId: beanDiary.classId,
        title: 'Goodbye, Ada',
        body: 'Bring a card.',
      });
    });
    await openProfile('Ada Okafor');
    await runMenuAction('Delete student');
    await screen.findByText('Ada listened');
  });

  async function deleteStudent() {
    await pressLabel('Delete student');
    await pressLabel('Delete');
  }

  function expectEvidenceTexts(expectedTexts) {
    return waitFor(async () => {
      const { items } = (await records.api.get('/evidence')).body;
      expect(items.map(({ text }) => text).sort()).toEqual(expectedTexts);
    });
  }

  test('the confirmation counts what is deleted', async () => {
    await expectLabel('Goals: 2');
    await expectLabel('Grades: 1');
    await expectLabel('Filings and trials: 2');
    await expectLabel('Evidence filed to nobody else: 1');
  });

  test('group evidence and mentions stay by default', async () => {
    await deleteStudent();

    await expectText('1 student');
    await expectEvidenceTexts([
      'Adapt the quiz',
      'Built a bridge',
      'Call Ada’s mum',
      'Read a poem',
    ]);
    await expectFilings(records.api, [
      { caption: null },
      { caption: 'Ada listened' },
    ]);
  });

  test('selected evidence is deleted, and selected captions are cleared', async () => {
    await pressLabel('Delete for everyone: Built a bridge');
    await pressLabel('Delete this evidence: Call Ada’s mum');
    await pressLabel('Clear this caption: Ada listened');
    await deleteStudent();

    await expectEvidenceTexts(['Adapt the quiz', 'Read a poem']);
    await expectFilings(records.api, [{ caption: null }]);
  });

  test('the name is removed from a selected announcement', async () => {
    await pressLabel('Remove the name: Goodbye, Ada');
    await deleteStudent();

    await waitFor(async () => {
      const { body } = await records.api.get('/announcements');
      expect(body.items).toMatchObject([{ title: 'Goodbye, …' }]);
    });
  });

  test('a selected note is kept once the name is edited out', async () => {
    await pressLabel('Delete this evidence: Call Ada’s mum');
    await pressLabel('Edit: Call Ada’s mum');
    await fillField('Note', 'Call home');
    await pressLabel('Save');
    await deleteStudent();

    await expectEvidenceTexts([
      'Adapt the quiz',
      'Built a bridge',
      'Call home',
      'Read a poem',
    ]);
  });
});

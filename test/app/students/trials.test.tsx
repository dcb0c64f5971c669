import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { changeAppState } from '../../support/app/capture';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { hapticsState } from '../../support/app/doubles/haptics';
import { keepAwakeTags } from '../../support/app/doubles/keepAwake';
import { restartApp, setOnline } from '../../support/app/renderApp';
import {
  expectLabel,
  expectRecord,
  expectText,
  fillField,
  listTexts,
  openDestination,
  pickOption,
  pressLabel,
  pressText,
  runMenuAction,
} from '../../support/app/steps';
import { createFiledNote, createSitting } from '../../support/filingRecords';
import { expectFilings } from '../filing/steps';
import {
  openClassGoals,
  openCountingGoal,
  openProfile,
  renderSchool,
} from './steps';

const TALLY = /^\d+ of \d+ met$/;

async function openRecorder() {
  await openCountingGoal();
  await pressLabel('Record trials');
  await screen.findByLabelText('Not met');
}

/** Presses within one tick, so that no save or render completes between the presses. */
async function pressQuickly(labels) {
  const buttons = labels.map(label => screen.getByLabelText(label));
  await act(async () => {
    for (const button of buttons) fireEvent.press(button);
  });
}

function seedSitting(results, fields = {}) {
  return ({ api, countingGoal }) =>
    createSitting(api, countingGoal, results, fields);
}

describe('recording', () => {
  test('twenty quick taps, offline, survive a restart as exactly twenty trials', async () => {
    const { api } = await renderSchool();
    await setOnline(false);
    await openRecorder();
    await pressQuickly([...Array(14).fill('Met'), ...Array(6).fill('Not met')]);
    await expectText('14 of 20 met');
    await restartApp();
    await openCountingGoal();

    await expectText('14 of 20 met');
    await setOnline(true);
    await expectFilings(api, Array(20).fill({ purpose: 'goalTrial' }));
  });

  test('reaching the target shows that the goal is met', async () => {
    await renderSchool(seedSitting([true]));
    await openRecorder();
    await pressLabel('Met');

    await expectText('Goal met');
  });

  test('a class with one open goal starts without a choice', async () => {
    await renderSchool(async ({ api, turnsGoal, helpGoal }) => {
      for (const { id } of [turnsGoal, helpGoal])
        await api.delete(`/goals/${id}`);
    });
    await openClassGoals();
    await pressLabel('Record trials');

    await expectLabel('Not met');
  });

  test('Met and Not met vibrate differently', async () => {
    await renderSchool();
    await openRecorder();
    await pressQuickly(['Met', 'Not met']);

    await expectText('1 of 2 met');
    expect(hapticsState.effects).toEqual(['heavy', 'light']);
  });

  test('the display stays on until Done', async () => {
    await renderSchool();
    await openRecorder();
    expect(keepAwakeTags.size).toBe(1);
    await pressLabel('Done');

    expect(keepAwakeTags.size).toBe(0);
  });

  test('the prompt level starts as the last one used, and stays until changed', async () => {
    const { api } = await renderSchool(
      seedSitting([false], { promptLevel: 'model' }),
    );
    await openRecorder();
    await pressLabel('Met');
    await pressLabel('Verbal');
    await pressQuickly(['Met', 'Not met']);

    await expectFilings(api, [
      { trialMet: false, promptLevel: 'model' },
      { trialMet: true, promptLevel: 'model' },
      { trialMet: true, promptLevel: 'verbal' },
      { trialMet: false, promptLevel: 'verbal' },
    ]);
  });

  test('Undo removes the last tap, even before that is saved', async () => {
    const { api } = await renderSchool();
    await openRecorder();
    await pressLabel('Met');
    await expectText('1 of 1 met');
    await pressQuickly(['Not met', 'Undo last trial', 'Met']);

    await expectText('2 of 2 met');
    await expectRecord(api, '/filings', {
      items: [{ trialMet: true }, { trialMet: true }],
    });
  });

  test('undoing the only trial leaves no evidence, and recording can go on', async () => {
    const { api } = await renderSchool();
    await openRecorder();
    await pressLabel('Met');
    await expectFilings(api, [{ trialMet: true }]);
    await pressLabel('Undo last trial');
    await expectRecord(api, '/evidence', { items: [] });
    await pressLabel('Not met');

    await expectFilings(api, [{ trialMet: false }]);
    await expectText('0 of 1 met');
  });

  test('returning on another day starts a new sitting', async () => {
    await renderSchool();
    await setOnline(false);
    await openRecorder();
    await pressLabel('Met');
    await expectText('1 of 1 met');
    await changeAppState('background');
    const nowSpy = jest
      .spyOn(Date, 'now')
      .mockReturnValue(Date.now() + 25 * 3600_000);
    await changeAppState('active');
    nowSpy.mockRestore();

    await expectText('Ready');
  });

  test('a note is saved on the sitting', async () => {
    const { api } = await renderSchool();
    await openRecorder();
    await pressLabel('Met');
    await expectText('1 of 1 met');
    await pressLabel('Add note');
    await fillField(/^Note/, 'Used the bead string');
    await pressLabel('Save');

    await expectLabel('Edit note');
    await expectRecord(api, '/evidence', {
      items: [{ sitting: true, text: 'Used the bead string' }],
    });
  });

  test('a student’s sitting leaves out their closed goals', async () => {
    await renderSchool(({ api, ada }) =>
      api.create('/goals', {
        studentId: ada.id,
        title: 'Tie laces',
        targetTrials: 5,
      }),
    );
    await openProfile('Ada Okafor');
    await pressLabel('Record trials');

    const buttons = await screen.findAllByLabelText(/^Met: /);
    expect(buttons.map(button => button.props.accessibilityLabel)).toEqual([
      'Met: Ada Okafor, Count to twenty',
      'Met: Ada Okafor, Tie laces',
    ]);
  });

  test('the second tap of a double tap on a profile’s button cannot record', async () => {
    await renderSchool();
    await openProfile('Ada Okafor');
    fireEvent.press(await screen.findByLabelText('Record trials'));

    expect(screen.getByLabelText('Met')).toBeDisabled();
    await waitFor(() => expect(screen.getByLabelText('Met')).toBeEnabled());
  });

  test('a group shares one sitting, with a prompt level for each goal', async () => {
    const { api, science, countingGoal, turnsGoal } = await renderSchool();
    await openClassGoals();
    await pressLabel('Record trials');
    await pressLabel('Ada Okafor, Count to twenty');
    await pressLabel('Ben Hill, Take turns');
    await pressLabel('Start');
    await pickOption('Prompt level for Ben Hill', 'Gesture');
    await waitFor(() =>
      expect(screen.getByLabelText(/^Met: Ben/)).toBeEnabled(),
    );
    await pressLabel('Met: Ada Okafor, Count to twenty');
    await pressLabel('Not met: Ben Hill, Take turns');

    await expectFilings(api, [
      {
        goalIds: [countingGoal.id],
        trialMet: true,
        promptLevel: 'independent',
        classId: science.id,
      },
      { goalIds: [turnsGoal.id], trialMet: false, promptLevel: 'gesture' },
    ]);
    await expectRecord(api, '/evidence', { items: [{ sitting: true }] });
  });
});

describe('with full storage', () => {
  async function tapTwiceWithFullStorage() {
    const context = await renderSchool();
    await openRecorder();
    asyncStorageState.capacityBytes = 0;
    await pressQuickly(['Met', 'Not met']);
    await expectText('2 trials were not saved');
    return context;
  }

  test('Retry saves each failed tap once', async () => {
    const { api } = await tapTwiceWithFullStorage();
    asyncStorageState.capacityBytes = Infinity;
    await pressQuickly(['Retry', 'Retry']);

    await expectText('1 of 2 met');
    await expectFilings(api, [{ trialMet: true }, { trialMet: false }]);
    expect(screen.queryByText(/not saved/)).toBeNull();
  });

  test('leaving asks first', async () => {
    await tapTwiceWithFullStorage();
    await pressLabel('Done');

    await expectText('If you leave now, what was not saved is lost.');
  });
});

describe('a recorded sitting', () => {
  const seed = seedSitting([true, true, false], {
    text: 'Skipped fifteen',
    promptLevel: 'verbal',
    capturedAt: new Date(2025, 2, 3, 23, 30).toISOString(),
  });

  async function openEvidenceTab() {
    await openProfile('Ada Okafor');
    await pressLabel('Evidence');
  }

  async function openSitting() {
    await openCountingGoal();
    await pressText('2 of 3 met');
  }

  test.each([
    ['the goal', openCountingGoal],
    ['the overview', () => openProfile('Ada Okafor')],
    ['the Evidence tab', openEvidenceTab],
    ['Review', () => openDestination('Review')],
  ])(
    'is one row in %s, which opens its trials and note',
    async (_name, openList) => {
      await renderSchool(seed);
      await openList();
      await expectText('Skipped fifteen');
      expect(listTexts(TALLY)).toEqual(['2 of 3 met']);
      expect(screen.queryByText('Not met')).toBeNull();
      await pressText('2 of 3 met');

      expect(await screen.findAllByText(/^Trial \d/)).toHaveLength(3);
      await expectText('Skipped fifteen');
    },
  );

  test('counts as trials on the overview, and as text only with a note', async () => {
    await renderSchool(async records => {
      await seedSitting([true, true, false], { text: 'Skipped fifteen' })(
        records,
      );
      await seedSitting([true])(records);
    });
    await openProfile('Ada Okafor');

    await expectLabel('Trials: 4');
    await expectLabel('Text: 1');
  });

  test('is read out by the chart under its local date', async () => {
    await renderSchool(seed);
    await openCountingGoal();

    await expectLabel(
      /^Accuracy and prompt level\. (3 Mar|Mar 3,) 2025, 2 of 3 met, Verbal\.$/,
    );
  });

  test('lets one trial be corrected', async () => {
    const { api, countingGoal } = await renderSchool(seed);
    await openSitting();
    await pressText('Not met');
    await pressLabel('Met');
    await pressLabel('Save');

    await expectText('3 of 3 met');
    await expectRecord(api, `/goals/${countingGoal.id}`, { trialsMet: 3 });
  });

  test('is deleted for one student of a group only', async () => {
    const { api, ben } = await renderSchool(async records =>
      createSitting(records.api, records.turnsGoal, [true], {
        evidenceId: await seed(records),
      }),
    );
    await openSitting();
    await runMenuAction('Delete these trials');
    await pressLabel('Delete');

    await expectText('No trials yet');
    await expectFilings(api, [{ studentId: ben.id }]);
  });

  test('has every trial counted when its goal is deleted', async () => {
    const { api } = await renderSchool(seed);
    await openCountingGoal();
    await runMenuAction('Delete goal');
    await expectText(/^3 trials will be lost/);
    await pressLabel('Delete');

    await expectFilings(api, [{ purpose: 'artifact' }]);
  });
});

describe('copying a goal', () => {
  async function pickStudents(...names) {
    await openCountingGoal();
    await runMenuAction('Copy to other students');
    for (const name of names) await pressLabel(name);
  }

  function expectCopies({ api, countingGoal }, expectedCopies) {
    return waitFor(async () => {
      const copies = (await api.get('/goals')).body.items.filter(
        ({ id, title }) =>
          title === countingGoal.title && id !== countingGoal.id,
      );
      expect(copies).toMatchObject(expectedCopies);
    });
  }

  test('skips a student who has it, and copies once on a double tap', async () => {
    const context = await renderSchool(seedSitting([true]));
    await pickStudents('Ada Okafor', 'Ben Hill');
    await expectText('Ada Okafor already has this goal.');
    await pressQuickly(['Copy goal', 'Copy goal']);

    await expectText('Goal copied to 1 student');
    await expectCopies(context, [
      { studentId: context.ben.id, targetTrials: 2, trialsMet: 0 },
    ]);
  });

  test('can be undone', async () => {
    const context = await renderSchool();
    await pickStudents('Ben Hill');
    await pressLabel('Copy goal');
    await expectCopies(context, [{ studentId: context.ben.id }]);
    await pressLabel('Undo');

    await expectCopies(context, []);
  });
});

test('Review narrows as the teacher types, and "Show all evidence" clears the search', async () => {
  await renderSchool(async ({ api, ada }) => {
    await createFiledNote(api, 'Built a bridge', [ada]);
    await createFiledNote(api, 'Built a tower', [ada], {
      caption: 'With Łukasz',
    });
  });
  await openDestination('Review');
  await fillField('Search captions and notes', 'lukas');
  await waitFor(() => expect(listTexts(/^Built/)).toEqual(['Built a tower']));
  await fillField('Search captions and notes', 'lukas bridge');
  await pressLabel('Show all evidence');

  await waitFor(() => expect(listTexts(/^Built/)).toHaveLength(2));
});

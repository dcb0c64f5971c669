import {
  buildRecreateCall,
  RESOURCES,
  tallyTrials,
  tallyTrialsByDay,
} from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  MemoryWorkspace,
  UNKNOWN_ID,
} from '../support/memoryWorkspace';
import { createRandom, generateCommandCall } from '../support/randomCommands';

let classroom;
let goal;
beforeEach(async () => {
  classroom = await Classroom.create();
  goal = await classroom.addGoal({ targetTrials: 2 });
});

const listRecords = resource => classroom.records.list(resource);
const saveNote = ({ id }, text) =>
  classroom.run('updateEvidence', { id, text });

function getTrialRefusal(fields) {
  return classroom.getRefusal('recordTrial', {
    evidenceId: classroom.generateId(),
    studentId: goal.studentId,
    goalIds: [goal.id],
    trialMet: true,
    ...fields,
  });
}

describe('recordTrial', () => {
  it('files every trial to one text evidence without a note', async () => {
    const { sitting } = await classroom.recordTrials(goal, [true, false], {
      promptLevel: 'gesture',
    });
    const sharedFields = {
      evidenceId: sitting.id,
      purpose: 'goalTrial',
      promptLevel: 'gesture',
    };

    expect(listRecords('evidence')).toMatchObject([
      { kind: 'text', text: null, sitting: true, filed: true },
    ]);
    expect(listRecords('filings')).toMatchObject([
      { ...sharedFields, trialMet: true },
      { ...sharedFields, trialMet: false },
    ]);
  });

  it('counts towards the goal', async () => {
    await classroom.recordTrials(goal, [true, false, true]);
    expect(classroom.reload('goals', goal)).toMatchObject({
      trialsMet: 2,
      status: 'met',
    });
  });

  it.each([
    ['promptLevel', 'shouted'],
    ['trialMet', null],
    ['goalIds', []],
    ['goalIds', [UNKNOWN_ID]],
  ])('refuses %s = %j', async (field, value) => {
    expect(await getTrialRefusal({ [field]: value })).toMatchObject({ field });
  });

  it('refuses media as a sitting', async () => {
    const photo = await classroom.run('createEvidence', { kind: 'photo' });
    expect(await getTrialRefusal({ evidenceId: photo.id })).toMatchObject({
      code: 'invalid',
      field: 'evidenceId',
    });
  });

  it('accepts a trial whose sitting was deleted meanwhile', async () => {
    const { sitting } = await classroom.recordTrials(goal, [false]);
    await classroom.run('deleteEvidence', { id: sitting.id });
    await classroom.recordTrials(goal, [true], { evidenceId: sitting.id });

    expect(listRecords('filings')).toMatchObject([{ trialMet: true }]);
  });

  it('reads no more records for a goal with a long history', async () => {
    async function countReads() {
      classroom.readCount = 0;
      await classroom.recordTrials(goal, [true]);
      return classroom.readCount;
    }
    const initialReadCount = await countReads();
    await classroom.recordTrials(goal, Array(100).fill(true));

    expect(await countReads()).toBe(initialReadCount);
  });
});

describe('a sitting', () => {
  it('may have its note cleared', async () => {
    const { sitting } = await classroom.recordTrials(goal, [true]);
    await saveNote(sitting, 'Tired today');
    expect((await saveNote(sitting, ' ')).text).toBeNull();
  });

  it('cannot be created without a trial', async () => {
    expect(
      await classroom.getRefusal('createEvidence', {
        kind: 'text',
        sitting: true,
      }),
    ).toMatchObject({ code: 'required', field: 'text' });
  });

  it.each([
    ['deleteFiling', trial => trial.id],
    ['deleteGoal', trial => trial.goalIds[0]],
    ['deleteStudent', trial => trial.studentId],
  ])('is removed when %s takes its last trial', async (name, getId) => {
    const { trials } = await classroom.recordTrials(goal, [true]);
    await classroom.run(name, { id: getId(trials[0]) });

    expect(listRecords('evidence')).toEqual([]);
    expect(listRecords('filings')).toEqual([]);
  });

  it('leaves its note in the Inbox when its last trial is deleted', async () => {
    const { sitting, trials } = await classroom.recordTrials(goal, [true]);
    await saveNote(sitting, 'Tired today');
    await classroom.run('deleteFiling', { id: trials[0].id });

    expect(listRecords('evidence')).toMatchObject([
      { text: 'Tired today', sitting: false, filed: false },
    ]);
  });

  it('leaves its note as one artifact when its goal is deleted', async () => {
    const { sitting } = await classroom.recordTrials(
      goal,
      [true, true, false],
      { promptLevel: 'model' },
    );
    await saveNote(sitting, 'Tired today');
    await classroom.run('deleteGoal', { id: goal.id });

    expect(listRecords('filings')).toMatchObject([
      { purpose: 'artifact', trialMet: null, promptLevel: null },
    ]);
    expect(listRecords('evidence')).toMatchObject([
      { sitting: false, filed: true },
    ]);
  });

  it('keeps the rest of the group when a student is deleted', async () => {
    const otherGoal = await classroom.addGoal({
      studentId: (await classroom.addStudent()).id,
    });
    const { sitting } = await classroom.recordTrials(goal, [true]);
    const { trials } = await classroom.recordTrials(otherGoal, [false], {
      evidenceId: sitting.id,
    });
    await classroom.run('deleteStudent', { id: goal.studentId });

    expect(listRecords('filings')).toEqual(trials);
    expect(listRecords('evidence')).toEqual([
      { ...sitting, disclosureLimit: 'shared' },
    ]);
  });

  it.each([null, 'Tired today'])(
    'with note %j is recreated on a restored server',
    async text => {
      const { sitting } = await classroom.recordTrials(goal, [true, false], {
        promptLevel: 'verbal',
      });
      await classroom.run('updateEvidence', {
        id: sitting.id,
        text,
        capturedAt: '2027-01-05T09:00:00Z',
      });
      const server = new MemoryWorkspace();
      for (const resource of RESOURCES) {
        for (const record of listRecords(resource)) {
          const call = buildRecreateCall(resource, record, id =>
            classroom.records.get('evidence', id),
          );
          if (call) await server.run(call.name, call.input);
        }
      }

      expect(server.getSnapshot()).toEqual(classroom.getSnapshot());
    },
  );
});

it('a trial that becomes an artifact loses its prompt level', async () => {
  const { id } = await classroom.addTrial(goal, { promptLevel: 'verbal' });
  expect(
    await classroom.run('updateFiling', { id, purpose: 'artifact' }),
  ).toMatchObject({ promptLevel: null });
});

it.each([1, 2, 3])(
  'random commands keep trialsMet exact and leave no empty sitting (seed %i)',
  async seed => {
    const random = createRandom(seed);
    const { records } = classroom;
    for (let step = 0; step < 500; step++) {
      const { name, input } = generateCommandCall(random, records);
      await classroom
        .run(name, input)
        .catch(error => expect(error.name).toBe('Refusal'));

      for (const { id, trialsMet } of records.list('goals'))
        expect(trialsMet).toBe(
          tallyTrials(records.find('filings', 'goalIds', id)).metCount,
        );
      expect(
        records
          .find('evidence', 'filed', false)
          .filter(({ kind, text }) => kind === 'text' && text === null),
      ).toEqual([]);
    }
  },
);

describe('tallies', () => {
  it.each([
    [['verbal', 'independent', 'independent'], 'independent'],
    [['independent', 'model'], 'model'],
    [[null, null, 'verbal'], 'verbal'],
    [[null], null],
  ])('the prompt level of %j is %s', (levels, expected) => {
    const trials = levels.map(promptLevel => ({ trialMet: true, promptLevel }));
    expect(tallyTrials(trials).promptLevel).toBe(expected);
  });

  it('are ordered by day', () => {
    const trials = [
      { day: '2027-03-02', trialMet: true },
      { day: '2027-03-01', trialMet: false },
      { day: '2027-03-02', trialMet: false },
    ];
    expect(tallyTrialsByDay(trials)).toMatchObject([
      { day: '2027-03-01', metCount: 0, trialCount: 1 },
      { day: '2027-03-02', metCount: 1, trialCount: 2 },
    ]);
  });
});

import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, UNKNOWN_ID } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('deleteFilings', () => {
  it('returns the evidence to the Inbox', async () => {
    const filings = [await classroom.addFiling(), await classroom.addFiling()];
    await classroom.run('deleteFilings', {
      filingIds: filings.map(({ id }) => id),
    });
    expect(classroom.records.list('evidence')).toMatchObject([
      { filed: false },
      { filed: false },
    ]);
  });

  it('reverts a goal that the filings had met', async () => {
    const goal = await classroom.addGoal();
    const trials = [
      await classroom.addTrial(goal),
      await classroom.addTrial(goal),
    ];
    await classroom.run('deleteFilings', {
      filingIds: trials.map(({ id }) => id),
    });
    expect(classroom.reload('goals', goal)).toMatchObject({
      status: 'active',
      trialsMet: 0,
    });
  });

  it('skips a filing that is already deleted', async () => {
    const { id } = await classroom.addFiling();
    await classroom.run('deleteFilings', { filingIds: [UNKNOWN_ID, id] });
    expect(classroom.records.list('filings')).toEqual([]);
  });

  it('is refused when no filing exists', async () => {
    expect(
      await classroom.getRefusal('deleteFilings', { filingIds: [UNKNOWN_ID] }),
    ).toMatchObject({ code: 'notFound', ids: [UNKNOWN_ID] });
  });
});

describe('deleteEvidenceBatch', () => {
  it('deletes only the listed evidence', async () => {
    const evidenceIds = [
      (await classroom.addNote()).id,
      (await classroom.addNote()).id,
    ];
    const otherNote = await classroom.addNote();
    await classroom.run('deleteEvidenceBatch', { evidenceIds });
    expect(classroom.records.list('evidence')).toEqual([otherNote]);
  });

  it('is refused over a filing that was not confirmed', async () => {
    const { id, evidenceId } = await classroom.addFiling();
    expect(
      await classroom.getRefusal('deleteEvidenceBatch', {
        evidenceIds: [evidenceId],
        confirmedIds: [],
      }),
    ).toMatchObject({ code: 'conflict', ids: [id] });
  });

  it('names its limit', async () => {
    const evidenceIds = Array.from({ length: 201 }, () => randomUUID());
    expect(
      await classroom.getRefusal('deleteEvidenceBatch', { evidenceIds }),
    ).toMatchObject({ code: 'invalid', limit: 200 });
  });
});

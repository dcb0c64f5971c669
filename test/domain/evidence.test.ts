import { attachMediaCommand } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('evidence', () => {
  it('starts in the Inbox', async () => {
    expect((await classroom.addNote()).filed).toBe(false);
  });

  it('stays filed while one filing remains', async () => {
    const note = await classroom.addNote();
    await classroom.addFiling({ evidenceId: note.id });
    await classroom.run(
      'deleteFiling',
      await classroom.addFiling({ evidenceId: note.id }),
    );
    expect(classroom.reload('evidence', note).filed).toBe(true);
  });

  it('returns to the Inbox when its last filing is deleted', async () => {
    const note = await classroom.addNote();
    await classroom.run(
      'deleteFiling',
      await classroom.addFiling({ evidenceId: note.id }),
    );
    expect(classroom.reload('evidence', note).filed).toBe(false);
  });

  it('requires text in a note', async () => {
    expect(
      await classroom.getRefusal('createEvidence', {
        kind: 'text',
        text: ' \n',
      }),
    ).toMatchObject({ code: 'required', field: 'text' });
  });

  it('has an editable capture time', async () => {
    const { id } = await classroom.addNote();
    const capturedAt = '2027-03-01T09:00:00.000Z';
    expect(
      await classroom.run('updateEvidence', { id, capturedAt }),
    ).toMatchObject({ capturedAt });
  });

  it('needs no upload as a note', async () => {
    expect((await classroom.addNote()).uploadState).toBe('uploaded');
  });

  it('is uploaded once the server attaches its media', async () => {
    const photo = await classroom.run('createEvidence', { kind: 'photo' });
    await classroom.execute(attachMediaCommand, {
      id: photo.id,
      remotePath: 'photo.jpg',
    });
    expect(classroom.reload('evidence', photo)).toMatchObject({
      uploadState: 'uploaded',
      remotePath: 'photo.jpg',
    });
  });
});

describe.each([
  ['video', 300],
  ['audio', 1200],
])('%s limited to %i seconds', (kind, limit) => {
  it("accepts a recorder's sub-second overrun", async () => {
    const durationSec = limit + 0.4;
    expect(
      await classroom.run('createEvidence', { kind, durationSec }),
    ).toMatchObject({ durationSec });
  });

  it('refuses one second more', async () => {
    expect(
      await classroom.getRefusal('createEvidence', {
        kind,
        durationSec: limit + 1,
      }),
    ).toMatchObject({ field: 'durationSec', limit });
  });
});

describe('deleting evidence', () => {
  let note;
  let activity;
  let goal;
  let submission;
  beforeEach(async () => {
    note = await classroom.addNote();
    activity = await classroom.addActivity();
    goal = await classroom.addGoal({ targetTrials: 1 });
    submission = await classroom.addSubmission(activity, {
      evidenceId: note.id,
    });
    await classroom.addTrial(goal, { evidenceId: note.id });
  });

  it('removes it with all its filings', async () => {
    await classroom.run('deleteEvidence', note);
    expect(classroom.records.list('evidence')).toEqual([]);
    expect(classroom.records.list('filings')).toEqual([]);
  });

  it('recomputes the grades and goals of its filings', async () => {
    await classroom.run('deleteEvidence', note);
    expect(classroom.getGrade(activity).status).toBe('notSubmitted');
    expect(classroom.reload('goals', goal).status).toBe('active');
  });

  it('conflicts with a filing that the confirmation did not count', async () => {
    expect(
      (
        await classroom.getRefusal('deleteEvidence', {
          id: note.id,
          confirmedIds: [submission.id],
        })
      ).code,
    ).toBe('conflict');
  });
});

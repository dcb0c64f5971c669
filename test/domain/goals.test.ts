import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('a goal with a target of 2', () => {
  let goal;
  beforeEach(async () => {
    goal = await classroom.addGoal({ targetTrials: 2 });
  });

  it('counts only met trials', async () => {
    await classroom.addTrial(goal);
    await classroom.addTrial(goal, { trialMet: false });
    expect(classroom.reload('goals', goal)).toMatchObject({
      trialsMet: 1,
      status: 'active',
    });
  });

  it('cannot be set to met by a client', async () => {
    expect(
      (await classroom.run('updateGoal', { id: goal.id, status: 'met' }))
        .status,
    ).toBe('active');
  });

  it('becomes met when its target is lowered', async () => {
    await classroom.addTrial(goal);
    expect(
      (await classroom.run('updateGoal', { id: goal.id, targetTrials: 1 }))
        .status,
    ).toBe('met');
  });

  it('accepts trials while closed, and stays closed', async () => {
    await classroom.run('updateGoal', { id: goal.id, status: 'closed' });
    await classroom.addTrial(goal);
    await classroom.addTrial(goal);
    expect(classroom.reload('goals', goal)).toMatchObject({
      trialsMet: 2,
      status: 'closed',
    });
  });

  describe('after two met trials', () => {
    let trial;
    beforeEach(async () => {
      await classroom.addTrial(goal);
      trial = await classroom.addTrial(goal);
    });

    it('is met', () => {
      expect(classroom.reload('goals', goal).status).toBe('met');
    });

    it('accepts further trials', async () => {
      await classroom.addTrial(goal);
      expect(classroom.reload('goals', goal)).toMatchObject({
        trialsMet: 3,
        status: 'met',
      });
    });

    it('returns to active when a trial is deleted', async () => {
      await classroom.run('deleteFiling', trial);
      expect(classroom.reload('goals', goal)).toMatchObject({
        trialsMet: 1,
        status: 'active',
      });
    });

    it('returns to active when a trial is changed to not met', async () => {
      await classroom.run('updateFiling', { id: trial.id, trialMet: false });
      expect(classroom.reload('goals', goal).status).toBe('active');
    });

    it('returns to active when its target is raised', async () => {
      expect(
        (await classroom.run('updateGoal', { id: goal.id, targetTrials: 3 }))
          .status,
      ).toBe('active');
    });

    it('reopens as met', async () => {
      await classroom.run('updateGoal', { id: goal.id, status: 'closed' });
      expect(
        (await classroom.run('updateGoal', { id: goal.id, status: 'active' }))
          .status,
      ).toBe('met');
    });

    it('is closed without conflict by a device that saw it active', async () => {
      const edit = {
        id: goal.id,
        status: 'closed',
        was: { status: ['active'] },
      };
      expect((await classroom.run('updateGoal', edit)).status).toBe('closed');
    });

    it('is reopened without conflict when it is already open', async () => {
      const edit = {
        id: goal.id,
        status: 'active',
        was: { status: ['closed'] },
      };
      expect((await classroom.run('updateGoal', edit)).status).toBe('met');
    });
  });
});

describe('a trial', () => {
  it('counts for every goal on the filing', async () => {
    const goals = [await classroom.addGoal(), await classroom.addGoal()];
    await classroom.addTrial(goals[0], { goalIds: goals.map(goal => goal.id) });
    expect(
      goals.map(goal => classroom.reload('goals', goal).trialsMet),
    ).toEqual([1, 1]);
  });

  it('stores a repeated goal id once', async () => {
    const goal = await classroom.addGoal();
    expect(
      (await classroom.addTrial(goal, { goalIds: [goal.id, goal.id] })).goalIds,
    ).toEqual([goal.id]);
  });

  it("refuses another student's goal", async () => {
    const goal = await classroom.addGoal();
    const classmate = await classroom.addStudent();
    await expect(
      classroom.addTrial(goal, { studentId: classmate.id }),
    ).rejects.toMatchObject({
      code: 'goalMismatch',
      details: { ids: [goal.id] },
    });
  });

  it.each([
    ['goalIds', []],
    ['trialMet', null],
  ])('requires %s', async (field, value) => {
    const goal = await classroom.addGoal();
    await expect(
      classroom.addTrial(goal, { [field]: value }),
    ).rejects.toMatchObject({ code: 'required', details: { field } });
  });
});

describe('deleting a goal', () => {
  it('turns a trial with no other goal into an artifact', async () => {
    const goal = await classroom.addGoal();
    const trial = await classroom.addTrial(goal);
    await classroom.run('deleteGoal', goal);
    expect(classroom.reload('filings', trial)).toMatchObject({
      purpose: 'artifact',
      goalIds: [],
      trialMet: null,
    });
  });

  it('keeps a trial for its other goal', async () => {
    const goal = await classroom.addGoal();
    const otherGoal = await classroom.addGoal();
    const trial = await classroom.addTrial(goal, {
      goalIds: [goal.id, otherGoal.id],
    });
    await classroom.run('deleteGoal', goal);
    expect(classroom.reload('filings', trial)).toEqual({
      ...trial,
      goalIds: [otherGoal.id],
    });
  });

  it('conflicts with a trial that the confirmation did not count', async () => {
    const goal = await classroom.addGoal();
    const trial = await classroom.addTrial(goal);
    expect(
      await classroom.getRefusal('deleteGoal', {
        id: goal.id,
        confirmedIds: [],
      }),
    ).toMatchObject({ code: 'conflict', ids: [trial.id] });
  });
});

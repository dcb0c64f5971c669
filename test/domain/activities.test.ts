import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  PARTIAL_RATINGS,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('saving an activity', () => {
  it("refuses another class's module", async () => {
    const otherClass = await classroom.addClass();
    const classModule = await classroom.addModule({ classId: otherClass.id });
    const { id } = await classroom.addActivity();
    expect(
      (
        await classroom.getRefusal('updateActivity', {
          id,
          moduleId: classModule.id,
        })
      ).code,
    ).toBe('moduleMismatch');
  });

  it('refuses maxPoints below a saved score, naming only those students', async () => {
    const activity = await classroom.addActivity({ maxPoints: 10 });
    const classmate = await classroom.addStudent();
    await classroom.saveGrade(activity, { score: 9 });
    await classroom.saveGrade(activity, { studentId: classmate.id, score: 8 });
    expect(
      await classroom.getRefusal('updateActivity', {
        id: activity.id,
        maxPoints: 8,
      }),
    ).toMatchObject({
      code: 'maximumBelowScore',
      field: 'maxPoints',
      ids: [classroom.student.id],
    });
  });

  it('refuses to clear maxPoints when a score exceeds the matrix maximum', async () => {
    const activity = await classroom.addMatrixActivity({ maxPoints: 10 });
    await classroom.saveGrade(activity, { score: 9 });
    expect(
      await classroom.getRefusal('updateActivity', {
        id: activity.id,
        maxPoints: null,
      }),
    ).toMatchObject({ code: 'maximumBelowScore', limit: 6 });
  });

  it('keeps the matrix of rated grades', async () => {
    const activity = await classroom.addMatrixActivity();
    await classroom.saveGrade(activity, { ratings: PARTIAL_RATINGS });
    expect(
      (
        await classroom.getRefusal('updateActivity', {
          id: activity.id,
          matrixId: null,
        })
      ).code,
    ).toBe('matrixInUse');
  });

  it("leaves a filing's rating on its own matrix when the activity's changes", async () => {
    const activity = await classroom.addMatrixActivity();
    const filing = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_5,
    });
    const otherMatrix = await classroom.addMatrix();
    await classroom.run('updateActivity', {
      id: activity.id,
      matrixId: otherMatrix.id,
    });
    expect(
      await classroom.run('updateFiling', { id: filing.id, caption: 'Day 2' }),
    ).toMatchObject({ matrixId: activity.matrixId, ratingTotal: 5 });
  });

  it('keeps the type of an assignment with submissions', async () => {
    const activity = await classroom.addActivity();
    await classroom.addSubmission(activity);
    expect(
      (
        await classroom.getRefusal('updateActivity', {
          id: activity.id,
          type: 'activity',
        })
      ).code,
    ).toBe('activityHasSubmissions');
  });
});

describe('an activity of type activity', () => {
  it('is graded without a submission', async () => {
    const activity = await classroom.addActivity({ type: 'activity' });
    expect((await classroom.saveGrade(activity, { score: 3 })).status).toBe(
      'graded',
    );
  });

  it('accepts no submission', async () => {
    const activity = await classroom.addActivity({ type: 'activity' });
    await expect(classroom.addSubmission(activity)).rejects.toMatchObject({
      code: 'notAssignment',
    });
  });
});

describe('deleting an activity', () => {
  let activity;
  let filing;
  let grade;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity();
    filing = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_5,
    });
    grade = await classroom.saveGrade(activity, { score: 4 });
  });

  it('turns its submissions into artifacts that keep their class and rating', async () => {
    await classroom.run('deleteActivity', activity);
    expect(classroom.reload('filings', filing)).toEqual({
      ...filing,
      purpose: 'artifact',
      activityId: null,
    });
  });

  it('removes its grades', async () => {
    await classroom.run('deleteActivity', {
      id: activity.id,
      confirmedIds: [filing.id, grade.id],
    });
    expect(classroom.getGrade(activity)).toBeUndefined();
  });

  it('conflicts with a mark that the confirmation did not count', async () => {
    expect(
      await classroom.getRefusal('deleteActivity', {
        id: activity.id,
        confirmedIds: [filing.id],
      }),
    ).toMatchObject({ code: 'conflict', ids: [grade.id] });
  });
});

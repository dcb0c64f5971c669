import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  RATINGS_WORTH_5,
  UNKNOWN_ID,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('filing evidence', () => {
  it('creates an artifact with no class by default', async () => {
    expect(await classroom.addFiling()).toMatchObject({
      purpose: 'artifact',
      classId: null,
    });
  });

  it('creates one filing per student for one evidence', async () => {
    const evidenceId = (await classroom.addNote()).id;
    const students = [classroom.student, await classroom.addStudent()];
    const items = students.map(({ id }) => ({ evidenceId, studentId: id }));
    await classroom.run('createFilings', { items });
    expect(classroom.records.list('filings')).toMatchObject(items);
  });

  it('keeps the class that it was captured from', async () => {
    const classId = classroom.schoolClass.id;
    expect(await classroom.addFiling({ classId })).toMatchObject({ classId });
  });

  it("prefers the activity's class", async () => {
    const activity = await classroom.addActivity();
    const otherClass = await classroom.addClass();
    expect(
      (await classroom.addSubmission(activity, { classId: otherClass.id }))
        .classId,
    ).toBe(activity.classId);
  });

  it('requires an activity for a submission', async () => {
    await expect(
      classroom.addFiling({ purpose: 'submission' }),
    ).rejects.toMatchObject({
      code: 'required',
      details: { field: 'activityId' },
    });
  });

  it('refuses goals on an artifact', async () => {
    const goal = await classroom.addGoal();
    await expect(
      classroom.addFiling({ goalIds: [goal.id] }),
    ).rejects.toMatchObject({ code: 'invalid', details: { field: 'goalIds' } });
  });

  it('refuses two items with the same id', async () => {
    const item = {
      id: UNKNOWN_ID,
      evidenceId: (await classroom.addNote()).id,
      studentId: classroom.student.id,
    };
    expect(
      await classroom.getRefusal('createFilings', { items: [item, item] }),
    ).toMatchObject({ code: 'invalid', field: 'items' });
  });
});

describe.each(['submission', 'artifact'])(
  "a group %s with students outside the activity's class",
  purpose => {
    let outsiderIds;
    let refusal;
    beforeEach(async () => {
      const activityId = (await classroom.addActivity()).id;
      const evidenceId = (await classroom.addNote()).id;
      outsiderIds = [
        (await classroom.addStudent({ classIds: [] })).id,
        (await classroom.addStudent({ classIds: [] })).id,
      ];
      const items = [classroom.student.id, ...outsiderIds].map(studentId => ({
        studentId,
        evidenceId,
        activityId,
        purpose,
      }));
      refusal = await classroom.getRefusal('createFilings', { items });
    });

    it('is refused with each of those students', () => {
      expect(refusal).toMatchObject({
        code: 'classMismatch',
        ids: outsiderIds,
      });
    });

    it('is filed to nobody', () => {
      expect(classroom.records.list('filings')).toEqual([]);
    });
  },
);

describe('moving a submission', () => {
  let activity;
  let classmate;
  let submission;
  beforeEach(async () => {
    activity = await classroom.addMatrixActivity();
    classmate = await classroom.addStudent();
    submission = await classroom.addSubmission(activity, {
      ratings: RATINGS_WORTH_5,
    });
  });

  const moveSubmission = fields =>
    classroom.run('updateFiling', { id: submission.id, ...fields });

  it("recomputes both students' grades", async () => {
    await moveSubmission({ studentId: classmate.id });
    expect(classroom.getGrade(activity).status).toBe('notSubmitted');
    expect(classroom.getGrade(activity, classmate).status).toBe('submitted');
  });

  it('leaves the mark with the first student', async () => {
    await classroom.saveGrade(activity, { score: 4 });
    await moveSubmission({ studentId: classmate.id });
    expect(classroom.getGrade(activity).score).toBe(4);
    expect(classroom.getGrade(activity, classmate).score).toBeNull();
  });

  it('refuses a student outside the class', async () => {
    await classroom.unenrolStudent(classmate);
    await expect(
      moveSubmission({ studentId: classmate.id }),
    ).rejects.toMatchObject({ code: 'classMismatch' });
  });

  it('withdraws it when it becomes an artifact', async () => {
    await moveSubmission({ purpose: 'artifact' });
    expect(classroom.getGrade(activity).status).toBe('notSubmitted');
  });

  it('keeps its rating on an activity without a matrix', async () => {
    const activityId = (await classroom.addActivity()).id;
    expect((await moveSubmission({ activityId })).ratingTotal).toBe(5);
  });

  it('drops its rating on an activity with another matrix', async () => {
    const activityId = (await classroom.addMatrixActivity()).id;
    expect(await moveSubmission({ activityId })).toEqual({
      ...submission,
      activityId,
      ratings: {},
      matrixId: null,
      ratingTotal: null,
    });
  });

  it('drops its activity when it becomes a trial', async () => {
    const goalIds = [(await classroom.addGoal()).id];
    expect(
      (await moveSubmission({ purpose: 'goalTrial', goalIds, trialMet: true }))
        .activityId,
    ).toBeNull();
  });

  it('drops its activity when the whole record is sent back as a trial', async () => {
    const goalIds = [(await classroom.addGoal()).id];
    expect(
      (
        await moveSubmission({
          ...submission,
          purpose: 'goalTrial',
          goalIds,
          trialMet: true,
        })
      ).activityId,
    ).toBeNull();
  });

  it('checks no enrolment when only the caption changes', async () => {
    await classroom.unenrolStudent();
    expect((await moveSubmission({ caption: 'Day 2' })).caption).toBe('Day 2');
  });
});

describe('moving a trial', () => {
  const artifactFields = { purpose: 'artifact', goalIds: [], trialMet: null };
  let goal;
  let trial;
  beforeEach(async () => {
    goal = await classroom.addGoal({ targetTrials: 1 });
    trial = await classroom.addTrial(goal);
  });

  it("recomputes both students' goals", async () => {
    const studentId = (await classroom.addStudent()).id;
    const otherGoal = await classroom.addGoal({ studentId, targetTrials: 1 });
    await classroom.run('updateFiling', {
      id: trial.id,
      studentId,
      goalIds: [otherGoal.id],
    });
    expect(classroom.reload('goals', goal).status).toBe('active');
    expect(classroom.reload('goals', otherGoal).status).toBe('met');
  });

  it('makes it an artifact when only the student changes', async () => {
    const studentId = (await classroom.addStudent()).id;
    expect(
      await classroom.run('updateFiling', { id: trial.id, studentId }),
    ).toMatchObject(artifactFields);
  });

  it("refuses to carry the first student's goal", async () => {
    const studentId = (await classroom.addStudent()).id;
    expect(
      (await classroom.getRefusal('updateFiling', { ...trial, studentId }))
        .code,
    ).toBe('goalMismatch');
  });

  it('drops its goals when it becomes an artifact', async () => {
    expect(
      await classroom.run('updateFiling', {
        id: trial.id,
        purpose: 'artifact',
      }),
    ).toMatchObject(artifactFields);
  });

  it('drops its goals when the whole record is sent back as an artifact', async () => {
    expect(
      await classroom.run('updateFiling', { ...trial, purpose: 'artifact' }),
    ).toMatchObject(artifactFields);
  });
});

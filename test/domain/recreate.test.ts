import { buildRecreateCall, RESOURCES } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  Classroom,
  MemoryWorkspace,
  PARTIAL_RATINGS,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

async function recreateWorkspace() {
  const workspace = new MemoryWorkspace();
  for (const resource of RESOURCES) {
    for (const record of classroom.records.list(resource)) {
      const call = buildRecreateCall(resource, record, id =>
        classroom.records.get('evidence', id),
      );
      if (call) await workspace.run(call.name, call.input);
    }
  }
  return workspace;
}

describe('recreating lost records', () => {
  it('rebuilds every resource with its derived fields', async () => {
    const activity = await classroom.addMatrixActivity({
      moduleId: (await classroom.addModule()).id,
    });
    await classroom.addSubmission(activity, { ratings: PARTIAL_RATINGS });
    await classroom.addSubmission(activity, {
      studentId: (await classroom.addStudent()).id,
    });
    await classroom.saveGrade(activity, {
      ratings: RATINGS_WORTH_5,
      feedback: 'Good.',
      gradedAt: '2027-03-01T09:00:00Z',
    });
    await classroom.addTrial(await classroom.addGoal({ targetTrials: 1 }));
    await classroom.addAnnouncement();
    expect((await recreateWorkspace()).getSnapshot()).toEqual(
      classroom.getSnapshot(),
    );
  });

  it('does not overwrite a mark saved since the loss', async () => {
    const activity = await classroom.addActivity();
    const { name, input } = buildRecreateCall(
      'grades',
      await classroom.saveGrade(activity, { score: 7 }),
    );
    await classroom.saveGrade(activity, { score: 9 });
    expect((await classroom.getRefusal(name, input)).code).toBe('conflict');
  });
});

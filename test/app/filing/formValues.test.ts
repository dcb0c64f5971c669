import {
  buildFilingDrafts,
  buildFormValues,
} from '@/screens/shared/filingForm/filingFormValues';
import { buildTargetValues } from '@/screens/shared/filingForm/targetValues';
import { Classroom, UNKNOWN_ID } from '../../support/memoryWorkspace';

let classroom;

beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('buildTargetValues', () => {
  it('preselects a submission and the matrix for an assignment', async () => {
    const { id: matrixId } = await classroom.addMatrix();
    const { id: activityId } = await classroom.addActivity({ matrixId });
    expect(buildTargetValues(classroom.records, { activityId })).toMatchObject({
      purpose: 'submission',
      activityId,
      matrixId,
      studentIds: [],
    });
  });

  it('preselects an artifact for a plain activity', async () => {
    const { id: activityId } = await classroom.addActivity({
      type: 'activity',
    });
    expect(buildTargetValues(classroom.records, { activityId })).toMatchObject({
      purpose: 'artifact',
      activityId,
    });
  });

  it('preselects a goal and its student, but no result', async () => {
    const { id: goalId, studentId } = await classroom.addGoal();
    expect(
      buildFilingDrafts(buildTargetValues(classroom.records, { goalId })),
    ).toMatchObject([
      { purpose: 'goalTrial', studentId, goalIds: [goalId], trialMet: null },
    ]);
  });

  it('ignores deleted records', () => {
    const target = {
      studentId: UNKNOWN_ID,
      activityId: UNKNOWN_ID,
      goalId: UNKNOWN_ID,
    };
    expect(buildTargetValues(classroom.records, target)).toEqual(
      buildTargetValues(classroom.records, {}),
    );
  });
});

describe('buildFormValues', () => {
  it('drops rated cells that the matrix no longer has', async () => {
    const { id: matrixId } = await classroom.addMatrix();
    const ratings = { method: 'high', result: 'removed', removed: 'low' };
    const values = buildFormValues(classroom.records, [{ matrixId, ratings }]);
    expect(values.ratingsByMatrixId).toEqual({
      [matrixId]: { method: 'high' },
    });
  });
});

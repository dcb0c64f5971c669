import type { RecordOf, Resource } from '../records/resources';
import { hasTeacherInput } from '../rules/grades';
import type { CommandCall } from './registry';

const callBuilders: {
  [R in Resource]: (record: RecordOf<R>) => CommandCall | undefined;
} = {
  classes: input => ({ name: 'createClass', input }),
  students: input => ({ name: 'createStudent', input }),
  modules: input => ({ name: 'createModule', input }),
  matrices: input => ({ name: 'createMatrix', input }),
  activities: input => ({ name: 'createActivity', input }),
  goals: input => ({ name: 'createGoal', input }),
  announcements: input => ({ name: 'createAnnouncement', input }),
  evidence: input => ({ name: 'createEvidence', input }),
  filings: filing => ({ name: 'createFilings', input: { items: [filing] } }),
  grades: grade =>
    hasTeacherInput(grade)
      ? {
          name: 'saveGrade',
          input: {
            ...grade,
            id: grade.activityId,
            was: { score: [null], feedback: [null], ratings: [{}] },
          },
        }
      : undefined,
};

/** The call that stores `record` again on a server that lost it, or undefined if the record is fully derived. */
export function buildRecreateCall<R extends Resource>(
  resource: R,
  record: RecordOf<R>,
): CommandCall | undefined {
  return callBuilders[resource](record);
}

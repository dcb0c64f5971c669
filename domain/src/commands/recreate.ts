import type { Evidence } from '../models/evidence';
import type { RecordOf, Resource } from '../records/resources';
import { hasTeacherInput } from '../rules/grades';
import { isTrial } from '../rules/trials';
import type { CommandCall } from './registry';

type GetEvidence = (id: string) => Evidence | undefined;

const callBuilders: {
  [R in Resource]: (
    record: RecordOf<R>,
    getEvidence: GetEvidence,
  ) => CommandCall | undefined;
} = {
  classes: input => ({ name: 'createClass', input }),
  students: input => ({ name: 'createStudent', input }),
  modules: input => ({ name: 'createModule', input }),
  matrices: input => ({ name: 'createMatrix', input }),
  activities: input => ({ name: 'createActivity', input }),
  goals: input => ({ name: 'createGoal', input }),
  announcements: input => ({ name: 'createAnnouncement', input }),
  evidence: input =>
    input.sitting && input.text === null
      ? undefined
      : { name: 'createEvidence', input },
  filings(filing, getEvidence) {
    const evidence = getEvidence(filing.evidenceId);
    return evidence?.sitting && isTrial(filing)
      ? {
          name: 'recordTrial',
          input: {
            ...filing,
            trialMet: filing.trialMet === true,
            capturedAt: evidence.capturedAt,
          },
        }
      : { name: 'createFilings', input: { items: [filing], isRestored: true } };
  },
  grades: grade =>
    hasTeacherInput(grade)
      ? {
          name: 'saveGrade',
          input: {
            ...grade,
            id: grade.activityId,
            isRestored: true,
            was: { score: [null], feedback: [null], ratings: [{}] },
          },
        }
      : undefined,
  deletedEvidence: () => undefined,
  deletedFilings: () => undefined,
  erasures: ({ id, resource }) =>
    resource === 'students' || resource === 'evidence'
      ? { name: 'repeatErasure', input: { id, resource } }
      : undefined,
};

/** The call that stores `record` again on a server that lost it, or undefined if the record is derived or deleted. */
export function buildRecreateCall<R extends Resource>(
  resource: R,
  record: RecordOf<R>,
  getEvidence: GetEvidence,
): CommandCall | undefined {
  return callBuilders[resource](record, getEvidence);
}

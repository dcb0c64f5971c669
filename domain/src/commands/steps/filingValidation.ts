import type { Filing } from '../../models/filing';
import type { RecordReader } from '../../records/records';
import { Refusal } from '../../refusal';
import { isKindAllowed } from '../../rules/consent';
import { hasRatings } from '../../rules/ratings';
import {
  requireOptionalRecord,
  requireRecord,
  requireRecords,
} from './lookups';
import { resolveRating } from './ratings';

function assertPurposeFields({
  purpose,
  activityId,
  goalIds,
  trialMet,
}: Filing): void {
  const createRequiredRefusal = (field: string): Refusal =>
    new Refusal('required', `${field}: required when purpose is ${purpose}`, {
      field,
    });
  const createForbiddenRefusal = (field: string): Refusal =>
    new Refusal(
      'invalid',
      `${field}: must be unset when purpose is ${purpose}`,
      { field },
    );

  if (purpose === 'submission' && activityId === null)
    throw createRequiredRefusal('activityId');
  if (purpose === 'goalTrial') {
    if (goalIds.length === 0) throw createRequiredRefusal('goalIds');
    if (trialMet === null) throw createRequiredRefusal('trialMet');
    if (activityId !== null) throw createForbiddenRefusal('activityId');
  } else if (goalIds.length > 0) {
    throw createForbiddenRefusal('goalIds');
  }
}

/** Checks a filing's references and purpose, and returns it with its derived fields. */
export async function resolveFiling(
  records: RecordReader,
  filing: Filing,
): Promise<Filing> {
  assertPurposeFields(filing);
  const [activity, goals] = await Promise.all([
    requireOptionalRecord(
      records,
      'activities',
      filing.activityId,
      'activityId',
    ),
    requireRecords(records, 'goals', filing.goalIds, 'goalIds'),
    requireRecord(records, 'evidence', filing.evidenceId, 'evidenceId'),
    requireRecord(records, 'students', filing.studentId, 'studentId'),
    requireOptionalRecord(records, 'classes', filing.classId, 'classId'),
  ]);
  if (filing.purpose === 'submission' && activity?.type === 'activity') {
    throw new Refusal(
      'notAssignment',
      `activityId: a submission requires type assignment, but ${activity.id} has type activity`,
      { field: 'activityId', ids: [activity.id] },
    );
  }
  const foreignGoalIds = goals
    .filter(goal => goal.studentId !== filing.studentId)
    .map(goal => goal.id);
  if (foreignGoalIds.length > 0) {
    throw new Refusal(
      'goalMismatch',
      `goalIds: ${foreignGoalIds.join(', ')} not assigned to student ${filing.studentId}`,
      { field: 'goalIds', ids: foreignGoalIds },
    );
  }
  // Without ratings, reading the activity's matrix would only cost the server a round trip.
  const defaultMatrixId = hasRatings(filing.ratings)
    ? activity?.matrixId
    : null;
  return {
    ...filing,
    ...(await resolveRating(
      records,
      filing.ratings,
      filing.matrixId ?? defaultMatrixId ?? null,
    )),
    classId: activity?.classId ?? filing.classId,
    trialMet: filing.purpose === 'goalTrial' ? filing.trialMet : null,
    promptLevel: filing.purpose === 'goalTrial' ? filing.promptLevel : null,
  };
}

async function isStudentEnrolled(
  records: RecordReader,
  { activityId, classId, studentId }: Filing,
): Promise<boolean> {
  if (activityId === null || classId === null) return true;
  const student = await requireRecord(
    records,
    'students',
    studentId,
    'studentId',
  );
  return student.classIds.includes(classId);
}

export function createClassMismatchRefusal(studentIds: string[]): Refusal {
  return new Refusal(
    'classMismatch',
    `studentId: ${studentIds.join(', ')} not enrolled in the activity's class`,
    { field: 'studentId', ids: studentIds },
  );
}

/** Refuses with every student who is outside the class of their resolved filing's activity. */
export async function assertStudentsEnrolled(
  records: RecordReader,
  filings: Filing[],
): Promise<void> {
  const enrolments = await Promise.all(
    filings.map(filing => isStudentEnrolled(records, filing)),
  );
  const studentIds = filings
    .filter((_, index) => !enrolments[index])
    .map(filing => filing.studentId);
  if (studentIds.length > 0)
    throw createClassMismatchRefusal([...new Set(studentIds)]);
}

/** Refuses with every student whose consent forbids their filing's evidence. */
export async function assertMediaAllowed(
  records: RecordReader,
  filings: Filing[],
): Promise<void> {
  const idLists = await Promise.all(
    filings.map(async ({ studentId, evidenceId }) => {
      const [student, evidence] = await Promise.all([
        records.get('students', studentId),
        records.get('evidence', evidenceId),
      ]);
      return student && evidence && !isKindAllowed(student, evidence.kind)
        ? [studentId]
        : [];
    }),
  );
  const ids = [...new Set(idLists.flat())];
  if (ids.length === 0) return;
  throw new Refusal(
    'photosNotAllowed',
    `studentId: noPhotos is set for ${ids.join(', ')}, but the evidence is a photo or video`,
    { field: 'studentId', ids },
  );
}

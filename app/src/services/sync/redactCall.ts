import type { CommandCall } from '@noticebook/domain';
import isEmpty from 'lodash/isEmpty';
import mapValues from 'lodash/mapValues';
import omit from 'lodash/omit';

export type IsErased = (id: string | null | undefined) => boolean;

/** An id, or an input or list element that is about one record. */
type Reference = string | { id?: string | null; studentId?: string };

/** The lists in which an erased student's element can be left out without affecting the others. */
const ROSTER_FIELDS = [
  'newStudents',
  'matchedStudents',
  'enrolStudentIds',
  'unenrolStudentIds',
];

/** Returns `call` without what it holds about erased records, or undefined if nothing else is left. */
export function redactCall(
  call: CommandCall,
  isErased: IsErased,
): CommandCall | undefined {
  const isRetained = (reference: Reference): boolean =>
    typeof reference === 'string'
      ? !isErased(reference)
      : !isErased(reference.id) && !isErased(reference.studentId);

  switch (call.name) {
    case 'repeatErasure':
    case 'deleteActivities':
      return call;
    case 'deleteStudent': {
      const { deleteEvidenceIds, clearCaptionFilingIds, redactRecordIds } =
        call.input;
      const affectsOthers = ![
        deleteEvidenceIds,
        clearCaptionFilingIds,
        redactRecordIds,
      ].every(isEmpty);
      return affectsOthers || isRetained(call.input) ? call : undefined;
    }
    case 'createFilings': {
      const items = call.input.items.filter(isRetained);
      return items.length > 0
        ? { ...call, input: { ...call.input, items } }
        : undefined;
    }
    case 'updateFiling': {
      if (isRetained(call.input)) return call;
      // A move to another student stays, so that the teacher sees it refused.
      const { studentId } = call.input;
      return studentId && isRetained(studentId)
        ? { ...call, input: omit(call.input, 'was') }
        : undefined;
    }
    case 'deleteFilings':
    case 'restoreFilings':
    case 'purgeFilings':
      return call.input.filingIds.some(isRetained) ? call : undefined;
    case 'deleteGoals':
      return call.input.goalIds.some(isRetained) ? call : undefined;
    case 'deleteEvidenceBatch':
    case 'purgeEvidence':
      return call.input.evidenceIds.some(isRetained) ? call : undefined;
    default: {
      if (!isRetained(call.input)) return undefined;
      const input: unknown = mapValues(call.input, (value: unknown, field) =>
        ROSTER_FIELDS.includes(field) && Array.isArray(value)
          ? value.filter(isRetained)
          : value,
      );
      return { ...call, input } as CommandCall;
    }
  }
}

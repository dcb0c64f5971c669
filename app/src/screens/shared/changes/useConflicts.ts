import type { FieldConflict } from '@noticebook/domain';
import { useProblemDetails } from '@/hooks/problems';
import type { ConflictChoice, EditConflict } from '@/services/store/conflicts';
import type { SyncProblem } from '@/services/store/problems';
import type { ChangeField } from './changeFields';
import { useFormatField } from './useFormatField';

export interface DescribedConflict extends FieldConflict {
  field: ChangeField;
  texts: Record<ConflictChoice, string>;
}

/** Returns a function that formats both values of each conflicting field for the teacher. */
export function useDescribeConflicts(): (
  editConflict: EditConflict,
) => DescribedConflict[] {
  const formatField = useFormatField();
  return ({ call, storedRecord, conflicts }) =>
    conflicts.map(conflict => {
      const field = conflict.field as ChangeField;
      const submittedFields = {
        ...call.input,
        [field]: conflict.submittedValue,
      };
      return {
        ...conflict,
        field,
        texts: {
          submitted: formatField(field, submittedFields),
          stored: formatField(field, storedRecord),
        },
      };
    });
}

/** The fields of a refused edit that were changed in the meantime. */
export function useConflicts(problem: SyncProblem): DescribedConflict[] {
  const describeConflicts = useDescribeConflicts();
  const { storedRecord, conflicts } = useProblemDetails(problem);
  return storedRecord
    ? describeConflicts({ call: problem.entry.call, storedRecord, conflicts })
    : [];
}

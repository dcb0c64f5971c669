import type { FieldConflict } from '@noticebook/domain';
import { useProblemDetails } from '@/hooks/problems';
import type { ConflictChoice } from '@/services/store/conflicts';
import type { SyncProblem } from '@/services/store/problems';
import type { ChangeField } from './changeFields';
import { useFormatField } from './useFormatField';

export interface DescribedConflict extends FieldConflict {
  field: ChangeField;
  texts: Record<ConflictChoice, string>;
}

/** The fields of a refused edit that were changed in the meantime, with both values in the teacher's words. */
export function useConflicts(problem: SyncProblem): DescribedConflict[] {
  const formatField = useFormatField();
  const { storedRecord, conflicts } = useProblemDetails(problem);
  if (!storedRecord) return [];
  return conflicts.map(conflict => {
    const field = conflict.field as ChangeField;
    const submittedFields = {
      ...problem.entry.call.input,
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

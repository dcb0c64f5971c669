import {
  buildEdit,
  filingFieldsSchema,
  formatStudentName,
  type Filing,
} from '@noticebook/domain';
import isEmpty from 'lodash/isEmpty';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

/** Returns a function that edits a filing as the teacher saw it, and then offers Undo. */
export function useMoveFiling(): (
  seenFiling: Filing,
  fields: Partial<Filing>,
) => Promise<void> {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const updateFiling = useCommand('updateFiling');
  const showUndoToast = useUndoToast();

  /** Resolves to false if `fields` change nothing. */
  async function editFiling(
    filing: Filing,
    fields: Partial<Filing>,
  ): Promise<boolean> {
    const edit = buildEdit(filing, fields);
    if (isEmpty(edit.was)) return false;
    // Without `ratings`, a new matrix clears the rating, even if its cell ids happen to be the same.
    if (edit.matrixId) edit.ratings = fields.ratings;
    await updateFiling({ ...edit, id: filing.id });
    return true;
  }

  return async (seenFiling, fields) => {
    const previous = store.records.get('filings', seenFiling.id);
    if (!(await editFiling(seenFiling, fields))) return;
    const moved = store.records.get('filings', seenFiling.id);
    if (!previous || !moved) return;
    const student = store.records.get('students', moved.studentId);
    showUndoToast({
      message:
        student && student.id !== previous.studentId
          ? t('filing.moved', { name: formatStudentName(student) })
          : t('filing.saved'),
      // The stored records are compared, because a move also drops fields that no longer apply.
      async undo() {
        await editFiling(moved, filingFieldsSchema.parse(previous));
      },
    });
  };
}

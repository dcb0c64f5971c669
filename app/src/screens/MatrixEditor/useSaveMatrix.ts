import { buildEdit, Refusal, type QualityMatrix } from '@noticebook/domain';
import { useConfirm, useToast } from '@/components/ui';
import { useServices } from '@/hooks/session';
import { useCommand, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { MatrixFields } from './matrixForm';

/**
 * Returns a function that updates `original`, or creates a matrix if there is none.
 * A change that saved marks do not allow is offered as a replacement matrix.
 */
export function useSaveMatrix(
  original: QualityMatrix | undefined,
  newMatrixId: string | undefined,
): (fields: MatrixFields) => Promise<void> {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const { generateId } = useServices();
  const createMatrix = useCommand('createMatrix');
  const updateMatrix = useCommand('updateMatrix');
  // The browser's history can reopen the editor with an id that is already used.
  const isIdUsed = useRecord('matrices', newMatrixId) !== undefined;

  async function saveNewMatrix(fields: MatrixFields): Promise<void> {
    const id = newMatrixId && !isIdUsed ? newMatrixId : generateId();
    await createMatrix({ ...fields, id });
    showToast({ message: t('matrices.created') });
  }

  function confirmReplacement(): Promise<boolean> {
    return confirm({
      title: t('matrices.replaceTitle'),
      message: t('matrices.replaceMessage'),
      confirmLabel: t('matrices.replaceConfirm'),
    });
  }

  if (!original) return saveNewMatrix;
  return async fields => {
    try {
      await updateMatrix({ id: original.id, ...buildEdit(original, fields) });
      showToast({ message: t('matrices.saved') });
    } catch (error) {
      const isInUse = error instanceof Refusal && error.code === 'matrixInUse';
      if (!isInUse || !(await confirmReplacement())) throw error;
      await createMatrix({
        ...fields,
        id: generateId(),
        replacesId: original.id,
      });
      showToast({ message: t('matrices.replaced') });
    }
  };
}

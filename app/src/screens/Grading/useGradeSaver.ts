import {
  buildGradeUndo,
  type CommandInput,
  type Grade,
  type GradeContext,
} from '@noticebook/domain';
import { useRef } from 'react';
import { useToast } from '@/components/ui';
import { useCommand, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

interface GradeSave {
  context: GradeContext;
  edit: CommandInput<'saveGrade'>;
  /** Returns the toast's message. */
  describeResult(savedGrade: Grade): string;
  onUndone?(): void;
}

export interface GradeSaver {
  /** Saves, and shows a toast with Undo. */
  saveWithUndo(save: GradeSave): Promise<void>;
  /** Does what the last toast's Undo does, also after that toast has gone. */
  undoLastSave(): Promise<void>;
}

/** Outlives each student's form. After an undo, it calls `showStudent` with the student concerned. */
export function useGradeSaver(
  showStudent: (studentId: string) => void,
): GradeSaver {
  const { t } = useTranslation();
  const { store } = useWorkspace();
  const showToast = useToast();
  const showUndoToast = useUndoToast();
  const runAction = useRunAction();
  const saveGrade = useCommand('saveGrade');
  const lastUndoRef = useRef<() => Promise<void>>(undefined);
  const undoneMessage = t('grading.undone');

  async function saveWithUndo({
    context,
    edit,
    describeResult,
    onUndone,
  }: GradeSave): Promise<void> {
    const readGrade = (): Grade =>
      store.records.get('grades', context.grade.id) ?? context.grade;
    const previousGrade = readGrade();
    await saveGrade(edit);
    const savedGrade = readGrade();

    async function undoSave(): Promise<void> {
      lastUndoRef.current = undefined;
      await saveGrade(
        buildGradeUndo({ ...context, grade: savedGrade }, previousGrade),
      );
      onUndone?.();
      showStudent(savedGrade.studentId);
    }
    lastUndoRef.current = undoSave;
    showUndoToast({
      message: describeResult(savedGrade),
      undo: undoSave,
      undoneMessage,
    });
  }

  function undoLastSave(): Promise<void> {
    return runAction(async () => {
      if (!lastUndoRef.current) return;
      await lastUndoRef.current();
      showToast({ message: undoneMessage, tone: 'info' });
    });
  }

  return { saveWithUndo, undoLastSave };
}

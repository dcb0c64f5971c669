import {
  formatMarkText,
  formatStudentName,
  getMarkChange,
  hasMark,
  type Gradebook,
} from '@noticebook/domain';
import { useState } from 'react';
import type { GridPosition } from '@/components/grid';
import { useDismissToast, useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { useLeaveGuard } from '@/screens/shared/editors/useLeaveGuard';
import { useDrafts, type Drafts } from './useDrafts';
import { useMarkWriter } from './useMarkWriter';
import {
  getCellKey,
  getCellSubject,
  useSelection,
  type CellSubject,
  type Selection,
} from './useSelection';

const STEPS = {
  up: { rows: -1, columns: 0 },
  down: { rows: 1, columns: 0 },
  left: { rows: 0, columns: -1 },
  right: { rows: 0, columns: 1 },
};
export type Direction = keyof typeof STEPS;

export interface GradebookEditor {
  selection: Selection;
  drafts: Drafts;
  isEditing: boolean;
  /** The active cell's draft, or else its stored mark. */
  text: string;
  error: string | undefined;
  /** Whether `text` was typed and is not being saved. */
  isDirty: boolean;
  canClear: boolean;
  canUndo: boolean;
  selectCell(position: GridPosition): void;
  /** Edits a mark, or opens the screen of a header. */
  activateCell(position: GridPosition): void;
  /** Also starts editing. */
  setText(text: string): void;
  /** Saves, then edits the adjacent cell. At the edge of the grid, editing ends. */
  moveEditor(direction: Direction): void;
  /** Saves the active cell's draft. Returns false if it is invalid. */
  commitText(): boolean;
  /** As `commitText`, and ends editing if it succeeds. */
  finishEditing(): boolean;
  cancelEditing(): void;
  openSelection(): void;
  toggleExcused(): Promise<void>;
  clearMark(): Promise<void>;
  undoChange(): Promise<void>;
}

export function useGradebookEditor(gradebook: Gradebook): GradebookEditor {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const dismissToast = useDismissToast();
  const runAction = useRunAction();
  const confirmDiscard = useConfirmDiscard();
  const writer = useMarkWriter();
  const [selection, setSubject] = useSelection(gradebook);
  const [isEditing, setIsEditing] = useState(false);
  const [isUndoOffered, setIsUndoOffered] = useState(false);

  const saveChange: typeof writer.saveChange = (target, change) => {
    // The toast's Undo would now revert this change instead of the one that it names.
    if (isUndoOffered) dismissToast();
    setIsUndoOffered(false);
    return writer.saveChange(target, change);
  };
  const { drafts, setText, discardDraft, commitDraft } = useDrafts(saveChange);

  const { mark, position } = selection;
  const draft = drafts[getCellKey(selection)];
  const isDirty = draft !== undefined && !draft.isSaving;
  const hasStoredValue =
    mark !== undefined && (hasMark(mark.grade) || mark.grade.excused);

  function commitText(): boolean {
    return !mark || commitDraft(mark);
  }

  function finishEditing(): boolean {
    const isValid = commitText();
    setIsEditing(!isValid);
    return isValid;
  }

  function openSubject({ student, activity }: CellSubject): void {
    if (student && activity)
      navigation.navigate('Grading', {
        activityId: activity.id,
        studentId: student.id,
      });
    else if (activity)
      navigation.navigate('GradingQueue', { activityId: activity.id });
    else if (student)
      navigation.navigate('StudentProfile', { studentId: student.id });
  }

  function activateCell(target: GridPosition): void {
    if (!finishEditing()) return;
    const subject = getCellSubject(gradebook, target);
    setSubject(subject);
    if (subject.student && subject.activity) setIsEditing(true);
    else openSubject(subject);
  }

  function moveEditor(direction: Direction): void {
    const target = {
      rowIndex: position.rowIndex + STEPS[direction].rows,
      columnIndex: position.columnIndex + STEPS[direction].columns,
    };
    const { student, activity } = getCellSubject(gradebook, target);
    if (student && activity) activateCell(target);
    else finishEditing();
  }

  async function undoSavedChange(): Promise<void> {
    const revertedMark = await writer.undoChange();
    if (!revertedMark) return;
    const { student, activity } = revertedMark;
    setSubject(revertedMark);
    showToast({
      tone: 'info',
      message: t('gradebook.undone', {
        name: formatStudentName(student),
        title: activity.title,
      }),
    });
  }

  async function clearMark(): Promise<void> {
    if (!mark) return;
    discardDraft(mark);
    if (!hasStoredValue) return;
    await saveChange(mark, getMarkChange(mark.grade, null));
    setIsUndoOffered(true);
    showToast({
      message: t('gradebook.cleared', {
        name: formatStudentName(mark.student),
      }),
      action: {
        label: t('common.undo'),
        onPress: () => runAction(undoSavedChange),
      },
    });
  }

  async function toggleExcused(): Promise<void> {
    if (!mark) return;
    discardDraft(mark);
    await saveChange(mark, { excused: !mark.grade.excused });
  }

  const unsavedDrafts = Object.values(drafts).filter(
    other => other && !other.isSaving,
  );
  useLeaveGuard(unsavedDrafts.length > 0, () => {
    const isSaved =
      commitText() &&
      unsavedDrafts.every(other => other === draft && !other?.error);
    return isSaved || confirmDiscard();
  });

  return {
    selection,
    drafts,
    isEditing: isEditing && mark !== undefined,
    text: draft?.text ?? (mark ? formatMarkText(mark.grade) : ''),
    error: draft?.error,
    isDirty,
    canClear: hasStoredValue || isDirty,
    canUndo: writer.canUndo || isDirty,
    selectCell: target => setSubject(getCellSubject(gradebook, target)),
    activateCell,
    setText(text) {
      if (!mark) return;
      setText(mark, text);
      setIsEditing(true);
    },
    moveEditor,
    commitText,
    finishEditing,
    cancelEditing() {
      if (mark && isDirty) discardDraft(mark);
      setIsEditing(false);
    },
    openSelection() {
      if (finishEditing()) openSubject(selection);
    },
    toggleExcused: () => runAction(toggleExcused),
    clearMark: () => runAction(clearMark),
    async undoChange() {
      if (mark && isDirty) discardDraft(mark);
      else await runAction(undoSavedChange);
    },
  };
}

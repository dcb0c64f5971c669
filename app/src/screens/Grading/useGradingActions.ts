import { useRef, useState } from 'react';
import { useStackNavigation } from '@/hooks/navigation';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';
import type { StudentPagerProps } from './components/StudentPager';
import { useGradeForm, type GradeEditor } from './useGradeForm';
import type { GradeSaver } from './useGradeSaver';

const DOUBLE_TAP_INTERVAL_MS = 400;

export interface GradingActions extends Omit<GradeEditor, 'submit'> {
  hasNextStudent: boolean;
  saveAndClose(): Promise<void>;
  /** After the last student, this closes the screen. */
  saveAndAdvance(): Promise<void>;
  excuseAndAdvance(): Promise<void>;
  /** Asks before it discards input. An index outside the sequence is ignored. */
  selectStudent(index: number): Promise<void>;
}

/** One student's form, and the ways to leave it. */
export function useGradingActions(
  { entry, index, count, onSelect }: StudentPagerProps,
  saver: GradeSaver,
): GradingActions {
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const [mountedAt] = useState(() => Date.now());
  const shouldAdvanceRef = useRef(false);
  const { submit, ...editor } = useGradeForm(entry, saver, () =>
    shouldAdvanceRef.current ? onSelect(index + 1) : navigation.goBack(),
  );
  const { isDirty } = editor.form.formState;
  const hasNextStudent = index < count - 1;

  /** The second tap of a double tap lands on the next student's form, and must not skip or excuse that student. */
  function isSecondTap(): boolean {
    return (
      index > 0 && !isDirty && Date.now() - mountedAt < DOUBLE_TAP_INTERVAL_MS
    );
  }

  function saveAndLeave(shouldAdvance: boolean): Promise<void> {
    shouldAdvanceRef.current = shouldAdvance;
    return submit();
  }

  return {
    ...editor,
    hasNextStudent,
    saveAndClose: () => saveAndLeave(false),
    async saveAndAdvance() {
      if (!isSecondTap()) await saveAndLeave(hasNextStudent);
    },
    async excuseAndAdvance() {
      if (isSecondTap()) return;
      editor.form.setValue('excused', true, { shouldDirty: true });
      await saveAndLeave(hasNextStudent);
    },
    async selectStudent(nextIndex) {
      if (nextIndex < 0 || nextIndex >= count) return;
      if (!isDirty || (await confirmDiscard())) onSelect(nextIndex);
    },
  };
}

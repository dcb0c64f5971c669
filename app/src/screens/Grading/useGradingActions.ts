import { useRef, useState } from 'react';
import { useStackNavigation } from '@/hooks/navigation';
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
  /** Saves any input first, and stays if that fails. An index outside the sequence is ignored. */
  selectStudent(index: number): Promise<void>;
}

/** One student's form, and the ways to leave it. */
export function useGradingActions(
  { entry, index, count, onSelect }: StudentPagerProps,
  saver: GradeSaver,
): GradingActions {
  const navigation = useStackNavigation();
  const [mountedAt] = useState(() => Date.now());
  const nextIndexRef = useRef<number>(undefined);
  const { submit, ...editor } = useGradeForm(entry, saver, () =>
    nextIndexRef.current === undefined
      ? navigation.goBack()
      : onSelect(nextIndexRef.current),
  );
  const { isDirty } = editor.form.formState;
  const hasNextStudent = index < count - 1;
  const followingIndex = hasNextStudent ? index + 1 : undefined;

  /** The second tap of a double tap lands on the next student's form, and must not skip or excuse that student. */
  function isSecondTap(): boolean {
    return (
      index > 0 && !isDirty && Date.now() - mountedAt < DOUBLE_TAP_INTERVAL_MS
    );
  }

  /** Without `nextIndex`, it closes the screen. */
  function saveAndLeave(nextIndex?: number): Promise<void> {
    nextIndexRef.current = nextIndex;
    return submit();
  }

  return {
    ...editor,
    hasNextStudent,
    saveAndClose: () => saveAndLeave(),
    async saveAndAdvance() {
      if (!isSecondTap()) await saveAndLeave(followingIndex);
    },
    async excuseAndAdvance() {
      if (isSecondTap()) return;
      editor.form.setValue('excused', true, { shouldDirty: true });
      await saveAndLeave(followingIndex);
    },
    async selectStudent(nextIndex) {
      if (nextIndex < 0 || nextIndex >= count || nextIndex === index) return;
      if (isDirty) await saveAndLeave(nextIndex);
      else onSelect(nextIndex);
    },
  };
}

import {
  buildGradeEdit,
  buildGradeUndo,
  createBlankGrade,
  type Grade,
  type GradeContext,
  type MarkChange,
  type Student,
} from '@noticebook/domain';
import { Mutex } from 'async-mutex';
import isEmpty from 'lodash/isEmpty';
import { useRef, useState } from 'react';
import { useCommand, useWorkspace } from '@/hooks/workspace';

/** One cell of the gradebook. `grade` is blank where none is stored. */
export interface Mark extends GradeContext {
  student: Student;
}

interface SavedChange {
  /** With the grade that the change stored. */
  mark: Mark;
  previousGrade: Grade;
}

interface MarkWriter {
  canUndo: boolean;
  /** `mark.grade` is the grade as the teacher saw it, which detects a change from another device. */
  saveChange(mark: Mark, change: MarkChange): Promise<void>;
  /** Reverts the latest change and resolves to its mark, or to undefined if none is left. */
  undoChange(): Promise<Mark | undefined>;
}

/** Saves and reverts changes in the order of the calls, so the caller need not wait for one. */
export function useMarkWriter(): MarkWriter {
  const { store } = useWorkspace();
  const saveGrade = useCommand('saveGrade');
  const [mutex] = useState(() => new Mutex());
  const undoStackRef = useRef<SavedChange[]>([]);
  const [canUndo, setCanUndo] = useState(false);

  function readStoredGrade({ id, activityId, studentId }: Grade): Grade {
    return (
      store.records.get('grades', id) ?? createBlankGrade(activityId, studentId)
    );
  }

  async function saveChange(mark: Mark, change: MarkChange): Promise<void> {
    const { score, feedback, ratings, excused } = mark.grade;
    const edit = buildGradeEdit(mark, {
      score,
      feedback,
      ratings,
      excused,
      ...change,
    });
    if (isEmpty(edit.was)) return;
    const previousGrade = readStoredGrade(mark.grade);
    await saveGrade({ ...edit, gradedAt: new Date().toISOString() });
    undoStackRef.current.push({
      mark: { ...mark, grade: readStoredGrade(mark.grade) },
      previousGrade,
    });
    setCanUndo(true);
  }

  async function undoChange(): Promise<Mark | undefined> {
    // Removed first, so that a change that cannot be reverted does not block the earlier ones.
    const change = undoStackRef.current.pop();
    setCanUndo(undoStackRef.current.length > 0);
    if (change)
      await saveGrade(buildGradeUndo(change.mark, change.previousGrade));
    return change?.mark;
  }

  return {
    canUndo,
    saveChange: (mark, change) =>
      mutex.runExclusive(() => saveChange(mark, change)),
    undoChange: () => mutex.runExclusive(undoChange),
  };
}

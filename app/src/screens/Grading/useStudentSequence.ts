import { useState } from 'react';
import {
  filterQueue,
  type QueueEntry,
  type QueueFilter,
} from '@/hooks/assessment/grades';

/**
 * The entries that matched `filter` when it was chosen, and the entry of `studentId`.
 * So a student who has just been graded stays in the sequence.
 */
export function useStudentSequence(
  queue: QueueEntry[],
  filter: QueueFilter,
  studentId: string,
): QueueEntry[] {
  const createSelection = () => ({
    filter,
    studentIds: new Set([
      studentId,
      ...filterQueue(queue, filter).map(({ student }) => student.id),
    ]),
  });
  const [selection, setSelection] = useState(createSelection);
  if (selection.filter !== filter) setSelection(createSelection());
  return queue.filter(
    ({ student }) =>
      student.id === studentId || selection.studentIds.has(student.id),
  );
}

import {
  createBlankGrade,
  type Activity,
  type Gradebook,
  type Student,
} from '@noticebook/domain';
import { endOfToday } from 'date-fns/endOfToday';
import { useState } from 'react';
import type { GridPosition } from '@/components/grid';
import type { Mark } from './useMarkWriter';

/** A header lacks one of the two, and the corner both. */
export interface CellSubject {
  student?: Student;
  activity?: Activity;
}

export interface Selection extends CellSubject {
  position: GridPosition;
  /** Undefined on a header. */
  mark: Mark | undefined;
}

export function getCellSubject(
  { rows, columns }: Gradebook,
  { rowIndex, columnIndex }: GridPosition,
): CellSubject {
  return {
    student: rows[rowIndex - 1]?.student,
    activity: columns[columnIndex - 1]?.activity,
  };
}

export function getCellKey({ student, activity }: CellSubject): string {
  return `${activity?.id}/${student?.id}`;
}

/** Skips the activities that are not due yet, which usually have no marks. */
function getInitialSubject({ rows, columns }: Gradebook): CellSubject {
  const dueLimit = endOfToday().toISOString();
  const column =
    columns.find(
      ({ activity: { dueAt } }) => dueAt === null || dueAt <= dueLimit,
    ) ?? columns.at(-1);
  return { student: rows[0]?.student, activity: column?.activity };
}

/** The active cell. It is tracked by ids, so a pull that inserts a row never moves it to another student. */
export function useSelection(
  gradebook: Gradebook,
): [Selection, (subject: CellSubject) => void] {
  const { rows, columns } = gradebook;
  const [subject, setSubject] = useState(() => getInitialSubject(gradebook));
  const studentIndex = rows.findIndex(
    ({ student }) => student.id === subject.student?.id,
  );
  const activityIndex = columns.findIndex(
    ({ activity }) => activity.id === subject.activity?.id,
  );
  const row = rows[studentIndex];
  const column = columns[activityIndex];
  const mark = row &&
    column && {
      ...column,
      student: row.student,
      grade:
        row.grades[activityIndex] ??
        createBlankGrade(column.activity.id, row.student.id),
    };
  const position = {
    rowIndex: studentIndex + 1,
    columnIndex: activityIndex + 1,
  };
  return [
    { ...getCellSubject(gradebook, position), position, mark },
    setSubject,
  ];
}

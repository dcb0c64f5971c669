import { compareStudents, compareStudentsByLastName } from '@noticebook/domain';
import { usePreferences } from '../session';

export const studentComparators = {
  firstName: compareStudents,
  lastName: compareStudentsByLastName,
};

export type StudentOrder = keyof typeof studentComparators;

/** The order of rosters, grading queues and gradebooks on this device. */
export function useStudentOrder(): [
  StudentOrder,
  (order: StudentOrder) => void,
] {
  const [{ studentOrder = 'firstName' }, updatePreferences] = usePreferences();
  return [studentOrder, order => updatePreferences({ studentOrder: order })];
}

import { MemoryWorkspace } from './memoryWorkspace';

export const GRADEBOOK_CLASS_NAME = 'Year 9 History';
const DAY_MS = 86_400_000;
const LAST_DUE_TIME = Date.parse('2024-06-28T15:00:00Z');

/** A class of "Student 1…" and "Task 1…", in the grid's order. About one cell in eleven is missing. */
export async function generateGradebookRecords(studentCount, activityCount) {
  const workspace = new MemoryWorkspace();
  const { id: classId } = await workspace.run('createClass', {
    name: GRADEBOOK_CLASS_NAME,
  });
  const students = [];
  for (let number = 1; number <= studentCount; number++)
    students.push(
      await workspace.run('createStudent', {
        firstName: `Student ${number}`,
        classIds: [classId],
      }),
    );
  for (let number = 1; number <= activityCount; number++) {
    const { id } = await workspace.run('createActivity', {
      classId,
      title: `Task ${number}`,
      type: 'assignment',
      maxPoints: 10,
      dueAt: new Date(LAST_DUE_TIME - number * DAY_MS).toISOString(),
    });
    for (const [index, student] of students.entries()) {
      const score = (number * 3 + index) % 11;
      if (score > 0)
        await workspace.run('saveGrade', { id, studentId: student.id, score });
    }
  }
  return workspace.records;
}

import { MATRIX_FIELDS } from './memoryWorkspace';

/** Creates a class of Ada, Ben and Cleo, with a matrix and the assignment "Bean diary" that uses it. */
export async function createGradingClass(api, activityFields = {}) {
  const schoolClass = await api.create('/classes', { name: 'Year 3 Science' });
  const [ada, ben, cleo] = await Promise.all(
    ['Ada', 'Ben', 'Cleo'].map(firstName =>
      api.create('/students', { firstName, classIds: [schoolClass.id] }),
    ),
  );
  const matrix = await api.create('/matrices', MATRIX_FIELDS);
  const activity = await api.create('/activities', {
    classId: schoolClass.id,
    title: 'Bean diary',
    type: 'assignment',
    matrixId: matrix.id,
    ...activityFields,
  });
  return {
    schoolClass,
    ada,
    ben,
    cleo,
    matrix,
    activity,
    saveGrade: (student, fields) =>
      api.put(`/activities/${activity.id}/grades/${student.id}`, fields),
    async getGrade(student) {
      const { body } = await api.get(`/grades?studentId=${student.id}`);
      return body.items[0];
    },
    async fileNote(student, text, filingFields = {}) {
      const evidence = await api.create('/evidence', { kind: 'text', text });
      return api.create('/filings', {
        evidenceId: evidence.id,
        studentId: student.id,
        activityId: activity.id,
        purpose: 'submission',
        ...filingFields,
      });
    },
  };
}

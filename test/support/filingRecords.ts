import { randomUUID } from 'node:crypto';
import { listServerRecords } from './apiRecords';
import { MATRIX_FIELDS } from './memoryWorkspace';

/** Ada and Ben in Science, Cleo in Art, and something of each kind to file to. */
export async function seedFilingRecords(api) {
  const science = await api.create('/classes', { name: 'Year 3 Science' });
  const art = await api.create('/classes', { name: 'Year 4 Art' });
  const addStudent = (firstName, lastName, { id }) =>
    api.create('/students', { firstName, lastName, classIds: [id] });
  const addGoal = ({ id }, title, fields = {}) =>
    api.create('/goals', { studentId: id, title, targetTrials: 2, ...fields });
  const addActivity = ({ id }, title, fields = {}) =>
    api.create('/activities', {
      classId: id,
      title,
      type: 'assignment',
      ...fields,
    });

  const ada = await addStudent('Ada', 'Okafor', science);
  const ben = await addStudent('Ben', 'Hill', science);
  const matrix = await api.create('/matrices', MATRIX_FIELDS);
  return {
    science,
    art,
    ada,
    ben,
    matrix,
    cleo: await addStudent('Cleo', 'Park', art),
    beanDiary: await addActivity(science, 'Bean diary', {
      matrixId: matrix.id,
    }),
    pondWalk: await addActivity(science, 'Pond walk', { type: 'activity' }),
    portrait: await addActivity(art, 'Self-portrait'),
    countingGoal: await addGoal(ada, 'Count to twenty'),
    closedGoal: await addGoal(ada, 'Hold a pencil', { status: 'closed' }),
    turnsGoal: await addGoal(ben, 'Take turns'),
    helpGoal: await addGoal(ben, 'Ask for help'),
  };
}

/** Creates a note and files it to `students`. Returns the evidence and the filings. */
export async function createFiledNote(
  api,
  text,
  students,
  { capturedAt = undefined, ...filingFields } = {},
) {
  const evidence = await api.create('/evidence', {
    kind: 'text',
    text,
    capturedAt,
  });
  const { items: filings } = await api.create('/filings', {
    items: students.map(({ id }) => ({
      evidenceId: evidence.id,
      studentId: id,
      ...filingFields,
    })),
  });
  return { evidence, filings };
}

/** Records one trial for each of `results`, in a new sitting unless `evidenceId` names one. Returns the sitting's id. */
export async function createSitting(
  api,
  goal,
  results,
  { text = undefined, evidenceId = randomUUID(), ...trialFields } = {},
) {
  for (const trialMet of results) {
    await api.create('/trials', {
      evidenceId,
      studentId: goal.studentId,
      goalIds: [goal.id],
      trialMet,
      ...trialFields,
    });
  }
  if (text) await api.patch(`/evidence/${evidenceId}`, { text });
  return evidenceId;
}

export function listFilings(api) {
  return listServerRecords(api, 'filings');
}

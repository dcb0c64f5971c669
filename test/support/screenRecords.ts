import {
  createFiledNote,
  createSitting,
  seedFilingRecords,
} from './filingRecords';
import { MATRIX_FIELDS, RATINGS_WORTH_5 } from './memoryWorkspace';

/** Gives every screen something to show, without media. Returns the ids that the screen catalogue names. */
export async function seedScreenRecords(api) {
  const { science, ada, ben, matrix, beanDiary, countingGoal, turnsGoal } =
    await seedFilingRecords(api);
  const classId = science.id;
  const createNote = text => api.create('/evidence', { kind: 'text', text });

  const archivedClass = await api.create('/classes', { name: 'Year 2 Music' });
  await api.patch(`/classes/${archivedClass.id}`, { archived: true });
  await api.create('/matrices', { ...MATRIX_FIELDS, archived: true });
  const plants = await api.create('/modules', { classId, title: 'Plants' });
  await api.create('/modules', { classId, title: 'Rocks' });
  await api.create('/announcements', {
    classId,
    title: 'Trip',
    body: 'Bring boots',
  });
  await api.put(`/activities/${beanDiary.id}/grades/${ben.id}`, {
    ratings: RATINGS_WORTH_5,
  });
  await api.delete(`/evidence/${(await createNote('Lost a tooth')).id}`);
  const submission = await createFiledNote(api, 'Measured daily', [ada, ben], {
    purpose: 'submission',
    activityId: beanDiary.id,
  });

  return {
    class: classId,
    student: ada.id,
    module: plants.id,
    matrix: matrix.id,
    activity: beanDiary.id,
    goal: countingGoal.id,
    secondGoal: turnsGoal.id,
    filedNote: submission.evidence.id,
    filing: submission.filings[0].id,
    sitting: await createSitting(api, countingGoal, [true, false]),
    note: (await createNote('Built a tower')).id,
    secondNote: (await createNote('Shared the blocks')).id,
  };
}

/** A call that the server refuses if it has no goal with `id`. */
export function buildGoalUpdate(id) {
  return { name: 'updateGoal', input: { id, title: 'Tie laces' } };
}

import { createFiledNote, createSitting } from './filingRecords';
import { createUploadedEvidence } from './mediaApi';
import { createPhotoBytes } from './mediaSamples';
import { RATINGS_WORTH_5 } from './memoryWorkspace';

/** Adds to `seedFilingRecords` one of everything that Ada's report shows or withholds. Her photo is stored sideways. */
export async function seedReportRecords({
  api,
  ada,
  ben,
  beanDiary,
  countingGoal,
}) {
  const file = await createPhotoBytes({
    width: 1800,
    height: 900,
    orientation: 6,
  });
  const photo = await createUploadedEvidence(api, 'photo', { file });
  await api.create('/filings', {
    evidenceId: photo.id,
    studentId: ada.id,
    caption: 'A tall tower',
  });
  await api.patch(`/students/${ada.id}`, { notes: 'Tires after lunch' });
  await api.put(`/activities/${beanDiary.id}/grades/${ada.id}`, {
    ratings: RATINGS_WORTH_5,
    feedback: 'Careful measuring',
  });
  await createSitting(api, countingGoal, [true, false]);
  await createFiledNote(api, 'Built a bridge', [ada, ben]);
  await createFiledNote(api, 'Argued with Ben', [ada]);
  await createFiledNote(api, 'First day', [ada], {
    capturedAt: '2020-09-01T12:00:00Z',
  });
}

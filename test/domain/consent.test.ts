import { beforeEach, expect, test } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
let restrictedStudent;

beforeEach(async () => {
  classroom = await Classroom.create();
  restrictedStudent = await classroom.addStudent({ noPhotos: true });
});

async function filePhoto() {
  const { id } = await classroom.addNote({ kind: 'photo' });
  return classroom.addFiling({ evidenceId: id });
}

test.each(['photo', 'video'])(
  'a group %s is refused with every restricted student',
  async kind => {
    const { id: evidenceId } = await classroom.addNote({ kind });
    const secondStudent = await classroom.addStudent({ noPhotos: true });
    const items = [classroom.student, restrictedStudent, secondStudent].map(
      ({ id }) => ({ evidenceId, studentId: id }),
    );

    expect(
      await classroom.getRefusal('createFilings', { items }),
    ).toMatchObject({
      code: 'photosNotAllowed',
      ids: [restrictedStudent.id, secondStudent.id],
    });
  },
);

test.each(['audio', 'text'])(
  '%s can be filed to a restricted student',
  async kind => {
    const evidence = await classroom.addNote({ kind });
    await classroom.addFiling({
      evidenceId: evidence.id,
      studentId: restrictedStudent.id,
    });

    expect(classroom.reload('evidence', evidence).filed).toBe(true);
  },
);

test('a photo cannot be moved to a restricted student', async () => {
  const { id } = await filePhoto();

  expect(
    await classroom.getRefusal('updateFiling', {
      id,
      studentId: restrictedStudent.id,
    }),
  ).toMatchObject({
    code: 'photosNotAllowed',
  });
});

test('a photo that was filed before the restriction stays editable', async () => {
  const { id, studentId } = await filePhoto();
  await classroom.run('updateStudent', { id: studentId, noPhotos: true });

  expect(
    await classroom.run('updateFiling', { id, caption: 'A bridge' }),
  ).toMatchObject({ caption: 'A bridge' });
});

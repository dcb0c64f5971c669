import { buildEdit } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, RATINGS_WORTH_5 } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('an edit', () => {
  const editStudent = fields =>
    classroom.run('updateStudent', { id: classroom.student.id, ...fields });

  it('is built from the changed fields and their old values', () => {
    expect(
      buildEdit(classroom.student, { firstName: 'Ava', lastName: 'Okafor' }),
    ).toEqual({ firstName: 'Ava', was: { firstName: ['Ada'] } });
  });

  it("merges with another device's edit of a different field", async () => {
    await editStudent({ notes: 'Left-handed' });
    expect(
      await editStudent({ firstName: 'Ava', was: { firstName: ['Ada'] } }),
    ).toEqual({ ...classroom.student, firstName: 'Ava', notes: 'Left-handed' });
  });

  it('conflicts with a stored value that the client has not seen', async () => {
    await expect(
      editStudent({ firstName: 'Ava', was: { firstName: ['Eve'] } }),
    ).rejects.toMatchObject({
      code: 'conflict',
      details: { field: 'firstName' },
    });
  });

  it('accepts any of the seen values', async () => {
    expect(
      (
        await editStudent({
          firstName: 'Ava',
          was: { firstName: ['Eve', 'Ada'] },
        })
      ).firstName,
    ).toBe('Ava');
  });

  it('does not conflict with the same change', async () => {
    expect(
      (await editStudent({ firstName: 'Ada', was: { firstName: ['Eve'] } }))
        .firstName,
    ).toBe('Ada');
  });

  it('treats a null `was` as absent', async () => {
    expect((await editStudent({ firstName: 'Ava', was: null })).firstName).toBe(
      'Ava',
    );
  });

  it('clears a name with null', async () => {
    expect((await editStudent({ lastName: null })).lastName).toBe('');
  });

  it('cannot change enrolment', async () => {
    await expect(editStudent({ classIds: [] })).rejects.toMatchObject({
      code: 'immutableField',
    });
  });

  it('clears a description with null', async () => {
    const { id } = await classroom.addActivity({ description: 'Daily' });
    expect(
      (await classroom.run('updateActivity', { id, description: null }))
        .description,
    ).toBe('');
  });

  it('clears ratings with null', async () => {
    const activity = await classroom.addMatrixActivity();
    await classroom.saveGrade(activity, { ratings: RATINGS_WORTH_5 });
    expect(
      (await classroom.saveGrade(activity, { score: null, ratings: null }))
        .status,
    ).toBe('notSubmitted');
  });

  it('reads null in `was` as empty ratings', async () => {
    const activity = await classroom.addMatrixActivity();
    expect(
      (
        await classroom.saveGrade(activity, {
          ratings: RATINGS_WORTH_5,
          was: { ratings: [null] },
        })
      ).ratingTotal,
    ).toBe(5);
  });

  it('does not read null in `was` as a score of zero', async () => {
    const activity = await classroom.addActivity();
    await classroom.saveGrade(activity, { score: 0 });
    expect(
      (
        await classroom.getGradeRefusal(activity, {
          score: 7,
          was: { score: [null] },
        })
      ).code,
    ).toBe('conflict');
  });

  it('cannot clear a required field with null', async () => {
    expect(
      await classroom.getRefusal('updateClass', {
        id: classroom.schoolClass.id,
        name: null,
      }),
    ).toMatchObject({ code: 'invalid', field: 'name' });
  });
});

import { RESOURCES } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('saving a class with its roster', () => {
  it('enrols new and existing students', async () => {
    const { id } = await classroom.addClass({
      newStudents: [{ firstName: 'Bo' }],
      enrolStudentIds: [classroom.student.id],
    });
    const roster = classroom.records.find('students', 'classIds', id);
    expect(roster.map(student => student.firstName).sort()).toEqual([
      'Ada',
      'Bo',
    ]);
  });

  it('unenrols students in an edit', async () => {
    await classroom.run('updateClass', {
      id: classroom.schoolClass.id,
      unenrolStudentIds: [classroom.student.id],
    });
    expect(classroom.reload('students', classroom.student).classIds).toEqual(
      [],
    );
  });

  it('names the row of a student without a name', async () => {
    const input = {
      name: 'Art',
      newStudents: [{ firstName: 'Bo' }, { externalId: '7' }],
    };
    expect((await classroom.getRefusal('createClass', input)).field).toBe(
      'newStudents.1.firstName',
    );
  });
});

describe('deleting a class', () => {
  async function deleteClass(fields = {}) {
    const { id } = classroom.schoolClass;
    await classroom.run('updateClass', { id, archived: true });
    await classroom.run('deleteClass', { id, ...fields });
  }

  it('is refused until the class is archived', async () => {
    expect(
      (await classroom.getRefusal('deleteClass', classroom.schoolClass)).code,
    ).toBe('classNotArchived');
  });

  it('removes its modules, announcements, activities and grades', async () => {
    const classModule = await classroom.addModule();
    const activity = await classroom.addActivity({ moduleId: classModule.id });
    await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, { score: 1 });
    await classroom.addAnnouncement();
    await deleteClass();
    const remainingResources = RESOURCES.filter(
      resource => classroom.records.list(resource).length > 0,
    );
    expect(remainingResources).toEqual(['students', 'evidence', 'filings']);
  });

  it('unenrols its students', async () => {
    await deleteClass();
    expect(classroom.reload('students', classroom.student).classIds).toEqual(
      [],
    );
  });

  it('leaves its filings as artifacts with no class', async () => {
    await classroom.addSubmission(await classroom.addActivity());
    await classroom.addFiling({ classId: classroom.schoolClass.id });
    await deleteClass();
    const artifact = { purpose: 'artifact', classId: null, activityId: null };
    expect(classroom.records.list('filings')).toMatchObject([
      artifact,
      artifact,
    ]);
  });

  it('conflicts with a mark that the confirmation did not count', async () => {
    await classroom.saveGrade(await classroom.addActivity(), { score: 1 });
    await expect(deleteClass({ confirmedIds: [] })).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

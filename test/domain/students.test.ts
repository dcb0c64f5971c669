import {
  commands,
  compareStudents,
  formatStudentName,
  LIMITS,
} from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, UNKNOWN_ID } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

describe('a student', () => {
  it.each(['firstName', 'lastName'])('may have only a %s', async field => {
    expect(
      formatStudentName(
        await classroom.run('createStudent', { [field]: 'Wulan' }),
      ),
    ).toBe('Wulan');
  });

  it('cannot lose both names in an edit', async () => {
    const edit = { id: classroom.student.id, firstName: ' ', lastName: '' };
    expect(await classroom.getRefusal('updateStudent', edit)).toMatchObject({
      code: 'invalid',
      field: 'firstName',
    });
  });

  it('may share a name with a classmate', async () => {
    const { firstName, lastName } = classroom.student;
    await classroom.addStudent({ firstName, lastName });
    expect(classroom.records.list('students')).toHaveLength(2);
  });

  it('keeps the leading zeros of an external id', async () => {
    expect(
      (await classroom.addStudent({ externalId: '00123' })).externalId,
    ).toBe('00123');
  });

  it('sorts by name regardless of case and accents', () => {
    const students = ['Zoe', 'émile', 'Finn'].map(firstName => ({
      firstName,
      lastName: '',
    }));
    expect(students.sort(compareStudents).map(formatStudentName)).toEqual([
      'émile',
      'Finn',
      'Zoe',
    ]);
  });
});

describe('enrolment', () => {
  const enrolStudent = ({ id }) =>
    classroom.run('enrolStudent', { id, studentId: classroom.student.id });

  it('adds a second class', async () => {
    const otherClass = await classroom.addClass();
    expect((await enrolStudent(otherClass)).classIds).toEqual([
      classroom.schoolClass.id,
      otherClass.id,
    ]);
  });

  it('is idempotent', async () => {
    expect(await enrolStudent(classroom.schoolClass)).toEqual(
      classroom.student,
    );
  });

  it("restores a student's history after unenrolling", async () => {
    const activity = await classroom.addActivity();
    await classroom.addSubmission(activity);
    await classroom.saveGrade(activity, { score: 1 });
    const snapshot = classroom.getSnapshot();
    await classroom.unenrolStudent();
    await enrolStudent(classroom.schoolClass);
    expect(classroom.getSnapshot()).toEqual(snapshot);
  });

  it('is refused beyond the classIds limit', async () => {
    for (let count = 1; count < LIMITS.referenceCount; count++)
      await enrolStudent(await classroom.addClass());
    await expect(
      enrolStudent(await classroom.addClass()),
    ).rejects.toMatchObject({
      details: { field: 'classIds', limit: LIMITS.referenceCount },
    });
  });
});

describe('deleting a student', () => {
  let classmate;
  beforeEach(async () => {
    classmate = await classroom.addStudent();
  });

  const deleteStudent = (fields = {}) =>
    classroom.run('deleteStudent', { id: classroom.student.id, ...fields });

  it('removes their goals, grades, filings and own evidence', async () => {
    await classroom.addSubmission(await classroom.addActivity());
    await classroom.addTrial(await classroom.addGoal());
    await deleteStudent();
    const resources = ['students', 'goals', 'grades', 'filings', 'evidence'];
    expect(
      resources.flatMap(resource => classroom.records.list(resource)),
    ).toEqual([classmate]);
  });

  it('keeps group evidence for the other students', async () => {
    const { evidenceId } = await classroom.addFiling();
    const otherFiling = await classroom.addFiling({
      evidenceId,
      studentId: classmate.id,
    });
    await deleteStudent();
    expect(classroom.records.list('filings')).toEqual([otherFiling]);
    expect(classroom.records.get('evidence', evidenceId).filed).toBe(true);
  });

  it("removes ticked evidence and recomputes the other students' grades", async () => {
    const activity = await classroom.addActivity();
    const { evidenceId } = await classroom.addSubmission(activity, {
      studentId: classmate.id,
    });
    await deleteStudent({ deleteEvidenceIds: [evidenceId] });
    expect(classroom.records.list('evidence')).toEqual([]);
    expect(classroom.getGrade(activity, classmate).status).toBe('notSubmitted');
  });

  it('clears ticked captions', async () => {
    const filing = await classroom.addFiling({
      studentId: classmate.id,
      caption: 'With Ada',
    });
    await deleteStudent({ clearCaptionFilingIds: [filing.id] });
    expect(classroom.reload('filings', filing).caption).toBeNull();
  });

  it('skips ticked records that are already deleted', async () => {
    const { id } = classroom.student;
    const { changes } = await classroom.execute(commands.deleteStudent, {
      id,
      deleteEvidenceIds: [UNKNOWN_ID],
      clearCaptionFilingIds: [UNKNOWN_ID],
    });
    expect(changes).toEqual([
      { resource: 'students', id, record: null },
      { resource: 'erasures', id, record: { id, resource: 'students' } },
    ]);
  });

  it('conflicts with a filing that the confirmation did not count', async () => {
    await classroom.addFiling();
    await expect(deleteStudent({ confirmedIds: [] })).rejects.toMatchObject({
      code: 'conflict',
    });
  });
});

import { buildCommandRequest, recordSchemas } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, UNKNOWN_ID } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const subjects = [
  [
    'Class',
    'classes',
    [
      'term',
      'colour',
      'archived',
      'createdAt',
      'newStudents',
      'enrolStudentIds',
    ],
  ],
  [
    'Student',
    'students',
    ['lastName', 'externalId', 'email', 'notes', 'classIds'],
  ],
  ['Module', 'modules', ['position', 'published']],
  ['Matrix', 'matrices', ['archived', 'replacesId']],
  [
    'Activity',
    'activities',
    ['description', 'moduleId', 'dueAt', 'maxPoints', 'matrixId', 'createdAt'],
  ],
  ['Goal', 'goals', ['description', 'status', 'createdAt']],
  ['Announcement', 'announcements', ['publishAt', 'status', 'createdAt']],
  [
    'Evidence',
    'evidence',
    ['durationSec', 'capturedAt', 'uploadState', 'localUri', 'remotePath'],
  ],
  [
    'Filing',
    'filings',
    [
      'classId',
      'purpose',
      'activityId',
      'goalIds',
      'trialMet',
      'caption',
      'matrixId',
      'ratings',
      'createdAt',
    ],
  ],
];

describe.each(subjects)('%s input', (subject, resource, optionalFields) => {
  const addRecord = fields =>
    classroom[subject === 'Evidence' ? 'addNote' : `add${subject}`](fields);
  const setOptionalFields = value =>
    Object.fromEntries(['id', ...optionalFields].map(field => [field, value]));

  it.each([undefined, null])(
    'gives a valid record when the id and optional fields are %s',
    async value => {
      const record = await addRecord(setOptionalFields(value));
      expect(record).toStrictEqual(recordSchemas[resource].parse(record));
    },
  );

  it('takes a chosen id in either case', async () => {
    expect((await addRecord({ id: UNKNOWN_ID.toUpperCase() })).id).toBe(
      UNKNOWN_ID,
    );
  });

  it('cannot reuse an id', async () => {
    const { id } = await addRecord();
    await expect(addRecord({ id })).rejects.toMatchObject({
      code: 'alreadyExists',
    });
  });

  it('changes nothing when a fetched record is sent back as an edit', async () => {
    const record = await addRecord();
    expect(
      await classroom.run(`update${subject}`, {
        ...record,
        teacherId: UNKNOWN_ID,
      }),
    ).toStrictEqual(record);
  });

  it('changes nothing when an edit has no fields', async () => {
    const record = await addRecord();
    expect(
      await classroom.run(`update${subject}`, { id: record.id }),
    ).toStrictEqual(record);
  });

  it.each(['update', 'delete'])(
    'is refused on %s of an unknown id',
    async verb => {
      expect(
        await classroom.getRefusal(`${verb}${subject}`, { id: UNKNOWN_ID }),
      ).toMatchObject({ code: 'notFound', field: 'id' });
    },
  );
});

it.each([
  ['addStudent', 'classIds', [UNKNOWN_ID]],
  ['addClass', 'enrolStudentIds', [UNKNOWN_ID]],
  ['addModule', 'classId', UNKNOWN_ID],
  ['addMatrix', 'replacesId', UNKNOWN_ID],
  ['addActivity', 'classId', UNKNOWN_ID],
  ['addActivity', 'moduleId', UNKNOWN_ID],
  ['addActivity', 'matrixId', UNKNOWN_ID],
  ['addGoal', 'studentId', UNKNOWN_ID],
  ['addAnnouncement', 'classId', UNKNOWN_ID],
  ['addFiling', 'evidenceId', UNKNOWN_ID],
  ['addFiling', 'studentId', UNKNOWN_ID],
  ['addFiling', 'classId', UNKNOWN_ID],
  ['addFiling', 'activityId', UNKNOWN_ID],
  ['addFiling', 'matrixId', UNKNOWN_ID],
])('%s refuses an unknown %s', async (builder, field, value) => {
  await expect(classroom[builder]({ [field]: value })).rejects.toMatchObject({
    code: 'notFound',
    details: { field },
  });
});

describe('derived fields from a client', () => {
  it('are ignored on evidence', async () => {
    const input = {
      kind: 'photo',
      filed: true,
      remotePath: '../other.jpg',
      uploadState: 'uploaded',
    };
    expect(await classroom.run('createEvidence', input)).toMatchObject({
      filed: false,
      remotePath: null,
      uploadState: 'local',
    });
  });

  it('do not include localUri', async () => {
    expect(
      await classroom.run('createEvidence', {
        kind: 'photo',
        localUri: 'file:///photo.jpg',
      }),
    ).not.toHaveProperty('localUri');
  });

  it('are ignored on a filing', async () => {
    expect(
      (await classroom.addFiling({ ratingTotal: 9 })).ratingTotal,
    ).toBeNull();
  });

  it('are ignored on a goal', async () => {
    expect(
      await classroom.addGoal({ status: 'met', trialsMet: 9 }),
    ).toMatchObject({ status: 'active', trialsMet: 0 });
  });

  it('are ignored on a grade', async () => {
    const activity = await classroom.addActivity();
    expect(
      await classroom.saveGrade(activity, { status: 'graded', ratingTotal: 9 }),
    ).toMatchObject({ status: 'notSubmitted', ratingTotal: null });
  });
});

describe('buildCommandRequest', () => {
  it('moves path parameters out of the body', () => {
    expect(
      buildCommandRequest({
        name: 'saveGrade',
        input: { id: 'a', studentId: 'b', score: 7 },
      }),
    ).toEqual({
      method: 'PUT',
      path: '/activities/a/grades/b',
      body: { score: 7 },
    });
  });

  it('keeps the id of a new record in the body', () => {
    const input = { id: UNKNOWN_ID, name: 'Art' };
    expect(buildCommandRequest({ name: 'createClass', input })).toEqual({
      method: 'POST',
      path: '/classes',
      body: input,
    });
  });
});

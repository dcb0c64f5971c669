import {
  buildRecreateCall,
  DEFAULT_DISCLOSURE_OPTIONS,
  discloseStudentRecords,
  executeCommand,
  purgeExpiredDeletionsCommand,
  RESOURCES,
} from '@noticebook/domain';
import { beforeEach, describe, expect, test } from 'vitest';
import {
  Classroom,
  MemoryWorkspace,
  RATINGS_WORTH_5,
} from '../support/memoryWorkspace';

const MENTION = 'Worked with lukasz';
const MARCH = {
  from: '2020-03-01T00:00:00.000Z',
  to: '2020-03-31T23:59:59.999Z',
};

let classroom;
let classmate;

beforeEach(async () => {
  classroom = await Classroom.create();
  classmate = await classroom.addStudent({
    firstName: 'Łukasz',
    lastName: 'Nowak',
  });
});

function discloseRecords(options = {}) {
  const student = classroom.reload('students', classroom.student);
  return discloseStudentRecords(classroom.records, student, {
    ...DEFAULT_DISCLOSURE_OPTIONS,
    ...options,
  });
}

function getDisclosedJson(options = {}) {
  const { records } = discloseRecords(options);
  return JSON.stringify(RESOURCES.map(resource => records.list(resource)));
}

async function fileNote(fields) {
  const { id } = await classroom.addNote(fields);
  return classroom.addFiling({ evidenceId: id });
}

async function fileSharedPhoto(text) {
  const { evidenceId } = await fileNote({ kind: 'photo', text });
  await classroom.addFiling({
    evidenceId,
    studentId: classmate.id,
    caption: 'Needed reminders',
  });
  return evidenceId;
}

async function gradeActivity(fields, gradeFields = { score: 1 }) {
  return classroom.saveGrade(await classroom.addActivity(fields), gradeFields);
}

async function gradeWithMatrix(fields) {
  return gradeActivity({ matrixId: (await classroom.addMatrix(fields)).id });
}

describe('shared evidence', () => {
  test('is counted and withheld', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    expect(discloseRecords().sensitiveContent.sharedEvidenceCount).toBe(1);
    expect(getDisclosedJson()).not.toContain(evidenceId);
  });

  test("is included on request, without the other student's filing", async () => {
    await fileSharedPhoto('A bridge');
    const json = getDisclosedJson({ includeSharedEvidence: true });
    expect(json).toContain('A bridge');
    expect(json).not.toMatch(new RegExp(`${classmate.id}|Needed reminders`));
  });

  test.each(['includeSharedEvidence', 'includeMentions'])(
    'that names a student needs more than %s',
    async option => {
      const evidenceId = await fileSharedPhoto(MENTION);
      expect(getDisclosedJson({ [option]: true })).not.toContain(evidenceId);
    },
  );

  test("keeps the student's trial result, on an empty note", async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await classroom.addTrial(await classroom.addGoal(), {
      evidenceId,
      caption: 'Both counted',
    });
    const { records } = discloseRecords();
    expect(records.list('filings')).toMatchObject([
      { trialMet: true, caption: null },
    ]);
    expect(records.list('evidence')).toMatchObject([
      { kind: 'text', text: null, remotePath: null },
    ]);
  });

  test('does not include evidence that is filed twice to one student', async () => {
    const { evidenceId } = await fileNote({ text: 'A bridge' });
    await classroom.addTrial(await classroom.addGoal(), { evidenceId });
    expect(getDisclosedJson()).toContain('A bridge');
  });
});

describe("another student's name", () => {
  test.each([
    ['note', () => fileNote({ text: MENTION })],
    ['caption', () => classroom.addFiling({ caption: MENTION })],
    ['goal title', () => classroom.addGoal({ title: MENTION })],
    ['goal description', () => classroom.addGoal({ description: MENTION })],
    ['feedback', () => gradeActivity({}, { feedback: MENTION })],
    ['activity title', () => gradeActivity({ title: MENTION })],
    [
      'class name',
      () =>
        classroom.run('updateClass', {
          id: classroom.schoolClass.id,
          name: MENTION,
        }),
    ],
    ['matrix name', () => gradeWithMatrix({ name: MENTION })],
    [
      'descriptor',
      () =>
        gradeWithMatrix({
          criteria: [{ label: 'Method', descriptors: { low: MENTION } }],
        }),
    ],
  ])(
    'in a %s is listed, and withheld unless requested',
    async (_field, addRecord) => {
      await addRecord();
      expect(discloseRecords().sensitiveContent.mentions).toEqual([MENTION]);
      expect(getDisclosedJson()).not.toContain(MENTION);
      expect(getDisclosedJson({ includeMentions: true })).toContain(MENTION);
    },
  );

  test('in feedback leaves the mark', async () => {
    await classroom.saveGrade(await classroom.addMatrixActivity(), {
      ratings: RATINGS_WORTH_5,
      feedback: MENTION,
    });
    expect(discloseRecords().records.list('grades')).toMatchObject([
      { score: 5, feedback: null },
    ]);
  });

  test('in a caption withholds the photo', async () => {
    const { id } = await classroom.addNote({ kind: 'photo', text: null });
    await classroom.addFiling({ evidenceId: id, caption: MENTION });
    expect(getDisclosedJson()).not.toContain(id);
  });

  test('withholds private notes that are requested', async () => {
    await classroom.run('updateStudent', {
      id: classroom.student.id,
      notes: MENTION,
    });
    expect(getDisclosedJson({ includeNotes: true })).not.toContain(MENTION);
  });

  test("excludes the words of the student's own name", async () => {
    await classroom.addStudent({ firstName: 'Ada', lastName: 'Smith' });
    await classroom.addStudent({ firstName: 'Chidi', lastName: 'Okafor' });
    for (const text of ['Ada Okafor sang', 'Ada Smith sang', 'Chidi sang'])
      await fileNote({ text });
    expect(discloseRecords().sensitiveContent.mentions).toEqual([
      'Ada Smith sang',
      'Chidi sang',
    ]);
  });
});

describe('a period', () => {
  test('includes evidence at both of its bounds, and none beyond', async () => {
    for (const capturedAt of [
      '2020-02-29T23:59:59.999Z',
      MARCH.from,
      MARCH.to,
      '2020-04-01T00:00:00.000Z',
    ])
      await fileNote({ capturedAt });
    expect(discloseRecords(MARCH).records.list('evidence')).toMatchObject([
      { capturedAt: MARCH.from },
      { capturedAt: MARCH.to },
    ]);
  });

  test('includes work that was due in it and graded later', async () => {
    const expectedGrade = await gradeActivity({ dueAt: MARCH.from });
    await gradeActivity({});
    expect(discloseRecords(MARCH).records.list('grades')).toEqual([
      expectedGrade,
    ]);
  });

  test('excludes a goal that was set after it', async () => {
    await classroom.addGoal();
    expect(discloseRecords(MARCH).records.list('goals')).toEqual([]);
  });
});

describe('with a student marked "no photos or video"', () => {
  const ALL_OPTIONS = { includeSharedEvidence: true, includeMentions: true };

  test("no option puts their photo in another student's records", async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await classroom.run('updateStudent', { id: classmate.id, noPhotos: true });
    expect(getDisclosedJson(ALL_OPTIONS)).not.toContain(evidenceId);
  });

  test('their filing in Recently deleted still withholds the photo', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await classroom.run('updateStudent', { id: classmate.id, noPhotos: true });
    const [filing] = classroom.records.find(
      'filings',
      'studentId',
      classmate.id,
    );
    await classroom.run('deleteFiling', { id: filing.id });
    expect(getDisclosedJson(ALL_OPTIONS)).not.toContain(evidenceId);
  });

  test('their own records may hold it', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await classroom.run('updateStudent', {
      id: classroom.student.id,
      noPhotos: true,
    });
    expect(getDisclosedJson(ALL_OPTIONS)).toContain(evidenceId);
  });
});

describe("after a classmate's filing is gone", () => {
  const WITH_SHARED = { includeSharedEvidence: true };

  const findFiling = () =>
    classroom.records.find('filings', 'studentId', classmate.id)[0];
  const restrictClassmate = () =>
    classroom.run('updateStudent', { id: classmate.id, noPhotos: true });
  const eraseClassmate = () =>
    classroom.run('deleteStudent', { id: classmate.id });
  const moveFiling = ({ id }) =>
    classroom.run('updateFiling', { id, studentId: classroom.student.id });

  test.each([
    ['an erasure', eraseClassmate],
    ['a move', moveFiling],
    [
      'a permanent delete',
      ({ id }) => classroom.run('deleteFiling', { id, permanent: true }),
    ],
    [
      'a delete and an erasure',
      async ({ id }) => {
        await classroom.run('deleteFiling', { id });
        await eraseClassmate();
      },
    ],
    [
      'the retention period',
      async ({ id }) => {
        await classroom.run('deleteFiling', { id });
        const { changes } = await executeCommand(
          classroom.records,
          purgeExpiredDeletionsCommand,
          {},
          { now: '2900-01-01T00:00:00.000Z' },
        );
        for (const change of changes) classroom.records.applyChange(change);
      },
    ],
    [
      'a purge while the photo is deleted',
      async ({ id, evidenceId }) => {
        await classroom.run('deleteFiling', { id });
        await classroom.run('deleteEvidence', { id: evidenceId });
        await classroom.run('purgeFilings', { filingIds: [id] });
        await classroom.run('restoreEvidence', { id: evidenceId });
      },
    ],
  ])(
    'a restricted group photo stays withheld after %s',
    async (_action, removeFiling) => {
      const evidenceId = await fileSharedPhoto('A bridge');
      await restrictClassmate();
      await removeFiling(findFiling());
      expect(getDisclosedJson(WITH_SHARED)).not.toContain(evidenceId);
    },
  );

  test('group evidence that an erasure kept counts as shared', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await eraseClassmate();
    expect(getDisclosedJson()).not.toContain(evidenceId);
    expect(getDisclosedJson(WITH_SHARED)).toContain(evidenceId);
  });

  test('a later erasure does not relax a restriction', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    const { id } = await classroom.addStudent();
    await classroom.addFiling({ evidenceId, studentId: id });
    await restrictClassmate();
    await eraseClassmate();
    await classroom.run('deleteStudent', { id });
    expect(getDisclosedJson(WITH_SHARED)).not.toContain(evidenceId);
  });

  test('a photo moved from an unrestricted student is disclosed', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await moveFiling(findFiling());
    expect(getDisclosedJson()).toContain(evidenceId);
  });

  test('a photo moved from a restricted student alone counts as shared', async () => {
    const { id } = await classroom.addNote({ kind: 'photo', text: null });
    await classroom.addFiling({ evidenceId: id, studentId: classmate.id });
    await restrictClassmate();
    await moveFiling(findFiling());
    expect(getDisclosedJson()).not.toContain(id);
    expect(getDisclosedJson(WITH_SHARED)).toContain(id);
  });

  test('evidence that is sent back to a restored server keeps its limit', async () => {
    const evidenceId = await fileSharedPhoto('A bridge');
    await eraseClassmate();
    const { name, input } = buildRecreateCall(
      'evidence',
      classroom.records.get('evidence', evidenceId),
    );
    expect(await new MemoryWorkspace().run(name, input)).toMatchObject({
      disclosureLimit: 'shared',
    });
  });
});

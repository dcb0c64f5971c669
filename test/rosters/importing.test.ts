import {
  assignClasses,
  buildImportCalls,
  LIMITS,
  listRosterClasses,
  matchRosterEntries,
  parseRosterText,
  readRosterStudents,
  resolveTargetClasses,
} from '@noticebook/domain';
import times from 'lodash/times.js';
import { beforeEach, describe, expect, test } from 'vitest';
import { MemoryWorkspace } from '../support/memoryWorkspace';
import { readFixture } from '../support/rosterFiles';

const HEADER = 'Name,Student ID,Email,Class';

let workspace;
let art;

beforeEach(async () => {
  workspace = new MemoryWorkspace();
  art = await workspace.run('createClass', { name: 'Art', term: 'Spring' });
});

function addEva(fields = {}) {
  return workspace.run('createStudent', {
    firstName: 'Eva',
    lastName: 'Díaz',
    ...fields,
  });
}

function matchText(text) {
  const { records } = workspace;
  const [{ rows, mapping }] = parseRosterText(text);
  const { entries } = readRosterStudents(rows, mapping);
  const targets = resolveTargetClasses(
    listRosterClasses(entries),
    art,
    records.list('classes'),
  );
  return matchRosterEntries(
    assignClasses(entries, targets),
    records.list('students'),
  );
}

const matchRows = (...rows) => matchText([HEADER, ...rows].join('\n'));
const listStudents = () => workspace.records.list('students');

async function importMatches(matches) {
  for (const { name, input } of buildImportCalls(matches, art.term, workspace))
    await workspace.run(name, input);
}

describe('matching', () => {
  test.each([
    ['an ID', 'Evita Diaz,a7,,'],
    ['an e-mail address', 'Eva Vega,,EVA@school.example,'],
  ])('%s identifies a student', async (_name, row) => {
    await addEva({ externalId: 'A7', email: 'eva@school.example' });
    expect(matchRows(row)).toMatchObject([{ type: 'existing' }]);
  });

  test('a name in the class is the same child by default', async () => {
    await addEva({ classIds: [art.id] });
    expect(matchRows('"DIAZ, EVA",,,')).toMatchObject([
      { type: 'question', isSameChild: true },
    ]);
  });

  test('a name outside the class is another child by default', async () => {
    await addEva();
    expect(matchRows('Eva Díaz,,,')).toMatchObject([
      { type: 'question', isSameChild: false },
    ]);
  });

  test.each([
    ['008', false],
    ['7', true],
  ])(
    'for a classmate with ID 007, the same name with ID %s defaults to %s',
    async (externalId, isSameChild) => {
      await addEva({ externalId: '007', classIds: [art.id] });
      expect(matchRows(`Eva Díaz,${externalId},,`)).toMatchObject([
        { type: 'question', isSameChild },
      ]);
    },
  );

  test.each([
    ['externalId', 'Kofi Boateng,1,,'],
    ['email', 'Leo Díaz,,family@home.example,'],
  ])(
    'the same %s under another name is a question',
    async (sharedField, row) => {
      await addEva({ externalId: '1', email: 'family@home.example' });
      expect(matchRows(row)).toMatchObject([
        { type: 'question', sharedField, isSameChild: false },
      ]);
    },
  );

  test('a student identified by a later row is no candidate for a namesake', async () => {
    await addEva({ externalId: '7', classIds: [art.id] });
    expect(matchRows('Eva Díaz,,,', 'Eva Díaz,7,,')).toMatchObject([
      { type: 'new' },
      { type: 'existing' },
    ]);
  });

  test('a name listed in two classes matches the one student who is in both', async () => {
    const music = await workspace.run('createClass', { name: 'Music' });
    const student = await addEva({ classIds: [art.id, music.id] });
    expect(matchRows('Eva Díaz,,,Art', 'Eva Díaz,,,Music')).toMatchObject([
      { student },
      { student },
    ]);
  });
});

describe('importing', () => {
  test.each([
    'plain.csv',
    'pasted-names.txt',
    'moodle-participants.csv',
    'canvas-gradebook.csv',
  ])('%s a second time changes nothing', async fileName => {
    const text = readFixture(fileName).toString();
    await importMatches(matchText(text));
    expect(buildImportCalls(matchText(text), '', workspace)).toEqual([]);
  });

  test('a matched student is enrolled and gains only what is missing', async () => {
    const eva = await addEva({ email: 'eva@school.example' });
    const [question] = matchRows('EVA DIAZ,007,other@school.example,');
    await importMatches([{ ...question, isSameChild: true }]);
    expect(listStudents()).toEqual([
      { ...eva, externalId: '007', classIds: [art.id] },
    ]);
  });

  test('an ID that was set after the preview is kept', async () => {
    const { id } = await addEva({ classIds: [art.id] });
    const matches = matchRows('Eva Díaz,007,,');
    await workspace.run('updateStudent', { id, externalId: '42' });
    await importMatches(matches);
    expect(listStudents()).toMatchObject([{ externalId: '42' }]);
  });

  test('a student deleted after the preview is skipped', async () => {
    const { id } = await addEva({ externalId: '7' });
    const matches = matchRows('Eva Díaz,7,,', 'Kofi,8,,');
    await workspace.run('deleteStudent', { id });
    await importMatches(matches);
    expect(listStudents()).toMatchObject([{ firstName: 'Kofi' }]);
  });

  test('a child in an existing and a missing class becomes one student in both', async () => {
    const existingClass = await workspace.run('createClass', { name: '3 B' });
    await importMatches(matchRows('Eva,7,,3b', 'Eva,7,,Music'));
    const music = workspace.records
      .list('classes')
      .find(({ name, term }) => name === 'Music' && term === 'Spring');
    expect(listStudents()).toMatchObject([
      { classIds: [existingClass.id, music.id] },
    ]);
  });

  test('the longest possible rows stay within the body limit', () => {
    const text = '李'.repeat(LIMITS.nameLength);
    const entry = {
      firstName: text,
      lastName: text,
      externalId: text,
      email: text,
      targets: [art],
    };
    const calls = buildImportCalls(
      times(LIMITS.rosterRowCount, () => ({ type: 'new', entry })),
      '',
      workspace,
    );
    const sizes = calls.map(call => Buffer.byteLength(JSON.stringify(call)));
    expect(Math.max(...sizes)).toBeLessThan(LIMITS.jsonBodyBytes);
  });
});

describe("a student's e-mail address", () => {
  test.each([
    [' Eva@School.example ', 'eva@school.example'],
    [' ', null],
  ])('%j is stored as %j', async (email, expectedEmail) => {
    expect((await addEva({ email })).email).toBe(expectedEmail);
  });

  test('must be an address', async () => {
    expect(
      await workspace.getRefusal('createStudent', {
        firstName: 'Eva',
        email: 'eva',
      }),
    ).toMatchObject({
      code: 'invalid',
      field: 'email',
    });
  });
});

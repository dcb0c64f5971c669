import { commands } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { Classroom, UNKNOWN_ID } from '../support/memoryWorkspace';

let classroom;
beforeEach(async () => {
  classroom = await Classroom.create();
});

const createList = (length, createItem) =>
  Array.from({ length }, (_, index) => createItem(index));

describe.each([
  ['addClass', 'name', 80],
  ['addClass', 'term', 200],
  ['addStudent', 'firstName', 200],
  ['addStudent', 'externalId', 200],
  ['addStudent', 'notes', 20_000],
  ['addModule', 'title', 200],
  ['addMatrix', 'name', 200],
  ['addActivity', 'title', 200],
  ['addActivity', 'description', 20_000],
  ['addGoal', 'title', 200],
  ['addGoal', 'description', 20_000],
  ['addAnnouncement', 'title', 120],
  ['addAnnouncement', 'body', 5000],
  ['addNote', 'text', 20_000],
  ['addFiling', 'caption', 20_000],
])('%s %s', (builder, field, limit) => {
  it(`accepts ${limit} characters`, async () => {
    expect(
      (await classroom[builder]({ [field]: 'x'.repeat(limit) }))[field],
    ).toHaveLength(limit);
  });

  it('refuses one more and names the limit', async () => {
    await expect(
      classroom[builder]({ [field]: 'x'.repeat(limit + 1) }),
    ).rejects.toMatchObject({
      message: expect.stringContaining(String(limit)),
      details: { field: expect.stringContaining(field), limit },
    });
  });
});

describe('numbers and counts', () => {
  const createLevels = count =>
    createList(count, index => ({
      id: `l${index}`,
      label: 'Level',
      points: index,
    }));
  const createCriteria = count =>
    createList(count, index => ({ id: `c${index}`, label: 'Criterion' }));

  describe.each([
    ['addActivity', 'maxPoints', 0, 1000, Number],
    ['addGoal', 'targetTrials', 1, 50, Number],
    ['addMatrix', 'levels', 2, 6, createLevels],
    ['addMatrix', 'criteria', 1, 30, createCriteria],
  ])('%s %s', (builder, field, minimum, maximum, createValue) => {
    it.each([minimum, maximum])('accepts %i', async size => {
      const fields = { [field]: createValue(size) };
      expect(await classroom[builder](fields)).toMatchObject(fields);
    });

    it.each([minimum - 1, maximum + 1])('refuses %i', async size => {
      await expect(
        classroom[builder]({ [field]: createValue(size) }),
      ).rejects.toMatchObject({ code: 'invalid', details: { field } });
    });
  });

  it.each([
    [
      'deleteStudent',
      'confirmedIds',
      { confirmedIds: createList(30_001, Number) },
    ],
    [
      'updateStudent',
      'was.notes',
      { was: { notes: createList(5001, String) } },
    ],
  ])(
    '%s refuses an oversized %s list as a whole',
    async (name, field, input) => {
      expect(
        await classroom.getRefusal(name, {
          id: classroom.student.id,
          ...input,
        }),
      ).toMatchObject({ code: 'invalid', field });
    },
  );

  it('refuses a fractional target', async () => {
    await expect(
      classroom.addGoal({ targetTrials: 1.5 }),
    ).rejects.toMatchObject({ code: 'invalid' });
  });

  it('refuses more than 200 students in one filing', async () => {
    const items = createList(201, () => ({
      evidenceId: UNKNOWN_ID,
      studentId: UNKNOWN_ID,
    }));
    expect(
      await classroom.getRefusal('createFilings', { items }),
    ).toMatchObject({ field: 'items', limit: 200 });
  });
});

describe('text', () => {
  it('is trimmed and composed before it is measured', async () => {
    expect(
      (await classroom.addClass({ name: ` ${'e\u0301'.repeat(80)} ` })).name,
    ).toBe('é'.repeat(80));
  });

  it('counts an emoji as one character', async () => {
    const name = '🌱'.repeat(80);
    expect(await classroom.addClass({ name })).toMatchObject({ name });
  });

  it.each(['=1+1', '- good', '<b>"Jörg"</b>'])(
    'stores %j unchanged',
    async text => {
      expect(await classroom.addNote({ text })).toMatchObject({ text });
    },
  );

  it.each([
    ['only spaces', '  '],
    ['U+0000', 'a\0'],
    ['a lone surrogate', 'a\ud83c'],
    ['31 consecutive combining marks', `x${'\u0301'.repeat(31)}`],
  ])('is refused with %s', async (_, name) => {
    expect(await classroom.getRefusal('createClass', { name })).toMatchObject({
      code: 'invalid',
      field: 'name',
    });
  });
});

it.each([
  '2027-03-15',
  '2027-03-15T08:00:00',
  '2027-02-30T08:00:00Z',
  '0000-01-01T00:00:00Z',
  '9999-12-31T23:59:59-12:00',
  0,
])('refuses the instant %j', async dueAt => {
  await expect(classroom.addActivity({ dueAt })).rejects.toMatchObject({
    code: 'invalid',
    details: { field: 'dueAt' },
  });
});

describe('malformed input', () => {
  it.each([[null], ['text'], [[]]])(
    '%j is refused by every command',
    async input => {
      for (const name of Object.keys(commands))
        expect((await classroom.getRefusal(name, input)).code).toBe('invalid');
    },
  );

  it("keeps a client's object key out of the refusal's field", async () => {
    await expect(
      classroom.addFiling({ ratings: { 'Ada\0': 'low' } }),
    ).rejects.toMatchObject({ details: { field: 'items.0.ratings' } });
  });

  // At quadratic cost, each of these 1 MB bodies would exceed the test timeout.
  it.each([
    [
      'digits',
      'addActivity',
      () => ({ maxPoints: `${'1'.repeat(1_000_000)}x` }),
    ],
    [
      'combining marks',
      'addNote',
      () => ({ text: `a${'\u0301\u0316'.repeat(250_000)}` }),
    ],
    [
      'array items',
      'addClass',
      () => ({ newStudents: createList(500_000, () => 0) }),
    ],
    [
      'object keys',
      'addFiling',
      () => ({
        ratings: Object.fromEntries(
          createList(90_000, index => [`c${index}`, 0]),
        ),
      }),
    ],
  ])('of 1 MB of %s is refused', async (_, builder, createFields) => {
    await expect(classroom[builder](createFields())).rejects.toMatchObject({
      code: 'invalid',
    });
  });
});

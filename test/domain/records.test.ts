import { MemoryRecords, RecordTransaction } from '@noticebook/domain';
import { beforeEach, describe, expect, it } from 'vitest';

const createStudent = (id, classIds) => ({
  id,
  firstName: 'Ada',
  lastName: '',
  externalId: null,
  notes: null,
  classIds,
});

describe('a transaction over stored records', () => {
  let records;
  let transaction;
  beforeEach(() => {
    records = new MemoryRecords();
    for (const id of ['first', 'second'])
      records.applyChange({
        resource: 'students',
        id,
        record: createStudent(id, ['art', 'maths']),
      });
    transaction = new RecordTransaction(records);
  });

  async function findIds(classId, limit) {
    const students = await transaction.find(
      'students',
      'classIds',
      classId,
      limit,
    );
    return students.map(({ id }) => id);
  }

  it('finds a record by any element of an array field', async () => {
    expect(await findIds('maths')).toEqual(['first', 'second']);
  });

  it('finds a written record by its new value only', async () => {
    transaction.put('students', createStudent('first', ['music']));
    expect(await findIds('music')).toEqual(['first']);
    expect(await findIds('art')).toEqual(['second']);
  });

  it('hides a removed record', async () => {
    transaction.remove('students', 'first');
    expect(await transaction.get('students', 'first')).toBeUndefined();
  });

  it('stops at the limit', async () => {
    expect(await findIds('art', 1)).toEqual(['first']);
  });

  it('does not count a removed record towards the limit', async () => {
    transaction.remove('students', 'first');
    expect(await findIds('art', 1)).toEqual(['second']);
  });

  it('reports only the final state of a record', () => {
    transaction.put('students', createStudent('first', []));
    transaction.remove('students', 'first');
    expect(transaction.getChanges()).toEqual([
      { resource: 'students', id: 'first', record: null },
    ]);
  });

  it('leaves the stored records unchanged', () => {
    transaction.remove('students', 'first');
    expect(records.count('students', 'classIds', 'art')).toBe(2);
  });
});

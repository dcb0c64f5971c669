import { splitSearchTerms } from '@noticebook/domain';
import { listReviewItems } from '@/hooks/evidence/review';
import { resolveDateFilter } from '@/screens/Review/dateFilter';
import { WorkspaceRecords } from '@/services/store/workspaceRecords';
import { Classroom } from '../../support/memoryWorkspace';

let classroom;

beforeEach(async () => {
  classroom = new Classroom();
  classroom.records = new WorkspaceRecords();
  classroom.schoolClass = await classroom.addClass();
  classroom.student = await classroom.addStudent();
});

async function fileEvidence(
  text,
  {
    kind = 'text',
    capturedAt = new Date(2027, 2, 1),
    students = [classroom.student],
    ...filingFields
  } = {},
) {
  const { id } = await classroom.run('createEvidence', {
    kind,
    text,
    capturedAt: capturedAt.toISOString(),
  });
  await classroom.run('createFilings', {
    items: students.map(student => ({
      evidenceId: id,
      studentId: student.id,
      ...filingFields,
    })),
  });
}

function listTexts(filter, limit = 10) {
  return listReviewItems(classroom.records, filter, limit).map(
    ({ details }) => details.evidence.text,
  );
}

describe('listReviewItems', () => {
  it('orders by capture time, not by filing time', async () => {
    await fileEvidence('newer', { capturedAt: new Date(2027, 2, 2) });
    await fileEvidence('older', { capturedAt: new Date(2027, 2, 1) });
    expect(listTexts({})).toEqual(['newer', 'older']);
    expect(listTexts({ studentId: classroom.student.id })).toEqual([
      'newer',
      'older',
    ]);
  });

  it('leaves out the Inbox', async () => {
    await classroom.run('createEvidence', { kind: 'text', text: 'unfiled' });
    expect(listTexts({})).toEqual([]);
  });

  it('lists group evidence once', async () => {
    await fileEvidence('group', {
      students: [classroom.student, await classroom.addStudent()],
    });
    expect(listReviewItems(classroom.records, {}, 10)).toMatchObject([
      { studentCount: 2 },
    ]);
  });

  it('represents group evidence by the filtered student’s filing', async () => {
    const ben = await classroom.addStudent({ firstName: 'Ben' });
    await fileEvidence('group', { students: [classroom.student, ben] });
    expect(
      listReviewItems(classroom.records, { studentId: ben.id }, 10),
    ).toMatchObject([{ details: { student: ben } }]);
  });

  it('matches a class by the filing’s class, or else by enrolment', async () => {
    const art = await classroom.addClass({ name: 'Art' });
    await fileEvidence('from Art', { classId: art.id });
    await fileEvidence('from the Dashboard');
    expect(listTexts({ classId: art.id })).toEqual(['from Art']);
    expect(listTexts({ classId: classroom.schoolClass.id })).toEqual([
      'from the Dashboard',
    ]);
  });

  it('requires every filter to match', async () => {
    const { id: activityId } = await classroom.addActivity();
    await fileEvidence('match', { kind: 'photo', activityId });
    await fileEvidence('other kind', { activityId });
    await fileEvidence('no activity', { kind: 'photo' });
    await fileEvidence('other student', {
      kind: 'photo',
      activityId,
      students: [await classroom.addStudent()],
    });
    expect(
      listTexts({ kind: 'photo', activityId, studentId: classroom.student.id }),
    ).toEqual(['match']);
  });

  it('includes both ends of a date range, in local time', async () => {
    await fileEvidence('before', { capturedAt: new Date(2027, 2, 1, 23, 59) });
    await fileEvidence('first', { capturedAt: new Date(2027, 2, 2, 0, 0) });
    await fileEvidence('last', { capturedAt: new Date(2027, 2, 8, 23, 59) });
    await fileEvidence('after', { capturedAt: new Date(2027, 2, 9, 0, 0) });
    expect(
      listTexts(resolveDateFilter('last7Days', new Date(2027, 2, 8, 10))),
    ).toEqual(['last', 'first']);
  });

  it.each([{}, { to: '2026-01-20T00:00:00.000Z' }])(
    'looks up only one page of filings for the filter %j',
    async filter => {
      for (let day = 1; day <= 100; day += 1)
        await fileEvidence('note', { capturedAt: new Date(2026, 0, day) });
      const find = jest.spyOn(classroom.records, 'find');
      expect(listTexts(filter, 5)).toHaveLength(5);
      expect(find).toHaveBeenCalledTimes(5);
    },
  );
});

describe('searching', () => {
  const searchTexts = (query, filter = {}, limit = 10) =>
    listTexts({ ...filter, terms: splitSearchTerms(query) }, limit);

  it.each(['lukasz', 'ONEIL', 'o’n', 'weiss luk', 'ridg', '李明'])(
    'finds a note by %s',
    async query => {
      const text = "Łukasz O'Neil, Weiß and 小李明 built a bridge.";
      await fileEvidence(text);
      await fileEvidence('Something else');
      expect(searchTexts(query)).toEqual([text]);
    },
  );

  it('requires every word, from the note or the caption', async () => {
    await fileEvidence('red bridge', { caption: 'tall' });
    await fileEvidence('blue bridge');
    await fileEvidence('tall tower');
    expect(searchTexts('bridge tall')).toEqual(['red bridge']);
  });

  it('leaves out the Inbox', async () => {
    await classroom.addNote({ text: 'bridge' });
    expect(searchTexts('bridge')).toEqual([]);
  });

  it('combines with the kind filter', async () => {
    await fileEvidence('bridge note');
    await fileEvidence('bridge photo', { kind: 'photo' });
    expect(searchTexts('bridge', { kind: 'photo' })).toEqual(['bridge photo']);
  });

  it('does not match the filtered student by a classmate’s caption', async () => {
    const classmate = await classroom.addStudent();
    const { evidenceId } = await classroom.addFiling();
    await classroom.addFiling({
      evidenceId,
      studentId: classmate.id,
      caption: 'leader',
    });

    expect(searchTexts('leader', { studentId: classroom.student.id })).toEqual(
      [],
    );
    expect(searchTexts('leader', { studentId: classmate.id })).toHaveLength(1);
  });

  it.each([
    ['updateEvidence', 'evidenceId', 'text'],
    ['updateFiling', 'id', 'caption'],
  ])('follows %s', async (commandName, idField, textField) => {
    const id = (await classroom.addFiling())[idField];
    await classroom.run(commandName, { id, [textField]: 'bridge' });
    expect(searchTexts('bridge')).toHaveLength(1);
    await classroom.run(commandName, { id, [textField]: 'tower' });

    expect(searchTexts('bridge')).toEqual([]);
    expect(searchTexts('tower')).toHaveLength(1);
  });

  it('reads no record when nothing matches', async () => {
    await fileEvidence('red bridge');
    await fileEvidence('tall tower');
    classroom.records.textIndex.refresh();
    const spies = ['get', 'find', 'iterateEvidenceNewestFirst'].map(method =>
      jest.spyOn(classroom.records, method),
    );

    expect(searchTexts('bridge tower')).toEqual([]);
    for (const spy of spies) expect(spy).not.toHaveBeenCalled();
  });

  it('lists the newest of over a thousand matches', async () => {
    for (let index = 0; index <= 1000; index++)
      await fileEvidence(`bridge ${index}`, {
        capturedAt: new Date(2027, 0, 1, index),
      });
    await fileEvidence('tower');
    expect(searchTexts('bridge', {}, 2)).toEqual(['bridge 1000', 'bridge 999']);
  });

  it('indexes in batches', async () => {
    for (const text of ['one', 'two', 'three']) await fileEvidence(text);
    classroom.records.textIndex.refresh(2);
    expect(classroom.records.textIndex.staleCount).toBe(1);
  });
});

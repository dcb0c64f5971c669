import {
  MemoryRecords,
  type RecordOf,
  type Resource,
  type Student,
} from '@noticebook/domain';
import compact from 'lodash/compact.js';
import uniq from 'lodash/uniq.js';
import type { TeacherWorkspace } from '../records/teacherWorkspace';

function addRecords<R extends Resource>(
  target: MemoryRecords,
  resource: R,
  records: RecordOf<R>[],
): void {
  for (const record of records)
    target.applyChange({ resource, id: record.id, record });
}

/** Adds every record of `resource` to `target`. */
export async function loadResource(
  workspace: TeacherWorkspace,
  resource: Resource,
  target: MemoryRecords,
): Promise<void> {
  for await (const record of workspace.iterateRecords(resource))
    addRecords(target, resource, [record]);
}

/** The student with their goals, grades and filings, and the records that those reference. */
export async function loadStudentRecords(
  workspace: TeacherWorkspace,
  student: Student,
): Promise<MemoryRecords> {
  const reader = workspace.createReader();
  const records = new MemoryRecords();

  async function loadOwned(
    resource: 'goals' | 'grades' | 'filings',
  ): Promise<void> {
    addRecords(
      records,
      resource,
      await reader.find(resource, 'studentId', student.id),
    );
  }

  async function loadByIds(
    resource: Resource,
    ids: (string | null)[],
  ): Promise<void> {
    const loadedRecords = await Promise.all(
      uniq(compact(ids)).map(async id => reader.get(resource, id)),
    );
    addRecords(records, resource, compact(loadedRecords));
  }

  addRecords(records, 'students', [student]);
  await Promise.all([
    loadOwned('goals'),
    loadOwned('grades'),
    loadOwned('filings'),
  ]);
  const filings = records.list('filings');
  const results = [...filings, ...records.list('grades')];
  await Promise.all([
    loadByIds(
      'evidence',
      filings.map(filing => filing.evidenceId),
    ),
    loadByIds(
      'activities',
      results.map(result => result.activityId),
    ),
  ]);
  const activities = records.list('activities');
  await Promise.all([
    loadByIds('classes', [
      ...student.classIds,
      ...[...filings, ...activities].map(record => record.classId),
    ]),
    loadByIds(
      'matrices',
      [...results, ...activities].map(record => record.matrixId),
    ),
  ]);
  return records;
}

/** As `loadStudentRecords`, plus what `discloseStudentRecords` needs to know about other students. */
export async function loadDisclosureSource(
  workspace: TeacherWorkspace,
  student: Student,
): Promise<MemoryRecords> {
  const records = await loadStudentRecords(workspace, student);
  const reader = workspace.createReader();
  for (const resource of ['filings', 'deletedFilings'] as const) {
    const filings = await Promise.all(
      records
        .list('evidence')
        .map(async ({ id }) => reader.find(resource, 'evidenceId', id)),
    );
    addRecords(records, resource, filings.flat());
  }
  await loadResource(workspace, 'students', records);
  return records;
}

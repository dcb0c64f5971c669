import {
  buildStudentReport,
  discloseStudentRecords,
  renderStudentReport,
  RESOURCES,
  type DisclosureOptions,
} from '@noticebook/domain';
import type { MediaStore } from '../media/store/mediaStore';
import type { TeacherWorkspace } from '../records/teacherWorkspace';
import {
  createPageEntry,
  createRecordsEntry,
  listMediaEntries,
  sumMediaBytes,
  type Archive,
} from './entries';
import { createPageContext, type ArchiveLocale } from './pageContext';
import { loadDisclosureSource } from './readRecords';

/** Everything that may be disclosed about one student. Throws a `notFound` refusal. */
export async function openStudentArchive(
  workspace: TeacherWorkspace,
  store: MediaStore,
  studentId: string,
  options: DisclosureOptions & ArchiveLocale,
): Promise<Archive> {
  const student = await workspace.requireRecord('students', studentId);
  const { records } = discloseStudentRecords(
    await loadDisclosureSource(workspace, student),
    student,
    options,
  );
  return {
    async *listEntries() {
      yield createPageEntry(
        'index.html',
        renderStudentReport(
          buildStudentReport(records),
          createPageContext(options, '.'),
        ),
      );
      for (const resource of RESOURCES) {
        const items = records.list(resource);
        if (items.length > 0) yield createRecordsEntry(resource, items);
      }
      yield* listMediaEntries(store, records.list('evidence'));
    },
    measureMediaBytes: () => sumMediaBytes(store, records.list('evidence')),
  };
}

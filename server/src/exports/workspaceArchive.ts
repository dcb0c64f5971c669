import {
  buildStudentReport,
  MemoryRecords,
  renderStudentReport,
  RESOURCES,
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
import { loadResource, loadStudentRecords } from './readRecords';
import {
  getStudentPageName,
  renderInboxPage,
  renderWorkspaceIndex,
} from './workspacePages';
import type { ZipEntry } from './zipStream';

const INDEX_RESOURCES = [
  'classes',
  'students',
  'modules',
  'activities',
  'announcements',
] as const;

/** Holds one student's evidence, filings and grades in memory at a time. */
async function* listPageEntries(
  workspace: TeacherWorkspace,
  locale: ArchiveLocale,
): AsyncGenerator<ZipEntry> {
  const rootContext = createPageContext(locale, '.');
  const indexRecords = new MemoryRecords();
  for (const resource of INDEX_RESOURCES)
    await loadResource(workspace, resource, indexRecords);
  yield createPageEntry(
    'index.html',
    renderWorkspaceIndex(indexRecords, rootContext),
  );

  const unfiledEvidence = await workspace
    .createReader()
    .find('evidence', 'filed', false);
  yield createPageEntry(
    'inbox.html',
    renderInboxPage(unfiledEvidence, rootContext),
  );

  const studentContext = createPageContext(locale, '..');
  for (const student of indexRecords.list('students')) {
    const report = buildStudentReport(
      await loadStudentRecords(workspace, student),
    );
    yield createPageEntry(
      getStudentPageName(student),
      renderStudentReport(report, studentContext),
    );
  }
}

/** All of a teacher's records and media, with nothing withheld. */
export function openWorkspaceArchive(
  workspace: TeacherWorkspace,
  store: MediaStore,
  locale: ArchiveLocale,
): Archive {
  return {
    async *listEntries() {
      yield* listPageEntries(workspace, locale);
      for (const resource of RESOURCES)
        yield createRecordsEntry(resource, workspace.iterateRecords(resource));
      yield* listMediaEntries(store, workspace.iterateRecords('evidence'));
    },
    measureMediaBytes: () =>
      sumMediaBytes(store, workspace.iterateRecords('evidence')),
  };
}

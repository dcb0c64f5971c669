import { join } from 'node:path';
import {
  foldSearchText,
  formatStudentName,
  type MailLanguage,
} from '@noticebook/domain';
import { Argument, Option, type Command } from 'commander';
import { writeObject } from '../backup/backupFormat';
import { writeOutputDirectory } from '../backup/outputDirectory';
import { recordAuditEvent } from '../database/auditLog';
import type { Database } from '../database/tables';
import { openStudentArchive } from '../exports/studentArchive';
import { createZipStream } from '../exports/zipStream';
import { openWorkspace } from '../operations/openWorkspace';
import {
  eraseStudent,
  findStudents,
  type RetainedItem,
  type StudentMatch,
} from '../operations/students';
import { EXIT_CODES, OperatorError } from '../operatorError';
import type { AdminContext } from './adminContext';
import { assertConfirmed, languageOption, yesOption } from './options';

const RETAINED_ITEM_LABELS: Record<RetainedItem['type'], string> = {
  groupEvidence: 'also filed to another student',
  formerEvidence: 'formerly filed to the student',
  note: 'its text mentions the name',
  caption: 'a caption mentions the name',
};

interface MatchOptions {
  allowDifferentNames?: boolean;
}

interface ExportOptions extends MatchOptions {
  language: MailLanguage;
  includeSharedEvidence: boolean;
  includeMentions: boolean;
  includeNotes: boolean;
}

/** Teachers type their own IDs, so two may have given one ID to different children. */
async function requireMatches(
  database: Database,
  studentId: string,
  { allowDifferentNames }: MatchOptions,
): Promise<StudentMatch[]> {
  const matches = await findStudents(database, studentId);
  if (matches.length === 0)
    throw new OperatorError(
      `id: no student has the ID ${studentId}`,
      EXIT_CODES.notFound,
    );
  const names = new Set(
    matches.map(({ student }) => foldSearchText(formatStudentName(student))),
  );
  if (names.size > 1 && !allowDifferentNames)
    throw new OperatorError(
      `id: ${studentId} is held by students with ${names.size} different names. Pass one record id from "student find", or --allow-different-names`,
      EXIT_CODES.usage,
    );
  return matches;
}

async function runFind(
  context: AdminContext,
  studentId: string,
): Promise<void> {
  const database = await context.openDatabase();
  const matches = await requireMatches(database, studentId, {
    allowDifferentNames: true,
  });
  await context.printLine('record id', 'student ID', 'teacher', 'name');
  for (const { teacherId, teacherEmail, student } of matches) {
    await recordAuditEvent(database, 'studentFound', {
      teacherId,
      subjectId: student.id,
    });
    await context.printLine(
      student.id,
      student.externalId ?? '',
      teacherEmail,
      formatStudentName(student),
    );
  }
}

async function runExport(
  context: AdminContext,
  studentId: string,
  path: string,
  options: ExportOptions,
): Promise<void> {
  const store = await context.openExistingStore();
  const database = await context.openDatabase();
  const matches = await requireMatches(database, studentId, options);
  const directory = context.resolvePath(path);
  const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
  const getFileName = ({ teacherId, student }: StudentMatch): string =>
    `${teacherId}_${student.id}.zip`;
  await writeOutputDirectory(directory, async output => {
    for (const [index, match] of matches.entries()) {
      const { teacherId, student } = match;
      context.reportProgress('Exporting', index + 1, matches.length);
      const workspace = openWorkspace({ database, store }, teacherId);
      const archive = await openStudentArchive(workspace, store, student.id, {
        ...options,
        timeZone,
      });
      await recordAuditEvent(database, 'studentExported', {
        teacherId,
        subjectId: student.id,
      });
      await writeObject(
        output,
        getFileName(match),
        createZipStream(archive.listEntries()),
      );
    }
  });
  for (const match of matches)
    await context.printLine(
      match.teacherEmail,
      join(directory, getFileName(match)),
    );
}

async function runErase(
  context: AdminContext,
  studentId: string,
  options: MatchOptions & { yes?: boolean; removeName: boolean },
): Promise<void> {
  const store = await context.openExistingStore();
  const database = await context.openDatabase();
  const matches = await requireMatches(database, studentId, options);
  assertConfirmed(
    options,
    `erase ${studentId} from the workspaces of ${matches.map(match => match.teacherEmail).join(', ')}`,
  );
  for (const [
    index,
    { teacherId, teacherEmail, student },
  ] of matches.entries()) {
    context.reportProgress('Erasing', index + 1, matches.length);
    const { items, textMentions } = await eraseStudent(
      openWorkspace({ database, store }, teacherId),
      student,
      { shouldRedactTexts: options.removeName },
    );
    await context.printLine(
      `Erased student ${student.id} of ${teacherEmail}. Shared items that remain: ${items.length + textMentions.length}`,
    );
    for (const { type, evidence } of items)
      await context.printLine(
        '',
        evidence.id,
        evidence.capturedAt,
        evidence.kind,
        RETAINED_ITEM_LABELS[type],
      );
    for (const { id, resource, field } of textMentions)
      await context.printLine(
        '',
        id,
        '',
        resource,
        `the name is in its ${field}`,
      );
  }
}

export function addStudentCommands(
  program: Command,
  context: AdminContext,
): void {
  const command = program
    .command('student')
    .description('find, export or erase one student across teachers');
  const idArgument = new Argument(
    '<id>',
    "the school's student ID, or one record's id",
  );
  const namesOption = new Option(
    '--allow-different-names',
    'proceed although the records with this ID have different names',
  );
  command
    .command('find')
    .description("list each teacher's record of the student")
    .addArgument(idArgument)
    .action(runFind.bind(null, context));
  command
    .command('export')
    .description("write a ZIP for each teacher's record of the student")
    .addArgument(idArgument)
    .argument('<directory>', 'a new or empty directory')
    .option(
      '--include-shared-evidence',
      'add evidence that is also filed to other students',
      false,
    )
    .option(
      '--include-mentions',
      'add text that mentions other students',
      false,
    )
    .option('--include-notes', "add the teacher's private notes", false)
    .addOption(languageOption)
    .addOption(namesOption)
    .action(runExport.bind(null, context));
  command
    .command('erase')
    .description(
      "erase the student's records and media, and list the shared items that remain",
    )
    .addArgument(idArgument)
    .option(
      '--remove-name',
      'replace the name in feedback, goals, profile notes and class texts, even where it means a namesake',
      false,
    )
    .addOption(yesOption)
    .addOption(namesOption)
    .action(runErase.bind(null, context));
}

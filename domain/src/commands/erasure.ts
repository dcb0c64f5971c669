import partition from 'lodash/partition.js';
import uniq from 'lodash/uniq.js';
import { z } from 'zod';
import { LIMITS } from '../limits';
import type { Erasure } from '../models/deletion';
import { createIdListSchema, idSchema } from '../models/fields';
import type { Filing } from '../models/filing';
import type { Grade } from '../models/grade';
import type { Student } from '../models/student';
import type { Records } from '../records/records';
import { isKindAllowed } from '../rules/consent';
import { hasTeacherInput } from '../rules/grades';
import { selectStudentDeletions } from '../rules/recentlyDeleted';
import { REDACTABLE_RESOURCES, redactRecord } from '../rules/redactableTexts';
import { defineCommand } from './command';
import { assertConfirmed, cascadingDeleteSchema } from './steps/confirmations';
import {
  purgeDeletedFilings,
  raiseDisclosureLimit,
} from './steps/disclosureLimits';
import { removeFilings } from './steps/filingWrites';
import { getExistingRecords, requireRecord } from './steps/lookups';
import {
  loadDeletedRecords,
  purgeDeletedEvidence,
  removeEvidence,
} from './steps/removals';

const idListSchema = createIdListSchema(LIMITS.rosterRowCount).nullish();

function markErased(
  records: Records,
  resource: Erasure['resource'],
  items: { id: string }[],
): void {
  for (const { id } of items) records.put('erasures', { id, resource });
}

function eraseEvidence(
  records: Records,
  evidenceList: { id: string }[],
): Promise<Filing[]> {
  markErased(records, 'evidence', evidenceList);
  return removeEvidence(
    records,
    evidenceList.map(({ id }) => id),
  );
}

async function eraseDeletedRecords(
  records: Records,
  student: Student,
): Promise<void> {
  const { evidence, filings, mentioningFilings } = selectStudentDeletions(
    student,
    await loadDeletedRecords(records),
  );
  for (const filing of mentioningFilings)
    records.put('deletedFilings', { ...filing, caption: null });
  await purgeDeletedFilings(records, filings);
  await purgeDeletedEvidence(
    records,
    evidence.map(({ id }) => id),
  );
  markErased(records, 'filings', filings);
  markErased(records, 'evidence', evidence);
}

/** Also erases the evidence that is filed to nobody else. Returns the filings and marks that a confirmation counts. */
async function eraseStudent(
  records: Records,
  student: Student,
  keepEvidenceIds: string[] = [],
): Promise<(Filing | Grade)[]> {
  const [goals, grades, filings] = await Promise.all([
    records.find('goals', 'studentId', student.id),
    records.find('grades', 'studentId', student.id),
    records.find('filings', 'studentId', student.id),
    eraseDeletedRecords(records, student),
  ]);
  records.remove('students', student.id);
  for (const goal of goals) records.remove('goals', goal.id);
  for (const grade of grades) records.remove('grades', grade.id);
  await removeFilings(records, filings);
  markErased(records, 'students', [student]);
  markErased(records, 'goals', goals);
  markErased(records, 'filings', filings);

  const filedEvidence = await getExistingRecords(
    records,
    'evidence',
    uniq(filings.map(filing => filing.evidenceId)),
  );
  const [keptEvidence, ownEvidence] = partition(
    filedEvidence,
    ({ id, filed }) => filed || keepEvidenceIds.includes(id),
  );
  await eraseEvidence(records, ownEvidence);
  await Promise.all(
    keptEvidence.map(({ id, kind }) =>
      raiseDisclosureLimit(
        records,
        id,
        isKindAllowed(student, kind) ? 'shared' : 'restricted',
      ),
    ),
  );
  return [...filings, ...grades.filter(hasTeacherInput)];
}

async function redactRecords(
  records: Records,
  student: Student,
  ids: string[],
): Promise<void> {
  for (const resource of REDACTABLE_RESOURCES) {
    for (const record of await getExistingRecords(records, resource, ids))
      records.put(resource, redactRecord(student, resource, record));
  }
}

export const erasureCommands = {
  deleteStudent: defineCommand({
    resource: 'students',
    inputSchema: cascadingDeleteSchema.extend({
      /** Group evidence, and notes that mention the student, to delete as well. */
      deleteEvidenceIds: idListSchema,
      /** Other students' filings whose captions mention the student and are to be cleared. */
      clearCaptionFilingIds: idListSchema,
      /** Records of `REDACTABLE_RESOURCES` in whose texts the student's name is to be replaced. */
      redactRecordIds: idListSchema,
    }),
    async apply(
      records,
      {
        id,
        confirmedIds,
        deleteEvidenceIds,
        clearCaptionFilingIds,
        redactRecordIds,
      },
    ) {
      const student = await requireRecord(records, 'students', id);
      const ownRecords = await eraseStudent(records, student);
      const otherFilings = await eraseEvidence(
        records,
        await getExistingRecords(records, 'evidence', deleteEvidenceIds ?? []),
      );
      for (const filing of await getExistingRecords(
        records,
        'filings',
        clearCaptionFilingIds ?? [],
      ))
        records.put('filings', { ...filing, caption: null });
      await redactRecords(records, student, redactRecordIds ?? []);
      assertConfirmed([...ownRecords, ...otherFilings], confirmedIds);
      return student;
    },
  }),

  /** For a server that was restored from a backup. The id is barred even if the backup predates its record. */
  repeatErasure: defineCommand({
    resource: 'erasures',
    inputSchema: z.object({
      id: idSchema,
      resource: z.enum(['students', 'evidence']),
      keepEvidenceIds: idListSchema.describe(
        "The student's evidence that the first erasure kept",
      ),
    }),
    async apply(records, { id, resource, keepEvidenceIds }) {
      if (resource === 'evidence') {
        await removeEvidence(records, [id]);
      } else {
        const student = await records.get('students', id);
        if (student)
          await eraseStudent(records, student, keepEvidenceIds ?? []);
      }
      return records.put('erasures', { id, resource });
    },
  }),
};

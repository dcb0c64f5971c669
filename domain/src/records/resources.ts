import type { z } from 'zod';
import { activitySchema } from '../models/activity';
import { announcementSchema } from '../models/announcement';
import {
  deletedEvidenceSchema,
  deletedFilingSchema,
  erasureSchema,
} from '../models/deletion';
import { evidenceSchema } from '../models/evidence';
import { filingSchema } from '../models/filing';
import { goalSchema } from '../models/goal';
import { gradeSchema } from '../models/grade';
import { matrixSchema } from '../models/matrix';
import { moduleSchema } from '../models/module';
import { classSchema } from '../models/schoolClass';
import { studentSchema } from '../models/student';

/** In dependency order: a resource references only those before it. */
export const recordSchemas = {
  classes: classSchema,
  students: studentSchema,
  modules: moduleSchema,
  matrices: matrixSchema,
  activities: activitySchema,
  goals: goalSchema,
  announcements: announcementSchema,
  evidence: evidenceSchema,
  filings: filingSchema,
  grades: gradeSchema,
  deletedEvidence: deletedEvidenceSchema,
  deletedFilings: deletedFilingSchema,
  erasures: erasureSchema,
};

export type Resource = keyof typeof recordSchemas;
export const RESOURCES = Object.keys(recordSchemas) as Resource[];

type RecordTypes = { [R in Resource]: z.output<(typeof recordSchemas)[R]> };
export type RecordOf<R extends Resource> = RecordTypes[R];

/** The fields that `find` accepts. An array field matches by any of its elements. */
export const indexedFields = {
  classes: ['archived'],
  students: ['classIds'],
  modules: ['classId'],
  matrices: [],
  activities: ['classId', 'moduleId', 'matrixId'],
  goals: ['studentId'],
  announcements: ['classId', 'status'],
  evidence: ['filed', 'uploadState'],
  filings: [
    'evidenceId',
    'studentId',
    'classId',
    'activityId',
    'goalIds',
    'matrixId',
  ],
  grades: ['activityId', 'studentId', 'matrixId', 'status'],
  deletedEvidence: ['kind'],
  deletedFilings: ['evidenceId', 'withEvidence'],
  erasures: [],
} as const satisfies { [R in Resource]: readonly (keyof RecordOf<R>)[] };

export type IndexedField<R extends Resource> =
  (typeof indexedFields)[R][number];
export type IndexValue = string | boolean;

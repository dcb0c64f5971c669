import sortBy from 'lodash/sortBy.js';
import { v5 as createNameBasedUuid } from 'uuid';
import { z } from 'zod';
import { LIMITS } from '../limits';
import { activitySchema, type Activity } from '../models/activity';
import { createInsertSchema, idSchema } from '../models/fields';
import { classSchema, type SchoolClass } from '../models/schoolClass';
import type { Records } from '../records/records';
import { compareModules } from '../rules/modules';
import { removeClass } from './classes';
import { defineCommand } from './command';
import { cascadingDeleteSchema } from './steps/confirmations';
import {
  allocateId,
  assertDistinctIds,
  requireOptionalRecord,
  requireRecord,
} from './steps/lookups';
import { addEnrolment } from './students';

const COPY_ID_NAMESPACE = 'b3d1f6a2-8c47-4e0b-a5d9-71e2c4f08a36';

/** Derived, so that the device and the server agree on the id of each copy in a new class. */
function getCopyId(newClass: SchoolClass, sourceId: string): string {
  return createNameBasedUuid(`${newClass.id}/${sourceId}`, COPY_ID_NAMESPACE);
}

/** A due date that has passed by `fields.createdAt` is dropped. */
function putActivityCopy(
  records: Records,
  source: Activity,
  fields: Pick<Activity, 'id' | 'classId' | 'moduleId' | 'createdAt'>,
): Activity {
  const isUpcoming = source.dueAt !== null && source.dueAt > fields.createdAt;
  return records.put('activities', {
    ...source,
    ...fields,
    dueAt: isUpcoming ? source.dueAt : null,
  });
}

async function copyModulesAndActivities(
  records: Records,
  sourceClassId: string,
  newClass: SchoolClass,
): Promise<void> {
  const [modules, activities] = await Promise.all([
    records.find('modules', 'classId', sourceClassId),
    records.find('activities', 'classId', sourceClassId),
  ]);
  for (const classModule of modules) {
    records.put('modules', {
      ...classModule,
      id: getCopyId(newClass, classModule.id),
      classId: newClass.id,
    });
  }
  const orderedActivities = sortBy(activities, [
    activity => activity.dueAt ?? activity.createdAt,
    'id',
  ]);
  for (const [index, activity] of orderedActivities.entries()) {
    putActivityCopy(records, activity, {
      id: getCopyId(newClass, activity.id),
      classId: newClass.id,
      moduleId: activity.moduleId && getCopyId(newClass, activity.moduleId),
      // Activities without a due date sort by `createdAt`, so steps of 1 ms keep their order.
      createdAt: new Date(Date.parse(newClass.createdAt) + index).toISOString(),
    });
  }
}

const activityCopySchema = createInsertSchema(
  activitySchema.pick({ id: true, classId: true, createdAt: true }),
  ['classId'],
);

export const copyCommands = {
  /** Each copy joins its class's module of the same title, if there is one. */
  copyActivity: defineCommand({
    resource: 'activities',
    inputSchema: z.object({
      id: idSchema.describe('The activity to copy'),
      items: z.array(activityCopySchema).min(1).max(LIMITS.referenceCount),
    }),
    async apply(records, { id, items }, context) {
      assertDistinctIds(items, 'items');
      const source = await requireRecord(records, 'activities', id);
      const sourceModule = await requireOptionalRecord(
        records,
        'modules',
        source.moduleId,
        'moduleId',
      );
      return Promise.all(
        items.map(async item => {
          const [copyId, modules] = await Promise.all([
            allocateId(records, 'activities', item.id, context),
            records.find('modules', 'classId', item.classId),
            requireRecord(records, 'classes', item.classId, 'classId'),
          ]);
          const matchingModule = modules
            .sort(compareModules)
            .find(({ title }) => title === sourceModule?.title);
          return putActivityCopy(records, source, {
            id: copyId,
            classId: item.classId,
            moduleId: matchingModule?.id ?? null,
            createdAt: item.createdAt ?? context.now,
          });
        }),
      );
    },
  }),

  /** Creates a class with the modules and activities of `classId`, but not its grades, filings or announcements. */
  rollOverClass: defineCommand({
    resource: 'classes',
    inputSchema: createInsertSchema(
      classSchema.omit({ colour: true, archived: true }),
    ).extend({
      classId: idSchema.describe('The class to roll over'),
      keepStudents: z.boolean().nullish(),
      archivePrevious: z.boolean().nullish(),
    }),
    async apply(records, input, context) {
      const source = await requireRecord(
        records,
        'classes',
        input.classId,
        'classId',
      );
      const newClass = records.put('classes', {
        id: await allocateId(records, 'classes', input.id, context),
        name: input.name ?? source.name,
        term: input.term ?? '',
        colour: source.colour,
        archived: false,
        createdAt: input.createdAt ?? context.now,
      });
      await copyModulesAndActivities(records, source.id, newClass);
      if (input.keepStudents) {
        const students = await records.find('students', 'classIds', source.id);
        for (const student of students)
          addEnrolment(records, student, newClass.id);
      }
      if (input.archivePrevious)
        records.put('classes', { ...source, archived: true });
      return newClass;
    },
  }),

  /** Undoes `rollOverClass`. Unlike `deleteClass`, it takes an active class, so it loses only what `confirmedIds` lists. */
  deleteRollover: defineCommand({
    resource: 'classes',
    inputSchema: cascadingDeleteSchema.extend({
      id: idSchema.describe('The class that the rollover created'),
      unarchiveClassId: idSchema.nullish(),
    }),
    async apply(records, { id, unarchiveClassId, confirmedIds }) {
      const [newClass, source] = await Promise.all([
        requireRecord(records, 'classes', id),
        requireOptionalRecord(
          records,
          'classes',
          unarchiveClassId ?? null,
          'unarchiveClassId',
        ),
      ]);
      if (source) records.put('classes', { ...source, archived: false });
      await removeClass(records, id, confirmedIds ?? []);
      return newClass;
    },
  }),
};

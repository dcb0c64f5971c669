import differenceBy from 'lodash/differenceBy.js';
import { z } from 'zod';
import { LIMITS } from '../limits';
import {
  createIdListSchema,
  createInsertSchema,
  idSchema,
} from '../models/fields';
import { moduleSchema, type ClassModule } from '../models/module';
import type { RecordReader } from '../records/records';
import { Refusal } from '../refusal';
import { compareModules } from '../rules/modules';
import { defineCommand } from './command';
import { deleteSchema } from './steps/confirmations';
import { applyEdit, createEditSchema } from './steps/edits';
import { allocateId, getExistingRecords, requireRecord } from './steps/lookups';

export function assertModuleInClass(
  classModule: ClassModule,
  classId: string,
  field: string,
): void {
  if (classModule.classId !== classId) {
    throw new Refusal(
      'moduleMismatch',
      `${field}: module ${classModule.id} does not belong to class ${classId}`,
      { field, ids: [classModule.id] },
    );
  }
}

async function listClassModules(
  records: RecordReader,
  classId: string,
  field: string,
): Promise<ClassModule[]> {
  const [modules] = await Promise.all([
    records.find('modules', 'classId', classId),
    requireRecord(records, 'classes', classId, field),
  ]);
  return modules.sort(compareModules);
}

export const moduleCommands = {
  createModule: defineCommand({
    resource: 'modules',
    inputSchema: createInsertSchema(moduleSchema, ['classId', 'title']),
    async apply(records, input, context) {
      const [id, modules] = await Promise.all([
        allocateId(records, 'modules', input.id, context),
        listClassModules(records, input.classId, 'classId'),
      ]);
      const nextPosition = (modules.at(-1)?.position ?? -1) + 1;
      return records.put('modules', {
        id,
        classId: input.classId,
        title: input.title,
        published: input.published ?? false,
        position:
          input.position ?? Math.min(nextPosition, LIMITS.modulePosition),
      });
    },
  }),

  updateModule: defineCommand({
    resource: 'modules',
    inputSchema: createEditSchema(moduleSchema),
    async apply(records, edit) {
      const classModule = await requireRecord(records, 'modules', edit.id);
      return records.put('modules', applyEdit(classModule, edit, ['classId']));
    },
  }),

  /** A queued order may be out of date: deleted modules are skipped, and unlisted ones follow the listed ones. */
  reorderModules: defineCommand({
    resource: 'modules',
    inputSchema: z.object({
      id: idSchema.describe('The class id'),
      moduleIds: createIdListSchema(LIMITS.rosterRowCount),
    }),
    async apply(records, { id: classId, moduleIds }) {
      const [modules, listedModules] = await Promise.all([
        listClassModules(records, classId, 'id'),
        getExistingRecords(records, 'modules', moduleIds),
      ]);
      for (const classModule of listedModules)
        assertModuleInClass(classModule, classId, 'moduleIds');
      const unlistedModules = differenceBy(modules, listedModules, 'id');
      return [...listedModules, ...unlistedModules].map(
        (classModule, position) =>
          classModule.position === position
            ? classModule
            : records.put('modules', { ...classModule, position }),
      );
    },
  }),

  deleteModule: defineCommand({
    resource: 'modules',
    inputSchema: deleteSchema,
    async apply(records, { id }) {
      const [classModule, activities] = await Promise.all([
        requireRecord(records, 'modules', id),
        records.find('activities', 'moduleId', id),
      ]);
      for (const activity of activities)
        records.put('activities', { ...activity, moduleId: null });
      records.remove('modules', id);
      return classModule;
    },
  }),
};

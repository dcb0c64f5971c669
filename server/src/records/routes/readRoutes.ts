import {
  getResourcePath,
  idSchema,
  indexedFields,
  RESOURCES,
  type Resource,
} from '@noticebook/domain';
import type { FastifyInstance, FastifyPluginAsync } from 'fastify';
import upperFirst from 'lodash/upperFirst.js';
import { z } from 'zod';
import { getListOrder } from '../reads/listRecords';
import { addTeacherId, buildResponseSchema } from './recordResponses';
import { searchQuerySchema } from '../studentSearch';

const DEFAULT_PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

type FilterParameter = `${string}Id`;

interface ListParameters {
  limit: number;
  after?: string;
  q?: string;
  [filter: FilterParameter]: string | undefined;
}

/** Each indexed reference is a filter, named in the singular: `?goalId=` matches `goalIds`. */
function listFilters(
  resource: Resource,
): { parameter: FilterParameter; field: string }[] {
  return indexedFields[resource].flatMap(field => {
    const subject = field.match(/^(.+)Ids?$/)?.[1];
    return subject ? [{ parameter: `${subject}Id` as const, field }] : [];
  });
}

function addListRoute(app: FastifyInstance, resource: Resource): void {
  const availableFilters = listFilters(resource);
  // Strict, because ignoring a mistyped filter would return other students' records.
  const querystring = z.strictObject({
    limit: z.coerce
      .number()
      .int()
      .min(1)
      .max(MAX_PAGE_SIZE)
      .default(DEFAULT_PAGE_SIZE),
    after: z
      .string()
      .optional()
      .describe('The value of next from the previous page'),
    ...Object.fromEntries(
      availableFilters.map(({ parameter }) => [parameter, idSchema.optional()]),
    ),
    ...(resource === 'students' && { q: searchQuerySchema.optional() }),
  });

  app.get<{ Querystring: ListParameters }>(
    getResourcePath(resource),
    {
      schema: {
        operationId: `list${upperFirst(resource)}`,
        summary: `List ${resource}, ${getListOrder(resource).description}`,
        tags: [resource],
        querystring,
        response: {
          200: z.object({
            items: z.array(buildResponseSchema(resource)),
            next: z.string().nullable(),
          }),
        },
      },
    },
    async ({ query, workspace }) => {
      const filters: Record<string, string> = {};
      for (const { parameter, field } of availableFilters) {
        const id = query[parameter];
        if (id !== undefined) filters[field] = id;
      }
      const { limit, after, q: searchQuery } = query;
      const { items, next } = await workspace.listRecords(resource, {
        filters,
        searchQuery,
        limit,
        after,
      });
      return {
        items: items.map(record => addTeacherId(record, workspace.teacherId)),
        next,
      };
    },
  );
}

function addRecordRoute(app: FastifyInstance, resource: Resource): void {
  app.get<{ Params: { id: string } }>(
    `${getResourcePath(resource)}/:id`,
    {
      schema: {
        operationId: `get${upperFirst(resource)}ById`,
        summary: `Get one record of ${resource}`,
        tags: [resource],
        params: z.object({ id: idSchema }),
        response: { 200: buildResponseSchema(resource) },
      },
    },
    async ({ params, workspace }) =>
      addTeacherId(
        await workspace.requireRecord(resource, params.id),
        workspace.teacherId,
      ),
  );
}

export const readRoutes: FastifyPluginAsync = async app => {
  for (const resource of RESOURCES) {
    addListRoute(app, resource);
    addRecordRoute(app, resource);
  }
};

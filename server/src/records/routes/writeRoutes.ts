import {
  commandRoutes,
  commands,
  HEADERS,
  parseInput,
  Refusal,
  type Command,
  type CommandName,
  type CommandRoute,
} from '@noticebook/domain';
import type {
  FastifyPluginAsync,
  FastifyReply,
  FastifyRequest,
  FastifySchema,
} from 'fastify';
import capitalize from 'lodash/capitalize.js';
import lowerCase from 'lodash/lowerCase.js';
import omit from 'lodash/omit.js';
import pick from 'lodash/pick.js';
import { z } from 'zod';
import type { WriteGuards } from '../writes/outcomes';
import { addTeacherId, buildResponseSchema } from './recordResponses';
import { setSyncHeaders, writeHeadersSchema } from './syncHeaders';

type WriteRequest = FastifyRequest<{ Params: Record<string, string> }>;

const anyBodySchema = z.looseObject({}).default({});
const SINGLE_ITEM_PREFIX = /^items\.0\./;

function getSuccessStatus({ method }: CommandRoute): number {
  return method === 'POST' ? 201 : 200;
}

/** Splits the command's input schema into path parameters and a body, for OpenAPI. */
function buildRouteSchema(name: CommandName): FastifySchema {
  const route = commandRoutes[name];
  const { resource, inputSchema } = commands[name];
  const inputShape: z.ZodRawShape = inputSchema.shape;
  const parameterNames = route.path.match(/(?<=:)\w+/g) ?? [];
  const bodyShape = omit(inputShape, parameterNames);
  const recordSchema = buildResponseSchema(resource);

  let body: z.ZodType = z.object(bodyShape);
  let response: z.ZodType = route.returnsList
    ? z.object({ items: z.array(recordSchema) })
    : recordSchema;
  if (route.acceptsSingleItem && inputShape.items instanceof z.ZodArray) {
    body = z.union([inputShape.items.element, body]);
    response = z.union([recordSchema, response]);
  }
  return {
    operationId: name,
    summary: capitalize(lowerCase(name)),
    tags: [resource],
    headers: writeHeadersSchema,
    params: z.object(pick(inputShape, parameterNames)),
    ...(Object.keys(bodyShape).length > 0 && { body }),
    response: { [getSuccessStatus(route)]: response },
  };
}

function parseGuards(name: CommandName, request: WriteRequest): WriteGuards {
  const headers = parseInput(writeHeadersSchema, request.headers);
  const key = headers[HEADERS.idempotencyKey];
  const route = [name, ...Object.values(request.params)]
    .join('/')
    .toLowerCase();
  return {
    stamp: headers[HEADERS.stamp],
    idempotency: key === undefined ? undefined : { key, route },
  };
}

/** Names the field as the client sent it, without the `items` wrapper that the server added. */
function unwrapItemRefusal({ code, message, details }: Refusal): Refusal {
  return new Refusal(code, message.replace(SINGLE_ITEM_PREFIX, ''), {
    ...details,
    field: details.field?.replace(SINGLE_ITEM_PREFIX, ''),
  });
}

async function handleWrite(
  name: CommandName,
  request: WriteRequest,
  reply: FastifyReply,
): Promise<object | null> {
  const route = commandRoutes[name];
  const command: Command = commands[name];
  const { workspace, params } = request;
  const body = parseInput(anyBodySchema, request.body);
  const isSingleItem = route.acceptsSingleItem && !('items' in body);
  const input = { ...(isSingleItem ? { items: [body] } : body), ...params };

  const result = await workspace
    .runClientCommand(command, input, parseGuards(name, request))
    .catch((error: unknown) => {
      throw isSingleItem && error instanceof Refusal
        ? unwrapItemRefusal(error)
        : error;
    });

  setSyncHeaders(reply, result);
  reply.status(getSuccessStatus(route));
  const items = result.records.map(record =>
    addTeacherId(record, workspace.teacherId),
  );
  // A replay has no record if it was removed since.
  return route.returnsList && !isSingleItem ? { items } : (items[0] ?? null);
}

/** One route for each entry of the domain's `commandRoutes`. */
export const writeRoutes: FastifyPluginAsync = async app => {
  // The command validates its input inside the transaction, so that an `invalid` refusal is recorded too.
  app.setValidatorCompiler(() => () => true);

  for (const name of Object.keys(commandRoutes) as CommandName[]) {
    app.route({
      method: commandRoutes[name].method,
      url: commandRoutes[name].path,
      schema: buildRouteSchema(name),
      handler: (request: WriteRequest, reply) =>
        handleWrite(name, request, reply),
    });
  }
};

import { z } from 'zod';
import { runWithFastifyHook } from '../fastifyHook';
import { startServerWithMail } from '../serverWithMail';

const EMPTY_SCHEMA = z.object({});

function convertSchema(schema = EMPTY_SCHEMA) {
  return z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
}

/** Flattens the unions of a JSON schema. Each alternative has at most one `type`. */
export function listAlternatives(schema) {
  const members = schema.anyOf ?? schema.oneOf;
  if (members) return members.flatMap(listAlternatives);
  return [schema.type].flat().map(type => ({ ...schema, type }));
}

/** One entry for each method and body form. `schema` describes `{params, query, headers, body}`. */
function describeRoute({ method: methods, url, schema = {} }) {
  const isMultipart = schema.consumes?.includes('multipart/form-data');
  const bodySchemas =
    schema.body && !isMultipart
      ? listAlternatives(convertSchema(schema.body))
      : [undefined];
  const parameterShape = Object.fromEntries(
    (url.match(/(?<=:)\w+/g) ?? []).map(name => [name, z.guid()]),
  );

  return [methods].flat().flatMap(method =>
    bodySchemas.map((body, index) => {
      const properties = {
        params: convertSchema(schema.params ?? z.object(parameterShape)),
        query: convertSchema(schema.querystring),
        headers: convertSchema(schema.headers),
        ...(body && { body }),
      };
      return {
        name: `${method} ${url}${index > 0 ? ` (body ${index + 1})` : ''}`,
        operationId: schema.operationId,
        resource: schema.tags?.[0],
        method,
        url,
        isMultipart,
        schema: {
          type: 'object',
          properties,
          required: Object.keys(properties),
        },
      };
    }),
  );
}

/** A test server with `routes`: all that it registered, including those hidden from OpenAPI. */
export async function startServerWithRoutes() {
  const routeOptions = [];
  const server = await runWithFastifyHook(
    'onRoute',
    function (options) {
      // The mail catcher's instance has no workspaces.
      if (this.hasDecorator('workspaces')) routeOptions.push({ ...options });
    },
    // Any directory makes the server register the browser app's routes.
    () => startServerWithMail({ browserAppDirectory: import.meta.dirname }),
  );
  return { ...server, routes: routeOptions.flatMap(describeRoute) };
}

function listChildSchemas({
  properties,
  items,
  propertyNames,
  additionalProperties,
}) {
  if (items) return [[0, items]];
  if (propertyNames) return [['key', additionalProperties]];
  return Object.entries(properties ?? {});
}

/** Every `{path, schema}` below `parentSchema`, such as the path `['body', 'items', 0, 'studentId']`. */
export function listFields(parentSchema, parentPath = []) {
  return listAlternatives(parentSchema)
    .flatMap(listChildSchemas)
    .flatMap(([key, schema]) => {
      const path = [...parentPath, key];
      const fields = listFields(schema, path);
      return parentPath.length > 0 ? [{ path, schema }, ...fields] : fields;
    });
}

export function isIdField({ schema }) {
  return listAlternatives(schema).some(({ format }) => format === 'uuid');
}

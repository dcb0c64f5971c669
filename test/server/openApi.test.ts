import { commandRoutes, getResourcePath, RESOURCES } from '@noticebook/domain';
import { afterAll, expect, test } from 'vitest';
import {
  createOneDeletionOfEach,
  createOneOfEach,
} from '../support/apiRecords';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const { paths } = (await server.api.get('/openapi.json')).body;
const client = await server.createClient();
const records = await createOneOfEach(client);
Object.assign(
  records,
  await createOneDeletionOfEach(client, records.students.id),
);

const getJsonSchema = ({ content }) => content['application/json'].schema;

test.each(Object.entries(commandRoutes))(
  '%s is documented',
  (name, { method, path }) => {
    expect(
      paths[path.replace(/:(\w+)/g, '{$1}')][method.toLowerCase()].operationId,
    ).toBe(name);
  },
);

test.each(RESOURCES)(
  'the response schema of %s has the fields of a real record',
  resource => {
    const { properties } = getJsonSchema(
      paths[`${getResourcePath(resource)}/{id}`].get.responses[200],
    );
    expect(Object.keys(properties).sort()).toEqual(
      Object.keys(records[resource]).sort(),
    );
  },
);

test('every operation has a summary and the error response', () => {
  for (const operation of Object.values(paths).flatMap(Object.values)) {
    expect(operation.summary).toBeTruthy();
    expect(getJsonSchema(operation.responses['4XX']).required).toEqual([
      'error',
    ]);
  }
});

test("a request body carries the domain's limits and required fields", () => {
  expect(getJsonSchema(paths['/classes'].post.requestBody)).toMatchObject({
    required: ['name'],
    properties: { name: { minLength: 1, maxLength: 80 } },
  });
});

test('a path parameter is not part of the body', () => {
  const { parameters, requestBody } = paths['/classes/{id}'].patch;
  expect(parameters).toContainEqual(
    expect.objectContaining({ in: 'path', name: 'id' }),
  );
  expect(getJsonSchema(requestBody).properties).not.toHaveProperty('id');
});

test('only public routes are documented without the bearer token', () => {
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
  expect(paths['/classes'].get.security).toEqual([{ bearerToken: [] }]);
});

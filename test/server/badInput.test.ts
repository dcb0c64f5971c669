import { randomUUID } from 'node:crypto';
import { commandRoutes, commands } from '@noticebook/domain';
import { afterAll, expect, test } from 'vitest';
import { createOneOfEach } from '../support/apiRecords';
import { startTestServer } from '../support/server';

const server = await startTestServer();
afterAll(() => server.stop());

const client = await server.createClient();

/** JSON source text, because `JSON.stringify` cannot produce some of these values. */
const BAD_JSON_VALUES = [
  'null',
  'true',
  '-1',
  '1e999',
  '1e300',
  '5e-324',
  '"\\u0000"',
  '"\\ud800"',
  '"2027-02-30T00:00:00Z"',
  '"0000-01-01T00:00:00Z"',
  '[null]',
  '{"\\u0000\\ud800":1}',
  `{"name":${'['.repeat(10_000)}${']'.repeat(10_000)}}`,
];

async function postRaw(body, contentType = 'application/json') {
  const response = await client.fetch('/classes', {
    method: 'POST',
    body,
    headers: { 'content-type': contentType },
  });
  return { status: response.status, ...(await response.json()) };
}

test.each([
  ['cut-off JSON', '{"name":', 400, 'not valid JSON'],
  ['Latin-1 text', Buffer.from('{"name":"Jörg"}', 'latin1'), 400, 'UTF-8'],
  ['an array', '[]', 422, 'expected object'],
  [
    'a body over 1 MB',
    JSON.stringify({ name: 'a'.repeat(2 ** 20) }),
    413,
    '1 MB',
  ],
  ['a long name', JSON.stringify({ name: 'a'.repeat(81) }), 422, '80'],
])(
  '%s is refused with its cause',
  async (_name, body, expectedStatus, expectedText) => {
    expect(await postRaw(body)).toMatchObject({
      status: expectedStatus,
      error: {
        code: expect.any(String),
        message: expect.stringContaining(expectedText),
      },
    });
  },
);

test('another content type is refused with the expected one', async () => {
  expect(
    await postRaw('name=Art', 'application/x-www-form-urlencoded'),
  ).toEqual({
    status: 415,
    error: {
      code: 'unsupportedMediaType',
      message: 'Content-Type: expected application/json',
    },
  });
});

test('a long Idempotency-Key is refused', async () => {
  const response = await client.post(
    '/classes',
    { name: 'Art' },
    { headers: { 'idempotency-key': 'k'.repeat(201) } },
  );
  expect(response).toMatchObject({
    status: 422,
    body: { error: { field: 'idempotency-key' } },
  });
});

test.each([
  ['an unknown path', '/pupils', 404],
  ['a malformed id', '/classes/7', 422],
  ['a malformed escape', '/classes/%E0%A4%A', 400],
  ['a URL over the header limit', `/students?q=${'a'.repeat(20_000)}`, 431],
])('%s gets the error body', async (_name, path, expectedStatus) => {
  expect(await client.get(path)).toMatchObject({
    status: expectedStatus,
    body: { error: { code: expect.any(String), message: expect.any(String) } },
  });
});

test.each(Object.keys(commandRoutes))(
  'no bad field value makes %s answer 500',
  async name => {
    const { method, path } = commandRoutes[name];
    const { resource, inputSchema } = commands[name];
    const records = await createOneOfEach(client);
    const url = path
      .replace(':id', records[path.split('/')[1]].id)
      .replace(':studentId', records.students.id);
    const validBody = JSON.stringify({ ...records[resource], id: undefined });
    const failures = [];

    for (const field of Object.keys(
      inputSchema.shape.items?.element.shape ?? inputSchema.shape,
    )) {
      for (const value of BAD_JSON_VALUES) {
        const response = await client.fetch(url, {
          method,
          // The last of two equal keys wins.
          body: `${validBody.slice(0, -1)},"${field}":${value}}`,
          headers: {
            'content-type': 'application/json',
            'idempotency-key': randomUUID(),
          },
        });
        await response.json();
        if (response.status >= 500)
          failures.push(`${field}: ${value.slice(0, 30)}`);
      }
    }
    expect(failures).toEqual([]);
  },
);

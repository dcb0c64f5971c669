// Usage: npx tsx test/formats/writeSample.ts NAME
// Writes samples/NAME with what the current code stores. Requires pg_dump.
import { execFileSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { getSessionScope } from '../../app/src/services/auth/session';
import { startTestServer } from '../support/server';
import { createSampleDevice } from './sampleDevice';
import { deliverUnsentWork, listServerRecords } from './sampleSteps';

const SERVER_URL = 'https://school.example';

/** graphile-worker migrates its own schema. Comments and psql's commands are dropped, so that any client can run the dump. */
function dumpDatabase(databaseUrl) {
  const options = [
    '--inserts',
    '--no-owner',
    '--no-privileges',
    '--exclude-schema=graphile_worker',
  ];
  return execFileSync('pg_dump', [...options, databaseUrl], {
    encoding: 'utf8',
  }).replace(/^(--.*|\\.*)?\n/gm, '');
}

/** The device as a phone stores it, with `SERVER_URL` for the test server's address. */
function describeDevice({ controller, storage, media }) {
  const { token, ...account } = {
    ...controller.state.session,
    serverUrl: SERVER_URL,
  };
  const scope = getSessionScope(account);
  const values = [...storage.values].map(([key, json]) => [
    key.replace(getSessionScope(controller.state.session), scope),
    json.trimEnd(),
  ]);
  const files = media
    .listUris('/unsent/')
    .map(uri => [path.basename(uri), media.readFile(uri).toString('base64')]);
  return {
    scope,
    keychain: { sessionToken: token },
    values: { account: JSON.stringify(account), ...Object.fromEntries(values) },
    unsentFiles: Object.fromEntries(files),
  };
}

const directory = path.join(import.meta.dirname, 'samples', process.argv[2]);

function writeRecords(fileName, records) {
  const lines = records.map(record => JSON.stringify(record));
  writeFileSync(path.join(directory, fileName), `[\n${lines.join(',\n')}\n]\n`);
}

// Throws for an existing sample, which must never change.
mkdirSync(directory);
const server = await startTestServer();
try {
  const { device, api } = await createSampleDevice(server);
  writeFileSync(
    path.join(directory, 'database.sql'),
    dumpDatabase(server.databaseUrl),
  );
  cpSync(server.mediaDirectory, path.join(directory, 'media'), {
    recursive: true,
  });
  writeFileSync(
    path.join(directory, 'device.json'),
    `${JSON.stringify(describeDevice(device), null, 2)}\n`,
  );
  writeRecords('served.json', await listServerRecords(api));
  await deliverUnsentWork(device);
  writeRecords('delivered.json', await listServerRecords(api));
  await device.controller.stop();
  await device.proxy.close();
} finally {
  await server.stop();
}

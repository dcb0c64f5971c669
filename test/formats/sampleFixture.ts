import { cp, readFile } from 'node:fs/promises';
import { createServer, parseSettings } from '@noticebook/server';
import { createApiClient } from '../support/apiClient';
import { queryDatabase } from '../support/database';
import { createTestDevice } from '../support/device/testDevice';
import { createTestStorage } from '../support/server';
import { getSamplePath, readDeviceSample } from './samples';

/** As `createTestStorage`, with a copy of the sample's database and media. */
export async function restoreSample(sampleName) {
  const storage = await createTestStorage();
  const { DATABASE_URL, MEDIA_DIR } = storage.environment;
  await queryDatabase(
    DATABASE_URL,
    await readFile(getSamplePath(sampleName, 'database.sql'), 'utf8'),
  );
  // The sample's session would otherwise expire.
  await queryDatabase(
    DATABASE_URL,
    'update sessions set created_at = now(), last_used_at = now()',
  );
  await cp(getSamplePath(sampleName, 'media'), MEDIA_DIR, { recursive: true });
  return storage;
}

export function createServerOn(environment) {
  return createServer({
    settings: parseSettings({ ...environment, LOG_LEVEL: 'silent' }),
  });
}

/** Starts the current server on a copy of the sample. `api` uses the token of the sample's device. */
export async function startSampleServer(sampleName) {
  const { environment, remove } = await restoreSample(sampleName);
  const app = await createServerOn(environment).catch(async error => {
    await remove();
    throw error;
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  const token = readDeviceSample(sampleName, url).keychain.sessionToken;
  return {
    url,
    databaseUrl: environment.DATABASE_URL,
    api: createApiClient(url, { token }),
    async stop() {
      await app.close();
      await remove();
    },
  };
}

/** An offline test device that holds the sample's storage, and has not launched on it yet. */
export async function restoreSampleDevice(sampleName, server) {
  const device = await createTestDevice(server);
  const { scope, keychain, values, unsentFiles } = readDeviceSample(
    sampleName,
    device.proxy.url,
  );
  device.kill();
  device.proxy.setOnline(false);
  const session = JSON.stringify({
    ...JSON.parse(values.account),
    token: keychain.sessionToken,
  });
  for (const [key, json] of Object.entries({ ...values, session }))
    device.storage.values.set(key, json);
  for (const { name, bytes } of unsentFiles)
    device.media.files.set(`file:///${scope}/unsent/${name}`, {
      bytes,
      modifiedAt: 0,
    });
  return Object.assign(device, { scope, unsentFiles });
}

import { afterAll, afterEach, beforeAll, beforeEach, vi } from 'vitest';
import { createTestDevice } from '../support/device/testDevice';
import { startTestServer } from '../support/server';

/** Starts a server for the test file, and signs a new teacher in on a new device for each test. */
export function setUpDeviceFixture() {
  const fixture = {
    async addDevice() {
      const device = await createTestDevice(fixture.server, {
        crashReporter: {
          reportError() {},
          recordUploadFailure: failure => fixture.uploadFailures.push(failure),
        },
      });
      await device.signIn(fixture.account);
      return device;
    },
    get mediaService() {
      return fixture.device.workspace.media;
    },
    async reconnect() {
      fixture.device.proxy.setOnline(true);
      fixture.mediaService.resume();
      await fixture.device.sync();
    },
    listServerEvidence: async () =>
      (await fixture.api.get('/evidence')).body.items,
  };
  beforeAll(async () => {
    fixture.server = await startTestServer();
  });
  beforeEach(async () => {
    fixture.uploadFailures = [];
    fixture.account = await fixture.server.addTeacher();
    fixture.api = await fixture.server.signIn(fixture.account);
    fixture.device = await fixture.addDevice();
  });
  afterEach(() => vi.useRealTimers());
  afterAll(() => fixture.server.stop());
  return fixture;
}

import { expectAccessible, signIn } from '../support/browser/actions';
import {
  captureEvidence,
  openCapture,
  saveToInbox,
  selectMode,
  startRecording,
} from '../support/browser/capture';
import { expect, test } from '../support/browser/fixtures';
import { getButton } from '../support/browser/locators';

/** Records every track that the page opens. A test delays or fails requests through `beforeDeviceRequest`. */
function trackDeviceRequests() {
  const { mediaDevices } = navigator;
  if (!mediaDevices) return;
  const getUserMedia = mediaDevices.getUserMedia.bind(mediaDevices);
  const { clone } = MediaStreamTrack.prototype;
  window.tracks = [];
  mediaDevices.getUserMedia = async constraints => {
    await window.beforeDeviceRequest?.();
    const stream = await getUserMedia(constraints);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
  MediaStreamTrack.prototype.clone = function () {
    window.tracks.push(clone.call(this));
    return window.tracks.at(-1);
  };
}

function failDeviceRequests(page, errorName) {
  return page.evaluate(name => {
    window.beforeDeviceRequest = () =>
      Promise.reject(new DOMException('Device error', name));
  }, errorName);
}

async function expectDevicesReleased(page) {
  await expect
    .poll(() =>
      page.evaluate(() => [
        ...new Set(window.tracks.map(track => track.readyState)),
      ]),
    )
    .toEqual(['ended']);
}

test.beforeEach(async ({ page, account }) => {
  await page.addInitScript(trackDeviceRequests);
  await signIn(page, account);
});

for (const kind of ['photo', 'video', 'audio']) {
  test(`the camera and microphone are off at the ${kind} preview`, async ({
    page,
  }) => {
    await openCapture(page);

    await captureEvidence(page, kind);

    await expectDevicesReleased(page);
  });
}

test('a camera that opens after the screen has closed is turned off', async ({
  page,
}) => {
  await page.evaluate(() => {
    window.beforeDeviceRequest = () =>
      new Promise(resolve => (window.finishDeviceRequest = resolve));
  });
  await openCapture(page);
  await page.waitForFunction(() => Boolean(window.finishDeviceRequest));
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Take photo')).toBeHidden();

  await page.evaluate(() => window.finishDeviceRequest());

  await expectDevicesReleased(page);
});

test('capturing contacts no other host', async ({ page, context, server }) => {
  const origins = new Set();
  context.on('request', request => {
    if (!request.url().startsWith('data:'))
      origins.add(new URL(request.url()).origin);
  });
  await page.reload();

  for (const kind of ['photo', 'video', 'audio']) {
    await openCapture(page);
    await captureEvidence(page, kind);
    await saveToInbox(page);
  }

  expect([...origins]).toEqual([server.url]);
});

for (const [errorName, title] of [
  ['NotFoundError', 'No camera found'],
  ['NotReadableError', 'The camera is busy'],
]) {
  test(`${errorName} shows "${title}" until a retry succeeds`, async ({
    page,
  }) => {
    await failDeviceRequests(page, errorName);
    await openCapture(page);
    await expect(page.getByRole('heading', { name: title })).toBeVisible();

    await page.evaluate(() => delete window.beforeDeviceRequest);
    await getButton(page, 'Retry').click();

    await expect(getButton(page, 'Take photo')).toBeEnabled();
  });
}

test('video is silent, and says so, when the microphone fails to open', async ({
  page,
}) => {
  await openCapture(page);
  await selectMode(page, 'Video');
  await expect(getButton(page, 'Start recording')).toBeEnabled();
  await failDeviceRequests(page, 'NotReadableError');

  await startRecording(page);

  await expect(page.getByText('No sound')).toBeVisible();
});

test('revoking permission during a video saves the recording', async ({
  page,
  context,
}) => {
  await openCapture(page);
  await selectMode(page, 'Video');
  await startRecording(page, 2);

  await context.clearPermissions();

  await expect(page.getByText(/Recording was interrupted/)).toBeVisible();
});

test.describe('with the microphone denied', () => {
  test.use({ permissions: ['camera'] });

  test('Open settings shows the steps', async ({ page }) => {
    await openCapture(page);
    await selectMode(page, 'Audio');
    await expect(getButton(page, 'Open settings')).toBeVisible();
    await expectAccessible(page);

    await getButton(page, 'Open settings').click();

    await expect(page.getByRole('dialog')).toContainText('Turn on Microphone');
  });

  test('video records silently and says so', async ({ page, api }) => {
    await openCapture(page);
    await selectMode(page, 'Video');
    await expect(page.getByText('Video records without sound.')).toBeVisible();

    await captureEvidence(page, 'video');

    await expect
      .poll(async () => (await api.get('/evidence')).body.items)
      .toMatchObject([{ kind: 'video', uploadState: 'uploaded' }]);
  });
});

test.describe('with the camera denied', () => {
  test.use({ permissions: ['microphone'] });

  test('the screen recovers by itself once the camera is allowed', async ({
    page,
    context,
  }) => {
    await openCapture(page);
    await expect(
      page.getByRole('heading', { name: 'Camera access is off' }),
    ).toBeVisible();

    await context.grantPermissions(['camera']);

    await expect(getButton(page, 'Take photo')).toBeEnabled();
  });
});

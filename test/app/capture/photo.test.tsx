import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openCapture, waitForEvidence } from '../../support/app/capture';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { cameraState } from '../../support/app/doubles/camera';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { hapticsState } from '../../support/app/doubles/haptics';
import { keepAwakeTags } from '../../support/app/doubles/keepAwake';
import {
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import { findButton, pressButton } from '../../support/app/steps';

const UPLOADED_PHOTO = { kind: 'photo', filed: false, uploadState: 'uploaded' };

let api;

beforeEach(async () => {
  ({ api } = await renderSignedInApp());
  await openCapture('Photo');
});

test('Continue opens File evidence', async () => {
  await pressButton('Take photo');

  await pressButton('Continue');

  expect(await screen.findByText('File evidence')).toBeOnTheScreen();
  expect(screen.queryByText('Saved to Inbox')).not.toBeOnTheScreen();
});

test.each(['Save to Inbox', 'Back'])(
  '%s at the preview keeps the photo and says so',
  async label => {
    await pressButton('Take photo');
    await findButton('Retake');

    await pressButton(label);

    expect(await screen.findByText('Saved to Inbox')).toBeOnTheScreen();
    await findButton('Capture');
    await waitForEvidence(api, [UPLOADED_PHOTO]);
  },
);

test('a restart at the preview keeps the photo', async () => {
  await setOnline(false);
  await pressButton('Take photo');
  await findButton('Retake');

  await restartApp();
  await setOnline(true);

  await waitForEvidence(api, [UPLOADED_PHOTO]);
});

test('Retake deletes the photo without asking', async () => {
  await pressButton('Take photo');
  await waitForEvidence(api, [UPLOADED_PHOTO]);

  await pressButton('Retake');

  await findButton('Take photo');
  await waitForEvidence(api, []);
});

test('a double tap takes one photo', async () => {
  const shutter = await findButton('Take photo');

  fireEvent.press(shutter);
  fireEvent.press(shutter);

  await findButton('Retake');
  expect(cameraState.pictureCount).toBe(1);
});

test('Back during the exposure waits for the photo', async () => {
  let finishExposure;
  cameraState.exposure = () =>
    new Promise(resolve => (finishExposure = resolve));
  await pressButton('Take photo');
  await waitFor(() => expect(cameraState.pictureCount).toBe(1));

  await pressButton('Back');
  finishExposure();

  await waitForEvidence(api, [UPLOADED_PHOTO]);
});

test('a failed exposure says so and frees the shutter', async () => {
  cameraState.exposure = () =>
    Promise.reject(new Error('Failed to capture image'));

  await pressButton('Take photo');

  expect(await screen.findByText(/photo could not be taken/)).toBeOnTheScreen();
  await findButton('Take photo');
});

test('a full disk is named as the cause of a failed photo', async () => {
  fileSystemState.capacityBytes = 0;

  await pressButton('Take photo');

  expect(await screen.findByText(/^Storage is full/)).toBeOnTheScreen();
});

describe('when the photo cannot be saved', () => {
  beforeEach(async () => {
    cameraState.exposure = async () => {
      asyncStorageState.capacityBytes = 0;
    };
    await pressButton('Take photo');
    await screen.findByText('Not saved yet');
  });

  test('Try again saves it once there is space', async () => {
    asyncStorageState.capacityBytes = Infinity;

    await pressButton('Retry');

    await findButton('Retake');
    await waitForEvidence(api, [UPLOADED_PHOTO]);
  });

  test('Back asks first', async () => {
    await pressButton('Back');

    expect(
      await screen.findByText('Leave before it is saved?'),
    ).toBeOnTheScreen();
  });
});

test('the torch goes off when the camera is flipped', async () => {
  await pressButton('Turn flashlight on');
  expect(cameraState.view.props).toMatchObject({
    facing: 'back',
    enableTorch: true,
  });

  await pressButton('Flip camera');

  await findButton('Take photo');
  expect(cameraState.view.props).toMatchObject({
    facing: 'front',
    enableTorch: false,
  });
});

test('the camera opens again after a flip', async () => {
  await pressButton('Flip camera');

  await pressButton('Take photo');

  await waitForEvidence(api, [UPLOADED_PHOTO]);
});

test('the camera is off at the preview', async () => {
  await pressButton('Take photo');
  await findButton('Retake');

  expect(cameraState.view).toBeUndefined();
});

test('the display stays on until the screen closes', async () => {
  expect(keepAwakeTags.size).toBe(1);

  await pressButton('Back');

  await waitFor(() => expect(keepAwakeTags.size).toBe(0));
});

test('the shutter works on a device without haptics', async () => {
  hapticsState.isAvailable = false;

  await pressButton('Take photo');

  expect(await findButton('Retake')).toBeOnTheScreen();
});

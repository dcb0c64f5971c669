import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import {
  changeAppState,
  openCapture,
  selectMode,
  startRecording,
  waitForEvidence,
} from '../../support/app/capture';
import { cameraState } from '../../support/app/doubles/camera';
import { openSettings } from '../../support/app/doubles/linking';
import { permissionState } from '../../support/app/doubles/permissions';
import { renderSignedInApp } from '../../support/app/renderApp';
import { findButton, pressButton } from '../../support/app/steps';

let api;

beforeEach(async () => {
  ({ api } = await renderSignedInApp());
});

async function allowInSettings(device) {
  await pressButton('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
  permissionState[device].status = 'granted';
  await changeAppState('active');
}

describe.each([
  {
    device: 'camera',
    mode: 'Photo',
    title: 'Camera access is off',
    shutter: 'Take photo',
  },
  {
    device: 'microphone',
    mode: 'Audio',
    title: 'Microphone access is off',
    shutter: 'Start recording',
  },
])('with the $device denied', ({ device, mode, title, shutter }) => {
  beforeEach(async () => {
    permissionState[device].promptAnswer = 'denied';
    await openCapture(mode);
    await screen.findByText(title);
  });

  test('the screen recovers by itself after Open settings', async () => {
    await allowInSettings(device);

    expect(await findButton(shutter)).toBeOnTheScreen();
    expect(permissionState[device].promptCount).toBe(1);
  });

  test('Text still works', async () => {
    await selectMode('Text');

    expect(await screen.findByLabelText('Note')).toBeOnTheScreen();
  });

  test('Try again is offered only where the system prompts again', () => {
    const isOffered = screen.queryByRole('button', { name: 'Retry' }) !== null;

    expect(isOffered).toBe(Platform.OS === 'android');
  });
});

test('Photo does not ask for the microphone', async () => {
  await openCapture('Photo');
  await findButton('Take photo');

  expect(permissionState.microphone.promptCount).toBe(0);
});

describe('video with the microphone denied', () => {
  beforeEach(async () => {
    permissionState.microphone.promptAnswer = 'denied';
    await openCapture('Video');
    await screen.findByText('Video records without sound.');
  });

  test('records silently and says so', async () => {
    await startRecording(5);
    expect(screen.getByText('No sound')).toBeOnTheScreen();
    await pressButton('Stop recording');

    await waitForEvidence(api, [{ kind: 'video', uploadState: 'uploaded' }]);
    expect(cameraState.recordings[0].isMuted).toBe(true);
  });

  test('has sound once the microphone is allowed', async () => {
    await allowInSettings('microphone');

    await startRecording(5);

    expect(cameraState.recordings[0].isMuted).toBe(false);
  });
});

test('a device without a camera says so', async () => {
  cameraState.facings = [];

  await openCapture('Photo');

  expect(await screen.findByText('No camera found')).toBeOnTheScreen();
});

test('a device with only a front camera uses it', async () => {
  cameraState.facings = ['front'];

  await openCapture('Photo');

  await findButton('Take photo');
  expect(cameraState.view.props.facing).toBe('front');
});

test('flipping to a camera that does not exist returns to the other', async () => {
  cameraState.facings = ['back'];
  await openCapture('Photo');

  await pressButton('Flip camera');

  await findButton('Take photo');
  expect(cameraState.view.props.facing).toBe('back');
  expect(
    screen.queryByRole('button', { name: 'Flip camera' }),
  ).not.toBeOnTheScreen();
});

test('a camera that another app holds says so until a retry succeeds', async () => {
  cameraState.isHeldByOtherApp = true;
  await openCapture('Photo');
  await screen.findByText('The camera is busy');

  cameraState.isHeldByOtherApp = false;
  await pressButton('Retry');

  expect(await findButton('Take photo')).toBeOnTheScreen();
});

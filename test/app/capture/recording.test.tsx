import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  advanceClock,
  changeAppState,
  openCapture,
  selectMode,
  startRecording,
  waitForEvidence,
} from '../../support/app/capture';
import { audioState } from '../../support/app/doubles/audio';
import { cameraState } from '../../support/app/doubles/camera';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { hapticsState } from '../../support/app/doubles/haptics';
import { setWindowSize } from '../../support/app/doubles/window';
import {
  renderSignedInApp,
  restartApp,
  signIn,
} from '../../support/app/renderApp';
import { findButton, pressButton } from '../../support/app/steps';
import { downloadBytes } from '../../support/mediaApi';
import { hashBytes, MEGABYTE } from '../../support/mediaSamples';
import { expireSession } from './expireSession';

let account;
let api;

beforeEach(async () => {
  ({ account, api } = await renderSignedInApp());
});

function listRecordings() {
  return [...cameraState.recordings, ...audioState.recorders];
}

/** Expects the recorder's finished file on the server as unfiled evidence, and returns that evidence. */
async function expectRecordingInInbox() {
  const [evidence] = await waitForEvidence(api, [
    { filed: false, uploadState: 'uploaded' },
  ]);
  const [recording] = listRecordings();
  expect(hashBytes(await downloadBytes(api, evidence.id))).toBe(
    hashBytes(recording.bytes),
  );
  return evidence;
}

describe.each([
  { mode: 'Video', kind: 'video', limitSec: 300 },
  { mode: 'Audio', kind: 'audio', limitSec: 1200 },
])('$mode', ({ mode, kind, limitSec }) => {
  beforeEach(() => openCapture(mode));

  test('Stop saves the recording with its duration', async () => {
    await startRecording(30);

    await pressButton('Stop recording');

    const evidence = await expectRecordingInInbox();
    expect(evidence.kind).toBe(kind);
    expect(evidence.durationSec).toBeGreaterThanOrEqual(30);
  });

  test('a double tap starts one recording and does not stop it', async () => {
    const shutter = await findButton('Start recording');

    fireEvent.press(shutter);
    fireEvent.press(shutter);

    await findButton('Stop recording');
    expect(listRecordings()).toHaveLength(1);
  });

  test('the home button after 30 seconds leaves them in the Inbox', async () => {
    await startRecording(30);

    await changeAppState('background');
    const evidence = await expectRecordingInInbox();
    await changeAppState('active');

    expect(evidence.durationSec).toBeGreaterThanOrEqual(30);
    expect(
      await screen.findByText(/interrupted. The first 0:3\d is saved/),
    ).toBeOnTheScreen();
  });

  test('an incoming call saves the recording', async () => {
    await startRecording(30);

    await changeAppState('inactive');

    await expectRecordingInInbox();
  });

  test('Back saves the recording before it leaves', async () => {
    await startRecording(30);

    await pressButton('Back');

    expect(await screen.findByText('Saved to Inbox')).toBeOnTheScreen();
    await findButton('Capture');
    await expectRecordingInInbox();
  });

  test('a change of mode saves the recording', async () => {
    await startRecording(30);

    await selectMode('Text');

    expect(screen.getByText('Saved to Inbox')).toBeOnTheScreen();
    await expectRecordingInInbox();
  });

  test('a 401 keeps the recording for the next sign-in', async () => {
    await startRecording(30);

    await expireSession();
    await signIn(account);

    await expectRecordingInInbox();
  });

  test('the last half minute is counted down', async () => {
    await startRecording(limitSec - 30);

    expect(await screen.findByText(/^\d+ seconds left$/)).toBeOnTheScreen();
    await waitFor(() => expect(hapticsState.effects).toContain('warning'));
  });

  test('the limit stops the recording and keeps it', async () => {
    await startRecording(limitSec);

    expect(
      await screen.findByText(/stopped at the \d+:00 limit/),
    ).toBeOnTheScreen();
    expect((await expectRecordingInInbox()).durationSec).toBe(limitSec);
  });

  test('full storage stops the recording and keeps it', async () => {
    await startRecording(30);

    fileSystemState.capacityBytes = MEGABYTE;

    expect(
      await screen.findByText(/Storage is full, so recording stopped/),
    ).toBeOnTheScreen();
    await expectRecordingInInbox();
  });

  test('recording does not start on full storage', async () => {
    fileSystemState.capacityBytes = MEGABYTE;

    await pressButton('Start recording');

    expect(await screen.findByText(/Free some space/)).toBeOnTheScreen();
    expect(listRecordings()).toEqual([]);
  });

  test('Retake of a long recording deletes it only after a confirmation', async () => {
    await startRecording(30);
    await pressButton('Stop recording');

    await pressButton('Retake');
    await pressButton('Keep it');
    await expectRecordingInInbox();
    await pressButton('Retake');
    await pressButton('Delete and retake');

    await findButton('Start recording');
    await waitForEvidence(api, []);
  });
});

describe('the camera’s recorder', () => {
  beforeEach(() => openCapture('Video'));

  test('records H.264 with sound, within the free space', async () => {
    fileSystemState.capacityBytes = 200 * MEGABYTE;

    await startRecording(1);

    const [{ options, isMuted }] = cameraState.recordings;
    expect(isMuted).toBe(false);
    expect(options).toMatchObject({ codec: 'avc1', maxDuration: 300 });
    expect(options.maxFileSize).toBeLessThan(200 * MEGABYTE);
  });

  test('a rejection without a URI on a full disk still saves the partial clip', async () => {
    await startRecording(30);

    fileSystemState.capacityBytes = MEGABYTE;
    cameraState.view.finishRecording(new Error('Video recording failed'));

    expect(
      await screen.findByText(/Storage is full, so recording stopped/),
    ).toBeOnTheScreen();
    await expectRecordingInInbox();
  });

  test('a stop by the system counts as an interruption', async () => {
    await startRecording(30);

    cameraState.view.finishRecording();

    expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
  });

  test('a stop that the camera ignores is repeated', async () => {
    await startRecording(30);
    jest
      .spyOn(cameraState.view, 'stopRecording')
      .mockImplementationOnce(() => {});

    await pressButton('Stop recording');

    await expectRecordingInInbox();
  });

  test('turning the phone does not end the recording', async () => {
    await startRecording(30);

    await act(async () => setWindowSize({ width: 844, height: 390 }));

    expect(cameraState.view.activeRecording).toBeDefined();
  });
});

describe('the audio recorder', () => {
  beforeEach(() => openCapture('Audio'));

  test('a pause counts towards neither the duration nor the limit', async () => {
    await startRecording(30);

    await pressButton('Pause recording');
    advanceClock(3600);
    await pressButton('Resume recording');
    advanceClock(30);
    await pressButton('Stop recording');

    const { durationSec } = await expectRecordingInInbox();
    expect(durationSec).toBeGreaterThanOrEqual(60);
    expect(durationSec).toBeLessThan(120);
  });

  test('the meter shows the input level', async () => {
    audioState.decibels = -11;

    await startRecording(1);

    expect(
      await screen.findByRole('meter', { value: { now: 80 } }),
    ).toBeOnTheScreen();
  });

  test('a call that pauses the recorder without an event saves the recording', async () => {
    await startRecording(30);

    audioState.recorders[0].pause();

    expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
    await expectRecordingInInbox();
  });

  test('a paused recorder that the system resumes is stopped', async () => {
    await startRecording(30);
    await pressButton('Pause recording');

    audioState.recorders[0].record();

    expect(await screen.findByText(/was interrupted/)).toBeOnTheScreen();
  });

  test('an encoder error finishes the file and saves it', async () => {
    await startRecording(30);

    audioState.recorders[0].emitError();

    await expectRecordingInInbox();
  });

  test('a microphone held by a call is reported', async () => {
    audioState.isHeldByOtherApp = true;

    await pressButton('Start recording');

    expect(await screen.findByText(/Nothing was recorded/)).toBeOnTheScreen();
    expect(audioState.recorders[0].isReleased).toBe(true);
  });

  test('the microphone is released at the preview', async () => {
    await startRecording(30);

    await pressButton('Stop recording');
    await findButton('Retake');

    expect(audioState.recorders[0].isReleased).toBe(true);
    expect(audioState.mode).toMatchObject({
      allowsRecording: false,
      playsInSilentMode: true,
    });
  });
});

test('the last mode is remembered after a restart', async () => {
  await openCapture('Audio');

  await restartApp();
  await pressButton('Capture');

  expect(await screen.findByRole('radio', { name: 'Audio' })).toBeChecked();
});

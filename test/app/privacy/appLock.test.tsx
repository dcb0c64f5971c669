import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { Body } from '@/components/texts';
import { ConcealmentContext, Dialog, Notice } from '@/components/ui';
import {
  changeAppState,
  openCapture,
  startRecording,
  waitForEvidence,
} from '../../support/app/capture';
import { imagePickerState } from '../../support/app/doubles/imagePicker';
import {
  authenticationState,
  resetLocalAuthentication,
} from '../../support/app/doubles/localAuthentication';
import { screenCaptureState } from '../../support/app/doubles/screenCapture';
import {
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import { openDestination, pressLabel } from '../../support/app/steps';
import { renderWithProviders } from '../components/renderWithProviders';

const LOCK_TITLE = 'Noticebook is locked';
const readRealClock = Date.now;

afterEach(async () => {
  await resetLocalAuthentication();
  Date.now = readRealClock;
});

function shiftWallClock(seconds) {
  const readClock = Date.now;
  Date.now = () => readClock() + seconds * 1000;
}

async function answerPrompt(error?) {
  await waitFor(() => expect(authenticationState.prompt).toBeDefined());
  await act(() => authenticationState.prompt.answer(error));
}

async function leaveApp(durationSec) {
  await changeAppState('background');
  shiftWallClock(durationSec);
  await changeAppState('active');
}

async function renderSettings() {
  const context = await renderSignedInApp();
  await openDestination('Settings');
  return context;
}

async function renderWithLockEnabled() {
  const context = await renderSettings();
  await pressLabel('App lock');
  await answerPrompt();
  return context;
}

test('turning it on and off needs authentication, and hides the preview meanwhile', async () => {
  await renderWithLockEnabled();
  expect(screenCaptureState.isPreviewHidden).toBe(true);

  await pressLabel('App lock');
  await answerPrompt('user_cancel');
  expect(screen.getByLabelText('App lock')).toBeChecked();

  await pressLabel('App lock');
  await answerPrompt();
  expect(screenCaptureState.isPreviewHidden).toBe(false);
});

test('a phone without a passcode cannot turn it on', async () => {
  authenticationState.hasPasscode = false;
  await renderSettings();
  await pressLabel('App lock');

  expect(await screen.findByText(/needs a passcode/)).toBeOnTheScreen();
  expect(screen.getByLabelText('App lock')).not.toBeChecked();
});

test('an offline launch stays locked until a prompt succeeds', async () => {
  await renderWithLockEnabled();
  await setOnline(false);
  await restartApp();
  await answerPrompt('lockout');
  expect(screen.getByText(/could not confirm/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Open menu')).toBeNull();
  expect(authenticationState.prompt).toBeUndefined();

  await pressLabel('Unlock');
  await answerPrompt();
  expect(await screen.findByLabelText('Open menu')).toBeOnTheScreen();
});

test('it locks only after a minute away, or after the clock was set back', async () => {
  await renderWithLockEnabled();
  await leaveApp(30);
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();

  for (const durationSec of [60, -3600]) {
    await leaveApp(durationSec);
    expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
    await answerPrompt();
  }
});

test('a slow answer to its own prompt does not lock it again', async () => {
  await renderWithLockEnabled();
  await leaveApp(60);
  shiftWallClock(120);
  await answerPrompt();

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('minutes in the photo picker do not lock it', async () => {
  await renderWithLockEnabled();
  await openDestination('Inbox');
  imagePickerState.whileOpen = () => shiftWallClock(300);
  await pressLabel(/^Import/);
  await waitFor(() => expect(imagePickerState.whileOpen).toBeUndefined());
  await changeAppState('active');

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('an open dialog is hidden outside the foreground and while locked', async () => {
  await renderWithLockEnabled();
  await openDestination('Review');
  await pressLabel(/^Kind/);
  await screen.findByLabelText('Close');

  await changeAppState('background');
  expect(screen.queryByLabelText('Close')).toBeNull();
  await leaveApp(60);
  expect(screen.queryByLabelText('Close')).toBeNull();
  await answerPrompt();
  expect(screen.getByLabelText('Close')).toBeOnTheScreen();
});

test('typed text is still there after unlocking', async () => {
  await renderWithLockEnabled();
  await pressLabel('Edit your name');
  fireEvent.changeText(await screen.findByDisplayValue(/./), 'Half a na');
  await leaveApp(60);
  await answerPrompt();

  expect(screen.getByDisplayValue('Half a na')).toBeOnTheScreen();
});

test('an interrupted recording is saved and uploaded while locked', async () => {
  const { api } = await renderWithLockEnabled();
  await openDestination('Inbox');
  await openCapture('Audio');
  await startRecording(30);
  await leaveApp(60);

  await waitForEvidence(api, [{ kind: 'audio', uploadState: 'uploaded' }]);
  expect(screen.getByText(LOCK_TITLE)).toBeOnTheScreen();
});

test('removing the passcode locks nobody out', async () => {
  await renderWithLockEnabled();
  authenticationState.hasPasscode = false;
  await leaveApp(60);

  expect(await screen.findByText(/needs a passcode/)).toBeOnTheScreen();
  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

describe('concealed content', () => {
  const renderConcealed = content =>
    renderWithProviders(
      <ConcealmentContext value>{content}</ConcealmentContext>,
    );

  test('opens no dialog above the lock', async () => {
    await renderConcealed(
      <Dialog visible title="Conflict" onClose={jest.fn()}>
        <Body>Ada Okafor</Body>
      </Dialog>,
    );

    expect(
      screen.queryByText('Ada Okafor', { includeHiddenElements: true }),
    ).toBeNull();
  });

  test('announces nothing to a screen reader', async () => {
    await renderConcealed(<Notice tone="error" message="Ada Okafor" />);

    expect(
      AccessibilityInfo.announceForAccessibilityWithOptions,
    ).not.toHaveBeenCalledWith('Ada Okafor', expect.anything());
  });
});

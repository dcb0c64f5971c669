import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setAppState } from './doubles/appState';
import { pressButton } from './steps';

const readRealClock = performance.now.bind(performance);

afterEach(() => {
  performance.now = readRealClock;
});

/** Moves the recording clock forward. Timers keep running in real time. */
export function advanceClock(seconds: number) {
  const readClock = performance.now.bind(performance);
  performance.now = () => readClock() + seconds * 1000;
}

export async function selectMode(name: string) {
  fireEvent.press(await screen.findByRole('radio', { name }));
  await screen.findByRole('radio', { name, checked: true });
}

/** Presses the floating Capture button and selects `mode`. */
export async function openCapture(mode: string) {
  await pressButton('Capture');
  await selectMode(mode);
}

/** Starts recording in the current mode, and lets `durationSec` pass. */
export async function startRecording(durationSec: number) {
  await pressButton('Start recording');
  await screen.findByRole('timer');
  advanceClock(durationSec);
}

export function changeAppState(state) {
  return act(async () => setAppState(state));
}

/** Waits until the server's evidence matches `expectedItems`, and returns it. */
export function waitForEvidence(api, expectedItems) {
  return waitFor(async () => {
    const { items } = (await api.get('/evidence')).body;
    expect(items).toMatchObject(expectedItems);
    return items;
  });
}

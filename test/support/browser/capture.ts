import { expect, type Page } from '@playwright/test';
import { getButton } from './locators';

export const SAMPLE_NOTE = 'Counted to twenty without help.';

export function getNoteField(page: Page) {
  return page.getByRole('textbox', { name: 'Note', exact: true });
}

/** Presses the floating Capture button. The other steps expect the Capture screen to be open. */
export async function openCapture(page: Page) {
  await getButton(page, 'Capture').click();
}

export async function selectMode(page: Page, name: string) {
  const chip = page.getByRole('radio', { name, exact: true });
  await chip.click();
  await expect(chip).toBeChecked();
}

/** Starts recording in the current mode, and waits until the timer reaches `durationSec`. */
export async function startRecording(page: Page, durationSec = 1) {
  await getButton(page, 'Start recording').click();
  await expect
    .poll(() => readElapsedSec(page), { intervals: [100] })
    .toBeGreaterThanOrEqual(durationSec);
}

export async function readElapsedSec(page: Page) {
  const text = await page.getByRole('timer').textContent();
  const [, minutes, seconds] = text.match(/(\d+):(\d\d)/);
  return Number(minutes) * 60 + Number(seconds);
}

async function recordInMode(page: Page, mode: string, durationSec: number) {
  await selectMode(page, mode);
  await startRecording(page, durationSec);
  await getButton(page, 'Stop recording').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
}

export async function takePhoto(page: Page) {
  await selectMode(page, 'Photo');
  await getButton(page, 'Take photo').click();
  await expect(getButton(page, 'Retake')).toBeVisible();
}

export function recordVideo(page: Page, durationSec = 2) {
  return recordInMode(page, 'Video', durationSec);
}

export function recordAudio(page: Page, durationSec = 2) {
  return recordInMode(page, 'Audio', durationSec);
}

export async function writeNote(page: Page, text = SAMPLE_NOTE) {
  await selectMode(page, 'Text');
  await getNoteField(page).fill(text);
}

/** Captures evidence of `kind`, and ends where Continue and Save to Inbox are offered. */
export function captureEvidence(page: Page, kind: string) {
  const steps = {
    photo: takePhoto,
    video: recordVideo,
    audio: recordAudio,
    text: writeNote,
  };
  return steps[kind](page);
}

export async function continueToFiling(page: Page) {
  await getButton(page, 'Continue').click();
  await expect(
    page.getByRole('heading', { name: 'File evidence' }),
  ).toBeVisible();
}

export async function saveToInbox(page: Page) {
  await getButton(page, 'Save to Inbox').click();
  await expect(getButton(page, 'Save to Inbox')).toBeHidden();
  await expect(page.getByText('Saved to Inbox')).toBeVisible();
}

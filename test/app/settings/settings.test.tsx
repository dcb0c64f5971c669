import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { AccessibilityInfo } from 'react-native';
import { createTeacher } from '../../support/app/backend';
import { restartApp, setOnline, signIn } from '../../support/app/renderApp';
import { openDestination, pressRole } from '../../support/app/steps';
import { createAudioBytes } from '../../support/mediaSamples';
import { renderOfflineSettings } from './steps';

function buildNote(text = 'Counted to 100') {
  return { id: randomUUID(), kind: 'text', text };
}

function recordAudio({ media }, bytes) {
  return act(async () => {
    const file = new File(Paths.document, 'Audio', 'recording.m4a');
    file.create({ intermediates: true });
    file.write(bytes);
    await media.completeCapture(await media.beginCapture('audio'), {
      uri: file.uri,
      durationSec: 3,
    });
  });
}

describe('Settings', () => {
  test('shows the account', async () => {
    const { account } = await renderOfflineSettings();

    expect(screen.getByText(account.displayName)).toBeOnTheScreen();
    expect(screen.getByText(account.email)).toBeOnTheScreen();
  });

  test('keeps the chosen language after a restart', async () => {
    await renderOfflineSettings();
    await pressRole('radio', 'Español');
    expect(
      await screen.findByRole('button', { name: 'Sincronizar ahora' }),
    ).toBeOnTheScreen();

    await restartApp();
    expect(
      await screen.findByRole('button', { name: 'Abrir el menú' }),
    ).toBeOnTheScreen();
  });

  test('announces each quarter of a long queue as it is sent', async () => {
    const { execute } = await renderOfflineSettings();
    for (let index = 0; index < 20; index += 1)
      await execute('createEvidence', buildNote());
    const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
    announce.mockClear();

    await setOnline(true);
    await screen.findByText('Everything is sent');

    expect(
      announce.mock.calls
        .map(([text]) => text)
        .filter(text => text.endsWith('%')),
    ).toEqual(
      ['0%', '25%', '50%', '75%'].map(
        percent => `Sending your work… ${percent}`,
      ),
    );
  });

  test('lists an unsent change until it is sent', async () => {
    const { execute } = await renderOfflineSettings();
    await execute('createEvidence', buildNote());
    expect(screen.getByText('Wrote a note')).toBeOnTheScreen();

    await setOnline(true);
    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(screen.queryByText('Wrote a note')).not.toBeOnTheScreen();
  });

  test('Sync now starts a pass', async () => {
    const { workspace } = await renderOfflineSettings();
    const requestSync = jest.spyOn(workspace.sync, 'requestSync');
    await pressRole('button', 'Sync now');

    await waitFor(() => expect(requestSync).toHaveBeenCalled());
  });

  test('renders only a few of 500 changes, also in the full list', async () => {
    const { workspace } = await renderOfflineSettings();
    await act(async () => {
      for (let index = 0; index < 500; index += 1)
        await workspace.store.execute({
          name: 'createEvidence',
          input: buildNote(`Note ${index}`),
        });
    });
    expect(screen.getAllByText('Wrote a note')).toHaveLength(3);

    await pressRole('button', /^Show all 500/);
    expect(await screen.findByText('Note 3')).toBeOnTheScreen();
    expect(screen.getAllByText('Wrote a note').length).toBeLessThan(50);
  });
});

describe('pending uploads', () => {
  test('show their progress until they finish', async () => {
    const { workspace } = await renderOfflineSettings();
    await recordAudio(workspace, createAudioBytes());
    expect(await screen.findByLabelText('Upload progress')).toBeOnTheScreen();

    await setOnline(true);
    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
  });

  test('give the reason of a failure, and can be retried', async () => {
    const { workspace } = await renderOfflineSettings();
    await recordAudio(workspace, Buffer.from('This is not an audio file'));
    const retryUpload = jest.spyOn(workspace.media, 'retryUpload');
    await setOnline(true);
    expect(
      await screen.findByText(/does not take this type of file/),
    ).toBeOnTheScreen();

    await pressRole('button', /^Retry upload/);
    await act(() => retryUpload.mock.results[0].value);
    expect(retryUpload).toHaveBeenCalledWith(
      workspace.media.getPendingUploads()[0].evidenceId,
    );
  });

  test('that failed can be retried together', async () => {
    const { workspace } = await renderOfflineSettings();
    await recordAudio(workspace, Buffer.from('This is not an audio file'));
    await recordAudio(workspace, Buffer.from('Nor is this an audio file'));
    const retryUpload = jest.spyOn(workspace.media, 'retryUpload');
    await setOnline(true);
    await pressRole('button', 'Retry all');

    await waitFor(() => expect(retryUpload).toHaveBeenCalledTimes(2));
  });

  test('that failed are announced on other screens', async () => {
    const { workspace } = await renderOfflineSettings();
    await recordAudio(workspace, Buffer.from('This is not an audio file'));
    await pressRole('button', 'Back');
    await setOnline(true);

    expect(
      await screen.findByText('1 upload needs attention'),
    ).toBeOnTheScreen();
  });
});

describe('Sign out', () => {
  async function signOutWithUnsentNote() {
    const context = await renderOfflineSettings();
    await context.execute('createEvidence', buildNote());
    await pressRole('button', 'Sign out');
    await pressRole('button', 'Sign out anyway');
    await screen.findByLabelText('Password');
    await setOnline(true);
    return context;
  }

  test('counts an unsent recording once, and can be cancelled', async () => {
    const { workspace } = await renderOfflineSettings();
    await recordAudio(workspace, createAudioBytes());
    await pressRole('button', 'Sign out');

    expect(await screen.findByText('1 item is not sent yet')).toBeOnTheScreen();
    expect(
      screen.getByText(/^Unsent work stays on this device/),
    ).toBeOnTheScreen();
    await pressRole('button', 'Stay signed in');
    expect(
      await screen.findByRole('button', { name: 'Sync now' }),
    ).toBeOnTheScreen();
  });

  test('by the server removes an open confirmation', async () => {
    const { api, reconnect } = await renderOfflineSettings();
    await openDestination('Dashboard');
    await pressRole('button', 'Create class');
    fireEvent.changeText(await screen.findByLabelText('Class name'), 'Art');
    await pressRole('button', 'Back');
    await screen.findByText('Discard your changes?');

    const [, appDevice] = (await api.get('/account/devices')).body.items;
    await api.delete(`/account/devices/${appDevice.id}`);
    await reconnect();

    await screen.findByLabelText('Password');
    expect(screen.queryByText('Discard your changes?')).not.toBeOnTheScreen();
  });

  test('keeps unsent work for the same teacher', async () => {
    const { account, api } = await signOutWithUnsentNote();
    await signIn(account);

    await waitFor(async () =>
      expect((await api.get('/evidence')).body.items).toHaveLength(2),
    );
  });

  test('hides unsent work from another teacher', async () => {
    await signOutWithUnsentNote();
    await signIn((await createTeacher()).account);
    await openDestination('Settings');

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
    expect(screen.queryByText('Counted to 100')).not.toBeOnTheScreen();
  });
});

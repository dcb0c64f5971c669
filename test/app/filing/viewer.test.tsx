import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Image } from 'expo-image';
import { audioState } from '../../support/app/doubles/audio';
import { audioPlayers } from '../../support/app/doubles/audioPlayer';
import { videoPlayers } from '../../support/app/doubles/video';
import { setWindowSize } from '../../support/app/doubles/window';
import { renderSignedInApp, setOnline } from '../../support/app/renderApp';
import {
  findButton,
  openDestination,
  pressRole,
  pressText,
} from '../../support/app/steps';
import { seedFilingRecords } from '../../support/filingRecords';
import { uploadFiles } from '../../support/mediaApi';
import {
  createAudioBytes,
  createPhotoBytes,
  createVideoBytes,
} from '../../support/mediaSamples';

/** Opens Review with one filing. Without `file`, the evidence has not been uploaded. */
async function openReview(kind, file?, otherFiles = {}) {
  await renderSignedInApp(async api => {
    const { ada } = await seedFilingRecords(api);
    const { id } = await api.create('/evidence', {
      kind,
      durationSec: kind === 'photo' ? null : 65,
    });
    if (file) await uploadFiles(api, id, { file, ...otherFiles });
    return api.create('/filings', { evidenceId: id, studentId: ada.id });
  });
  await openDestination('Review');
  await screen.findByText('Ada Okafor');
}

async function playAudio() {
  await openReview('audio', createAudioBytes());
  await pressText('Ada Okafor');
  await pressRole('button', 'Play');
  await screen.findByRole('button', { name: 'Pause' });
  return audioPlayers.at(-1);
}

async function playVideo() {
  await openReview('video', createVideoBytes());
  await pressText('Ada Okafor');
  const { player } = (await screen.findByTestId('video-view')).props;
  player.play();
  return player;
}

describe('audio', () => {
  it('plays although the phone is on silent', async () => {
    await playAudio();
    expect(audioState.mode).toMatchObject({ playsInSilentMode: true });
  });

  it('shows the recorded duration when the file reports none', async () => {
    await playAudio();
    expect(screen.getByText('1:05')).toBeOnTheScreen();
  });

  it('seeks to where the slider is released', async () => {
    const player = await playAudio();
    fireEvent(
      screen.getByLabelText('Playback position'),
      'slidingComplete',
      42,
    );
    expect(player.currentTime).toBe(42);
  });

  it('rewinds at the end, so that Play starts again', async () => {
    const player = await playAudio();
    act(() => player.updateStatus({ currentTime: 65, didJustFinish: true }));
    expect(player).toMatchObject({ currentTime: 0, playing: false });
  });
});

describe.each([
  ['audio', playAudio],
  ['video', playVideo],
])('%s playback', (_kind, startPlayback) => {
  it('pauses when another screen opens', async () => {
    const player = await startPlayback();
    await pressRole('button', 'Edit');
    await waitFor(() => expect(player.playing).toBe(false));
  });

  it('releases the player when the screen closes', async () => {
    const player = await startPlayback();
    await pressRole('button', 'Back');
    await waitFor(() => expect(player.isReleased).toBe(true));
  });
});

describe('video', () => {
  it('keeps playing when the phone is rotated', async () => {
    const player = await playVideo();
    act(() => setWindowSize({ width: 844, height: 390 }));
    expect(player).toMatchObject({ playing: true, isReleased: false });
  });

  it('loads again on Retry after a playback error', async () => {
    const player = await playVideo();
    act(() => player.failPlayback());
    await pressRole('button', 'Retry');
    await screen.findByTestId('video-view');
    expect(videoPlayers.at(-1)).not.toBe(player);
  });
});

describe('photo', () => {
  it('opens full screen', async () => {
    await openReview('photo', await createPhotoBytes());
    await pressText('Ada Okafor');
    await pressRole('button', 'Open photo full screen');
    expect(
      await screen.findByRole('button', { name: 'Zoom in' }),
    ).toBeOnTheScreen();
  });

  it('shows its thumbnail without `placeholder`, which is always cached on disk', async () => {
    const photo = await createPhotoBytes();
    await openReview('photo', photo, { thumbnail: photo });
    await pressText('Ada Okafor');
    const frame = within(await findButton('Open photo full screen'));
    await waitFor(() =>
      expect(
        frame
          .UNSAFE_getAllByType(Image)
          .map(({ props }) => [props.cachePolicy, props.placeholder]),
      ).toEqual([
        ['memory', undefined],
        ['memory', undefined],
      ]),
    );
  });

  it('says that a file which is not uploaded is on another device', async () => {
    await openReview('photo');
    await pressText('Ada Okafor');
    expect(
      await screen.findByText('Still on another device'),
    ).toBeOnTheScreen();
  });

  it('appears by itself when the connection returns', async () => {
    await openReview('photo', await createPhotoBytes());
    await setOnline(false);
    await pressText('Ada Okafor');
    await screen.findByText('Not on this device');
    await setOnline(true);
    expect(
      await screen.findByRole('button', { name: 'Open photo full screen' }),
    ).toBeOnTheScreen();
  });
});

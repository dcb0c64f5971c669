import { LIMITS } from '@noticebook/domain';
import { screen, waitFor } from '@testing-library/react-native';
import times from 'lodash/times';
import { openCapture, waitForEvidence } from '../../support/app/capture';
import { asyncStorageState } from '../../support/app/doubles/asyncStorage';
import { cameraState } from '../../support/app/doubles/camera';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { imagePickerState } from '../../support/app/doubles/imagePicker';
import {
  renderSignedInApp,
  restartApp,
  setOnline,
} from '../../support/app/renderApp';
import {
  confirmDialog,
  findButton,
  openDestination,
  pickOption,
  pressButton,
  pressRole,
} from '../../support/app/steps';
import { seedFilingRecords } from '../../support/filingRecords';
import { downloadBytes } from '../../support/mediaApi';
import { createPhotoBytes, describeImage } from '../../support/mediaSamples';
import {
  createMovieBytes,
  LOCATION,
  LOCATION_BOX,
} from '../../support/movieSamples';
import { expectFilings } from './steps';

function listOutboxCommands() {
  return [...asyncStorageState.values]
    .filter(([key]) => key.includes('/outbox/'))
    .map(([, json]) => JSON.parse(json).call.name);
}

describe('Burst', () => {
  let api;
  let ada;

  beforeEach(async () => {
    ({ api, ada } = await renderSignedInApp(seedFilingRecords));
    await openCapture('Photo');
    await pressRole('checkbox', 'Burst');
    for (const count of [1, 2]) {
      await pressButton('Take photo');
      await screen.findByText(new RegExp(`^File ${count} photo`));
    }
  });

  it('keeps its photos across a restart', async () => {
    await restartApp();
    await waitForEvidence(
      api,
      times(2, () => ({ uploadState: 'uploaded' })),
    );
  });

  it('says where its photos are on leaving', async () => {
    await pressButton('Back');
    expect(
      await screen.findByText('2 photos saved to Inbox'),
    ).toBeOnTheScreen();
  });

  it('files its photos, including one that is still being taken', async () => {
    let finishExposure;
    cameraState.exposure = () =>
      new Promise(resolve => (finishExposure = resolve));
    await pressButton('Take photo');
    await waitFor(() => expect(cameraState.pictureCount).toBe(3));
    await pressButton('File 2 photos');
    finishExposure();
    await pressRole('checkbox', 'Ada Okafor');
    await pressButton('Save');
    await expectFilings(
      api,
      times(3, () => ({ studentId: ada.id })),
    );
  });
});

describe('Inbox selection', () => {
  let records;
  let api;

  beforeEach(async () => {
    records = await renderSignedInApp(async client => ({
      ...(await seedFilingRecords(client)),
      notes: await Promise.all(
        ['Roots', 'Stem', 'Leaves'].map(text =>
          client.create('/evidence', { kind: 'text', text }),
        ),
      ),
    }));
    ({ api } = records);
    await openDestination('Inbox');
    await pressButton('Select');
    await pressButton('Select all');
  });

  async function openFormWithTwoStudents() {
    await pressButton('File 3 captures');
    await pressRole('checkbox', 'Ada Okafor');
    await pressRole('checkbox', 'Ben Hill');
  }

  it('files as one outbox entry', async () => {
    await setOnline(false);
    await openFormWithTwoStudents();
    await pressButton('Save');
    await screen.findByText('3 captures filed to 2 students');
    expect(listOutboxCommands()).toEqual(['createFilings']);
  });

  it('restores every deleted capture on Undo', async () => {
    await pressButton('Delete selected');
    await confirmDialog('Delete 3 captures?', 'Delete');
    await waitForEvidence(api, []);
    await pressButton('Undo');
    await waitForEvidence(
      api,
      times(3, () => ({ filed: false })),
    );
  });

  it('is restored by Undo', async () => {
    await openFormWithTwoStudents();
    await pressButton('Save');
    await waitForEvidence(
      api,
      times(3, () => ({ filed: true })),
    );
    await pressButton('Undo');
    await screen.findByText('3 selected');
    await expectFilings(api, []);
  });

  it('says when a batch makes too many filings', async () => {
    const limit = jest.replaceProperty(LIMITS, 'filingStudentCount', 5);
    try {
      await openFormWithTwoStudents();
      expect(
        await screen.findByText(/make 6 filings, and one save holds 5/),
      ).toBeOnTheScreen();
    } finally {
      limit.restore();
    }
  });

  it('deletes only what is selected', async () => {
    await pressRole('checkbox', /Stem/);
    await pressButton('Delete selected');
    await confirmDialog(/from Recently deleted/, 'Delete');
    await waitForEvidence(api, [{ text: 'Stem' }]);
  });

  it('deletes as one outbox entry', async () => {
    await setOnline(false);
    await pressButton('Delete selected');
    await confirmDialog(/from Recently deleted/, 'Delete');
    await screen.findByText('3 captures deleted');
    expect(listOutboxCommands()).toEqual(['deleteEvidenceBatch']);
  });

  it('files the rest of a batch that was refused over a deleted capture', async () => {
    await setOnline(false);
    await api.delete(`/evidence/${records.notes[0].id}`);
    await openFormWithTwoStudents();
    await pickOption('Activity', 'Pond walk');
    await pressButton('Save');
    await screen.findByText('Nothing to file');
    await setOnline(true);

    await openDestination('Settings');
    await pressRole('button', /^Edit: Filed 3 captures/);
    await screen.findByText('2 captures');
    await pressButton('Save');
    await expectFilings(
      api,
      times(4, () => ({ activityId: records.pondWalk.id })),
    );
  });
});

describe('Import', () => {
  let api;

  beforeEach(async () => {
    ({ api } = await renderSignedInApp());
    await openDestination('Inbox');
  });

  async function createPhoto(options) {
    return {
      type: 'image',
      fileName: 'IMG_0001.jpg',
      bytes: await createPhotoBytes(options),
      exif: { DateTimeOriginal: '2025:03:03 09:15:00' },
    };
  }

  function createVideo(options) {
    return {
      type: 'video',
      fileName: 'IMG_0002.MOV',
      bytes: createMovieBytes(options),
    };
  }

  function importFiles(...selection) {
    imagePickerState.selection = selection;
    return pressButton('Import photos and videos');
  }

  async function downloadOnlyFile() {
    const [{ id }] = await waitForEvidence(api, [{ uploadState: 'uploaded' }]);
    return downloadBytes(api, id);
  }

  function expectNoPickerCopies() {
    return waitFor(() =>
      expect([...fileSystemState.files.keys()].join()).not.toContain(
        'ImagePicker',
      ),
    );
  }

  it('uploads a photo upright, resized and without EXIF', async () => {
    await importFiles(
      await createPhoto({ width: 4096, height: 1024, orientation: 6 }),
    );
    expect(await describeImage(await downloadOnlyFile())).toEqual({
      width: 512,
      height: 2048,
      hasExif: false,
    });
  });

  it('keeps a photo’s date', async () => {
    await importFiles(await createPhoto());
    await waitForEvidence(api, [
      { capturedAt: new Date(2025, 2, 3, 9, 15).toISOString() },
    ]);
  });

  it('uploads a video without its location', async () => {
    await importFiles(
      createVideo({ movieBoxes: [LOCATION_BOX], hasGpsTrack: true }),
    );
    expect((await downloadOnlyFile()).toString('latin1')).not.toContain(
      LOCATION,
    );
  });

  it('keeps the date and duration of a five-minute video', async () => {
    const capturedAt = '2025-02-01T10:00:00.000Z';
    await importFiles(createVideo({ createdAt: capturedAt, durationSec: 300 }));
    await waitForEvidence(api, [
      { kind: 'video', capturedAt, durationSec: 300 },
    ]);
  });

  it.each([
    [
      'a long video',
      createVideo({ durationSec: 301 }),
      /longer than 5 minutes/,
    ],
    [
      'a damaged photo',
      { type: 'image', fileName: 'a.jpg', bytes: Buffer.from('text') },
      /is damaged/,
    ],
    [
      'a WebM video',
      {
        type: 'video',
        fileName: 'a.webm',
        bytes: Buffer.from('1a45dfa3', 'hex'),
      },
      /^Only photos and MP4/,
    ],
    ['a file without a type', { type: null }, /^Only photos and MP4/],
  ])(
    'refuses %s with the reason, and imports the rest',
    async (_name, file, reason) => {
      await importFiles(file, await createPhoto());
      await screen.findByText(reason);
      await pressButton('Done');
      await findButton('File 1 capture');
      await waitForEvidence(api, [{ kind: 'photo' }]);
    },
  );

  it('refuses a video over the size limit', async () => {
    const limit = jest.replaceProperty(LIMITS.mediaBytes, 'video', 100);
    try {
      await importFiles(createVideo());
      expect(await screen.findByText(/larger than 1 GB/)).toBeOnTheScreen();
    } finally {
      limit.restore();
    }
  });

  it('keeps no file when storage is full', async () => {
    const photo = await createPhoto();
    asyncStorageState.capacityBytes = 0;
    await importFiles(photo);
    await screen.findByText(/^Storage is full/);
    expect([...fileSystemState.files.keys()]).toEqual([]);
  });

  it('removes the picker’s copies, which hold the location', async () => {
    await importFiles(await createPhoto(), createVideo({ durationSec: 301 }));
    await findButton('Done');
    await expectNoPickerCopies();
  });

  it('removes the picker’s copies when it rejects the selection', async () => {
    await importFiles(await createPhoto(), {
      ...createVideo(),
      isDamaged: true,
    });
    await screen.findByText(/so none was imported/);
    await expectNoPickerCopies();
  });

  it('continues from the camera to the form', async () => {
    await openCapture('Photo');
    await importFiles(await createPhoto(), createVideo());
    expect(await screen.findByText('2 captures')).toBeOnTheScreen();
  });
});

import { File, Paths } from 'expo-file-system';
import { fileSharing } from '@/services/sharing/fileSharing';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { sharingState } from '../../support/app/doubles/sharing';
import { takeSharedFile } from '../../support/app/sharedFiles';

const TEXT_FILE = {
  title: '3/4 marks',
  extension: 'csv',
  content: { text: 'Jörg' },
};

afterEach(() => jest.useRealTimers());

test('text is shared as UTF-8, under a safe name', async () => {
  await fileSharing.shareFile(TEXT_FILE);

  expect(await takeSharedFile()).toMatchObject({
    name: '3 4 marks.csv',
    mimeType: 'text/csv',
    bytes: Buffer.from('Jörg'),
  });
});

test('two exports of one title have different addresses', async () => {
  await fileSharing.shareFile(TEXT_FILE);
  await fileSharing.shareFile(TEXT_FILE);

  expect((await takeSharedFile()).uri).not.toBe((await takeSharedFile()).uri);
});

test('a local file is moved, so that no second copy stays', async () => {
  const source = new File(Paths.cache, 'print.pdf');
  source.write('%PDF');
  await fileSharing.shareFile({
    title: 'Report',
    extension: 'pdf',
    content: { uri: source.uri },
  });

  const { uri, name } = await takeSharedFile();
  expect(name).toBe('Report.pdf');
  expect([...fileSystemState.files.keys()]).toEqual([uri]);
});

test('the copy outlasts the share sheet by ten minutes', async () => {
  jest.useFakeTimers();
  await fileSharing.shareFile(TEXT_FILE);

  jest.advanceTimersByTime(9 * 60_000);
  expect(fileSystemState.files.size).toBe(1);
  jest.advanceTimersByTime(60_000);
  expect(fileSystemState.files.size).toBe(0);
});

test('on a full disk no partial file is shared or kept', async () => {
  fileSystemState.capacityBytes = 2;

  await expect(fileSharing.shareFile(TEXT_FILE)).rejects.toMatchObject({
    name: 'StorageWriteError',
  });
  expect(sharingState.sharedFiles).toEqual([]);
  expect(fileSystemState.files.size).toBe(0);
});

import { randomUUID } from 'node:crypto';
import { waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import { createDeviceServices } from '@/services/deviceServices';
import { openWorkspace } from '@/services/workspace';
import { createTeacher, SERVER_URL } from '../../support/app/backend';
import { fileSystemState } from '../../support/app/doubles/fileSystem';
import { startTcpProxy } from '../../support/app/tcpProxy';

/** Writes `bytes` where this platform's camera or recorder does, and returns the URI. */
export function writeRecorderFile(kind, bytes) {
  const isIos = Platform.OS === 'ios';
  const [root, directoryName, extension] = {
    photo: [Paths.cache, 'Camera', '.jpg'],
    video: [Paths.cache, 'Camera', isIos ? '.mov' : '.mp4'],
    audio: [Paths.document, isIos ? 'ExpoAudio' : 'Audio', '.m4a'],
  }[kind];
  const file = new File(root, directoryName, randomUUID() + extension);
  file.create({ intermediates: true });
  file.write(bytes);
  return file.uri;
}

export function listFileUris(pathFragment = '') {
  return [...fileSystemState.files.keys()].filter(uri =>
    uri.includes(pathFragment),
  );
}

/** Opens a new teacher's workspace on the phone's real services for each test, without any screen. */
export function setUpPhoneFixture() {
  const phone = {
    async launch() {
      phone.workspace = await openWorkspace(
        createDeviceServices(),
        phone.session,
        () => {},
      );
      phone.media = phone.workspace.media;
      await phone.workspace.sync.requestSync();
    },
    async restart() {
      await phone.workspace.close();
      await phone.launch();
    },
    async capture(kind, bytes) {
      const marker = await phone.media.beginCapture(kind);
      return phone.media.completeCapture(marker, {
        uri: writeRecorderFile(kind, bytes),
      });
    },
    getEvidence: id => phone.workspace.store.records.get('evidence', id),
    waitUntilUploaded: id =>
      waitFor(() =>
        expect(phone.getEvidence(id)?.uploadState).toBe('uploaded'),
      ),
  };
  beforeEach(async () => {
    const { api } = await createTeacher();
    const proxy = await startTcpProxy(SERVER_URL);
    const session = {
      serverUrl: proxy.url,
      token: api.token,
      teacher: api.teacher,
      isPersistent: true,
    };
    Object.assign(phone, { api, proxy, session });
    await phone.launch();
  });
  afterEach(async () => {
    await phone.workspace.close();
    await phone.proxy.close();
  });
  return phone;
}

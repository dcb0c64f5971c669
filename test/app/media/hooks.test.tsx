import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import {
  useMediaSource,
  usePendingUploads,
  useThumbnailUri,
  useUploadStatus,
} from '@/hooks/evidence/media';
import { WorkspaceContext } from '@/hooks/session';
import { createUploadedEvidence } from '../../support/mediaApi';
import { createPhotoBytes, createVideoBytes } from '../../support/mediaSamples';
import { listFileUris, setUpPhoneFixture } from './phoneFixture';

const phone = setUpPhoneFixture();

function Providers({ children }) {
  return (
    <WorkspaceContext value={phone.workspace}>
      <QueryClientProvider client={phone.workspace.queryClient}>
        {children}
      </QueryClientProvider>
    </WorkspaceContext>
  );
}

function renderMediaHook(useHook, evidence) {
  return renderHook(useHook, { wrapper: Providers, initialProps: evidence });
}

async function pullRemotePhoto() {
  const photo = await createPhotoBytes();
  const evidence = await createUploadedEvidence(phone.api, 'photo', {
    file: photo,
    thumbnail: photo,
  });
  await phone.workspace.sync.requestSync();
  return evidence;
}

async function reconnectPhone() {
  phone.proxy.setReachable(true);
  phone.media.resume();
  await phone.workspace.sync.requestSync();
}

test('useThumbnailUri follows the thumbnail into the cache', async () => {
  const { result } = renderMediaHook(
    useThumbnailUri,
    await phone.capture('photo', await createPhotoBytes()),
  );
  await waitFor(() => expect(result.current).toContain('/thumbnails/'));
});

test("useThumbnailUri never returns the previous evidence's thumbnail", async () => {
  const [first, second] = [await pullRemotePhoto(), await pullRemotePhoto()];
  const { result, rerender } = renderMediaHook(useThumbnailUri, first);
  await waitFor(() => expect(result.current).toContain(first.id));
  rerender(second);
  expect(result.current).toBeUndefined();
});

test('useMediaSource recovers from offline on reconnecting', async () => {
  const evidence = await pullRemotePhoto();
  phone.proxy.setReachable(false);
  const { result } = renderMediaHook(useMediaSource, evidence);
  await waitFor(() => expect(result.current.state).toBe('offline'));
  await reconnectPhone();
  await waitFor(() => expect(result.current.state).toBe('ready'));
});

test('useMediaSource keeps a playing file in place until it unmounts', async () => {
  phone.proxy.setReachable(false);
  const evidence = await phone.capture('video', createVideoBytes());
  const { result, rerender, unmount } = renderMediaHook(
    useMediaSource,
    evidence,
  );
  await waitFor(() => expect(result.current.state).toBe('ready'));
  const { uri } = result.current;
  await reconnectPhone();
  await phone.waitUntilUploaded(evidence.id);
  rerender(phone.getEvidence(evidence.id));
  expect(result.current.uri).toBe(uri);
  expect(new File(uri).exists).toBe(true);
  unmount();
  await waitFor(() => expect(listFileUris('/Documents/')).toEqual([]));
});

test("useUploadStatus does not render for another file's upload", async () => {
  const useStatus = jest.fn(useUploadStatus);
  renderMediaHook(
    useStatus,
    await phone.api.create('/evidence', { kind: 'photo' }),
  );
  await phone.waitUntilUploaded(
    (await phone.capture('video', createVideoBytes())).id,
  );
  expect(useStatus).toHaveBeenCalledTimes(1);
});

test('usePendingUploads lists a capture until it is uploaded', async () => {
  phone.proxy.setReachable(false);
  const { result } = renderMediaHook(usePendingUploads);
  const { id } = await phone.capture('video', createVideoBytes(5000));
  await waitFor(() =>
    expect(result.current).toMatchObject([
      { evidenceId: id, kind: 'video', sizeBytes: 5000 },
    ]),
  );
  await reconnectPhone();
  await waitFor(() => expect(result.current).toEqual([]));
});

import {
  isVisualKind,
  type Evidence,
  type MediaVariant,
} from '@noticebook/domain';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useId, useSyncExternalStore } from 'react';
import type {
  MediaLocation,
  PendingUpload,
  UploadStatus,
} from '@/services/media/types';
import { useWorkspace } from '../workspace';

/** A download can fail without the connection being reported as lost, and then nothing else would repeat it. */
const OFFLINE_REFETCH_MS = 30_000;

const UPLOADED: UploadStatus = { state: 'uploaded' };
const ON_ANOTHER_DEVICE: UploadStatus = { state: 'local', progress: 0 };

export type MediaSource = (MediaLocation | { state: 'loading' }) & {
  /** Locates the file again. Call it after a playback error, since a signed URL expires. */
  reload: () => void;
};

function useMediaLocation(
  evidence: Evidence,
  variant: MediaVariant,
): UseQueryResult<MediaLocation> {
  const { media } = useWorkspace();
  const { id, kind, remotePath } = evidence;
  const revision = useSyncExternalStore(media.subscribe, () =>
    media.getMediaRevision(id, variant),
  );
  // A browser revokes old thumbnail URLs, so a new view must not take over the URL of a covered screen.
  const viewId = useId();
  return useQuery({
    queryKey: [
      'media',
      id,
      variant,
      remotePath,
      revision,
      variant === 'thumbnail' && viewId,
    ],
    enabled: variant === 'media' || isVisualKind(kind),
    notifyOnChangeProps: ['data'],
    queryFn: ({ signal }) => media.locateMedia(evidence, variant, signal),
    staleTime: Infinity,
    refetchInterval: query =>
      query.state.data?.state === 'offline' && OFFLINE_REFETCH_MS,
    // A recycled list row must never show the previous record's picture.
    placeholderData: (previous, previousQuery) =>
      previousQuery?.queryKey[1] === id ? previous : undefined,
  });
}

/** Undefined for audio and text, and while no thumbnail is available. */
export function useThumbnailUri(evidence: Evidence): string | undefined {
  const { data } = useMediaLocation(evidence, 'thumbnail');
  return data?.state === 'ready' ? data.uri : undefined;
}

/** The file to display or play: a local one if there is one, and otherwise the server's. */
export function useMediaSource(evidence: Evidence): MediaSource {
  const { media } = useWorkspace();
  useEffect(() => media.retainMedia(evidence.id), [media, evidence.id]);
  const { data, refetch } = useMediaLocation(evidence, 'media');
  return { ...(data ?? { state: 'loading' }), reload: () => void refetch() };
}

export function useUploadStatus({ id, uploadState }: Evidence): UploadStatus {
  const { media } = useWorkspace();
  return useSyncExternalStore(media.subscribe, () =>
    uploadState === 'uploaded'
      ? UPLOADED
      : (media.getUploadStatus(id) ?? ON_ANOTHER_DEVICE),
  );
}

/** This device's unsent files, oldest first. */
export function usePendingUploads(): PendingUpload[] {
  const { media } = useWorkspace();
  return useSyncExternalStore(media.subscribe, () => media.getPendingUploads());
}

export function useDeletedUploads(): PendingUpload[] {
  const { media } = useWorkspace();
  return useSyncExternalStore(media.subscribe, () => media.getDeletedUploads());
}

export function useRetryUpload(): (evidenceId: string) => Promise<void> {
  const { media } = useWorkspace();
  return evidenceId => media.retryUpload(evidenceId);
}

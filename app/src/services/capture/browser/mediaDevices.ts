import type { DeviceFault } from '../types';

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

/** The default processing is tuned for calls: it removes music and distant voices. */
export function openMicrophone(): Promise<MediaStream> {
  return navigator.mediaDevices.getUserMedia({
    audio: { echoCancellation: false, noiseSuppression: false },
  });
}

/** `error` is a rejection of `getUserMedia`. */
export function classifyDeviceError(error: unknown): DeviceFault {
  const isMissing = error instanceof Error && error.name === 'NotFoundError';
  return isMissing ? 'missing' : 'unavailable';
}

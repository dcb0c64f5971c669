import { CameraView } from 'expo-camera';
import {
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type RefObject,
} from 'react';
import { createRoot } from 'react-dom/client';
import { createBrowserCamera } from '@/services/capture/browser/browserCamera';
import { classifyDeviceError } from '@/services/capture/browser/mediaDevices';
import type { CameraOptions } from '@/services/capture/types';

interface BrowserCamera {
  /** The element in which the camera's picture appears. */
  containerRef: RefObject<HTMLDivElement | null>;
  /** Undefined until the first frame. */
  aspectRatio: number | undefined;
}

/**
 * A `CameraView` that unmounts while `getUserMedia` is pending never stops its stream, and the
 * camera stays on. So it lives in a React root of its own, which is unmounted only afterwards.
 */
export function useBrowserCamera(options: CameraOptions): BrowserCamera {
  const { facing, isTorchOn } = options;
  const containerRef = useRef<HTMLDivElement>(null);
  const viewRef = useRef<CameraView>(null);
  const renderViewRef = useRef<(enableTorch: boolean) => void>(undefined);
  const [aspectRatio, setAspectRatio] = useState<number>();

  const reportFault = useEffectEvent((error: unknown, signal: AbortSignal) => {
    if (!signal.aborted) options.onFault(classifyDeviceError(error));
  });

  const reportOpen = useEffectEvent(
    async (video: HTMLVideoElement, signal: AbortSignal) => {
      const [track] = (video.srcObject as MediaStream).getVideoTracks();
      if (!track || !viewRef.current) return;
      track.addEventListener('ended', () => options.onFault('unavailable'), {
        signal,
      });
      const camera = await createBrowserCamera(viewRef.current, track, options);
      if (!signal.aborted) options.onOpen(camera);
    },
  );

  useEffect(() => {
    const lifetime = new AbortController();
    const { signal } = lifetime;
    const host = document.createElement('div');
    host.style.cssText = 'display: flex; position: absolute; inset: 0';
    containerRef.current?.append(host);

    function addVideoListener(
      type: string,
      listener: (video: HTMLVideoElement) => void,
    ): void {
      host.addEventListener(
        type,
        event => listener(event.target as HTMLVideoElement),
        { capture: true, signal },
      );
    }
    // `onCameraReady` fires before the first frame, when taking a picture still throws.
    addVideoListener('canplaythrough', video => void reportOpen(video, signal));
    addVideoListener('resize', video =>
      setAspectRatio(video.videoWidth / video.videoHeight),
    );

    const root = createRoot(host);
    const streamRequest = new Promise<void>(resolve => {
      renderViewRef.current = enableTorch =>
        root.render(
          <CameraView
            ref={viewRef}
            facing={facing}
            enableTorch={enableTorch}
            // It also fires after `onMountError`.
            onCameraReady={resolve}
            onMountError={error => reportFault(error, signal)}
          />,
        );
    });
    return () => {
      lifetime.abort();
      host.remove();
      void streamRequest.then(() => root.unmount());
    };
  }, [facing]);

  useEffect(() => renderViewRef.current?.(isTorchOn), [facing, isTorchOn]);

  return { containerRef, aspectRatio };
}

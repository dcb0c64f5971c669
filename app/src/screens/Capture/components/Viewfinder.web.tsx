import type { ReactElement } from 'react';
import { useBrowserCamera } from '@/hooks/capture/browser/browserCamera';
import type { CameraOptions } from '@/services/capture/types';
import { AspectFrame } from './AspectFrame';

export function Viewfinder(options: CameraOptions): ReactElement {
  const { containerRef, aspectRatio } = useBrowserCamera(options);
  return (
    <AspectFrame aspectRatio={aspectRatio}>
      <div ref={containerRef} aria-hidden />
    </AspectFrame>
  );
}

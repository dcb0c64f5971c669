import { useEffect, useEffectEvent } from 'react';
import type { ZoomHandler } from './wheelZoom';

const WHEEL_ZOOM_RATE = 0.002;
/** A trackpad pinch arrives as wheel events with `ctrlKey` and small deltas. */
const PINCH_ZOOM_RATE = 0.01;

/** Turns wheel events anywhere in the window into zoom steps. */
export function useWheelZoom(onZoom: ZoomHandler): void {
  const handleWheel = useEffectEvent((event: WheelEvent) => {
    event.preventDefault();
    const rate = event.ctrlKey ? PINCH_ZOOM_RATE : WHEEL_ZOOM_RATE;
    onZoom(Math.exp(-event.deltaY * rate), {
      x: event.clientX - window.innerWidth / 2,
      y: event.clientY - window.innerHeight / 2,
    });
  });
  useEffect(() => {
    const listener = (event: WheelEvent): void => handleWheel(event);
    window.addEventListener('wheel', listener, { passive: false });
    return () => window.removeEventListener('wheel', listener);
  }, []);
}

import type { Vector } from 'react-native-zoom-toolkit';

/** `focus` is the point that stays in place, relative to the center of the window. */
export type ZoomHandler = (factor: number, focus: Vector<number>) => void;

/** A phone has no wheel, so only the `.web` implementation does anything. */
export function useWheelZoom(_onZoom: ZoomHandler): void {}

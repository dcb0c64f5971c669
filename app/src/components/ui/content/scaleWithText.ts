import clamp from 'lodash/clamp';
import { PixelRatio } from 'react-native';

/** A larger icon would take the width that enlarged text needs. */
const MAX_SCALE = 1.6;

/** The size of an icon beside text, or the width of a block of text, at the device's text size. */
export function scaleWithText(size: number): number {
  return Math.round(size * clamp(PixelRatio.getFontScale(), 1, MAX_SCALE));
}

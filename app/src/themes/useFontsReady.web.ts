import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import noop from 'lodash/noop';
import { useEffect } from 'react';
import { addFontFaces } from './browser/fontFaces';

/** Loads the fonts. Text can render at once, since a browser swaps each font in when it arrives. */
export function useFontsReady(): boolean {
  useEffect(() => {
    addFontFaces();
    MaterialIcons.loadFont().catch(noop);
  }, []);
  return true;
}

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import noop from 'lodash/noop';
import { useDeferredValue, useEffect } from 'react';
import { addFontFaces } from './browser/fontFaces';

/** Loads the fonts. Returns true from the second render, since a browser swaps each font in when it arrives. */
export function useFontsReady(): boolean {
  useEffect(() => {
    addFontFaces();
    MaterialIcons.loadFont().catch(noop);
  }, []);
  return useDeferredValue(true, false);
}

import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import noop from 'lodash/noop';
import { useEffect, useState } from 'react';
import { addFontFaces } from './browser/fontFaces';

/** Loads the fonts. Text can render before they arrive, since a browser swaps each font in by itself. */
export function useFontsReady(): boolean {
  const [areFacesAdded, setAreFacesAdded] = useState(false);
  useEffect(() => {
    addFontFaces();
    MaterialIcons.loadFont().catch(noop);
    setAreFacesAdded(true);
  }, []);
  return areFacesAdded;
}

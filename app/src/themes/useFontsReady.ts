import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { useFonts } from 'expo-font';
import { textFonts } from './textFonts';

/** Loads the fonts and returns whether text can render. Native text does not update when its font loads later. */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts({ ...textFonts, ...MaterialIcons.font });
  return isLoaded || error !== null;
}

import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { FontDisplay, useFonts } from 'expo-font';
import mapValues from 'lodash/mapValues';
import { Platform } from 'react-native';

const textFonts = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  SpaceGrotesk_700Bold,
  SpaceMono_400Regular,
};

const fontSources = {
  ...mapValues(textFonts, uri => ({ uri, display: FontDisplay.SWAP })),
  ...MaterialIcons.font,
};

/**
 * Loads the fonts and returns whether text can render. Native text does not
 * update when its font loads later; a browser swaps the font in by itself.
 */
export function useFontsReady(): boolean {
  const [isLoaded, error] = useFonts(fontSources);
  return Platform.OS === 'web' || isLoaded || error !== null;
}

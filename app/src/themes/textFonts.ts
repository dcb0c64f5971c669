import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';

/** The complete font files, by family name. */
export const textFonts = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_600SemiBold,
  SpaceGrotesk_700Bold,
  SpaceMono_400Regular,
};

import { Platform } from 'react-native';

/** Browsers render with `fallback` until the font file has loaded. */
function getFontFamily(name: string, fallback: string): string {
  return Platform.OS === 'web' ? `${name}, ${fallback}` : name;
}

const display = getFontFamily('SpaceGrotesk_700Bold', 'sans-serif');
const regular = getFontFamily('PlusJakartaSans_400Regular', 'sans-serif');
const semibold = getFontFamily('PlusJakartaSans_600SemiBold', 'sans-serif');
const mono = getFontFamily('SpaceMono_400Regular', 'monospace');

export const typography = {
  bigNumber: { fontFamily: display, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: display, fontSize: 28, lineHeight: 36 },
  heading: { fontFamily: display, fontSize: 20, lineHeight: 26 },
  subheading: { fontFamily: display, fontSize: 18, lineHeight: 24 },
  body: { fontFamily: regular, fontSize: 16, lineHeight: 24 },
  bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 24 },
  caption: { fontFamily: regular, fontSize: 14, lineHeight: 20 },
  captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: semibold, fontSize: 13, lineHeight: 18 },
  tiny: { fontFamily: semibold, fontSize: 12, lineHeight: 18 },
  mono: { fontFamily: mono, fontSize: 12, lineHeight: 18 },
};

export type TextVariant = keyof typeof typography;

import regularLatin from '@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-400-normal.woff2';
import semiboldLatin from '@fontsource/plus-jakarta-sans/files/plus-jakarta-sans-latin-600-normal.woff2';
import unicodeRanges from '@fontsource/plus-jakarta-sans/unicode.json';
import displayLatin from '@fontsource/space-grotesk/files/space-grotesk-latin-700-normal.woff2';
import monoLatin from '@fontsource/space-mono/files/space-mono-latin-400-normal.woff2';
import { Asset } from 'expo-asset';
import noop from 'lodash/noop';
import once from 'lodash/once';
import { textFonts } from '../textFonts';

type FontFamily = keyof typeof textFonts;

/** Each is about a seventh of its complete font's size. */
const latinSubsets: Record<FontFamily, string> = {
  PlusJakartaSans_400Regular: regularLatin,
  PlusJakartaSans_600SemiBold: semiboldLatin,
  SpaceGrotesk_700Bold: displayLatin,
  SpaceMono_400Regular: monoLatin,
};

function addFontFace(
  family: FontFamily,
  asset: string | number,
  unicodeRange?: string,
): FontFace {
  const source = `url("${Asset.fromModule(asset).uri}")`;
  const face = new FontFace(family, source, { display: 'swap', unicodeRange });
  document.fonts.add(face);
  return face;
}

/** The later face takes precedence, so the browser reads a complete font only for a character that its subset lacks. */
export const addFontFaces: () => void = once(() => {
  for (const family of Object.keys(textFonts) as FontFamily[]) {
    addFontFace(family, textFonts[family]);
    addFontFace(family, latinSubsets[family], unicodeRanges.latin)
      .load()
      .catch(noop);
  }
});

/** Puts the complete fonts in the HTTP cache, where names and reports find them offline. Never rejects. */
export async function cacheCompleteFonts(): Promise<void> {
  await Promise.allSettled(
    Object.values(textFonts).map(async asset => {
      const response = await fetch(Asset.fromModule(asset).uri);
      await response.blob();
    }),
  );
}

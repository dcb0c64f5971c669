import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { SpaceMono_400Regular } from '@expo-google-fonts/space-mono/400Regular';
import { REPORT_FONT_FAMILIES } from '@noticebook/domain';
import { printer } from './printer';

const { body, display, label } = REPORT_FONT_FAMILIES;

const FONT_FACES = [
  { family: body, weight: 400, moduleId: PlusJakartaSans_400Regular },
  { family: body, weight: 600, moduleId: PlusJakartaSans_600SemiBold },
  { family: display, weight: 700, moduleId: SpaceGrotesk_700Bold },
  { family: label, weight: 400, moduleId: SpaceMono_400Regular },
];

/** `@font-face` rules for the app's fonts. With `swap`, text still prints if a font is not decoded in time. */
export async function loadFontRules(): Promise<string> {
  const rules = await Promise.all(
    FONT_FACES.map(async ({ family, weight, moduleId }) => {
      const url = await printer.embedFont(moduleId);
      return `@font-face { font-family: '${family}'; font-weight: ${weight}; font-display: swap; src: url('${url}'); }`;
    }),
  );
  return rules.join('\n');
}

import type { Theme } from '@/themes';

export function getSeriesColors(
  tones: Theme['tones'],
): Record<'accuracy' | 'promptLevel', string> {
  return { accuracy: tones.primary.text, promptLevel: tones.info.text };
}

import type { metrics } from './metrics';
import type { typography } from './typography';

export type ColorScheme = 'light' | 'dark';

export type Tone =
  'neutral' | 'primary' | 'info' | 'success' | 'warning' | 'error';

interface ToneColors {
  /** Saturated background of discs, bars and strips. */
  fill: string;
  /** Text and icons on `fill`. */
  onFill: string;
  /** Low-contrast background of badges and notices. */
  tint: string;
  /** Text and icons on `tint`, and on the page and card backgrounds. */
  text: string;
}

export interface Theme extends Readonly<typeof metrics> {
  scheme: ColorScheme;
  colors: {
    page: string;
    card: string;
    subtle: string;
    hairline: string;
    fieldBorder: string;
    heading: string;
    body: string;
    secondary: string;
    backdrop: string;
    /** Background of the camera preview and the video player. */
    media: string;
    /** Translucent background of controls drawn over a photo or video. */
    mediaOverlay: string;
    onMedia: string;
  };
  tones: Record<Tone, ToneColors>;
  /** Values for the `boxShadow` style property. */
  shadows: { card: string; raised: string; glow: string };
  typography: typeof typography;
}

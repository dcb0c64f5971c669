export { classColors } from './classColors';
export { SystemThemeProvider } from './SystemThemeProvider';
export { darkTheme } from './tokens/dark';
export { lightTheme } from './tokens/light';
export type { SpaceStep } from './tokens/metrics';
export type { ColorScheme, Theme, Tone } from './tokens/types';
export type { TextVariant } from './tokens/typography';
export { useFontsReady } from './useFontsReady';
export { useWindowLayout } from './useWindowLayout';

import 'styled-components/native';
import type { Theme } from './tokens/types';

declare module 'styled-components/native' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging requires an interface.
  export interface DefaultTheme extends Theme {}
}

import 'styled-components/native';
import type { Theme } from './tokens/types';

declare module 'styled-components/native' {
  export interface DefaultTheme extends Theme {}
}

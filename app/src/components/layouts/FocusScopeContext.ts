import { createContext, createRef, type RefObject } from 'react';
import type { Text } from 'react-native';

export interface FocusScope {
  headingRef: RefObject<Text | null>;
  /** A function, so that covering a screen renders nothing in it again. */
  isCovered(): boolean;
}

/** The enclosing route. The default serves the screens outside the navigator, which show one at a time. */
export const FocusScopeContext = createContext<FocusScope>({
  headingRef: createRef(),
  isCovered: () => false,
});

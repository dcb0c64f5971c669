import { createContext, createRef, type RefObject } from 'react';
import type { ScrollView } from 'react-native';

/** The scroll view of the enclosing Screen or Dialog. */
export const ScrollViewContext =
  createContext<Readonly<RefObject<ScrollView | null>>>(createRef());

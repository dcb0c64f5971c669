import { createContext } from 'react';

/**
 * Bottom padding, in points, that scrolling content needs to clear the home
 * indicator and the floating button of the enclosing Screen.
 */
export const BottomClearanceContext = createContext(0);

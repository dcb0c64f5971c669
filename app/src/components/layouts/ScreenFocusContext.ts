import { createContext } from 'react';

/** False while another screen covers this one. */
export const ScreenFocusContext = createContext(true);

import { createContext } from 'react';

/** True inside a grid, where cards stretch to the height of their row. */
export const GridCellContext = createContext(false);

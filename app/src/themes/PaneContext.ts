import { createContext } from 'react';

interface Pane {
  width: number;
  /** True for the list while a detail is open beside it. */
  isSecondary: boolean;
}

/** The enclosing pane of a ListDetail. Undefined where a screen fills the page. */
export const PaneContext = createContext<Pane | undefined>(undefined);

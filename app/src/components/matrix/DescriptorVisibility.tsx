import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';

type VisibilityState = [boolean, (isVisible: boolean) => void];

const VisibilityContext = createContext<VisibilityState | null>(null);

/** Keeps "Show descriptors" on while the grids inside it are replaced. */
export function DescriptorVisibilityProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const state = useState(false);
  return <VisibilityContext value={state}>{children}</VisibilityContext>;
}

export function useDescriptorVisibility(): VisibilityState {
  const localState = useState(false);
  return useContext(VisibilityContext) ?? localState;
}

import {
  createContext,
  useContext,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';

/** While true, the content below is not shown, read aloud or touchable, and that includes its dialogs. */
export const ConcealmentContext = createContext(false);

/** Applies `ConcealmentContext` to `children`, which stay mounted and keep their state. */
export function Concealable({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const isConcealed = useContext(ConcealmentContext);
  return (
    <View
      // A flattened view would be created on concealment, which remounts its native children.
      collapsable={false}
      aria-hidden={isConcealed}
      style={[
        { flex: 1 },
        isConcealed && { opacity: 0, pointerEvents: 'none' },
      ]}>
      {children}
    </View>
  );
}

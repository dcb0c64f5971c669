import { useNavigationState, useRoute } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScreenFocusContext } from '@/components/layouts';
import { RecordsScopeContext, useRecordsInvalidation } from '@/hooks/workspace';

/** Follows a screen's position in the stack, so that covering the screen does not render it again. */
export function ScreenDepthScope({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { key } = useRoute();
  const depth = useNavigationState(
    ({ index, routes }) => index - routes.findIndex(route => route.key === key),
  );
  useRecordsInvalidation(key, depth);
  return (
    <RecordsScopeContext value={key}>
      <ScreenFocusContext value={depth === 0}>{children}</ScreenFocusContext>
    </RecordsScopeContext>
  );
}

import { usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useStackNavigation } from '@/hooks/navigation';

/**
 * While `isEnabled`, the screen closes only after `save` resolves to true.
 * Continue is exempt: it replaces the screen, with evidence that is already saved.
 */
export function useSaveBeforeLeaving(
  isEnabled: boolean,
  save: () => Promise<boolean>,
): void {
  const navigation = useStackNavigation();
  const isSavingRef = useRef(false);
  usePreventRemove(isEnabled, async ({ data: { action } }) => {
    if (isSavingRef.current) return;
    isSavingRef.current = true;
    const canLeave = action.type === 'REPLACE' || (await save());
    isSavingRef.current = false;
    if (canLeave) navigation.dispatch(action);
  });
}

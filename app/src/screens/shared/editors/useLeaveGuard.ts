import { usePreventRemove } from '@react-navigation/native';
import { useStackNavigation } from '@/hooks/navigation';
import { useUnloadWarning } from '@/hooks/platform/unloadWarning';

/** While `hasUnsavedWork`, the screen closes only if `confirmLeaving` resolves to true, and a browser asks before it unloads the page. */
export function useLeaveGuard(
  hasUnsavedWork: boolean,
  confirmLeaving: () => true | Promise<boolean>,
): void {
  const navigation = useStackNavigation();
  useUnloadWarning(hasUnsavedWork);
  usePreventRemove(hasUnsavedWork, async ({ data }) => {
    const answer = confirmLeaving();
    // A saved form closes synchronously, so that it does not render again.
    if (answer === true || (await answer)) navigation.dispatch(data.action);
  });
}

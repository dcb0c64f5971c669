import { useNavigationState } from '@react-navigation/native';
import { useEffect, useState } from 'react';

const DOUBLE_TAP_MS = 300;

/** True while a tap could be the second of a double tap on the button that opened the screen. */
export function useIsOpening(): boolean {
  // A goal's button is at the bottom edge, where this screen has no result button.
  const isOpenedFromGoal = useNavigationState(
    ({ routes }) => routes.at(-2)?.name === 'Goal',
  );
  const [isOpening, setIsOpening] = useState(!isOpenedFromGoal);
  useEffect(() => {
    if (!isOpening) return;
    const timeout = setTimeout(() => setIsOpening(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timeout);
  }, [isOpening]);
  return isOpening;
}

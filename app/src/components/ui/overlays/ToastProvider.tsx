import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useMemo,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { styled, useTheme } from 'styled-components/native';
import { KeyboardStickyView } from '../keyboard/keyboardViews';
import { ToastCard, type ToastOptions } from './ToastCard';

interface ToastController {
  showToast: (options: ToastOptions) => void;
  dismissToast: () => void;
  /** Returns a function that releases the reservation. */
  reserveHeight: (height: number) => () => void;
}

const ToastContext = createContext<ToastController | null>(null);

const Anchor = styled(KeyboardStickyView)`
  position: absolute;
  right: ${({ theme }) => theme.sizes.pageMargin}px;
  left: ${({ theme }) => theme.sizes.pageMargin}px;
  align-items: center;
`;

export function ToastProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { sizes, space } = useTheme();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<{
    key: number;
    options: ToastOptions;
  } | null>(null);
  const [reservations, setReservations] = useState<{ height: number }[]>([]);
  const dismissToast = useCallback(() => setToast(null), []);
  // A card's timeout can fire after its replacement is requested and before that renders.
  const dismissRenderedToast = useCallback(
    () => setToast(current => (current === toast ? null : current)),
    [toast],
  );

  const controller = useMemo<ToastController>(
    () => ({
      showToast: options =>
        setToast(previous => ({ key: (previous?.key ?? 0) + 1, options })),
      dismissToast,
      reserveHeight: height => {
        const reservation = { height };
        setReservations(previous => [...previous, reservation]);
        return () =>
          setReservations(previous =>
            previous.filter(other => other !== reservation),
          );
      },
    }),
    [dismissToast],
  );

  const clearance = Math.max(
    insets.bottom + sizes.pageMargin + sizes.floatingButton,
    ...reservations.map(({ height }) => height),
  );

  return (
    <ToastContext value={controller}>
      {children}
      {/* A live region must be mounted before its content changes. */}
      <Anchor
        role="status"
        pointerEvents="box-none"
        style={{ bottom: clearance + space.md }}>
        {toast && (
          <ToastCard
            key={toast.key}
            {...toast.options}
            onDismiss={dismissRenderedToast}
          />
        )}
      </Anchor>
    </ToastContext>
  );
}

function useToastController(): ToastController {
  const controller = useContext(ToastContext);
  if (!controller)
    throw new Error('useToast requires a ToastProvider ancestor');
  return controller;
}

/** Returns a function that shows a toast, replacing the current one. */
export function useToast(): (options: ToastOptions) => void {
  return useToastController().showToast;
}

export function useDismissToast(): () => void {
  return useToastController().dismissToast;
}

/** Keeps toasts above the bottom `height` points while the caller is mounted. */
export function useToastClearance(height: number): void {
  const { reserveHeight } = useToastController();
  useEffect(
    () => (height > 0 ? reserveHeight(height) : undefined),
    [reserveHeight, height],
  );
}

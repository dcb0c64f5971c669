import {
  createContext,
  useCallback,
  useContext,
  useId,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { Body } from '../../texts';
import { Button } from '../controls/Button';
import { Dialog } from './Dialog';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

export function ConfirmProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const [options, setOptions] = useState<ConfirmOptions | null>(null);
  const messageId = useId();
  const resolveRef = useRef<(isConfirmed: boolean) => void>(null);

  const confirm = useCallback<Confirm>(nextOptions => {
    resolveRef.current?.(false);
    setOptions(nextOptions);
    return new Promise(resolve => {
      resolveRef.current = resolve;
    });
  }, []);

  function settleRequest(isConfirmed: boolean): void {
    setOptions(null);
    resolveRef.current?.(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {options && (
        <Dialog
          visible
          title={options.title}
          descriptionId={messageId}
          onClose={() => settleRequest(false)}
          footer={
            <>
              <Button
                label={options.confirmLabel}
                variant={options.destructive ? 'destructive' : 'primary'}
                onPress={() => settleRequest(true)}
              />
              <Button
                label={options.cancelLabel ?? t('common.cancel')}
                variant="tertiary"
                onPress={() => settleRequest(false)}
              />
            </>
          }>
          <Body id={messageId}>{options.message}</Body>
        </Dialog>
      )}
    </ConfirmContext>
  );
}

/** The promise resolves to false if the dialog is dismissed or superseded. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm)
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  return confirm;
}

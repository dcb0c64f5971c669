import { createContext, useContext, useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';

/** Carries the unsaved values of a screen's form across a crash. It lives above the screen's error boundary. */
export class FormRecovery {
  private readValues: (() => FieldValues) | undefined;
  private retainedValues: FieldValues | undefined;

  /** Returns a function that ends the tracking. */
  trackForm(readValues: () => FieldValues): () => void {
    this.readValues = readValues;
    return () => {
      this.readValues = undefined;
    };
  }

  /** Must be called before the crashed form's effects are cleaned up. Returns whether values are now retained. */
  retainValues(): boolean {
    this.retainedValues = this.readValues?.() ?? this.retainedValues;
    return this.retainedValues !== undefined;
  }

  takeValues(): FieldValues | undefined {
    const values = this.retainedValues;
    this.retainedValues = undefined;
    return values;
  }
}

export const FormRecoveryContext = createContext<FormRecovery | null>(null);

/** Restores `form`'s unsaved values when its screen is retried after a crash. For one form per screen. */
export function useFormRecovery<Values extends FieldValues, Output>({
  getValues,
  reset,
  formState: { isDirty },
}: UseFormReturn<Values, unknown, Output>): void {
  const recovery = useContext(FormRecoveryContext);
  useEffect(() => {
    const values = recovery?.takeValues();
    if (values) reset(values as Values, { keepDefaultValues: true });
  }, [recovery, reset]);
  useEffect(
    () => (isDirty ? recovery?.trackForm(() => getValues()) : undefined),
    [recovery, getValues, isDirty],
  );
}

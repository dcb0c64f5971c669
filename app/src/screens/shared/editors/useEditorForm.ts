import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useFormRecovery } from '@/hooks/forms/formRecovery';
import {
  useValidatedForm,
  type ValidatedForm,
  type ValidatedFormOptions,
} from '@/hooks/forms/forms';
import { useConfirmDiscard } from './useConfirmDiscard';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorFormOptions<Values extends FieldValues, Output> extends Omit<
  ValidatedFormOptions<Values, Output>,
  'onSubmit'
> {
  save(values: Output): Promise<void>;
  /** Called once the values are saved. It may leave the screen without a question. */
  onSaved(values: Output): void;
}

interface EditorForm<Values extends FieldValues, Output> extends ValidatedForm<
  Values,
  Output
> {
  /** Lets the screen close without a question, as after deleting its record. */
  allowLeaving(): void;
  /** Resolves to true if nothing would be lost, or if the teacher agrees to lose it. */
  confirmLeaving(): Promise<boolean>;
}

/** The form of an editor screen: it saves at most once, and asks before typed work is discarded. */
export function useEditorForm<Values extends FieldValues, Output>({
  save,
  onSaved,
  ...options
}: EditorFormOptions<Values, Output>): EditorForm<Values, Output> {
  const confirmDiscard = useConfirmDiscard();
  const isFinishedRef = useRef(false);

  function allowLeaving(): void {
    isFinishedRef.current = true;
  }

  const validatedForm = useValidatedForm<Values, Output>({
    ...options,
    async onSubmit(values) {
      if (isFinishedRef.current) return;
      await save(values);
      allowLeaving();
      onSaved(values);
    },
  });

  useFormRecovery(validatedForm.form);
  const { isDirty } = validatedForm.form.formState;

  async function confirmLeaving(): Promise<boolean> {
    return !isDirty || isFinishedRef.current || confirmDiscard();
  }

  useLeaveGuard(isDirty, () => isFinishedRef.current || confirmDiscard());

  return { ...validatedForm, allowLeaving, confirmLeaving };
}

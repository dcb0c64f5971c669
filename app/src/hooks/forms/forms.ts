import { zodResolver } from '@hookform/resolvers/zod';
import { Refusal } from '@noticebook/domain/signIn';
import has from 'lodash/has';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';
import { useRef } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { ApiError } from '@/services/api/apiResult';
import { useDescribeError } from '../errors';
import { translateIssue } from './issueMessages';

export interface ValidatedFormOptions<Values extends FieldValues, Output> {
  /** A function defers building the schema, and loading zod, until the first validation. */
  schema: z.ZodType<Output, Values> | (() => z.ZodType<Output, Values>);
  defaultValues: NoInfer<DefaultValues<Values>>;
  onSubmit(values: Output): Promise<void>;
}

export interface ValidatedForm<Values extends FieldValues, Output> {
  form: UseFormReturn<Values, unknown, Output>;
  /** Does nothing while an earlier call is running. */
  submit(): Promise<void>;
  /** Why the last submit failed, if no single field is the cause. */
  formError: string | undefined;
}

function getErrorField(error: unknown): string | undefined {
  if (error instanceof Refusal) return error.details.field;
  if (error instanceof ApiError && 'error' in error.failure)
    return error.failure.error.field;
  return undefined;
}

/** A form validated by a domain schema. An error from `onSubmit` shows at its field, and the values stay. */
export function useValidatedForm<Values extends FieldValues, Output>({
  schema,
  defaultValues,
  onSubmit,
}: ValidatedFormOptions<Values, Output>): ValidatedForm<Values, Output> {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const isSubmittingRef = useRef(false);
  const form = useForm<Values, unknown, Output>({
    defaultValues,
    resolver: (...resolverArguments) =>
      zodResolver(typeof schema === 'function' ? schema() : schema, {
        error: issue => translateIssue(t, issue),
      })(...resolverArguments),
  });

  async function submitValidValues(values: Output): Promise<void> {
    try {
      await onSubmit(values);
    } catch (error) {
      const field = getErrorField(error);
      const name =
        field && has(form.getValues(), field)
          ? (field as Path<Values>)
          : 'root';
      form.setError(
        name,
        { message: describeError(error) },
        { shouldFocus: true },
      );
    }
  }

  async function submit(): Promise<void> {
    if (isSubmittingRef.current) return;
    isSubmittingRef.current = true;
    try {
      await form.handleSubmit(submitValidValues)();
    } finally {
      isSubmittingRef.current = false;
    }
  }

  return { form, submit, formError: form.formState.errors.root?.message };
}

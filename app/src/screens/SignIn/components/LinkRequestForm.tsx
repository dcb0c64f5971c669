import { linkRequestSchema } from '@noticebook/domain/signIn';
import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms';
import { Button, Notice } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useRequestLink } from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';
import { emailInputProps } from '@/screens/shared/account/credentialInputProps';
import { SignInStep } from './SignInStep';

const formSchema = linkRequestSchema.pick({ email: true });

interface LinkRequestFormProps {
  initialEmail: string;
  onEnterCode(email: string): void;
  onUsePassword(email: string): void;
}

export function LinkRequestForm({
  initialEmail,
  onEnterCode,
  onUsePassword,
}: LinkRequestFormProps): ReactElement {
  const { t } = useTranslation();
  const requestLink = useRequestLink();
  const { form, submit, formError } = useValidatedForm({
    schema: formSchema,
    defaultValues: { email: initialEmail },
    async onSubmit({ email }) {
      await requestLink(email);
      onEnterCode(email);
    },
  });
  return (
    <SignInStep
      title={t('signIn.request.title')}
      subtitle={t('signIn.request.subtitle')}>
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="send"
        onSubmitEditing={submit}
      />
      {formError ? <Notice tone="error" message={formError} /> : null}
      <Button
        label={t('signIn.request.submit')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      <Button
        variant="secondary"
        label={t('signIn.request.haveCode')}
        onPress={() => form.handleSubmit(({ email }) => onEnterCode(email))()}
      />
      <Button
        variant="tertiary"
        size="medium"
        label={t('signIn.usePassword')}
        onPress={() => onUsePassword(form.getValues('email'))}
      />
    </SignInStep>
  );
}

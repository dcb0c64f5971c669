import { credentialsSchema } from '@noticebook/domain/signIn';
import type { ReactElement } from 'react';
import { FormPasswordField, FormTextField } from '@/components/forms';
import { Column } from '@/components/layouts/Flex';
import { Caption } from '@/components/texts';
import { Button, Notice } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useSessionState } from '@/hooks/session';
import { useSignInActions } from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';
import { emailInputProps } from '@/screens/shared/account/credentialInputProps';
import { PersistenceCheckbox, type Persistence } from './PersistenceCheckbox';
import { SignInStep } from './SignInStep';

interface PasswordFormProps {
  initialEmail: string;
  persistence: Persistence;
  offersLinks: boolean;
  onRequestLink(email: string): void;
}

export function PasswordForm({
  initialEmail,
  persistence,
  offersLinks,
  onRequestLink,
}: PasswordFormProps): ReactElement {
  const { t } = useTranslation();
  const state = useSessionState();
  const reason = state.status === 'signedOut' ? state.reason : undefined;
  const { signInWithPassword } = useSignInActions();
  const { form, submit, formError } = useValidatedForm({
    schema: () => credentialsSchema,
    defaultValues: { email: initialEmail, password: '' },
    onSubmit: credentials =>
      signInWithPassword(credentials, persistence.isPersistent),
  });
  return (
    <SignInStep title={t('signIn.title')} subtitle={t('signIn.subtitle')}>
      {(reason === 'expired' || reason === 'revoked') && (
        <Notice message={t(`signIn.reasons.${reason}`)} />
      )}
      <FormTextField
        {...emailInputProps}
        control={form.control}
        name="email"
        label={t('signIn.email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormPasswordField
        control={form.control}
        name="password"
        label={t('signIn.password')}
        autoComplete="current-password"
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <PersistenceCheckbox {...persistence} />
      {formError ? <Notice tone="error" message={formError} /> : null}
      <Button
        label={t('signIn.submit')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      {offersLinks && (
        <Column gap="sm">
          <Caption align="center">{t('signIn.useLinkHint')}</Caption>
          <Button
            variant="secondary"
            size="medium"
            icon="mail-outline"
            label={t('signIn.useLink')}
            onPress={() => onRequestLink(form.getValues('email'))}
          />
        </Column>
      )}
    </SignInStep>
  );
}

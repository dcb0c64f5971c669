import {
  codeCredentialsSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_MINUTES,
} from '@noticebook/domain/signIn';
import type { ReactElement } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { FormTextField } from '@/components/forms';
import { Row } from '@/components/layouts/Flex';
import { Button, Notice, useToast } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useRequestLink, useSignInActions } from '@/hooks/account/signIn';
import { codeInputProps } from '@/screens/shared/account/credentialInputProps';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { PersistenceCheckbox, type Persistence } from './PersistenceCheckbox';
import { SignInStep } from './SignInStep';

interface CodeFormProps {
  email: string;
  persistence: Persistence;
  onBack(): void;
}

export function CodeForm({
  email,
  persistence,
  onBack,
}: CodeFormProps): ReactElement {
  const { t } = useTranslation();
  const { signInWithLink } = useSignInActions();
  const requestLink = useRequestLink();
  const runAction = useRunAction();
  const showToast = useToast();
  const { form, submit, formError } = useValidatedForm({
    schema: codeCredentialsSchema,
    defaultValues: { email, code: '' },
    onSubmit: credentials =>
      signInWithLink(credentials, persistence.isPersistent),
  });

  async function resendLink(): Promise<void> {
    await requestLink(email);
    showToast({ message: t('signIn.code.resent') });
  }

  return (
    <SignInStep
      title={t('signIn.code.title')}
      subtitle={t('signIn.code.subtitle', { email })}>
      <FormTextField
        {...codeInputProps}
        control={form.control}
        name="code"
        autoFocus
        label={t('signIn.code.label')}
        hint={t('signIn.code.hint', {
          digits: SIGN_IN_CODE_LENGTH,
          minutes: SIGN_IN_LINK_MINUTES,
        })}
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
      <Row justify="center" wrap>
        <Button
          variant="tertiary"
          size="medium"
          label={t('common.back')}
          onPress={onBack}
        />
        <Button
          variant="tertiary"
          size="medium"
          label={t('signIn.code.resend')}
          onPress={() => runAction(resendLink)}
        />
      </Row>
    </SignInStep>
  );
}

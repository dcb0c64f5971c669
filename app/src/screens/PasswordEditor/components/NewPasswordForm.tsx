import {
  credentialsSchema,
  LIMITS,
  newPasswordSchema,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_LINK_MINUTES,
  signInCodeSchema,
  type Account,
} from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormPasswordField, FormTextField } from '@/components/forms';
import { Body } from '@/components/texts';
import { Button, Notice, useToast } from '@/components/ui';
import { useAccountActions } from '@/hooks/account/account';
import { useStackNavigation } from '@/hooks/navigation';
import { useOffersLinks, useRequestLink } from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';
import { ConnectionNotice } from '@/screens/shared/account/ConnectionNotice';
import { codeInputProps } from '@/screens/shared/account/credentialInputProps';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

/** The field with which the teacher proves their identity, if they need one. */
type ProofField = 'currentPassword' | 'code' | null;

const hiddenFieldSchema = z.string().transform(() => null);

function createFormSchema(proofField: ProofField) {
  return z.object({
    currentPassword:
      proofField === 'currentPassword'
        ? credentialsSchema.shape.password
        : hiddenFieldSchema,
    code: proofField === 'code' ? signInCodeSchema : hiddenFieldSchema,
    newPassword: newPasswordSchema,
  });
}

function getProofField(account: Account, isCodeRequested: boolean): ProofField {
  if (account.canResetPassword) return null;
  return account.hasPassword && !isCodeRequested ? 'currentPassword' : 'code';
}

export function NewPasswordForm({
  account,
}: {
  account: Account;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const runAction = useRunAction();
  const offersLinks = useOffersLinks();
  const requestLink = useRequestLink();
  const { changePassword } = useAccountActions();
  const [isCodeRequested, setIsCodeRequested] = useState(false);
  const proofField = getProofField(account, isCodeRequested);
  const { form, submit, formError } = useEditorForm({
    schema: createFormSchema(proofField),
    defaultValues: { currentPassword: '', code: '', newPassword: '' },
    save: changePassword,
    onSaved() {
      showToast({ message: t('account.password.saved') });
      navigation.goBack();
    },
  });

  async function requestCode(): Promise<void> {
    const { email } = account.teacher;
    await requestLink(email);
    setIsCodeRequested(true);
    showToast({ message: t('account.password.codeSent', { email }) });
  }

  return (
    <WorkspaceScreen
      width="form"
      title={t('account.password.title')}
      footer={
        <SaveFooter
          onSave={submit}
          error={formError}
          loading={form.formState.isSubmitting}
        />
      }>
      <ConnectionNotice />
      <Body tone="secondary">{t('account.password.explanation')}</Body>
      {proofField === 'currentPassword' && (
        <FormPasswordField
          control={form.control}
          name="currentPassword"
          label={t('account.password.current')}
          autoComplete="current-password"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('newPassword')}
        />
      )}
      {proofField === 'code' && (
        <FormTextField
          {...codeInputProps}
          control={form.control}
          name="code"
          label={t('signIn.code.label')}
          hint={t('signIn.code.hint', {
            digits: SIGN_IN_CODE_LENGTH,
            minutes: SIGN_IN_LINK_MINUTES,
          })}
        />
      )}
      <FormPasswordField
        control={form.control}
        name="newPassword"
        label={t('account.password.new')}
        hint={t('account.password.hint', { limit: LIMITS.minPasswordLength })}
        autoComplete="new-password"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
      {proofField && offersLinks && (
        <Button
          variant="secondary"
          size="medium"
          icon="mail-outline"
          label={t(`account.password.requestCode.${proofField}`)}
          onPress={() => runAction(requestCode)}
        />
      )}
      {proofField === 'code' && !offersLinks && (
        <Notice message={t('signIn.askSchool')} />
      )}
    </WorkspaceScreen>
  );
}

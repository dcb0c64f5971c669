import { credentialsSchema } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { z } from 'zod';
import {
  FormCheckbox,
  FormPasswordField,
  FormTextField,
} from '@/components/forms';
import { Column } from '@/components/layouts';
import { Button, Notice } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms';
import { useSessionController } from '@/hooks/session';

const passwordFormSchema = credentialsSchema.extend({
  isPersistent: z.boolean(),
});

/** A browser may be on a shared computer, so there the teacher chooses whether to stay signed in. */
const IS_BROWSER = Platform.OS === 'web';

export function PasswordForm(): ReactElement {
  const { t } = useTranslation();
  const controller = useSessionController();
  const { form, submit, formError } = useValidatedForm({
    schema: passwordFormSchema,
    defaultValues: { email: '', password: '', isPersistent: !IS_BROWSER },
    onSubmit: ({ isPersistent, ...credentials }) =>
      controller.signIn(credentials, isPersistent),
  });
  return (
    <Column gap="lg">
      <FormTextField
        control={form.control}
        name="email"
        label={t('signIn.email')}
        inputMode="email"
        autoComplete="username"
        autoCapitalize="none"
        autoCorrect={false}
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
      {IS_BROWSER && (
        <FormCheckbox
          control={form.control}
          name="isPersistent"
          label={t('signIn.keepSignedIn')}
        />
      )}
      {formError ? <Notice tone="error" message={formError} /> : null}
      <Button
        label={t('signIn.submit')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
    </Column>
  );
}

import type { ReactElement } from 'react';
import { z } from 'zod';
import { FormTextField } from '@/components/forms';
import { Button } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useServerChoice, useServerUrl } from '@/hooks/account/signIn';
import { useTranslation } from '@/locales/useTranslation';
import { formatServerUrl } from '../formatServerUrl';
import { SignInStep } from './SignInStep';

const formSchema = z.object({ address: z.string().trim().min(1) });

export function ServerForm({ onClose }: { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const serverUrl = useServerUrl();
  const { parseAddress, selectServer } = useServerChoice();
  const { form, submit } = useValidatedForm({
    schema: formSchema,
    defaultValues: { address: formatServerUrl(serverUrl) },
    async onSubmit(values): Promise<void> {
      const address = parseAddress(values.address);
      const problem = address.url
        ? await selectServer(address.url)
        : address.problem;
      if (problem)
        form.setError('address', {
          message: t(`signIn.server.problems.${problem}`),
        });
      else onClose();
    },
  });
  return (
    <SignInStep
      title={t('signIn.server.title')}
      subtitle={t('signIn.server.subtitle')}>
      <FormTextField
        control={form.control}
        name="address"
        label={t('signIn.server.label')}
        hint={t('signIn.server.hint')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="go"
        onSubmitEditing={submit}
      />
      <Button
        label={t('common.continue')}
        loading={form.formState.isSubmitting}
        onPress={submit}
      />
      {serverUrl !== '' && (
        <Button
          variant="tertiary"
          size="medium"
          label={t('common.cancel')}
          disabled={form.formState.isSubmitting}
          onPress={onClose}
        />
      )}
    </SignInStep>
  );
}

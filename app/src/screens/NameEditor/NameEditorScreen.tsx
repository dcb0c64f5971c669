import { accountEditSchema } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { FormTextField } from '@/components/forms';
import { useToast } from '@/components/ui';
import { useAccountActions } from '@/hooks/account/account';
import { useStackNavigation } from '@/hooks/navigation';
import { useSession } from '@/hooks/session';
import { useTranslation } from '@/locales/useTranslation';
import { ConnectionNotice } from '@/screens/shared/account/ConnectionNotice';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

export function NameEditorScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { teacher } = useSession();
  const { updateAccount } = useAccountActions();
  const { form, submit, formError } = useEditorForm({
    schema: accountEditSchema,
    defaultValues: { displayName: teacher.displayName },
    save: updateAccount,
    onSaved() {
      showToast({ message: t('account.name.saved') });
      navigation.goBack();
    },
  });
  return (
    <WorkspaceScreen
      width="form"
      title={t('account.name.title')}
      footer={
        <SaveFooter
          onSave={submit}
          error={formError}
          loading={form.formState.isSubmitting}
        />
      }>
      <ConnectionNotice />
      <FormTextField
        control={form.control}
        name="displayName"
        label={t('account.name.label')}
        autoComplete="name"
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submit}
      />
    </WorkspaceScreen>
  );
}

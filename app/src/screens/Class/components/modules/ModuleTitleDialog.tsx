import {
  buildEdit,
  moduleFieldsSchema,
  type ClassModule,
} from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/components/forms';
import { Dialog, useToast } from '@/components/ui';
import { useValidatedForm } from '@/hooks/forms/forms';
import { useServices } from '@/hooks/session';
import { useCommand } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useConfirmDiscard } from '@/screens/shared/editors/useConfirmDiscard';

const titleFormSchema = moduleFieldsSchema.pick({ title: true });

interface ModuleTitleDialogProps {
  classId: string;
  /** The module to rename. Without it, the dialog adds one. */
  classModule?: ClassModule;
  onClose(): void;
}

export function ModuleTitleDialog({
  classId,
  classModule,
  onClose,
}: ModuleTitleDialogProps): ReactElement {
  const { t } = useTranslation();
  const { generateId } = useServices();
  const showToast = useToast();
  const confirmDiscard = useConfirmDiscard();
  const createModule = useCommand('createModule');
  const updateModule = useCommand('updateModule');
  const [initialModule] = useState(classModule);
  const [newModuleId] = useState(() => generateId());

  const { form, submit, formError } = useValidatedForm({
    schema: titleFormSchema,
    defaultValues: { title: initialModule?.title ?? '' },
    async onSubmit(fields) {
      if (initialModule) {
        await updateModule({
          id: initialModule.id,
          ...buildEdit(initialModule, fields),
        });
      } else {
        await createModule({ id: newModuleId, classId, ...fields });
        showToast({ message: t('modules.added') });
      }
      onClose();
    },
  });
  const { isDirty } = form.formState;

  async function requestClose(): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onClose();
  }

  return (
    <Dialog
      visible
      title={initialModule ? t('modules.renameTitle') : t('modules.add')}
      onClose={() => void requestClose()}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <FormTextField
        control={form.control}
        name="title"
        label={t('modules.title')}
        placeholder={t('modules.titlePlaceholder')}
        autoFocus
        enterKeyHint="done"
        submitBehavior="submit"
        onSubmitEditing={() => void submit()}
      />
    </Dialog>
  );
}

import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { FocusTarget } from '@/components/forms';
import { useModules } from '@/hooks/classes/modules';
import { useTranslation } from '@/locales/useTranslation';
import { PickerField } from '@/screens/shared/editors/PickerField';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import type { ActivityForm } from '../activityForm';

interface ModuleFieldProps {
  form: ActivityForm;
  classId: string;
}

export function ModuleField({ form, classId }: ModuleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({
    control: form.control,
    name: 'moduleId',
  });
  const modules = useModules(classId);
  const selectedModule = modules.find(({ id }) => id === field.value);
  return (
    <FocusTarget field={field}>
      <PickerField
        label={t('activities.module')}
        optional
        valueLabel={selectedModule?.title}
        placeholder={t('activities.noModule')}
        error={fieldState.error?.message}
        renderDialog={onClose => (
          <OptionDialog
            title={t('activities.module')}
            options={modules.map(({ id, title }) => ({
              value: id,
              label: title,
            }))}
            noneLabel={t('activities.noModule')}
            emptyMessage={t('activities.noModules')}
            value={selectedModule?.id}
            onChange={id => field.onChange(id ?? null)}
            onClose={onClose}
          />
        )}
      />
    </FocusTarget>
  );
}

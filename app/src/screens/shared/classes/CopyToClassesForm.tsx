import { idSchema } from '@noticebook/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { z } from 'zod';
import { CardGrid } from '@/components/layouts';
import { Caption, joinDetails } from '@/components/texts';
import { CheckboxRow, EmptyState } from '@/components/ui';
import {
  useClassIdsWithTitle,
  type CopyToClasses,
} from '@/hooks/classes/copies';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useUndoToast } from '../actions/useUndoToast';
import { SaveFooter } from '../editors/SaveFooter';
import { useEditorForm } from '../editors/useEditorForm';
import { WorkspaceScreen } from '../layout/WorkspaceScreen';
import { useOtherClassOptions } from './useOtherClassOptions';

const copyFormSchema = z.object({
  classIds: z.array(idSchema).min(1),
});

interface CopyToClassesFormProps {
  resource: 'activities' | 'modules';
  source: { id: string; classId: string; title: string };
  copyToClasses: CopyToClasses;
}

/** The screen that copies an activity or a module to the selected classes. */
export function CopyToClassesForm({
  resource,
  source,
  copyToClasses,
}: CopyToClassesFormProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showUndoToast = useUndoToast();
  const options = useOtherClassOptions(source.classId);
  // Read once, so that the new copies do not show here as the screen closes.
  const [classIdsWithCopy] = useState(
    useClassIdsWithTitle(resource, source.title),
  );

  const { form, submit, formError } = useEditorForm({
    schema: copyFormSchema,
    defaultValues: { classIds: [] },
    async save({ classIds }) {
      showUndoToast({
        message: t('copies.copied', { count: classIds.length }),
        undo: await copyToClasses(source, classIds),
      });
    },
    onSaved: () => navigation.goBack(),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'classIds',
  });
  const header = { title: t('copies.copyToClasses'), subtitle: source.title };

  if (options.length === 0) {
    return (
      <WorkspaceScreen {...header} centered>
        <EmptyState
          icon="school"
          title={t('copies.noClassesTitle')}
          message={t('copies.noClassesMessage')}
          action={{
            label: t('classes.create'),
            onPress: () => navigation.navigate('ClassEditor'),
          }}
        />
      </WorkspaceScreen>
    );
  }
  return (
    <WorkspaceScreen
      {...header}
      footer={
        <SaveFooter
          label={t(`copies.${resource}.submit`)}
          onSave={submit}
          error={
            formError ??
            (fieldState.invalid ? t('copies.noneSelected') : undefined)
          }
        />
      }>
      <Caption>{t(`copies.${resource}.hint`)}</Caption>
      <CardGrid gap="sm">
        {options.length > 2 && (
          <CheckboxRow
            variant="card"
            label={t('copies.allClasses')}
            checked={field.value.length === options.length}
            onChange={isChecked =>
              field.onChange(isChecked ? options.map(({ value }) => value) : [])
            }
          />
        )}
        {options.map(({ value, label, description }) => (
          <CheckboxRow
            key={value}
            variant="card"
            label={label}
            description={joinDetails([
              description,
              classIdsWithCopy.includes(value) &&
                t(`copies.${resource}.hasSameTitle`),
            ])}
            checked={field.value.includes(value)}
            onChange={() => field.onChange(xor(field.value, [value]))}
          />
        ))}
      </CardGrid>
    </WorkspaceScreen>
  );
}

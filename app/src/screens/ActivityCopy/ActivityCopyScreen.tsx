import { idSchema, LIMITS, type Activity } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import compact from 'lodash/compact';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { Section } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { CheckboxRow, EmptyState } from '@/components/ui';
import { useClassIdsWithActivity } from '@/hooks/activities';
import { useActiveClasses } from '@/hooks/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useCommand, useRecord } from '@/hooks/workspace';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

const copyFormSchema = z.object({
  classIds: z.array(idSchema).min(1).max(LIMITS.referenceCount),
});

function ActivityCopyForm({ activity }: { activity: Activity }): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showUndoToast = useUndoToast();
  const { generateId } = useServices();
  const copyActivity = useCommand('copyActivity');
  const deleteActivity = useCommand('deleteActivity');
  const classes = useActiveClasses().filter(
    ({ id }) => id !== activity.classId,
  );
  // Read once, so that the new copies do not show here as the screen closes.
  const [classIdsWithCopy] = useState(useClassIdsWithActivity(activity.title));

  async function saveCopies(classIds: string[]): Promise<void> {
    const createdAt = new Date().toISOString();
    const items = classIds.map(classId => ({
      id: generateId(),
      classId,
      createdAt,
    }));
    await copyActivity({ id: activity.id, items });
    showUndoToast({
      message: t('copies.copied', { count: items.length }),
      async undo() {
        for (const { id } of items)
          await deleteActivity({ id, confirmedIds: [] });
      },
    });
  }

  const { form, submit, formError } = useEditorForm({
    schema: copyFormSchema,
    defaultValues: { classIds: [] },
    save: ({ classIds }) => saveCopies(classIds),
    onSaved: () => navigation.goBack(),
  });
  const { field, fieldState } = useController({
    control: form.control,
    name: 'classIds',
  });
  const header = { title: t('copies.copyActivity'), subtitle: activity.title };

  if (classes.length === 0) {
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
      width="form"
      footer={
        <SaveFooter
          label={t('copies.copy')}
          onSave={submit}
          error={formError ?? fieldState.error?.message}
        />
      }>
      <Section title={t('dashboard.yourClasses')}>
        {classes.map(({ id, name, term }) => (
          <CheckboxRow
            key={id}
            variant="card"
            label={name}
            description={compact([
              term,
              classIdsWithCopy.includes(id) && t('copies.hasSameTitle'),
            ]).join(' · ')}
            checked={field.value.includes(id)}
            onChange={() => field.onChange(xor(field.value, [id]))}
          />
        ))}
      </Section>
      <Caption>{t('copies.copyHint')}</Caption>
    </WorkspaceScreen>
  );
}

export function ActivityCopyScreen({
  route,
}: StaticScreenProps<{ activityId: string }>): ReactElement {
  const { t } = useTranslation();
  const activity = useRecord('activities', route.params.activityId);
  if (!activity)
    return <MissingRecordScreen title={t('copies.copyActivity')} />;
  return <ActivityCopyForm key={activity.id} activity={activity} />;
}

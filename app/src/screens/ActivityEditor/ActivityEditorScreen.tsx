import {
  ACTIVITY_TYPES,
  activityFieldsSchema,
  buildEdit,
  type Activity,
  type SchoolClass,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import {
  FormChipGroup,
  FormDateTimeField,
  FormTextField,
} from '@/components/forms';
import { SideBySide } from '@/components/layouts';
import { useToast } from '@/components/ui';
import { useCopyActivity } from '@/hooks/classes/copies';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useCommand, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useSaveInOtherClasses } from '@/screens/shared/classes/useSaveInOtherClasses';
import { useWindowLayout } from '@/themes';
import { OtherClassesField } from '@/screens/shared/classes/OtherClassesField';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { BLANK_ACTIVITY, type ActivityFields } from './activityForm';
import { DeleteActivityButton } from './components/DeleteActivityButton';
import { ModuleField } from './components/ModuleField';
import { ScoringFields } from './components/ScoringFields';

interface ActivityEditorProps {
  activity: Activity | undefined;
  schoolClass: SchoolClass;
  /** The module of a new activity. */
  moduleId: string | null;
}

function ActivityEditor({
  activity,
  schoolClass,
  moduleId,
}: ActivityEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const createActivity = useCommand('createActivity');
  const updateActivity = useCommand('updateActivity');
  const copyActivity = useCopyActivity();
  const saveInOtherClasses = useSaveInOtherClasses();
  const { isWide } = useWindowLayout();
  const [newId] = useState(() => generateId());
  const [otherClassIds, setOtherClassIds] = useState<string[]>([]);
  const [initialFields] = useState<ActivityFields>(
    activity ?? { ...BLANK_ACTIVITY, moduleId },
  );

  const { form, submit, formError, allowLeaving } = useEditorForm({
    schema: activityFieldsSchema,
    defaultValues: {
      ...initialFields,
      maxPoints: String(initialFields.maxPoints ?? ''),
    },
    save: fields =>
      activity
        ? updateActivity({
            id: activity.id,
            ...buildEdit(initialFields, fields),
          })
        : createActivity({
            ...fields,
            id: newId,
            classId: schoolClass.id,
            createdAt: new Date().toISOString(),
          }),
    onSaved({ title }) {
      if (otherClassIds.length > 0) void addToOtherClasses(title);
      else
        showToast({
          message: t(activity ? 'activities.saved' : 'activities.added'),
        });
      navigation.goBack();
    },
  });
  const { control } = form;
  const type = useWatch({ control, name: 'type' });

  async function addToOtherClasses(title: string): Promise<void> {
    const isSaved = await saveInOtherClasses(otherClassIds, classId =>
      copyActivity({ id: newId, title }, [classId]),
    );
    if (!isSaved) return;
    showToast({
      message: t('activities.addedToClasses', {
        count: 1 + otherClassIds.length,
      }),
    });
  }

  function closeDeletedActivity(): void {
    allowLeaving();
    const previousRoute = navigation.getState().routes.at(-2);
    navigation.pop(previousRoute?.name === 'GradingQueue' ? 2 : 1);
  }

  return (
    <WorkspaceScreen
      width={isWide ? 'content' : 'form'}
      title={activity ? t('activities.edit') : t('activities.add')}
      subtitle={schoolClass.name}
      recordIds={activity && [activity.id]}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <SideBySide
        aside={
          <>
            <FormTextField
              control={control}
              name="title"
              label={t('activities.title')}
              placeholder={t('activities.titlePlaceholder')}
              autoFocus={!activity}
            />
            <FormChipGroup
              control={control}
              name="type"
              label={t('activities.type')}
              hint={t(`activities.typeHints.${type}`)}
              options={ACTIVITY_TYPES.map(value => ({
                value,
                label: t(`activities.types.${value}`),
              }))}
            />
            <FormTextField
              control={control}
              name="description"
              label={t('activities.description')}
              optional
              multiline
              minLines={isWide ? 8 : 3}
            />
          </>
        }>
        <ModuleField form={form} classId={schoolClass.id} />
        <FormDateTimeField
          control={control}
          name="dueAt"
          label={t('activities.dueAt')}
          mode="datetime"
          optional
          clearable
        />
        <ScoringFields form={form} />
        {!activity && (
          <OtherClassesField
            label={t('copies.alsoAddTo')}
            hint={t('copies.activities.hint')}
            classId={schoolClass.id}
            values={otherClassIds}
            onChange={setOtherClassIds}
          />
        )}
      </SideBySide>
      {activity && (
        <DeleteActivityButton
          activity={activity}
          onDeleted={closeDeletedActivity}
        />
      )}
    </WorkspaceScreen>
  );
}

/** Edits the activity that `activityId` names, or adds one to the class `classId` or the module `moduleId`. */
export function ActivityEditorScreen({
  route,
}: StaticScreenProps<
  { classId?: string; activityId?: string; moduleId?: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const { classId, activityId, moduleId } = route.params ?? {};
  const activity = useRecord('activities', activityId);
  const classModule = useRecord('modules', moduleId);
  const schoolClass = useRecord(
    'classes',
    activity?.classId ?? classModule?.classId ?? classId,
  );
  if (!schoolClass || (activityId && !activity))
    return <MissingRecordScreen title={t('activities.edit')} />;
  return (
    <ActivityEditor
      key={activityId}
      activity={activity}
      schoolClass={schoolClass}
      moduleId={classModule?.id ?? null}
    />
  );
}

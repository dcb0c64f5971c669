import { classFieldsSchema, type SchoolClass } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormSwitch, FormTextField } from '@/components/forms';
import { Column } from '@/components/layouts';
import { Notice } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import {
  useIsInTerm,
  useRollOverClass,
  useRolloverCounts,
} from '@/hooks/classes/rollover';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useSaveInOtherClasses } from '@/screens/shared/classes/useSaveInOtherClasses';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { OtherClassesField } from '@/screens/shared/classes/OtherClassesField';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

const rolloverFormSchema = z.object({
  name: classFieldsSchema.shape.name,
  // The term tells the two classes apart.
  term: classFieldsSchema.shape.term.min(1),
  keepStudents: z.boolean(),
  archivePrevious: z.boolean(),
});

function ClassRolloverForm({
  schoolClass,
}: {
  schoolClass: SchoolClass;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showUndoToast = useUndoToast();
  const rollOverClass = useRollOverClass();
  const isInTerm = useIsInTerm();
  const saveInOtherClasses = useSaveInOtherClasses();
  const [otherClassIds, setOtherClassIds] = useState<string[]>([]);
  const classCount = 1 + otherClassIds.length;
  const { moduleCount, activityCount, studentCount } = useRolloverCounts([
    schoolClass.id,
    ...otherClassIds,
  ]);
  const [canArchive] = useState(!schoolClass.archived);

  const { form, submit, formError } = useEditorForm({
    schema: rolloverFormSchema,
    defaultValues: {
      name: schoolClass.name,
      term: '',
      keepStudents: true,
      archivePrevious: canArchive,
    },
    async save({ name, ...fields }) {
      const pendingIds = otherClassIds.filter(id => !isInTerm(id, fields.term));
      const undoSteps = [
        await rollOverClass({ ...fields, name, classId: schoolClass.id }),
      ];
      const isSaved = await saveInOtherClasses(pendingIds, async classId => {
        undoSteps.push(await rollOverClass({ ...fields, classId }));
      });
      if (!isSaved) return;
      showUndoToast({
        message: t('copies.rolledOver', { name, count: undoSteps.length }),
        async undo() {
          for (const undoStep of undoSteps) await undoStep();
        },
      });
    },
    // The Dashboard shows the result, and remains after an undo deletes the new class.
    onSaved: () => navigation.popTo('Dashboard'),
  });
  const { control } = form;

  return (
    <WorkspaceScreen
      width="form"
      title={t('copies.rollOver')}
      subtitle={schoolClass.name}
      footer={
        <SaveFooter
          label={t('copies.startTerm')}
          onSave={submit}
          error={formError}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label={t('classes.name')}
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('term')}
      />
      <FormTextField
        control={control}
        name="term"
        label={t('copies.newTerm')}
        hint={
          schoolClass.term
            ? t('copies.previousTerm', { term: schoolClass.term })
            : undefined
        }
        autoCapitalize="words"
      />
      <OtherClassesField
        label={t('copies.alsoRollOver')}
        hint={t('copies.alsoRollOverHint')}
        classId={schoolClass.id}
        values={otherClassIds}
        onChange={setOtherClassIds}
      />
      <Column gap="lg">
        {studentCount > 0 && (
          <FormSwitch
            control={control}
            name="keepStudents"
            label={t('copies.keepStudents')}
            description={t('copies.keepStudentsHint')}
          />
        )}
        {canArchive && (
          <FormSwitch
            control={control}
            name="archivePrevious"
            label={t('copies.archivePrevious', { count: classCount })}
            description={t('copies.archivePreviousHint')}
          />
        )}
      </Column>
      {moduleCount + activityCount > 0 && (
        <Notice
          icon="content-copy"
          title={t('copies.rolloverContent', {
            modules: t('modules.count', { count: moduleCount }),
            activities: t('activities.count', { count: activityCount }),
          })}
          message={t('copies.rolloverHint')}
        />
      )}
    </WorkspaceScreen>
  );
}

export function ClassRolloverScreen({
  route,
}: StaticScreenProps<{ classId: string }>): ReactElement {
  const { t } = useTranslation();
  const schoolClass = useRecord('classes', route.params.classId);
  if (!schoolClass) return <MissingRecordScreen title={t('copies.rollOver')} />;
  return <ClassRolloverForm key={schoolClass.id} schoolClass={schoolClass} />;
}

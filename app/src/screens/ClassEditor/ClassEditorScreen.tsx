import { buildEdit, type SchoolClass } from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import difference from 'lodash/difference';
import { useRef, useState, type ReactElement } from 'react';
import { FormColorPicker, FormTextField } from '@/components/forms';
import { useToast } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useRoster } from '@/hooks/students/students';
import { useCommand, useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import {
  BLANK_STUDENT_DRAFT,
  classFormSchema,
  type ClassFormOutput,
  type ClassFormValues,
} from './classForm';
import { RosterFields } from './components/RosterFields';

function ClassEditor({
  schoolClass,
}: {
  schoolClass: SchoolClass | undefined;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const createClass = useCommand('createClass');
  const updateClass = useCommand('updateClass');
  const roster = useRoster(schoolClass?.id);
  const [classId] = useState(() => schoolClass?.id ?? generateId());
  const opensImportRef = useRef(false);
  // An edit is relative to what the teacher saw on opening the form, even if a pull changes the class meanwhile.
  const [initialValues] = useState<ClassFormValues>({
    name: schoolClass?.name ?? '',
    term: schoolClass?.term ?? '',
    colour: schoolClass?.colour ?? null,
    studentIds: roster.map(student => student.id),
    newStudents: roster.length > 0 ? [] : [BLANK_STUDENT_DRAFT],
  });

  function saveClass({
    studentIds,
    newStudents,
    ...fields
  }: ClassFormOutput): Promise<void> {
    const rosterChanges = {
      newStudents: newStudents.map(student => ({
        ...student,
        id: generateId(),
      })),
      enrolStudentIds: difference(studentIds, initialValues.studentIds),
      unenrolStudentIds: difference(initialValues.studentIds, studentIds),
    };
    return schoolClass
      ? updateClass({
          id: schoolClass.id,
          ...buildEdit(initialValues, fields),
          ...rosterChanges,
        })
      : createClass({
          id: classId,
          createdAt: new Date().toISOString(),
          ...fields,
          ...rosterChanges,
        });
  }

  const { form, submit, formError } = useEditorForm({
    schema: classFormSchema,
    defaultValues: initialValues,
    save: saveClass,
    onSaved() {
      showToast({
        message: schoolClass ? t('classes.saved') : t('classes.created'),
      });
      if (opensImportRef.current)
        navigation.replace('RosterImport', { classId });
      else navigation.goBack();
    },
  });

  async function saveAndImport(): Promise<void> {
    opensImportRef.current = true;
    await submit();
    opensImportRef.current = false;
  }

  return (
    <WorkspaceScreen
      width="form"
      title={schoolClass ? t('classes.edit') : t('classes.create')}
      recordIds={schoolClass && [schoolClass.id]}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <FormTextField
        control={form.control}
        name="name"
        label={t('classes.name')}
        placeholder={t('classes.namePlaceholder')}
        autoCapitalize="words"
        autoFocus={!schoolClass}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('term')}
      />
      <FormTextField
        control={form.control}
        name="term"
        label={t('classes.term')}
        placeholder={t('classes.termPlaceholder')}
        optional
        autoCapitalize="words"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('newStudents.0.firstName')}
      />
      <FormColorPicker
        control={form.control}
        name="colour"
        label={t('classes.colour')}
        optional
      />
      <RosterFields form={form} onImport={saveAndImport} />
    </WorkspaceScreen>
  );
}

/** Creates a class, or edits the one that `classId` names. */
export function ClassEditorScreen({
  route,
}: StaticScreenProps<{ classId: string } | undefined>): ReactElement {
  const { t } = useTranslation();
  const classId = route.params?.classId;
  const schoolClass = useRecord('classes', classId);
  if (classId && !schoolClass)
    return <MissingRecordScreen title={t('classes.edit')} />;
  return <ClassEditor schoolClass={schoolClass} />;
}

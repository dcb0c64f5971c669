import {
  buildEdit,
  formatStudentName,
  studentNameCheck,
  studentSchema,
  type Student,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { FormSwitch, FormTextField } from '@/components/forms';
import { useToast } from '@/components/ui';
import { listFiledMedia } from '@/hooks/students/consent';
import { useStackNavigation } from '@/hooks/navigation';
import { useServices } from '@/hooks/session';
import { useRoster } from '@/hooks/students/students';
import { useCommand, useRecord, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { ExistingStudentMatches } from '@/screens/shared/students/ExistingStudentMatches';
import { MissingRecordScreen } from '@/screens/shared/layout/MissingRecordScreen';
import { SaveFooter } from '@/screens/shared/editors/SaveFooter';
import {
  externalIdInputProps,
  nameInputProps,
} from '@/screens/shared/students/studentInputProps';
import { useEditorForm } from '@/screens/shared/editors/useEditorForm';
import { useRunAction } from '@/screens/shared/actions/useRunAction';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';

const studentFormSchema = studentSchema
  .omit({ id: true, classIds: true })
  .check(studentNameCheck);

interface StudentEditorProps {
  student: Student | undefined;
  classId: string | undefined;
}

function StudentEditor({ student, classId }: StudentEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const runAction = useRunAction();
  const { generateId } = useServices();
  const { store } = useWorkspace();
  const createStudent = useCommand('createStudent');
  const updateStudent = useCommand('updateStudent');
  const enrolStudent = useCommand('enrolStudent');
  const roster = useRoster(classId);
  const [initialValues] = useState({
    firstName: student?.firstName ?? '',
    lastName: student?.lastName ?? '',
    externalId: student?.externalId ?? null,
    email: student?.email ?? null,
    notes: student?.notes ?? null,
    noPhotos: student?.noPhotos ?? false,
  });

  function mayHaveFiledMedia(studentId: string): boolean {
    return (
      store.completeness !== 'all' ||
      listFiledMedia(store.records, studentId).length > 0
    );
  }

  const { form, submit, formError, allowLeaving } = useEditorForm({
    schema: studentFormSchema,
    defaultValues: initialValues,
    save: values =>
      student
        ? updateStudent({ id: student.id, ...buildEdit(initialValues, values) })
        : createStudent({
            ...values,
            id: generateId(),
            classIds: classId ? [classId] : [],
          }),
    onSaved(values) {
      showToast({
        message: student
          ? t('students.saved')
          : t('students.added', { name: formatStudentName(values) }),
      });
      const isConsentWithdrawn = values.noPhotos && !initialValues.noPhotos;
      if (student && isConsentWithdrawn && mayHaveFiledMedia(student.id))
        navigation.replace('StudentMedia', { studentId: student.id });
      else navigation.goBack();
    },
  });
  const { control } = form;
  const draft = useWatch({ control });

  async function enrolExistingStudent(
    targetClassId: string,
    existingStudent: Student,
  ): Promise<void> {
    await enrolStudent({ id: targetClassId, studentId: existingStudent.id });
    showToast({
      message: t('students.added', {
        name: formatStudentName(existingStudent),
      }),
    });
    allowLeaving();
    navigation.goBack();
  }

  return (
    <WorkspaceScreen
      width="form"
      title={student ? t('students.edit') : t('students.add')}
      recordIds={student && [student.id]}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      <FormTextField
        {...nameInputProps}
        control={control}
        name="firstName"
        label={t('students.firstName')}
        autoFocus={!student}
        onSubmitEditing={() => form.setFocus('lastName')}
      />
      <FormTextField
        {...nameInputProps}
        control={control}
        name="lastName"
        label={t('students.lastName')}
        onSubmitEditing={() => form.setFocus('externalId')}
      />
      {!student && classId ? (
        <ExistingStudentMatches
          draft={draft}
          excludedIds={roster.map(({ id }) => id)}
          onSelect={match =>
            runAction(() => enrolExistingStudent(classId, match))
          }
        />
      ) : null}
      <FormTextField
        {...externalIdInputProps}
        control={control}
        name="externalId"
        label={t('students.externalId')}
        optional
        onSubmitEditing={() => form.setFocus('email')}
      />
      <FormTextField
        {...nameInputProps}
        control={control}
        name="email"
        label={t('students.email')}
        hint={t('students.emailHint')}
        optional
        inputMode="email"
        autoCapitalize="none"
        onSubmitEditing={() => form.setFocus('notes')}
      />
      <FormSwitch
        control={control}
        name="noPhotos"
        variant="card"
        label={t('consent.noPhotos')}
        description={t('consent.allowedKinds')}
      />
      <FormTextField
        control={control}
        name="notes"
        label={t('students.notes')}
        hint={t('students.notesHint')}
        optional
        multiline
      />
    </WorkspaceScreen>
  );
}

/** Edits the student that `studentId` names, or adds one to the class that `classId` names. */
export function StudentEditorScreen({
  route,
}: StaticScreenProps<
  { studentId?: string; classId?: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const { studentId, classId } = route.params ?? {};
  const student = useRecord('students', studentId);
  if (studentId && !student)
    return <MissingRecordScreen title={t('students.edit')} />;
  return <StudentEditor key={studentId} student={student} classId={classId} />;
}

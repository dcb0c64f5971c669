import {
  buildEdit,
  formatStudentName,
  LIMITS,
  type Goal,
  type SchoolClass,
  type Student,
} from '@noticebook/domain';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { FormTextField } from '@/components/forms';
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
import { StudentField } from './components/StudentField';
import { BLANK_GOAL, goalFormSchema, type GoalFields } from './goalForm';

interface GoalEditorProps {
  goal: Goal | undefined;
  /** Undefined if the teacher picks the student from `schoolClass`. */
  student: Student | undefined;
  schoolClass: SchoolClass | undefined;
}

function GoalEditor({
  goal,
  student,
  schoolClass,
}: GoalEditorProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const { generateId } = useServices();
  const createGoal = useCommand('createGoal');
  const updateGoal = useCommand('updateGoal');
  const roster = useRoster(schoolClass?.id);
  const initialStudent =
    student ?? (roster.length === 1 ? roster[0] : undefined);
  const [initialFields] = useState<GoalFields>(
    goal ?? { ...BLANK_GOAL, studentId: initialStudent?.id ?? '' },
  );

  const { form, submit, formError } = useEditorForm({
    schema: goalFormSchema,
    defaultValues: {
      ...initialFields,
      targetTrials: String(initialFields.targetTrials),
    },
    save: fields =>
      goal
        ? updateGoal({ id: goal.id, ...buildEdit(initialFields, fields) })
        : createGoal({
            ...fields,
            id: generateId(),
            createdAt: new Date().toISOString(),
          }),
    onSaved() {
      showToast({ message: goal ? t('goals.saved') : t('goals.added') });
      navigation.goBack();
    },
  });
  const { control } = form;

  return (
    <WorkspaceScreen
      width="form"
      title={goal ? t('goals.edit') : t('goals.add')}
      subtitle={student ? formatStudentName(student) : schoolClass?.name}
      recordIds={goal && [goal.id]}
      footer={<SaveFooter onSave={submit} error={formError} />}>
      {!student && schoolClass && (
        <StudentField control={control} classId={schoolClass.id} />
      )}
      <FormTextField
        control={control}
        name="title"
        label={t('goals.title')}
        placeholder={t('goals.titlePlaceholder')}
        autoFocus={!goal && initialStudent !== undefined}
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
      />
      <FormTextField
        control={control}
        name="description"
        label={t('goals.description')}
        hint={t('goals.descriptionHint')}
        optional
        multiline
        minLines={3}
      />
      <FormTextField
        control={control}
        name="targetTrials"
        label={t('goals.targetTrials')}
        hint={t('goals.targetTrialsHint', { limit: LIMITS.targetTrials })}
        inputMode="numeric"
        selectTextOnFocus
      />
    </WorkspaceScreen>
  );
}

/** Edits the goal that `goalId` names, or adds one for the student `studentId` or for a student of the class `classId`. */
export function GoalEditorScreen({
  route,
}: StaticScreenProps<
  { goalId?: string; studentId?: string; classId?: string } | undefined
>): ReactElement {
  const { t } = useTranslation();
  const { goalId, studentId, classId } = route.params ?? {};
  const goal = useRecord('goals', goalId);
  const student = useRecord('students', goal?.studentId ?? studentId);
  const schoolClass = useRecord('classes', classId);
  if ((goalId && !goal) || (!student && !schoolClass))
    return <MissingRecordScreen title={t('goals.screenTitle')} />;
  return (
    <GoalEditor
      key={goalId}
      goal={goal}
      student={student}
      schoolClass={schoolClass}
    />
  );
}

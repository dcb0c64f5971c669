import { EVIDENCE_KINDS, formatStudentName } from '@noticebook/domain';
import type { ComponentType, ReactElement } from 'react';
import { Button, Dialog } from '@/components/ui';
import { useActiveClasses } from '@/hooks/classes/classes';
import {
  useClassOptions,
  useGoalOptions,
} from '@/hooks/evidence/filingOptions';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { ActivityDialog } from '@/screens/shared/assessment/ActivityDialog';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import { StudentPicker } from '@/screens/shared/students/StudentPicker';
import { useClassLabel } from '@/screens/shared/classes/useClassLabel';
import type { FilterName, ReviewSelection } from '../reviewSelection';
import { DateFilterDialog } from './DateFilterDialog';
import type { FilterDialogProps } from './filterDialogProps';

/** The selected class, else the selected student's classes, else the active classes. */
function useClassIdsInScope({ classId, studentId }: ReviewSelection): string[] {
  const student = useRecord('students', studentId);
  const activeClassIds = useActiveClasses().map(({ id }) => id);
  return classId ? [classId] : (student?.classIds ?? activeClassIds);
}

function ClassFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const formatClassLabel = useClassLabel();
  const options = useClassOptions().map(schoolClass => ({
    value: schoolClass.id,
    label: formatClassLabel([schoolClass]),
    description: schoolClass.term,
  }));
  return (
    <OptionDialog
      title={t('review.class')}
      options={options}
      noneLabel={t('review.allClasses')}
      value={selection.classId}
      onChange={classId => onChange({ classId })}
      onClose={onClose}
    />
  );
}

function StudentFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();

  function selectStudent(studentId: string | undefined): void {
    onChange({ studentId });
    onClose();
  }

  return (
    <Dialog
      visible
      title={t('review.student')}
      onClose={onClose}
      footer={
        selection.studentId && (
          <Button
            variant="secondary"
            size="medium"
            label={t('review.allStudents')}
            onPress={() => selectStudent(undefined)}
          />
        )
      }>
      <StudentPicker
        single
        selectedIds={selection.studentId ? [selection.studentId] : []}
        initialClassId={selection.classId}
        onChange={([studentId]) => selectStudent(studentId)}
      />
    </Dialog>
  );
}

function KindFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const options = EVIDENCE_KINDS.map(kind => ({
    value: kind,
    label: t(`evidence.kinds.${kind}`),
  }));
  return (
    <OptionDialog
      title={t('review.kind')}
      options={options}
      noneLabel={t('review.allKinds')}
      value={selection.kind}
      onChange={kind => onChange({ kind })}
      onClose={onClose}
    />
  );
}

function ActivityFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const classIds = useClassIdsInScope(selection);
  return (
    <ActivityDialog
      title={t('review.activity')}
      classIds={classIds}
      noneLabel={t('review.allActivities')}
      value={selection.activityId}
      onChange={activityId => onChange({ activityId })}
      onClose={onClose}
    />
  );
}

function GoalFilterDialog({
  selection,
  onChange,
  onClose,
}: FilterDialogProps): ReactElement {
  const { t } = useTranslation();
  const classIds = useClassIdsInScope(selection);
  const options = useGoalOptions(classIds, selection.studentId).map(
    ({ goal, student }) => ({
      value: goal.id,
      label: goal.title,
      description: formatStudentName(student),
    }),
  );
  return (
    <OptionDialog
      title={t('review.goal')}
      options={options}
      noneLabel={t('review.allGoals')}
      emptyMessage={t('review.noGoals')}
      value={selection.goalId}
      onChange={goalId => onChange({ goalId })}
      onClose={onClose}
    />
  );
}

export const filterDialogs: Record<
  FilterName,
  ComponentType<FilterDialogProps>
> = {
  class: ClassFilterDialog,
  student: StudentFilterDialog,
  kind: KindFilterDialog,
  date: DateFilterDialog,
  activity: ActivityFilterDialog,
  goal: GoalFilterDialog,
};

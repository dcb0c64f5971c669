import {
  hasRatings,
  type Activity,
  type FilingPurpose,
} from '@noticebook/domain';
import { memo, useState, type ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { FocusTarget, FormSwitch, FormTextField } from '@/components/forms';
import { Column, Row, Section } from '@/components/layouts';
import { Chip } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useStudentsWithClasses } from '@/hooks/students/students';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { StudentPicker } from '../students/StudentPicker';
import { ActivityPicker } from './ActivityPicker';
import { buildFilingDrafts, type FilingForm } from './filingFormValues';
import { PurposePicker } from './PurposePicker';
import { RatingPicker } from './RatingPicker';
import { StudentFields } from './StudentFields';
import { getDefaultPurpose } from './targetValues';
import { TrialCard } from './TrialCard';

export interface FilingFieldsProps {
  form: FilingForm;
  /** The class whose students and activities are offered first. */
  classId: string | undefined;
  /** Called when the teacher opens another class's students. */
  onClassChange?: (classId: string) => void;
  /** Offered as one tap while its class is the one in view. */
  recentActivity?: Activity;
  /** Allows exactly one student. */
  singleStudent?: boolean;
}

export const FilingFields = memo(function FilingFields({
  form: { control, getValues, setFocus },
  classId,
  onClassChange,
  recentActivity,
  singleStudent = false,
}: FilingFieldsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  // With large text, the purpose would push every name off the screen.
  const isPurposeFirst = !useWindowLayout().isSpaceLimited;
  const purpose = useController({ control, name: 'purpose' }).field;
  const activityId = useController({ control, name: 'activityId' });
  const studentIds = useController({ control, name: 'studentIds' });
  const trials = useController({ control, name: 'trialsByStudentId' });
  const { field: matrixId, fieldState: matrixState } = useController({
    control,
    name: 'matrixId',
  });
  const ratingsByMatrixId = useController({
    control,
    name: 'ratingsByMatrixId',
  }).field;
  const isPerStudent = useWatch({ control, name: 'isPerStudent' });

  const isTrial = purpose.value === 'goalTrial';
  const isSubmission = purpose.value === 'submission';
  const activity = useRecord('activities', activityId.field.value);
  const students = useStudentsWithClasses(studentIds.field.value);
  const [hasPreselectedStudent] = useState(students.length > 0);
  const ratings =
    (matrixId.value && ratingsByMatrixId.value[matrixId.value]) || {};
  const studentClassIds = students.flatMap(({ classes }) =>
    classes.filter(({ archived }) => !archived).map(({ id }) => id),
  );
  const preferredClassIds = [
    activity?.classId,
    classId,
    ...studentClassIds,
  ].filter(id => id !== undefined);
  const classIdsInView = classId ? [classId] : studentClassIds;

  function changeActivity(nextActivity: Activity | undefined): void {
    const isRated =
      hasRatings(ratings) ||
      buildFilingDrafts(getValues()).some(draft => hasRatings(draft.ratings));
    activityId.field.onChange(nextActivity?.id ?? null);
    matrixId.onChange(
      nextActivity?.matrixId ?? (isRated ? matrixId.value : null),
    );
  }

  function changePurpose(nextPurpose: FilingPurpose): void {
    purpose.onChange(nextPurpose);
    if (nextPurpose === 'submission' && activity?.type === 'activity')
      changeActivity(undefined);
  }

  function toggleRecentActivity(): void {
    const nextActivity =
      activity?.id === recentActivity?.id ? undefined : recentActivity;
    changeActivity(nextActivity);
    purpose.onChange(getDefaultPurpose(nextActivity));
  }

  function createStudent(rosterClassId: string | undefined): void {
    if (rosterClassId)
      navigation.navigate('StudentEditor', { classId: rosterClassId });
    else navigation.navigate('ClassEditor');
  }

  function getStudentsTitle(): string {
    if (singleStudent) return t('filing.student');
    return students.length > 0
      ? t('students.pickerTitleWithCount', { count: students.length })
      : t('students.title');
  }

  function getActivityError(): string | undefined {
    const { error } = activityId.fieldState;
    if (error?.type !== 'custom') return error?.message;
    return isSubmission ? t('filing.assignmentRequired') : undefined;
  }

  const studentsError = studentIds.fieldState.error;
  const purposeFields = (
    <Column gap="sm">
      <PurposePicker value={purpose.value} onChange={changePurpose} />
      {!isTrial && (
        <FocusTarget field={activityId.field}>
          <ActivityPicker
            value={activity}
            onChange={changeActivity}
            isSubmission={isSubmission}
            preferredClassIds={preferredClassIds}
            error={getActivityError()}
          />
        </FocusTarget>
      )}
      {!isTrial &&
        recentActivity &&
        classIdsInView.includes(recentActivity.classId) && (
          <Row>
            <Chip
              role="checkbox"
              icon="history"
              label={t('filing.lastActivity', {
                title: recentActivity.title,
              })}
              selected={activity?.id === recentActivity.id}
              onPress={toggleRecentActivity}
            />
          </Row>
        )}
    </Column>
  );
  return (
    <>
      {isPurposeFirst && purposeFields}
      <FocusTarget field={studentIds.field}>
        <Section title={getStudentsTitle()}>
          <StudentPicker
            selectedIds={students.map(({ student }) => student.id)}
            onChange={studentIds.field.onChange}
            initialClassId={preferredClassIds[0]}
            onClassChange={onClassChange}
            onCreate={createStudent}
            single={singleStudent}
            // Scrolls the picker to the top, so that the keyboard does not cover the matches.
            onSearchStart={() => setFocus('studentIds')}
            collapsible={(isTrial && isPurposeFirst) || hasPreselectedStudent}
            error={
              studentsError?.type === 'too_small'
                ? t('filing.noStudents')
                : studentsError?.message
            }
          />
        </Section>
      </FocusTarget>
      {!isPurposeFirst && purposeFields}
      {isTrial && students.length > 0 && (
        <FocusTarget field={trials.field}>
          <Column>
            {students.map(({ student }) => (
              <TrialCard
                key={student.id}
                student={student}
                trial={trials.field.value[student.id]}
                onChange={trial =>
                  trials.field.onChange({
                    ...trials.field.value,
                    [student.id]: trial,
                  })
                }
                showErrors={trials.fieldState.invalid}
              />
            ))}
          </Column>
        </FocusTarget>
      )}
      <FormTextField
        control={control}
        name="caption"
        label={t('filing.caption')}
        optional
        multiline
        minLines={2}
      />
      {(students.length > 1 || isPerStudent) && (
        <FormSwitch
          control={control}
          name="isPerStudent"
          label={t('filing.perStudent')}
        />
      )}
      <RatingPicker
        hideGrid={isPerStudent}
        matrixId={matrixId.value}
        onChangeMatrix={
          !isTrial && activity?.matrixId ? undefined : matrixId.onChange
        }
        ratings={ratings}
        error={matrixState.error?.message}
        onChangeRatings={(id, nextRatings) =>
          ratingsByMatrixId.onChange({
            ...ratingsByMatrixId.value,
            [id]: nextRatings,
          })
        }
      />
      {isPerStudent &&
        students.map(({ student }) => (
          <StudentFields
            key={student.id}
            control={control}
            student={student}
            matrixId={matrixId.value}
            groupRatings={ratings}
          />
        ))}
    </>
  );
});

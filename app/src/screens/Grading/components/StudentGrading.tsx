import { formatStudentName, hasMark } from '@noticebook/domain';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FormSwitch, FormTextField } from '@/components/forms';
import { Row } from '@/components/layouts';
import { Button, IconButton, Notice } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useWindowLayout } from '@/themes';
import { MatrixColumns } from '../../shared/MatrixColumns';
import { useConfirmDiscard } from '../../shared/useConfirmDiscard';
import { useRunAction } from '../../shared/useRunAction';
import { WorkspaceScreen } from '../../shared/WorkspaceScreen';
import { useGradeForm } from '../useGradeForm';
import { EvidencePanel } from './EvidencePanel';
import { MarkFields } from './MarkFields';
import { ScoreSuggestion } from './ScoreSuggestion';
import { StudentPager, type StudentPagerProps } from './StudentPager';

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The grading screen for one student. */
export function StudentGrading(pagerProps: StudentPagerProps): ReactElement {
  const { entry, index, count, onSelect } = pagerProps;
  const { activity, student, grade } = entry;
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const confirmDiscard = useConfirmDiscard();
  const runAction = useRunAction();
  const { isWide } = useWindowLayout();
  const [mountedAt] = useState(() => Date.now());
  const shouldAdvanceRef = useRef(false);
  const { form, submit, formError, clearGrade } = useGradeForm(entry, () =>
    shouldAdvanceRef.current ? onSelect(index + 1) : navigation.goBack(),
  );
  const { isDirty } = form.formState;
  const hasNextStudent = index < count - 1;

  function saveAndClose(): Promise<void> {
    shouldAdvanceRef.current = false;
    return submit();
  }

  async function saveAndAdvance(): Promise<void> {
    // The second tap of a double tap lands on the next student's form, and must not skip that student.
    if (!isDirty && Date.now() - mountedAt < DOUBLE_TAP_INTERVAL_MS) return;
    shouldAdvanceRef.current = true;
    await submit();
  }

  async function selectStudent(nextIndex: number): Promise<void> {
    if (!isDirty || (await confirmDiscard())) onSelect(nextIndex);
  }

  return (
    <WorkspaceScreen
      title={formatStudentName(student)}
      subtitle={activity.title}
      recordIds={[grade.id]}
      headerActions={
        entry.isEnrolled && (
          <IconButton
            icon="photo-camera"
            label={t('grading.captureFor', {
              name: formatStudentName(student),
            })}
            onPress={() =>
              navigation.navigate('Capture', {
                classId: activity.classId,
                activityId: activity.id,
                studentId: student.id,
              })
            }
          />
        )
      }
      toolbar={<StudentPager {...pagerProps} onSelect={selectStudent} />}
      footer={
        <>
          {formError ? <Notice tone="error" message={formError} /> : null}
          <ScoreSuggestion form={form} entry={entry} placement="footer" />
          <Row>
            <Button
              grow
              variant={hasNextStudent ? 'secondary' : 'primary'}
              label={t('common.save')}
              onPress={saveAndClose}
            />
            {hasNextStudent && (
              <Button
                grow
                label={t('grading.saveAndNext')}
                onPress={saveAndAdvance}
              />
            )}
          </Row>
        </>
      }>
      <MatrixColumns
        isSideBySide={isWide}
        aside={<EvidencePanel entry={entry} />}>
        <MarkFields form={form} entry={entry} />
        <FormTextField
          control={form.control}
          name="feedback"
          label={t('grading.feedback')}
          multiline
          minLines={3}
        />
        <FormSwitch
          control={form.control}
          name="excused"
          label={t('grading.statuses.excused')}
          description={t('grading.excusedHint')}
        />
        {hasMark(grade) && (
          <Button
            variant="destructiveTertiary"
            size="medium"
            icon="backspace"
            label={t('grading.clear')}
            onPress={() => runAction(clearGrade)}
          />
        )}
      </MatrixColumns>
    </WorkspaceScreen>
  );
}

import { formatStudentName, type Goal } from '@noticebook/domain';
import partition from 'lodash/partition';
import { useRef, useState, type ReactElement } from 'react';
import { Caption, useFormatters } from '@/components/texts';
import { Button, Dialog, Notice } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { useServices } from '@/hooks/session';
import { useCommand, useRecords } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { StudentPicker } from '@/screens/shared/students/StudentPicker';
import { useUndoToast } from '@/screens/shared/actions/useUndoToast';

interface CopyGoalDialogProps {
  goal: Goal;
  /** The class whose students are offered first. */
  classId: string | undefined;
  onClose(): void;
}

/** Gives other students the goal's wording and target, without its trials. Mount it to open it. */
export function CopyGoalDialog({
  goal: { title, description, targetTrials },
  classId,
  onClose,
}: CopyGoalDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const { generateId } = useServices();
  const describeError = useDescribeError();
  const showUndoToast = useUndoToast();
  const createGoal = useCommand('createGoal');
  const deleteGoals = useCommand('deleteGoals');
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [isCopying, setIsCopying] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // Kept across attempts, so that Undo also covers the copies made before a failure.
  const copyIdsRef = useRef<string[]>([]);
  const [skippedStudents, recipients] = useRecords(
    ['goalRecipients', title, selectedIds],
    records =>
      partition(
        selectedIds.flatMap(id => records.get('students', id) ?? []),
        student =>
          records
            .find('goals', 'studentId', student.id)
            .some(goal => goal.title === title && goal.status !== 'closed'),
      ),
  );

  async function createCopies(): Promise<void> {
    setIsCopying(true);
    const fields = {
      title,
      description,
      targetTrials,
      createdAt: new Date().toISOString(),
    };
    try {
      for (const student of recipients) {
        const id = generateId();
        await createGoal({ ...fields, id, studentId: student.id });
        copyIdsRef.current.push(id);
      }
    } catch (error) {
      setErrorMessage(describeError(error));
      setIsCopying(false);
      return;
    }
    onClose();
    showUndoToast({
      message: t('goals.copied', { count: copyIdsRef.current.length }),
      undo: () =>
        deleteGoals({ goalIds: copyIdsRef.current, confirmedIds: [] }),
    });
  }

  return (
    <Dialog
      visible
      title={t('goals.copy')}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          {skippedStudents.length > 0 && !isCopying && (
            <Caption role="status">
              {t('goals.copySkipped', {
                count: skippedStudents.length,
                names: formatList(skippedStudents.map(formatStudentName)),
              })}
            </Caption>
          )}
          <Button
            label={t('goals.copyConfirm')}
            loading={isCopying}
            disabled={recipients.length === 0}
            onPress={createCopies}
          />
        </>
      }>
      <StudentPicker
        selectedIds={selectedIds}
        initialClassId={classId}
        onChange={setSelectedIds}
      />
    </Dialog>
  );
}

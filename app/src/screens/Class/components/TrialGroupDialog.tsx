import { formatStudentName } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui';
import type { StudentGoals } from '@/hooks/students/goals';
import { useTranslation } from '@/locales/useTranslation';
import { ChecklistDialog } from '@/screens/shared/editors/ChecklistDialog';

interface TrialGroupDialogProps {
  goalsByStudent: StudentGoals[];
  /** `goalIds` is in the order in which the teacher picked them. */
  onStart(goalIds: string[]): void;
  onClose(): void;
}

/** Picks the goals of a small group's sitting. Mount it to open it. */
export function TrialGroupDialog({
  goalsByStudent,
  onStart,
  onClose,
}: TrialGroupDialogProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const options = goalsByStudent.flatMap(({ student, goals }) => {
    const name = formatStudentName(student);
    return goals
      .filter(goal => goal.status !== 'closed')
      .map(({ id, title }) => ({
        value: id,
        label: name,
        description: title,
        accessibleName: `${name}, ${title}`,
      }));
  });
  return (
    <ChecklistDialog
      title={t('trials.record')}
      options={options}
      values={selectedIds}
      selectAllLabel={t('review.allGoals')}
      footer={
        <Button
          label={t('trials.start')}
          disabled={selectedIds.length === 0}
          onPress={() => onStart(selectedIds)}
        />
      }
      onChange={setSelectedIds}
      onClose={onClose}
    />
  );
}

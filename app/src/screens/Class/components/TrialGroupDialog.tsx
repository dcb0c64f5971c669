import { formatStudentName, type Goal } from '@noticebook/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { List, Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button, CheckboxRow, Dialog } from '@/components/ui';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';

interface GoalOptionProps {
  goal: Goal;
  checked: boolean;
  onChange(): void;
}

function GoalOption({ goal, ...rowProps }: GoalOptionProps): ReactElement {
  const student = useRecord('students', goal.studentId);
  const name = student ? formatStudentName(student) : '';
  return (
    <CheckboxRow
      {...rowProps}
      variant="card"
      label={name}
      description={goal.title}
      aria-label={`${name}, ${goal.title}`}
    />
  );
}

interface TrialGroupDialogProps {
  goals: Goal[];
  /** `goalIds` is in the order in which the teacher picked them. */
  onStart(goalIds: string[]): void;
  onClose(): void;
}

/** Picks the goals of a small group's sitting. Mount it to open it. */
export function TrialGroupDialog({
  goals,
  onStart,
  onClose,
}: TrialGroupDialogProps): ReactElement {
  const { t } = useTranslation();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const isAllSelected = selectedIds.length === goals.length;
  return (
    <Dialog
      visible
      scroll={false}
      title={t('trials.record')}
      onClose={onClose}
      footer={
        <Button
          label={t('trials.start')}
          disabled={selectedIds.length === 0}
          onPress={() => onStart(selectedIds)}
        />
      }>
      <List
        data={goals}
        keyExtractor={goal => goal.id}
        header={
          <Row wrap justify="space-between">
            <Caption>{t('trials.chooseGoals')}</Caption>

            <Button
              variant="tertiary"
              size="medium"
              label={t(
                isAllSelected
                  ? 'evidence.selection.none'
                  : 'evidence.selection.all',
              )}
              onPress={() =>
                setSelectedIds(isAllSelected ? [] : goals.map(goal => goal.id))
              }
            />
          </Row>
        }
        renderItem={({ item: goal }) => (
          <GoalOption
            goal={goal}
            checked={selectedIds.includes(goal.id)}
            onChange={() => setSelectedIds(ids => xor(ids, [goal.id]))}
          />
        )}
      />
    </Dialog>
  );
}

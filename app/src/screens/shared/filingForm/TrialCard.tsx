import { formatStudentName, type Student } from '@noticebook/domain';
import xor from 'lodash/xor';
import { useState, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body } from '@/components/texts';
import {
  Avatar,
  Card,
  CheckboxRow,
  ChipGroup,
  FieldError,
  Notice,
} from '@/components/ui';
import { useStudentGoalOptions } from '@/hooks/evidence/filingOptions';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useTrialResultOptions } from '../goals/TrialLabels';
import type { Trial } from './filingFormValues';

interface TrialCardProps {
  student: Student;
  /** Undefined until the teacher has made a choice. A student's only open goal is then preselected. */
  trial: Trial | undefined;
  onChange(trial: Trial): void;
  showErrors: boolean;
}

/** One student's goals and result. */
export function TrialCard({
  student,
  trial,
  onChange,
  showErrors,
}: TrialCardProps): ReactElement {
  const { t } = useTranslation();
  const resultOptions = useTrialResultOptions();
  const navigation = useStackNavigation();
  const name = formatStudentName(student);
  // A goal that was closed after it was chosen stays on offer.
  const [initialGoalIds] = useState(trial?.goalIds ?? []);
  const goals = useStudentGoalOptions(student.id).filter(
    ({ id, status }) =>
      status !== 'closed' ||
      initialGoalIds.includes(id) ||
      trial?.goalIds.includes(id),
  );
  const goalIds = goals
    .map(goal => goal.id)
    .filter(id => (trial ? trial.goalIds.includes(id) : goals.length === 1));
  const trialMet = trial?.trialMet ?? null;

  if (goals.length === 0) {
    return (
      <Notice
        tone={showErrors ? 'error' : 'warning'}
        title={t('filing.noOpenGoals', { name })}
        message={t('filing.noOpenGoalsHint')}
        actions={[
          {
            label: t('goals.add'),
            icon: 'add',
            onPress: () =>
              navigation.navigate('GoalEditor', { studentId: student.id }),
          },
        ]}
      />
    );
  }
  return (
    <Card gap="sm">
      <Row>
        <Avatar name={name} seed={student.id} size="small" />
        <Body strong>{name}</Body>
      </Row>
      <Column role="group" aria-label={t('filing.goalsOf', { name })} gap="sm">
        {goals.map(goal => (
          <CheckboxRow
            key={goal.id}
            label={goal.title}
            description={t('filing.goalProgress', {
              met: goal.trialsMet,
              target: goal.targetTrials,
            })}
            checked={goalIds.includes(goal.id)}
            onChange={() =>
              onChange({ goalIds: xor(goalIds, [goal.id]), trialMet })
            }
          />
        ))}
      </Column>
      {showErrors && goalIds.length === 0 && (
        <FieldError message={t('filing.chooseGoal', { name })} />
      )}
      <ChipGroup
        label={t('filing.resultOf', { name })}
        hideLabel
        options={resultOptions}
        value={trialMet}
        onChange={isMet => onChange({ goalIds, trialMet: isMet })}
        error={
          showErrors && trialMet === null
            ? t('filing.chooseResult', { name })
            : undefined
        }
      />
    </Card>
  );
}

import type { Goal } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';

interface RecordTrialsButtonProps {
  goals: Goal[];
  /** The class that the trials are filed in. */
  classId: string | undefined;
  /** Called instead of starting the sitting, so that the teacher can pick among several open goals. */
  onChooseGoals?: () => void;
}

/** Starts a sitting on those of `goals` that are not closed. Hidden if there are none. */
export function RecordTrialsButton({
  goals,
  classId,
  onChooseGoals,
}: RecordTrialsButtonProps): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const openGoals = goals.filter(goal => goal.status !== 'closed');
  if (openGoals.length === 0) return null;
  const goalIds = openGoals.map(goal => goal.id);
  return (
    <Column align={isWide ? 'flex-start' : 'stretch'}>
      <Button
        variant="secondary"
        size="medium"
        icon="rule"
        label={t('trials.record')}
        onPress={() =>
          onChooseGoals && openGoals.length > 1
            ? onChooseGoals()
            : navigation.navigate('RecordTrials', { goalIds, classId })
        }
      />
    </Column>
  );
}

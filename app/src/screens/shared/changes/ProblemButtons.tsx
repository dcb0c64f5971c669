import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { SyncProblem } from '@/services/store/problems';
import { useProblemActions } from './useProblemActions';

interface ProblemButtonsProps {
  problem: SyncProblem;
  /** Tells the buttons of several problems apart for a screen reader. */
  title: string;
}

export function ProblemButtons({
  problem,
  title,
}: ProblemButtonsProps): ReactElement {
  const { t } = useTranslation();
  const { open, retry, discard } = useProblemActions(problem);
  return (
    <Row wrap>
      {compact([open, retry, discard]).map(action => (
        <Button
          key={action.label}
          {...action}
          size="medium"
          variant={action === discard ? 'destructiveTertiary' : 'secondary'}
          aria-label={t('changes.actionLabel', { action: action.label, title })}
        />
      ))}
    </Row>
  );
}

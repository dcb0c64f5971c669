import type { Filing } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { ListRow, StatusDisc } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { PromptLevelBadge } from '@/screens/shared/goals/TrialLabels';

export interface NumberedTrial {
  trial: Filing;
  /** The position among the goal's trials in the sitting, from 1. */
  number: number;
}

export function TrialRow({
  trial,
  number,
  onPress,
}: NumberedTrial & { onPress(): void }): ReactElement {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { id, trialMet, promptLevel, createdAt } = trial;
  return (
    <ListRow
      leading={
        <StatusDisc
          icon={trialMet ? 'check' : 'close'}
          tone={trialMet ? 'success' : 'neutral'}
        />
      }
      title={trialMet ? t('filing.met') : t('filing.notMet')}
      subtitle={`${t('trials.trialNumber', { number })} · ${formatTime(createdAt)}`}
      trailing={
        <Column gap="xs" align="flex-end">
          <PromptLevelBadge level={promptLevel} />
          <SyncBadge recordId={id} />
        </Column>
      }
      onPress={onPress}
    />
  );
}

import type { TrialTally } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Typography } from '@/components/texts';
import { useAnnouncement } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useTallyLabel } from '@/screens/shared/goals/TrialLabels';

interface LiveTallyProps {
  tally: TrialTally;
  variant: 'title' | 'subheading';
}

/** The running tally, which a screen reader announces after each trial. */
export function LiveTally({ tally, variant }: LiveTallyProps): ReactElement {
  const { t } = useTranslation();
  const label = useTallyLabel(tally);
  const hasTrials = tally.trialCount > 0;
  useAnnouncement(hasTrials ? label : undefined);
  return (
    <Typography
      role="status"
      variant={variant}
      tone={hasTrials ? 'heading' : 'secondary'}
      // A second line would move the buttons below it between taps.
      numberOfLines={1}
      maxFontSizeMultiplier={variant === 'title' ? 1.2 : 1.6}
      align="center">
      {hasTrials ? label : t('trials.ready')}
    </Typography>
  );
}

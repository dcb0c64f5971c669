import { calculateMatrixMaximum } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Badge, Icon, scaleWithText } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useTranslation } from '@/locales/useTranslation';
import { filingPurposeIcons } from './filingPurposeIcons';

/** One line that names the filing's activity or goals, or else its purpose. */
export function FilingPurposeLabel({
  filing,
  activity,
  goals,
}: Pick<FilingDetails, 'filing' | 'activity' | 'goals'>): ReactElement {
  const { t } = useTranslation();
  const title = activity?.title ?? goals.map(goal => goal.title).join(', ');
  return (
    <Row gap="xs" style={{ maxWidth: '100%' }}>
      <Icon
        name={filingPurposeIcons[filing.purpose]}
        tone="secondary"
        size={scaleWithText(16)}
      />
      <Caption numberOfLines={1}>
        {title || t(`filing.purposes.${filing.purpose}`)}
      </Caption>
    </Row>
  );
}

export function TrialBadge({ isMet }: { isMet: boolean }): ReactElement {
  const { t } = useTranslation();
  return isMet ? (
    <Badge tone="success" icon="check" label={t('filing.met')} />
  ) : (
    <Badge icon="close" label={t('filing.notMet')} />
  );
}

/** The trial result and the rating total. Belongs in a wrapping Row. */
export function FilingResultBadges({
  filing,
  matrix,
}: Pick<FilingDetails, 'filing' | 'matrix'>): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { trialMet, ratingTotal } = filing;
  return (
    <>
      {trialMet !== null && <TrialBadge isMet={trialMet} />}
      {matrix && ratingTotal === null && (
        <Badge tone="warning" label={t('matrices.incomplete')} />
      )}
      {matrix && ratingTotal !== null && (
        <Badge
          tone="primary"
          label={t('filing.rated', {
            total: formatNumber(ratingTotal),
            maximum: formatNumber(calculateMatrixMaximum(matrix)),
          })}
        />
      )}
    </>
  );
}

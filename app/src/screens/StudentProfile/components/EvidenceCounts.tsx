import {
  EVIDENCE_KINDS,
  OVERVIEW_DAY_COUNT,
  type EvidenceKind,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { CardGrid, Column, Section } from '@/components/layouts';
import { BigNumber, Caption, useFormatters } from '@/components/texts';
import { Card, StatusDisc, type IconName } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout, type Tone } from '@/themes';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';

interface CountProps {
  label: string;
  value: number;
  icon: IconName;
  tone: Tone;
}

function Count({ label, value, icon, tone }: CountProps): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  return (
    <Column
      accessible
      role="group"
      aria-label={t('profile.labelledCount', { label, value })}
      align="center"
      gap="none">
      <StatusDisc
        icon={icon}
        tone={value > 0 ? tone : 'neutral'}
        size="small"
      />
      <BigNumber tone={value > 0 ? 'heading' : 'secondary'}>
        {formatNumber(value)}
      </BigNumber>
      <Caption>{label}</Caption>
    </Column>
  );
}

export function EvidenceCounts({
  counts,
  trialCount,
}: {
  counts: Record<EvidenceKind, number>;
  trialCount: number;
}): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  return (
    <Section title={t('profile.recentEvidence', { days: OVERVIEW_DAY_COUNT })}>
      <Card padding="md">
        <CardGrid
          gap="xs"
          columnCount={
            isSpaceLimited
              ? 2
              : EVIDENCE_KINDS.length + (trialCount > 0 ? 1 : 0)
          }>
          {EVIDENCE_KINDS.map(kind => (
            <Count
              key={kind}
              {...evidenceKindStyles[kind]}
              label={t(`evidence.kinds.${kind}`)}
              value={counts[kind]}
            />
          ))}
          {trialCount > 0 && (
            <Count
              icon="rule"
              tone="success"
              label={t('trials.title')}
              value={trialCount}
            />
          )}
        </CardGrid>
      </Card>
    </Section>
  );
}

import {
  EVIDENCE_KINDS,
  OVERVIEW_DAY_COUNT,
  type EvidenceKind,
} from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { CardGrid, Column, Section } from '@/components/layouts';
import { BigNumber, Caption, useFormatters } from '@/components/texts';
import { Card, StatusDisc } from '@/components/ui';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';

/** Above this, four labels do not fit side by side on a phone. */
const MAX_SINGLE_ROW_FONT_SCALE = 1.4;

function KindCount({
  kind,
  value,
}: {
  kind: EvidenceKind;
  value: number;
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { icon, tone } = evidenceKindStyles[kind];
  const label = t(`evidence.kinds.${kind}`);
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
}: {
  counts: Record<EvidenceKind, number>;
}): ReactElement {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  return (
    <Section title={t('profile.recentEvidence', { days: OVERVIEW_DAY_COUNT })}>
      <Card padding="md">
        <CardGrid
          gap="sm"
          columnCount={fontScale > MAX_SINGLE_ROW_FONT_SCALE ? 2 : 4}>
          {EVIDENCE_KINDS.map(kind => (
            <KindCount key={kind} kind={kind} value={counts[kind]} />
          ))}
        </CardGrid>
      </Card>
    </Section>
  );
}

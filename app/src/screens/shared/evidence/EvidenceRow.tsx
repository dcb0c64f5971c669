import type { Evidence, Filing } from '@noticebook/domain';
import type { ReactElement, ReactNode } from 'react';
import { Row } from '@/components/layouts';
import { Caption, joinDetails, useFormatters } from '@/components/texts';
import { ListRow } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceBadge } from './EvidenceBadge';
import { EvidenceThumbnail } from './EvidenceThumbnail';

interface EvidenceRowProps {
  evidence: Evidence;
  /** Supplies the caption and the sync state. */
  filing?: Filing;
  /** Replaces the caption or note as the title, which then moves below it. */
  title?: string;
  /** Shown above the badges. */
  context?: ReactNode;
  onPress?: () => void;
  onLongPress?: () => void;
  isCurrent?: boolean;
  checked?: boolean;
  trailing?: ReactNode;
  actions?: ReactNode;
  /** Further badges. */
  children?: ReactNode;
}

export function EvidenceRow({
  evidence,
  filing,
  title,
  context,
  children,
  ...rowProps
}: EvidenceRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration, formatRelativeDateTime } = useFormatters();
  const kindName = t(`evidence.kinds.${evidence.kind}`);
  const description = filing?.caption ?? evidence.text;
  const details = [
    (title ?? description) !== null && kindName,
    evidence.durationSec !== null && formatDuration(evidence.durationSec),
    formatRelativeDateTime(evidence.capturedAt),
  ];
  return (
    <ListRow
      {...rowProps}
      leading={<EvidenceThumbnail evidence={evidence} />}
      title={title ?? description ?? kindName}
      titleLines={2}
      subtitle={joinDetails(details)}>
      {title && description ? (
        <Caption tone="body" numberOfLines={2}>
          {description}
        </Caption>
      ) : null}
      {context}
      <Row wrap gap="xs">
        {children}
        <EvidenceBadge evidence={evidence} recordId={filing?.id} />
      </Row>
    </ListRow>
  );
}

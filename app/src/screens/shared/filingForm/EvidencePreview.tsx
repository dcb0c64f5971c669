import type { Evidence } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Caption } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { EvidenceRow } from '../evidence/EvidenceRow';
import { EvidenceViewer } from '../viewer/EvidenceViewer';

/** The viewer on a wide window. On a phone, one row that expands into it. */
export function EvidencePreview({
  evidence,
}: {
  evidence: Evidence;
}): ReactElement {
  const { t } = useTranslation();
  const { isWide, hasTwoPanes } = useWindowLayout();
  const isCollapsible = !isWide && !hasTwoPanes;
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      {isCollapsible && (
        <EvidenceRow
          evidence={evidence}
          onPress={() => setIsExpanded(!isExpanded)}
          trailing={
            <Caption strong tone="primary">
              {isExpanded ? t('filing.hideEvidence') : t('filing.showEvidence')}
            </Caption>
          }
        />
      )}
      {(!isCollapsible || isExpanded) && <EvidenceViewer evidence={evidence} />}
    </>
  );
}

import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layouts';
import { Body, useFormatters } from '@/components/texts';
import { Badge, Card } from '@/components/ui';
import { useWindowLayout } from '@/themes';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

const MAX_THUMBNAIL_COUNT = { narrow: 3, wide: 17 };

export function BatchPreview({
  evidenceList,
}: {
  evidenceList: Evidence[];
}): ReactElement {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { isWide } = useWindowLayout();
  const maxCount = MAX_THUMBNAIL_COUNT[isWide ? 'wide' : 'narrow'];
  const hiddenCount = evidenceList.length - maxCount;
  return (
    <Card padding="md" gap="sm">
      <Body strong>
        {t('evidence.captureCount', { count: evidenceList.length })}
      </Body>
      <Row wrap>
        {evidenceList.slice(0, maxCount).map(evidence => (
          <EvidenceThumbnail key={evidence.id} evidence={evidence} />
        ))}
        {hiddenCount > 0 && (
          <Row>
            <Badge label={`+${formatNumber(hiddenCount)}`} />
          </Row>
        )}
      </Row>
    </Card>
  );
}

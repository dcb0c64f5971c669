import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { CardGrid, Row } from '@/components/layouts';
import { Body, useFormatters } from '@/components/texts';
import { Badge, Card } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

const MAX_THUMBNAIL_COUNT = { narrow: 3, wide: 12 };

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
  const thumbnails = evidenceList
    .slice(0, maxCount)
    .map(evidence => (
      <EvidenceThumbnail
        key={evidence.id}
        evidence={evidence}
        size={isWide ? 'large' : 'small'}
      />
    ));
  return (
    <Card padding="md" gap="sm">
      <Body strong>
        {t('evidence.captureCount', { count: evidenceList.length })}
      </Body>
      {isWide && (
        <CardGrid gap="sm" columnCount={thumbnails.length > 4 ? 3 : 2}>
          {thumbnails}
        </CardGrid>
      )}
      <Row wrap>
        {!isWide && thumbnails}
        {hiddenCount > 0 && (
          <Row>
            <Badge label={`+${formatNumber(hiddenCount)}`} />
          </Row>
        )}
      </Row>
    </Card>
  );
}

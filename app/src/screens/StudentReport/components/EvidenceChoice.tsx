import {
  hasPicture,
  type Evidence,
  type ReportEvidence,
} from '@noticebook/domain';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Badge, ListRow } from '@/components/ui';
import { useThumbnailUri } from '@/hooks/evidence/media';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

interface EvidenceChoiceProps {
  item: ReportEvidence;
  checked: boolean;
  isPictureUnavailable: boolean;
  onToggle: () => void;
}

/** The square thumbnail would hide a child at the picture's edge. */
function UncroppedPicture({
  evidence,
}: {
  evidence: Evidence;
}): ReactElement | null {
  const uri = useThumbnailUri(evidence);
  if (!uri) return null;
  return (
    <Image
      source={{ uri }}
      recyclingKey={evidence.id}
      cachePolicy="memory"
      accessibilityLabel=""
      contentFit="contain"
      contentPosition="left"
      style={{ height: 190 }}
    />
  );
}

/** Shows everything that would be printed: the whole text and, once selected, the whole picture. */
export function EvidenceChoice({
  item: { evidence, captions },
  checked,
  isPictureUnavailable,
  onToggle,
}: EvidenceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const text = [evidence.text, ...captions].filter(Boolean).join('\n');
  const showsWholePicture =
    checked && hasPicture(evidence) && !isPictureUnavailable;
  return (
    <ListRow
      leading={!showsWholePicture && <EvidenceThumbnail evidence={evidence} />}
      title={`${t(`evidence.kinds.${evidence.kind}`)} · ${formatRelativeDate(evidence.capturedAt)}`}
      checked={checked}
      onPress={onToggle}>
      {showsWholePicture && <UncroppedPicture evidence={evidence} />}
      {text ? <Caption tone="body">{text}</Caption> : null}
      {isPictureUnavailable && (
        <Row>
          <Badge
            tone="warning"
            icon="cloud-off"
            label={t('reports.noPicture')}
          />
        </Row>
      )}
    </ListRow>
  );
}

import type { ReportEvidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Badge, ListRow } from '@/components/ui';
import { EvidenceThumbnail } from '../../shared/EvidenceThumbnail';

interface EvidenceChoiceProps {
  item: ReportEvidence;
  checked: boolean;
  isPictureUnavailable: boolean;
  onToggle: () => void;
}

/** Shows the note and captions in full, as they would be printed. */
export function EvidenceChoice({
  item: { evidence, captions },
  checked,
  isPictureUnavailable,
  onToggle,
}: EvidenceChoiceProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const text = [evidence.text, ...captions].filter(Boolean).join('\n');
  return (
    <ListRow
      leading={<EvidenceThumbnail evidence={evidence} />}
      title={`${t(`evidence.kinds.${evidence.kind}`)} · ${formatRelativeDate(evidence.capturedAt)}`}
      checked={checked}
      onPress={onToggle}>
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

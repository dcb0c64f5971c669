import { isVisualKind, type Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Body } from '@/components/texts';
import { Dialog } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceViewer } from '@/screens/shared/viewer/EvidenceViewer';

const VISUAL_HEIGHT = 320;
const AUDIO_HEIGHT = 160;

export function PreviewDialog({
  evidence,
  onClose,
}: {
  evidence: Evidence;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { kind, text } = evidence;
  return (
    <Dialog visible title={t(`evidence.kinds.${kind}`)} onClose={onClose}>
      {kind !== 'text' && (
        // `fill` omits the upload status, which does not apply to deleted evidence.
        <View
          style={{ height: isVisualKind(kind) ? VISUAL_HEIGHT : AUDIO_HEIGHT }}>
          <EvidenceViewer fill evidence={evidence} />
        </View>
      )}
      {text !== null && <Body selectable>{text}</Body>}
    </Dialog>
  );
}

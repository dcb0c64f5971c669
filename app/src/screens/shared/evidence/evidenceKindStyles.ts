import type { EvidenceKind } from '@noticebook/domain';
import type { IconName } from '@/components/ui';
import type { Tone } from '@/themes';

export const evidenceKindStyles: Record<
  EvidenceKind,
  { icon: IconName; tone: Tone }
> = {
  photo: { icon: 'photo-camera', tone: 'primary' },
  video: { icon: 'videocam', tone: 'info' },
  audio: { icon: 'mic', tone: 'success' },
  text: { icon: 'notes', tone: 'warning' },
};

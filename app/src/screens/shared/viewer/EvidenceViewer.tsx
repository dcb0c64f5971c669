import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Column } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Card } from '@/components/ui';
import { MediaLoader } from './MediaLoader';
import { UploadStatusView } from './UploadStatusView';

interface EvidenceViewerProps {
  evidence: Evidence;
  /** Takes the parent's remaining space, and leaves out the upload status. */
  fill?: boolean;
}

/** Shows or plays evidence of any kind, with its note. Must be inside a screen. */
export function EvidenceViewer({
  evidence,
  fill = false,
}: EvidenceViewerProps): ReactElement {
  const { id, kind, text } = evidence;
  const media =
    kind === 'text' ? null : (
      <MediaLoader key={id} evidence={evidence} kind={kind} fill={fill} />
    );
  const note =
    text === null ? null : (
      <Card>
        <Body selectable>{text}</Body>
      </Card>
    );
  if (fill) {
    return (
      <Column grow justify="center">
        {media ?? (
          <ScrollView keyboardShouldPersistTaps="handled">{note}</ScrollView>
        )}
      </Column>
    );
  }
  return (
    <Column>
      {media}
      {note}
      <UploadStatusView evidence={evidence} />
    </Column>
  );
}

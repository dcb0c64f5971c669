import { commands, type CommandCall, type Resource } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Caption, useFormatters } from '@/components/texts';
import { ListRow, StatusDisc, type IconName } from '@/components/ui';
import type { OutboxEntry } from '@/services/store/outboxEntry';
import { evidenceKindStyles } from '../evidence/evidenceKindStyles';
import { findLongText } from './changeFields';
import { useDescribeChange } from './useDescribeChange';

const resourceIcons: Record<Resource, IconName> = {
  classes: 'school',
  students: 'person',
  modules: 'view-agenda',
  matrices: 'grid-on',
  activities: 'assignment',
  goals: 'flag',
  announcements: 'campaign',
  evidence: 'photo-library',
  filings: 'drive-file-move',
  grades: 'grading',
  deletedEvidence: 'delete-forever',
  deletedFilings: 'delete-forever',
  erasures: 'delete-forever',
};

function getIcon({ name, input }: CommandCall): IconName {
  return name === 'createEvidence'
    ? evidenceKindStyles[input.kind].icon
    : resourceIcons[commands[name].resource];
}

interface ChangeRowProps {
  entry: OutboxEntry;
  onPress?: () => void;
}

export function ChangeRow({ entry, onPress }: ChangeRowProps): ReactElement {
  const { formatRelativeDateTime } = useFormatters();
  const describeChange = useDescribeChange();
  const longText = findLongText(entry.call);
  return (
    <ListRow
      leading={
        <StatusDisc
          icon={getIcon(entry.call)}
          tone={entry.state.type === 'pending' ? 'neutral' : 'error'}
        />
      }
      title={describeChange(entry.call)}
      titleLines={3}
      subtitle={
        entry.state.type === 'lost'
          ? undefined
          : formatRelativeDateTime(entry.createdAt)
      }
      onPress={onPress}>
      {longText ? (
        <Caption tone="body" numberOfLines={1}>
          {longText}
        </Caption>
      ) : null}
    </ListRow>
  );
}

import {
  formatStudentName,
  getGradeId,
  type Activity,
  type Grade,
  type MarkStatus,
  type Student,
} from '@noticebook/domain';
import { memo, useMemo, type ReactElement, type ReactNode } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { GridCell, type CellPlacement } from '@/components/grid';
import { Icon } from '@/components/ui';
import { useRecordSyncState } from '@/hooks/sync';
import type { Tone } from '@/themes';
import { syncStateStyles } from '@/screens/shared/changes/SyncBadge';
import { formatCellValue, type CellLabels } from '../markLabels';
import type { Draft } from '../useDrafts';
import { CellText } from './CellText';

const STATUS_TONES: Partial<Record<MarkStatus, Tone>> = {
  missing: 'error',
  submitted: 'warning',
  excused: 'info',
};

const FLAG_STYLES = {
  ...syncStateStyles,
  newEvidence: { tone: 'primary', icon: 'move-to-inbox' },
  unsaved: { tone: 'error', icon: 'edit' },
} as const;

const Flags = styled.View`
  position: absolute;
  top: 3px;
  right: 4px;
  flex-direction: row;
  gap: 2px;
`;

const Outline = styled.View<{ $color: string }>`
  position: absolute;
  top: 0px;
  right: 0px;
  bottom: 0px;
  left: 0px;
  border: 2px solid ${({ $color }) => $color};
  pointer-events: none;
`;

interface MarkCellProps extends CellPlacement {
  student: Student;
  activity: Activity;
  grade: Grade | null;
  status: MarkStatus;
  draft: Draft | undefined;
  labels: CellLabels;
  isOutlined: boolean;
  /** Replaces the cell's text. */
  input: ReactNode;
}

export const MarkCell = memo(function MarkCell({
  student,
  activity,
  grade,
  status,
  draft,
  labels,
  isOutlined,
  input,
  ...placement
}: MarkCellProps): ReactElement {
  const { tones } = useTheme();
  // A refused first mark has a sync state and no stored grade.
  const gradeId = useMemo(
    () => grade?.id ?? getGradeId(activity.id, student.id),
    [grade, activity, student],
  );
  const syncState = useRecordSyncState(gradeId);

  const flags: (keyof typeof FLAG_STYLES)[] = [];
  if (grade?.newFilingIds.length) flags.push('newEvidence');
  if (syncState !== 'synced') flags.push(syncState);
  const isBeingTyped = placement.isActive && !draft?.error;
  if (draft && !draft.isSaving && !isBeingTyped) flags.push('unsaved');

  const value = draft?.text ?? formatCellValue(status, grade, labels);
  const isNumber = draft !== undefined || status === 'scored';
  const tone = draft ? undefined : STATUS_TONES[status];
  const labelParts = [
    formatStudentName(student),
    activity.title,
    value,
    ...flags.map(flag => labels[flag]),
  ];
  const text = (isNumber || status !== 'blank') && (
    <CellText
      align="center"
      // A score always fits, and truncation is costly.
      numberOfLines={status === 'scored' && !draft ? 0 : 1}
      variant={isNumber ? 'bodyStrong' : 'tiny'}
      tone={tone ?? 'heading'}>
      {value}
    </CellText>
  );

  return (
    <GridCell
      {...placement}
      // The input is the tab stop while it covers the cell.
      isActive={placement.isActive && !input}
      label={labelParts.join(', ')}
      backgroundColor={tone && tones[tone].tint}>
      {input || text}
      {flags.length > 0 && (
        <Flags>
          {flags.map(flag => (
            <Icon
              key={flag}
              size={14}
              name={FLAG_STYLES[flag].icon}
              tone={FLAG_STYLES[flag].tone}
            />
          ))}
        </Flags>
      )}
      {isOutlined && (
        <Outline
          $color={draft?.error ? tones.error.text : tones.primary.fill}
        />
      )}
    </GridCell>
  );
});

import {
  calculateColumnAverage,
  getMarkStatus,
  type Gradebook,
} from '@noticebook/domain';
import { useMemo, type ReactElement } from 'react';
import { DataGrid, type CellPlacement } from '@/components/grid';
import { useFormatters } from '@/components/texts';
import { useCurrentMinute } from '@/hooks/platform/clock';
import { useTranslation } from '@/locales/useTranslation';
import { useWindowLayout } from '@/themes';
import { createCellLabels } from '../markLabels';
import type { GradebookEditor } from '../useGradebookEditor';
import { useGridMetrics } from '../useGridMetrics';
import { getCellKey } from '../useSelection';
import { CellInput } from './CellInput';
import { ActivityCell, CornerCell, StudentCell } from './HeaderCells';
import { MarkCell } from './MarkCell';

/** The characters that can begin a score or `EXCUSED_CODE`. */
const ENTRY_KEY = /^[\d.,e]$/i;

interface GradebookGridProps {
  gradebook: Gradebook;
  editor: GradebookEditor;
  editsInCell: boolean;
}

export function GradebookGrid({
  gradebook,
  editor,
  editsInCell,
}: GradebookGridProps): ReactElement {
  const { rows, columns } = gradebook;
  const { selection, drafts, isEditing } = editor;
  const { t } = useTranslation();
  const { isWide } = useWindowLayout();
  const formatters = useFormatters();
  const metrics = useGridMetrics();
  const now = useCurrentMinute();
  const labels = useMemo(
    () => createCellLabels(t, formatters),
    [t, formatters],
  );

  function renderCell(placement: CellPlacement): ReactElement {
    const { isActive } = placement;
    const activityIndex = placement.columnIndex - 1;
    const row = rows[placement.rowIndex - 1];
    const column = columns[activityIndex];
    if (!column) {
      return row ? (
        <StudentCell
          {...placement}
          row={row}
          columns={columns}
          showsAvatar={isWide}
        />
      ) : (
        <CornerCell {...placement} studentCount={rows.length} />
      );
    }
    if (!row)
      return (
        <ActivityCell
          {...placement}
          column={column}
          average={calculateColumnAverage(gradebook, activityIndex)}
        />
      );

    const subject = { student: row.student, activity: column.activity };
    const grade = row.grades[activityIndex] ?? null;
    return (
      <MarkCell
        {...placement}
        {...subject}
        grade={grade}
        status={getMarkStatus(column.activity, grade, now)}
        draft={drafts[getCellKey(subject)]}
        labels={labels}
        isOutlined={isActive && (isEditing || editsInCell)}
        input={
          isActive &&
          isEditing &&
          editsInCell &&
          CellInput && <CellInput editor={editor} />
        }
      />
    );
  }

  function handleKey(key: string): boolean {
    if (!selection.mark) return false;
    if (key === 'Delete' || key === 'Backspace') void editor.clearMark();
    else if (key === 'F2') editor.activateCell(selection.position);
    else if (ENTRY_KEY.test(key)) editor.setText(key);
    else return false;
    return true;
  }

  return (
    <DataGrid
      label={t('gradebook.title')}
      metrics={metrics}
      rowCount={rows.length + 1}
      columnCount={columns.length + 1}
      activePosition={selection.position}
      isEditing={isEditing}
      renderCell={renderCell}
      onMove={editor.selectCell}
      onPress={editor.activateCell}
      onKey={handleKey}
    />
  );
}

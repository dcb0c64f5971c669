import {
  calculateRowAverage,
  formatStudentName,
  getPossiblePoints,
  type GradebookColumn,
  type GradebookRow,
} from '@noticebook/domain';
import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { GridCell, type CellPlacement } from '@/components/grid';
import { Column, Row } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { Avatar } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { formatPossiblePoints } from '../markLabels';
import { CellText } from './CellText';

const ColumnContent = styled.View`
  flex: 1;
  padding: 6px 3px 5px;
`;

const RowContent = styled.View`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 0px 6px 0px ${({ theme }) => theme.space.md}px;
`;

const CornerContent = styled.View`
  flex: 1;
  justify-content: space-between;
  padding: 6px 6px 5px ${({ theme }) => theme.space.md}px;
`;

/** Its last line labels the averages at the bottom of the activity headers. */
export const CornerCell = memo(function CornerCell({
  studentCount,
  ...placement
}: CellPlacement & { studentCount: number }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <GridCell
      {...placement}
      label={t('students.title')}
      backgroundColor={colors.subtle}>
      <CornerContent>
        <CellText variant="tiny" tone="secondary">
          {t('students.count', { count: studentCount })}
        </CellText>
        <CellText variant="tiny" tone="secondary">
          {t('gradebook.classAverage')}
        </CellText>
      </CornerContent>
    </GridCell>
  );
});

interface ActivityCellProps extends CellPlacement {
  column: GradebookColumn;
  average: number | null;
}

export const ActivityCell = memo(function ActivityCell({
  column,
  average,
  ...placement
}: ActivityCellProps): ReactElement {
  const { activity, matrix } = column;
  const { t } = useTranslation();
  const { formatPercent, formatDay } = useFormatters();
  const maximum = getPossiblePoints(activity, matrix);
  const date = activity.dueAt && formatDay(activity.dueAt);
  const percent = average === null ? undefined : formatPercent(average);
  const labelParts = [
    activity.title,
    date,
    formatPossiblePoints(column, t),
    percent && t('gradebook.average', { percent }),
  ];
  return (
    <GridCell {...placement} label={compact(labelParts).join(', ')}>
      <ColumnContent>
        <Row justify="center" gap="xs">
          <CellText variant="tiny" tone="secondary">
            {date}
          </CellText>
          {maximum !== null && (
            <CellText variant="tiny" tone="heading">
              {t('gradebook.points', { count: maximum })}
            </CellText>
          )}
        </Row>
        <Column grow justify="center">
          <CellText
            variant="small"
            tone="heading"
            align="center"
            numberOfLines={2}>
            {activity.title}
          </CellText>
        </Column>
        <CellText
          variant="tiny"
          tone={percent ? 'primary' : 'secondary'}
          align="center">
          {percent ?? '–'}
        </CellText>
      </ColumnContent>
    </GridCell>
  );
});

interface StudentCellProps extends CellPlacement {
  row: GradebookRow;
  columns: GradebookColumn[];
  showsAvatar: boolean;
}

export const StudentCell = memo(function StudentCell({
  row,
  columns,
  showsAvatar,
  ...placement
}: StudentCellProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { formatPercent } = useFormatters();
  const name = formatStudentName(row.student);
  const ratio = calculateRowAverage(columns, row);
  const average =
    ratio === null
      ? t('gradebook.noAverage')
      : t('gradebook.average', { percent: formatPercent(ratio) });
  return (
    <GridCell
      {...placement}
      label={`${name}, ${average}`}
      backgroundColor={colors.card}>
      <RowContent>
        {showsAvatar && (
          <Avatar name={name} seed={row.student.id} size="small" />
        )}
        <Column grow gap="none">
          <CellText variant="small" tone="heading">
            {name}
          </CellText>
          <CellText variant="tiny" tone="secondary">
            {average}
          </CellText>
        </Column>
      </RowContent>
    </GridCell>
  );
});

import { formatStudentName } from '@noticebook/domain';
import type { TFunction } from 'i18next';
import compact from 'lodash/compact';
import { memo, type ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Caption, Typography, useFormatters } from '@/components/texts';
import { Touchable } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import type { StudentCoverage } from '@/services/store/coverage';
import type { Theme } from '@/themes';
import { RecencyLabel } from '@/screens/shared/students/RecencyLabel';
import { StudentCaptureButton } from '@/screens/shared/capture/StudentCaptureButton';
import { useHeatMapLayout } from '../useHeatMapLayout';

const CELL_GAP = 3;
const HIGH_EVIDENCE_COUNT = 3;

const Container = styled(Row)`
  padding-right: ${({ theme }) => theme.space.xs}px;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Content = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  min-height: 52px;
  padding: 6px 2px 6px 10px;
  border-radius: ${({ theme }) => theme.radii.media}px;
`;

/** One text instead of a view around a text, since a screen has about seventy. */
const Cell = styled(Typography)<{ $width: number; $fill: string }>`
  flex-shrink: 0;
  width: ${({ $width }) => $width}px;
  margin: 0px ${CELL_GAP / 2}px;
  padding: 7px 0px;
  overflow: hidden;
  border-radius: 6px;
  background-color: ${({ $fill }) => $fill};
`;

function getCellColors({ colors, tones: { primary } }: Theme, count: number) {
  if (count === 0) return { fill: colors.subtle, text: colors.secondary };
  return count < HIGH_EVIDENCE_COUNT
    ? { fill: primary.tint, text: primary.text }
    : { fill: primary.fill, text: primary.onFill };
}

function formatDayCount(t: TFunction, dayCount: number | null): string {
  if (dayCount === null) return t('coverage.noneYet');
  if (dayCount === 0) return t('common.today');
  if (dayCount === 1) return t('common.yesterday');
  return t('coverage.daysAgo', { count: dayCount });
}

interface HeatMapRowProps {
  classId: string;
  coverage: StudentCoverage;
}

/** A screen reader gets the row as a few sentences instead of one stop per cell. */
export const HeatMapRow = memo(function HeatMapRow({
  classId,
  coverage: { student, weeks, dayCount, isOverdue },
}: HeatMapRowProps): ReactElement {
  const { t } = useTranslation();
  const theme = useTheme();
  const navigation = useStackNavigation();
  const { formatDay, formatNumber } = useFormatters();
  const { columnWidth } = useHeatMapLayout();
  const name = formatStudentName(student);
  const recency = formatDayCount(t, dayCount);
  const sentences = compact([
    name,
    isOverdue && t('coverage.overdue'),
    t('coverage.lastEvidence', { recency }),
    ...weeks
      .filter(({ count }) => count > 0)
      .reverse()
      .map(({ weekStart, count }) =>
        t('coverage.weekCount', { date: formatDay(weekStart), count }),
      ),
  ]);

  return (
    <Container gap="none">
      <Content
        aria-label={sentences.join('. ')}
        onPress={() =>
          navigation.navigate('StudentProfile', {
            studentId: student.id,
            classId,
          })
        }>
        <Column grow gap="none">
          <Caption strong tone="heading" numberOfLines={2}>
            {name}
          </Caption>
          <RecencyLabel text={recency} isOverdue={isOverdue} />
        </Column>
        <Row gap="none">
          {weeks.map(({ weekStart, count }) => {
            const { fill, text } = getCellColors(theme, count);
            return (
              <Cell
                key={weekStart}
                variant="small"
                align="center"
                color={text}
                $width={columnWidth - CELL_GAP}
                $fill={fill}>
                {count > 0 ? formatNumber(count) : '·'}
              </Cell>
            );
          })}
        </Row>
      </Content>
      <StudentCaptureButton studentId={student.id} classId={classId} />
    </Container>
  );
});

import { OVERDUE_DAY_COUNT } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, List, Row } from '@/components/layouts';
import { Caption, Typography, useFormatters } from '@/components/texts';
import { EmptyState } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import type { StudentCoverage } from '@/services/store/coverage';
import { useHeatMapLayout } from '../useHeatMapLayout';
import { HeatMapRow } from './HeatMapRow';

/** Its right padding matches the rows' capture buttons. */
const HeaderRow = styled(Row)`
  margin: 8px ${({ theme }) => theme.sizes.pageMargin}px 0px;
  padding-right: ${({ theme }) => theme.sizes.button.medium + theme.space.sm}px;
`;

/** Hidden from screen readers, since each row names its weeks. */
function WeekHeader({ weeks }: Pick<StudentCoverage, 'weeks'>): ReactElement {
  const { t } = useTranslation();
  const { formatMonth, formatNumber } = useFormatters();
  const { columnWidth } = useHeatMapLayout();
  const months = weeks.map(({ weekStart }) => formatMonth(weekStart));
  return (
    <HeaderRow aria-hidden gap="none" align="flex-end">
      <Column grow>
        <Typography variant="tiny" tone="secondary">
          {t('coverage.order')}
        </Typography>
      </Column>
      {weeks.map(({ weekStart }, index) => (
        <Typography
          key={weekStart}
          variant="tiny"
          tone={index === weeks.length - 1 ? 'primary' : 'secondary'}
          align="center"
          style={{ width: columnWidth }}>
          {months[index] !== months[index - 1] && `${months[index]}\n`}
          {formatNumber(new Date(weekStart).getDate())}
        </Typography>
      ))}
    </HeaderRow>
  );
}

interface HeatMapProps {
  classId: string;
  students: StudentCoverage[];
}

/** A row per student and a column per week. */
export function HeatMap({ classId, students }: HeatMapProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const weeks = students[0]?.weeks;
  return (
    <>
      {weeks && <WeekHeader weeks={weeks} />}
      <List
        gap="xs"
        data={students}
        keyExtractor={({ student }) => student.id}
        renderItem={({ item }) => (
          <HeatMapRow classId={classId} coverage={item} />
        )}
        footer={
          weeks && (
            <Caption>
              {t('coverage.legend', { count: OVERDUE_DAY_COUNT })}
            </Caption>
          )
        }
        empty={
          <EmptyState
            icon="groups"
            title={t('students.emptyTitle')}
            message={t('students.emptyMessage')}
            action={{
              label: t('students.add'),
              onPress: () => navigation.navigate('StudentEditor', { classId }),
            }}
          />
        }
      />
    </>
  );
}

import { formatStudentName } from '@noticebook/domain';
import compact from 'lodash/compact';
import type { ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Body, Caption, joinDetails } from '@/components/texts';
import { Chip, FieldError } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { formatPossiblePoints } from '../markLabels';
import type { Mark } from '../useMarkWriter';
import type { Selection } from '../useSelection';

interface SelectionTitleProps extends Selection {
  /** Replaces the second line. */
  error?: string;
}

/** The active cell's headers, which the grid may have cut short. */
export function SelectionTitle({
  student,
  activity,
  mark,
  error,
}: SelectionTitleProps): ReactElement {
  const { t } = useTranslation();
  const [title = t('students.title'), ...details] = compact([
    student && formatStudentName(student),
    mark && formatPossiblePoints(mark, t),
    activity?.title,
  ]);
  return (
    <Column grow gap="none">
      <Body strong numberOfLines={1}>
        {title}
      </Body>
      <FieldError message={error} />
      {!error && details.length > 0 && (
        <Caption numberOfLines={1}>{joinDetails(details)}</Caption>
      )}
    </Column>
  );
}

export function ExcusedChip({
  mark,
  onPress,
}: {
  mark: Mark;
  onPress(): void;
}): ReactElement {
  const { t } = useTranslation();
  const { excused } = mark.grade;
  return (
    <Chip
      role="checkbox"
      icon={excused ? 'check' : undefined}
      label={t('grading.statuses.excused')}
      selected={excused}
      onPress={onPress}
    />
  );
}

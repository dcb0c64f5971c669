import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { IconButton } from '@/components/ui';
import type { QueueEntry } from '@/hooks/assessment/grades';
import { useTranslation } from '@/locales/useTranslation';
import { GradeBadges } from '@/screens/shared/assessment/GradeLabels';

export interface StudentPagerProps {
  entry: QueueEntry;
  index: number;
  count: number;
  onSelect(index: number): void;
}

export function StudentPager({
  entry: { grade, activity },
  index,
  count,
  onSelect,
}: StudentPagerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Row>
      <IconButton
        icon="chevron-left"
        variant="tinted"
        label={t('grading.previousStudent')}
        disabled={index === 0}
        onPress={() => onSelect(index - 1)}
      />
      <Row grow wrap justify="center">
        <Caption strong>
          {t('grading.position', { position: index + 1, count })}
        </Caption>
        <GradeBadges grade={grade} activity={activity} />
      </Row>
      <IconButton
        icon="chevron-right"
        variant="tinted"
        label={t('grading.nextStudent')}
        disabled={index === count - 1}
        onPress={() => onSelect(index + 1)}
      />
    </Row>
  );
}

import type { AverageScore } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { ListRow, ProgressRing, StatusDisc } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

export function ScoreAverage({
  average,
}: {
  average: AverageScore | null;
}): ReactElement {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const title = t('profile.averageScore');
  return (
    <Section title={title}>
      {average ? (
        <ListRow
          leading={
            <ProgressRing
              tone="info"
              label={title}
              value={average.ratio}
              text={formatPercent(average.ratio)}
            />
          }
          title={t('profile.scoreCount', { count: average.gradeCount })}
          subtitle={t('profile.averageHint')}
        />
      ) : (
        <ListRow
          leading={<StatusDisc icon="grading" />}
          title={t('profile.noScores')}
          subtitle={t('profile.noScoresHint')}
        />
      )}
    </Section>
  );
}

import type { ReactElement } from 'react';
import { Section } from '@/components/layouts';
import { Button, ListRow, StatusDisc } from '@/components/ui';
import type { StudentOverview } from '@/hooks/students/profile';
import { useTranslation } from '@/locales/useTranslation';
import { FilingRow } from '@/screens/shared/filings/FilingRow';

interface LatestFilingsProps {
  overview: StudentOverview;
  onShowAll(): void;
}

export function LatestFilings({
  overview: { latestFilings, filingCount },
  onShowAll,
}: LatestFilingsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Section title={t('profile.latestFilings')}>
      {latestFilings.map(details => (
        <FilingRow key={details.filing.id} details={details} />
      ))}
      {filingCount === 0 && (
        <ListRow
          leading={<StatusDisc icon="photo-library" />}
          title={t('profile.noEvidenceTitle')}
          subtitle={t('profile.noEvidenceMessage')}
        />
      )}
      {filingCount > latestFilings.length && (
        <Button
          variant="tertiary"
          size="medium"
          label={t('profile.allFilings')}
          onPress={onShowAll}
        />
      )}
    </Section>
  );
}

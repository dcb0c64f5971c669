import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { EmptyState } from '@/components/ui';
import { useFilings } from '@/hooks/filings';
import { useCompleteness } from '@/hooks/workspace';
import { EvidenceRow } from '../../shared/EvidenceRow';
import { RecordsLoading } from '../../shared/RecordsLoading';

export function EvidenceTab({
  studentId,
}: {
  studentId: string;
}): ReactElement {
  const { t } = useTranslation();
  const filings = useFilings('studentId', studentId);
  const isLoaded = useCompleteness() === 'all';
  return (
    <List
      data={filings}
      keyExtractor={({ filing }) => filing.id}
      renderItem={({ item }) => (
        <EvidenceRow evidence={item.evidence} filing={item.filing} />
      )}
      empty={
        isLoaded ? (
          <EmptyState
            icon="photo-library"
            title={t('profile.noEvidenceTitle')}
            message={t('profile.noEvidenceMessage')}
          />
        ) : (
          <RecordsLoading />
        )
      }
    />
  );
}

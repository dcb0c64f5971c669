import type { ReactElement } from 'react';
import { List, Section } from '@/components/layouts';
import type { Action } from '@/components/ui';
import { useFilings } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { RecordsEmptyState } from '@/screens/shared/layout/RecordsEmptyState';
import { useWindowLayout } from '@/themes';
import { FilingRow } from '@/screens/shared/filings/FilingRow';
import type { ProfileTabProps } from './profileTabProps';

export function EvidenceTab({ student }: ProfileTabProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { isWide } = useWindowLayout();
  const filings = useFilings('studentId', student.id);
  const filterAction: Action = {
    label: t('profile.filter'),
    icon: 'filter-list',
    onPress: () => navigation.navigate('Review', { studentId: student.id }),
  };
  return (
    <List
      layout="grid"
      columnCount={isWide ? 2 : 1}
      gap="sm"
      data={filings}
      keyExtractor={({ filing }) => filing.id}
      renderItem={({ item }) => <FilingRow details={item} />}
      header={
        filings.length > 0 ? (
          <Section
            title={t('profile.filingCount', { count: filings.length })}
            action={filterAction}
          />
        ) : null
      }
      empty={
        <RecordsEmptyState
          icon="photo-library"
          title={t('profile.noEvidenceTitle')}
          message={t('profile.noEvidenceMessage')}
        />
      }
    />
  );
}

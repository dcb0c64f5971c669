import { formatStudentName, type Filing } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Row, Section } from '@/components/layouts';
import { Avatar, ListRow } from '@/components/ui';
import { useFilings } from '@/hooks/evidence/filings';
import { useTranslation } from '@/locales/useTranslation';
import {
  FilingPurposeLabel,
  FilingResultBadges,
} from '@/screens/shared/filings/FilingLabels';
import { FilingRow } from '@/screens/shared/filings/FilingRow';

interface OtherFilingsProps {
  filing: Filing;
  onOpen(filingId: string): void;
}

/** The other filings of the same evidence. */
export function OtherFilings({
  filing,
  onOpen,
}: OtherFilingsProps): ReactElement | null {
  const { t } = useTranslation();
  const otherFilings = useFilings('evidenceId', filing.evidenceId).filter(
    details => details.filing.id !== filing.id,
  );
  if (otherFilings.length === 0) return null;
  return (
    <Section title={t('filing.alsoFiledTo')}>
      {otherFilings.map(details => {
        if (details.tally)
          return (
            <FilingRow key={details.filing.id} details={details} showStudent />
          );
        const name = formatStudentName(details.student);
        return (
          <ListRow
            key={details.filing.id}
            leading={<Avatar name={name} seed={details.student.id} />}
            title={name}
            onPress={() => onOpen(details.filing.id)}>
            <Row wrap gap="sm">
              <FilingPurposeLabel {...details} />
              <FilingResultBadges {...details} />
            </Row>
          </ListRow>
        );
      })}
    </Section>
  );
}

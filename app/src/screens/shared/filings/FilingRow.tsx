import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { EvidenceRow } from '../evidence/EvidenceRow';
import { FilingPurposeLabel, FilingResultBadges } from './FilingLabels';
import { SittingRow } from './SittingRow';

interface FilingRowProps {
  details: FilingDetails;
  showStudent?: boolean;
  /** Pass false in a list of one goal's trials. */
  showGoals?: boolean;
}

/** Evidence with what it is filed as, or a student's sitting. Opens it. */
export function FilingRow({
  details,
  showStudent = false,
  showGoals = true,
}: FilingRowProps): ReactElement {
  const navigation = useStackNavigation();
  const { filing, evidence, student, tally } = details;
  if (tally)
    return (
      <SittingRow
        details={details}
        tally={tally}
        showStudent={showStudent}
        showGoals={showGoals}
      />
    );
  const showPurpose = showGoals || filing.purpose !== 'goalTrial';
  return (
    <EvidenceRow
      evidence={evidence}
      filing={filing}
      title={showStudent ? formatStudentName(student) : undefined}
      context={showPurpose && <FilingPurposeLabel {...details} />}
      onPress={() => navigation.navigate('Filing', { filingId: filing.id })}>
      <FilingResultBadges {...details} />
    </EvidenceRow>
  );
}

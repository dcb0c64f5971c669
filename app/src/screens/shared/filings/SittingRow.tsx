import { formatStudentName, type TrialTally } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { ListRow } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useTranslation } from '@/locales/useTranslation';
import { FilingPurposeLabel } from './FilingLabels';
import { SyncBadge } from '../changes/SyncBadge';
import {
  AccuracyRing,
  PromptLevelBadge,
  useTallyLabel,
} from '../goals/TrialLabels';

/** As wide as a thumbnail, so that the text lines up with that of other filings. */
const RingSlot = styled.View`
  align-items: center;
  width: 64px;
`;

interface SittingRowProps {
  details: FilingDetails;
  tally: TrialTally;
  showStudent: boolean;
  showGoals: boolean;
}

/** A student's trials in one sitting. Opens them. */
export function SittingRow({
  details,
  tally,
  showStudent,
  showGoals,
}: SittingRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDateTime } = useFormatters();
  const navigation = useStackNavigation();
  const tallyLabel = useTallyLabel(tally);
  const { filing, evidence, student } = details;
  const subject = showStudent ? formatStudentName(student) : t('trials.title');
  return (
    <ListRow
      leading={
        <RingSlot>
          <AccuracyRing tally={tally} size="small" />
        </RingSlot>
      }
      title={tallyLabel}
      subtitle={`${subject} · ${formatRelativeDateTime(evidence.capturedAt)}`}
      onPress={() =>
        navigation.navigate('Sitting', {
          evidenceId: evidence.id,
          studentId: student.id,
        })
      }>
      {evidence.text !== null && (
        <Caption tone="body" numberOfLines={2}>
          {evidence.text}
        </Caption>
      )}
      {showGoals && <FilingPurposeLabel {...details} />}
      <Row wrap gap="xs">
        <PromptLevelBadge level={tally.promptLevel} />
        <SyncBadge recordId={filing.id} />
      </Row>
    </ListRow>
  );
}

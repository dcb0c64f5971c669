import { formatStudentName, type TrialTally } from '@noticebook/domain';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { styled } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Body, Caption, Typography, useFormatters } from '@/components/texts';
import { Card, Icon } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import type { ReviewItem } from '@/hooks/evidence/review';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceBadge } from '@/screens/shared/evidence/EvidenceBadge';
import { evidenceKindStyles } from '@/screens/shared/evidence/evidenceKindStyles';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';
import {
  FilingPurposeLabel,
  FilingResultBadges,
} from '@/screens/shared/filings/FilingLabels';
import {
  AccuracyRing,
  useTallyLabel,
} from '@/screens/shared/goals/TrialLabels';

const NOTE_LINE_COUNT = 4;

const NotePreview = styled.View`
  justify-content: center;
  overflow: hidden;
  aspect-ratio: 1.333;
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme }) => theme.tones[evidenceKindStyles.text.tone].tint};
`;

const DurationPill = styled.View`
  position: absolute;
  bottom: 6px;
  left: 6px;
  flex-direction: row;
  align-items: center;
  padding: 1px 8px 1px 4px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.colors.media};
`;

const Details = styled.View`
  gap: 2px;
  padding: 0px ${({ theme }) => theme.space.xs}px
    ${({ theme }) => theme.space.xs}px;
`;

const TallyFrame = styled(NotePreview)`
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  background-color: ${({ theme }) => theme.tones.success.tint};
`;

function TallyPreview({ tally }: { tally: TrialTally }): ReactElement {
  const label = useTallyLabel(tally);
  return (
    <TallyFrame>
      <AccuracyRing tally={tally} size="small" />
      <Caption strong tone="heading" align="center">
        {label}
      </Caption>
    </TallyFrame>
  );
}

function Preview({ evidence, tally }: FilingDetails): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  if (tally) return <TallyPreview tally={tally} />;
  if (evidence.kind === 'text')
    return (
      <NotePreview>
        <Caption tone="body" numberOfLines={NOTE_LINE_COUNT}>
          {evidence.text}
        </Caption>
      </NotePreview>
    );
  return (
    // A flattened view would lose its label on a phone.
    <View
      collapsable={false}
      role="img"
      aria-label={t(`evidence.kinds.${evidence.kind}`)}>
      <EvidenceThumbnail evidence={evidence} size="large" />
      {evidence.durationSec !== null && (
        <DurationPill>
          <Icon name="play-arrow" tone="onMedia" size={16} />
          <Typography variant="small" tone="onMedia">
            {formatDuration(evidence.durationSec)}
          </Typography>
        </DurationPill>
      )}
    </View>
  );
}

export const ReviewCard = memo(function ReviewCard({
  details,
  filingCount,
  studentCount,
}: ReviewItem): ReactElement {
  const { t } = useTranslation();
  const { formatRelativeDate } = useFormatters();
  const navigation = useStackNavigation();
  const { filing, evidence, student, tally } = details;
  const name = formatStudentName(student);
  const isNote = evidence.kind === 'text' && !tally;
  const description = filing.caption ?? (isNote ? null : evidence.text);
  return (
    <Card
      padding="sm"
      gap="sm"
      onPress={() =>
        tally
          ? navigation.navigate('Sitting', {
              evidenceId: evidence.id,
              studentId: student.id,
            })
          : navigation.navigate('Filing', { filingId: filing.id })
      }>
      <Preview {...details} />
      <Details>
        <Row gap="xs">
          <Body strong numberOfLines={1}>
            {name}
          </Body>
          {studentCount > 1 && (
            <Caption strong tone="primary" style={{ flexShrink: 0 }}>
              {t('review.moreStudents', { count: studentCount - 1 })}
            </Caption>
          )}
        </Row>
        {description !== null && (
          <Caption tone="body" numberOfLines={2}>
            {description}
          </Caption>
        )}
        <FilingPurposeLabel {...details} />
        <Row wrap gap="xs" justify="space-between">
          <Caption>{formatRelativeDate(evidence.capturedAt)}</Caption>
          {/* With several filings, one result would read as everyone's. */}
          {filingCount === 1 && !tally && <FilingResultBadges {...details} />}
          <EvidenceBadge evidence={evidence} recordId={filing.id} />
        </Row>
      </Details>
    </Card>
  );
});

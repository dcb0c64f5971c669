import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Separator } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Avatar, Card, ListRow, StatusDisc } from '@/components/ui';
import type { FilingDetails } from '@/hooks/evidence/filings';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { TrialBadge } from '@/screens/shared/filings/FilingLabels';
import { filingPurposeIcons } from '@/screens/shared/filings/filingPurposeIcons';
import { SyncBadge } from '@/screens/shared/changes/SyncBadge';
import { PromptLevelBadge } from '@/screens/shared/goals/TrialLabels';
import { useClassLabel } from '@/screens/shared/classes/useClassLabel';

const CaptionText = styled(Body)`
  padding: ${({ theme }) => theme.space.sm}px ${({ theme }) => theme.space.xs}px;
`;

/** Whom the evidence is filed to, as what, and with which caption. */
export function FilingSummary({
  details,
}: {
  details: FilingDetails;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const formatClassLabel = useClassLabel();
  const { filing, student, activity, goals } = details;
  const schoolClass = useRecord('classes', filing.classId);
  const name = formatStudentName(student);
  const purposeName = t(`filing.purposes.${filing.purpose}`);
  const purposeRowProps = {
    variant: 'plain',
    leading: (
      <StatusDisc icon={filingPurposeIcons[filing.purpose]} tone="primary" />
    ),
    trailing: (
      <Column gap="xs" align="flex-end">
        {filing.trialMet !== null && <TrialBadge isMet={filing.trialMet} />}
        <PromptLevelBadge level={filing.promptLevel} />
        <SyncBadge recordId={filing.id} />
      </Column>
    ),
  } as const;
  return (
    <Card gap="xs" padding="md">
      <ListRow
        variant="plain"
        leading={<Avatar name={name} seed={student.id} />}
        title={name}
        subtitle={schoolClass && formatClassLabel([schoolClass])}
        onPress={() =>
          navigation.navigate('StudentProfile', { studentId: student.id })
        }
      />
      <Separator />
      {goals.map(goal => (
        <ListRow
          key={goal.id}
          {...purposeRowProps}
          title={goal.title}
          subtitle={purposeName}
          onPress={() =>
            navigation.navigate('Goal', {
              goalId: goal.id,
              classId: schoolClass?.id,
            })
          }
        />
      ))}
      {goals.length === 0 && (
        <ListRow
          {...purposeRowProps}
          title={activity?.title ?? purposeName}
          subtitle={activity && purposeName}
        />
      )}
      {filing.caption !== null && (
        <>
          <Separator />
          <CaptionText selectable>{filing.caption}</CaptionText>
        </>
      )}
    </Card>
  );
}

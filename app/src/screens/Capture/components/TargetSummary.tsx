import { formatStudentName } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, joinDetails } from '@/components/texts';
import { Avatar, Card } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { getDefaultPurpose } from '../../shared/filingForm/targetValues';
import type { QuickFiling } from '../useQuickFiling';

/** What Save files the capture to. */
export function TargetSummary({
  student,
  activity,
  goal,
}: QuickFiling): ReactElement {
  const { t } = useTranslation();
  const name = formatStudentName(student);
  const purpose = goal ? 'goalTrial' : getDefaultPurpose(activity);
  const details = [t(`filing.purposes.${purpose}`), (goal ?? activity)?.title];
  return (
    <Card padding="md">
      <Row accessible gap="md">
        <Avatar name={name} seed={student.id} />
        <Column grow gap="none">
          <Body strong numberOfLines={1}>
            {name}
          </Body>
          <Caption numberOfLines={2}>{joinDetails(details)}</Caption>
        </Column>
      </Row>
    </Card>
  );
}

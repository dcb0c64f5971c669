import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Typography } from '@/components/texts';
import { Icon, scaleWithText } from '@/components/ui';

interface RecencyLabelProps {
  text: string;
  isOverdue: boolean;
}

export function RecencyLabel({
  text,
  isOverdue,
}: RecencyLabelProps): ReactElement {
  return (
    <Row gap="xs">
      {isOverdue && (
        <Icon name="schedule" size={scaleWithText(14)} tone="warning" />
      )}
      <Typography variant="tiny" tone={isOverdue ? 'warning' : 'secondary'}>
        {text}
      </Typography>
    </Row>
  );
}

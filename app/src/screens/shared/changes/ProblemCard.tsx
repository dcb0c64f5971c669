import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body, Caption, useFormatters } from '@/components/texts';
import { Card, StatusDisc } from '@/components/ui';
import type { SyncProblem } from '@/services/store/problems';
import { ProblemButtons } from './ProblemButtons';
import { useProblemText } from './useProblemText';

/** A problem in a list of problems. */
export function ProblemCard({
  problem,
}: {
  problem: SyncProblem;
}): ReactElement {
  const { formatRelativeDateTime } = useFormatters();
  const { title, summary } = useProblemText(problem);
  return (
    <Card>
      <Row gap="md" align="flex-start">
        <StatusDisc icon="error-outline" tone="error" />
        <Column grow gap="xs">
          <Body strong>{title}</Body>
          <Caption tone="body">{summary}</Caption>
          <Caption>{formatRelativeDateTime(problem.entry.createdAt)}</Caption>
        </Column>
      </Row>
      <ProblemButtons problem={problem} title={title} />
    </Card>
  );
}

import type { ReactElement, ReactNode } from 'react';
import type { SpaceStep } from '@/themes';
import { MonoLabel } from '../texts';
import { Button, type Action } from '../ui/Button';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: Action;
  /** Gap between `children`. */
  gap?: SpaceStep;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  gap = 'sm',
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <MonoLabel role="heading" aria-level={2}>
          {title}
        </MonoLabel>
        {action && <Button {...action} variant="tertiary" size="small" />}
      </Row>
      <Column gap={gap}>{children}</Column>
    </Column>
  );
}

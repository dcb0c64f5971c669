import type { ReactElement, ReactNode } from 'react';
import type { SpaceStep } from '@/themes';
import { MonoLabel } from '../texts';
import { Button, type Action } from '../ui/controls/Button';
import { Column, Row } from './Flex';

interface SectionProps {
  title: string;
  action?: Action;
  /** Precedes `action`. */
  secondaryAction?: Action;
  /** Gap between `children`. */
  gap?: SpaceStep;
  children?: ReactNode;
}

export function Section({
  title,
  action,
  secondaryAction,
  gap = 'sm',
  children,
}: SectionProps): ReactElement {
  return (
    <Column gap="sm">
      <Row justify="space-between" wrap>
        <MonoLabel role="heading" aria-level={2}>
          {title}
        </MonoLabel>
        {action && (
          <Row gap="none" wrap style={{ flexShrink: 1 }}>
            {secondaryAction && (
              <Button {...secondaryAction} variant="tertiary" size="small" />
            )}
            <Button {...action} variant="tertiary" size="small" />
          </Row>
        )}
      </Row>
      {children ? <Column gap={gap}>{children}</Column> : null}
    </Column>
  );
}

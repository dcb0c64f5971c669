import type { ReactElement, ReactNode } from 'react';
import { Column, Row } from '@/components/layouts';
import { Typography } from '@/components/texts';

/** A component above the name of its variant or state, as code spells it. */
export function Specimen({
  name,
  children,
}: {
  name: string;
  children: ReactNode;
}): ReactElement {
  return (
    <Column align="center" gap="sm">
      {children}
      <Typography variant="mono" tone="secondary">
        {name}
      </Typography>
    </Column>
  );
}

export function SpecimenRow({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  return (
    <Row wrap gap="lg" align="flex-end">
      {children}
    </Row>
  );
}

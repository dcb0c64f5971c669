import type { ReactElement, ReactNode } from 'react';
import { Column } from '@/components/layouts/Flex';
import { useScreenHeading } from '@/components/layouts/useScreenHeading';
import { Body, Title } from '@/components/texts';

interface SignInStepProps {
  title: string;
  subtitle: string;
  children: ReactNode;
}

export function SignInStep({
  title,
  subtitle,
  children,
}: SignInStepProps): ReactElement {
  const headingProps = useScreenHeading(title);
  return (
    <>
      <Column gap="xs">
        <Title {...headingProps} align="center">
          {title}
        </Title>
        <Body tone="secondary" align="center">
          {subtitle}
        </Body>
      </Column>
      <Column gap="lg">{children}</Column>
    </>
  );
}

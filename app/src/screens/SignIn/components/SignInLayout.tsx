import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from '@/locales/useTranslation';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts/Flex';
import { Screen } from '@/components/layouts/Screen';
import { Body, Typography } from '@/components/texts';
import { BrandMark } from '@/components/ui';
import { useWindowLayout } from '@/themes';
import { EvidenceScene } from './EvidenceScene';

const Aside = styled.View`
  flex: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: 48px;
  background-color: ${({ theme }) => theme.tones.primary.tint};
`;

/** The page of every sign-in step. A laptop's window adds an illustration beside the form. */
export function SignInLayout({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const { t } = useTranslation();
  const { columnCount } = useWindowLayout();
  return (
    <Row grow gap="none" align="stretch">
      <Screen width="form" centered>
        <Column align="center">
          <BrandMark size={56} withName />
        </Column>
        {children}
      </Screen>
      {columnCount === 3 && (
        <Aside role="complementary">
          <EvidenceScene />
          <Typography variant="title" tone="heading" align="center">
            {t('signIn.sceneTitle')}
          </Typography>
          <Body align="center">{t('signIn.sceneMessage')}</Body>
        </Aside>
      )}
    </Row>
  );
}

import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { Caption } from '../../texts';

const Container = styled.View`
  flex-grow: 1;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.md}px;
  padding: ${({ theme }) => theme.space.xxxl}px;
`;

export function LoadingState(): ReactElement {
  const { t } = useTranslation();
  const { tones } = useTheme();
  const text = t('common.loading');
  return (
    <Container accessible role="progressbar" aria-label={text}>
      <ActivityIndicator aria-hidden size="large" color={tones.primary.fill} />
      <Caption align="center">{text}</Caption>
    </Container>
  );
}

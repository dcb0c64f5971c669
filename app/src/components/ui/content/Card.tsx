import { useContext, type ReactElement, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { css, styled, useTheme } from 'styled-components/native';
import type { SpaceStep } from '@/themes';
import { GridCellContext } from '../../layouts/GridCellContext';
import { Touchable } from '../controls/Touchable';

interface CardProps {
  children: ReactNode;
  /** Makes the card a button, which must not contain other controls. */
  onPress?: () => void;
  'aria-label'?: string;
  padding?: SpaceStep;
  gap?: SpaceStep;
  style?: StyleProp<ViewStyle>;
}

interface SpacingProps {
  $padding: SpaceStep;
  $gap: SpaceStep;
}

export const cardSurface = css`
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  border-radius: ${({ theme }) => theme.radii.card}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const cardStyle = css<SpacingProps>`
  ${cardSurface}
  gap: ${({ theme, $gap }) => theme.space[$gap]}px;
  padding: ${({ theme, $padding }) => theme.space[$padding]}px;
`;

const StaticCard = styled.View<SpacingProps>`
  ${cardStyle}
`;

const PressableCard = styled(Touchable)<SpacingProps>`
  ${cardStyle}
`;

export function Card({
  onPress,
  padding = 'lg',
  gap = 'md',
  style,
  ...viewProps
}: CardProps): ReactElement {
  const { shadows } = useTheme();
  const flexGrow = useContext(GridCellContext) ? 1 : 0;
  const cardProps = {
    ...viewProps,
    $padding: padding,
    $gap: gap,
    style: [{ boxShadow: shadows.card, flexGrow }, style],
  };
  return onPress ? (
    <PressableCard {...cardProps} onPress={onPress} />
  ) : (
    <StaticCard {...cardProps} />
  );
}

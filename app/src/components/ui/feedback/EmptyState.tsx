import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Circle, Rect, Svg } from 'react-native-svg';
import { styled, useTheme } from 'styled-components/native';
import type { Tone } from '@/themes';
import { Column } from '../../layouts/Flex';
import { useScreenHeading } from '../../layouts/useScreenHeading';
import { Body, Heading } from '../../texts';
import { Button, type Action } from '../controls/Button';
import { Icon, type IconName } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** For a Screen without a header, which `title` then names. */
  isScreenTitle?: boolean;
  message?: string;
  tone?: Tone;
  action?: Action;
  secondaryAction?: Action;
  children?: ReactNode;
}

const Container = styled.View`
  flex-grow: 1;
  align-self: center;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.lg}px;
  width: 100%;
  max-width: ${() => scaleWithText(400)}px;
  padding: 32px 16px;
`;

const IllustrationFrame = styled.View`
  align-items: center;
  justify-content: center;
  width: 144px;
  height: 112px;
`;

function Illustration({
  icon,
  tone,
}: {
  icon: IconName;
  tone: Tone;
}): ReactElement {
  const { colors, tones } = useTheme();
  return (
    <IllustrationFrame aria-hidden>
      <Svg width={144} height={112} style={StyleSheet.absoluteFill}>
        <Rect
          x={22}
          y={12}
          width={80}
          height={88}
          rx={20}
          fill={tones[tone].fill}
          opacity={0.18}
          transform="rotate(-12 62 56)"
        />
        <Rect
          x={32}
          y={12}
          width={80}
          height={88}
          rx={20}
          fill={colors.card}
          stroke={colors.hairline}
        />
        <Circle cx={110} cy={17} r={11} fill={tones.warning.fill} />
        <Circle cx={126} cy={84} r={4} fill={tones.info.fill} />
      </Svg>
      <Icon name={icon} size={40} tone={tone} />
    </IllustrationFrame>
  );
}

export function EmptyState({
  icon,
  title,
  isScreenTitle = false,
  message,
  tone = 'primary',
  action,
  secondaryAction,
  children,
}: EmptyStateProps): ReactElement {
  const headingProps = useScreenHeading(title, isScreenTitle);
  return (
    <Container>
      <Illustration icon={icon} tone={tone} />
      <Column gap="sm">
        <Heading {...headingProps} align="center">
          {title}
        </Heading>
        {message ? (
          <Body tone="secondary" align="center">
            {message}
          </Body>
        ) : null}
      </Column>
      {children}
      {action && <Button {...action} />}
      {secondaryAction && (
        <Button {...secondaryAction} variant="tertiary" size="medium" />
      )}
    </Container>
  );
}

import type { ReactElement } from 'react';
import type { TextProps } from 'react-native';
import { styled } from 'styled-components/native';
import type { TextVariant, Theme, Tone } from '@/themes';

export type TextTone = Tone | 'heading' | 'body' | 'secondary' | 'onMedia';

type TextAlign = 'auto' | 'left' | 'center' | 'right';

interface PresetProps extends TextProps {
  tone?: TextTone;
  /** A theme color for text on a fill. Takes precedence over `tone`. */
  color?: string;
  align?: TextAlign;
}

export function getTextColor(theme: Theme, tone: TextTone): string {
  switch (tone) {
    case 'heading':
    case 'body':
    case 'secondary':
    case 'onMedia':
      return theme.colors[tone];
    default:
      return theme.tones[tone].text;
  }
}

const StyledText = styled.Text<{
  $variant: TextVariant;
  $tone: TextTone;
  $color?: string;
  $align: TextAlign;
}>`
  flex-shrink: 1;
  font-family: '${({ theme, $variant }) => theme.typography[$variant].fontFamily}';
  font-size: ${({ theme, $variant }) => theme.typography[$variant].fontSize}px;
  line-height: ${({ theme, $variant }) => theme.typography[$variant].lineHeight}px;
  color: ${({ theme, $tone, $color }) => $color ?? getTextColor(theme, $tone)};
  text-align: ${({ $align }) => $align};
`;

/** Text in any variant. Screens use the presets below. */
export function Typography({
  variant,
  tone = 'body',
  color,
  align = 'auto',
  ...textProps
}: PresetProps & { variant: TextVariant }): ReactElement {
  return (
    <StyledText
      $variant={variant}
      $tone={tone}
      $color={color}
      $align={align}
      {...textProps}
    />
  );
}

export function Title(props: PresetProps): ReactElement {
  return (
    <Typography
      variant="title"
      tone="heading"
      role="heading"
      maxFontSizeMultiplier={1.6}
      {...props}
    />
  );
}

export function Heading({
  size = 'medium',
  ...props
}: PresetProps & { size?: 'medium' | 'small' }): ReactElement {
  return (
    <Typography
      variant={size === 'small' ? 'subheading' : 'heading'}
      tone="heading"
      role="heading"
      aria-level={2}
      {...props}
    />
  );
}

export function Body({
  strong,
  ...props
}: PresetProps & { strong?: boolean }): ReactElement {
  return (
    <Typography
      variant={strong ? 'bodyStrong' : 'body'}
      tone={strong ? 'heading' : 'body'}
      {...props}
    />
  );
}

export function Caption({
  strong,
  ...props
}: PresetProps & { strong?: boolean }): ReactElement {
  return (
    <Typography
      variant={strong ? 'captionStrong' : 'caption'}
      tone="secondary"
      {...props}
    />
  );
}

const UppercaseText = styled(Typography)`
  letter-spacing: 1px;
  text-transform: uppercase;
`;

export function MonoLabel(props: PresetProps): ReactElement {
  return <UppercaseText variant="mono" tone="secondary" {...props} />;
}

export function BigNumber(props: PresetProps): ReactElement {
  return (
    <Typography
      variant="bigNumber"
      tone="heading"
      maxFontSizeMultiplier={1.6}
      {...props}
    />
  );
}

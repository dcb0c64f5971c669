import { styled } from 'styled-components/native';
import type { TextVariant, Theme, Tone } from '@/themes';

export type TextTone = Tone | 'heading' | 'body' | 'secondary' | 'onMedia';

type TextAlign = 'auto' | 'left' | 'center' | 'right';

interface PresetProps {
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

const STYLE_PROPS = new Set([
  'variant',
  'tone',
  'color',
  'align',
  'strong',
  'size',
]);

// A screen has hundreds of texts, so each is one component with one interpolation.
const createText = styled.Text.withConfig({
  shouldForwardProp: name => !STYLE_PROPS.has(name),
});

function buildTextCss(
  variant: TextVariant,
  defaultTone: TextTone,
  {
    theme,
    tone = defaultTone,
    color,
    align = 'auto',
  }: PresetProps & { theme: Theme },
): string {
  const { fontFamily, fontSize, lineHeight } = theme.typography[variant];
  return `
    flex-shrink: 1;
    font-family: '${fontFamily}';
    font-size: ${fontSize}px;
    line-height: ${lineHeight}px;
    color: ${color ?? getTextColor(theme, tone)};
    text-align: ${align};
  `;
}

/** Text in any variant. Screens use the presets below. */
export const Typography = createText<PresetProps & { variant: TextVariant }>(
  props => buildTextCss(props.variant, 'body', props),
);

export const Title = createText.attrs(props => ({
  role: 'heading',
  maxFontSizeMultiplier: 1.6,
  ...props,
}))<PresetProps>(props => buildTextCss('title', 'heading', props));

export const Heading = createText.attrs(props => ({
  role: 'heading',
  'aria-level': 2,
  ...props,
}))<PresetProps & { size?: 'medium' | 'small' }>(props =>
  buildTextCss(
    props.size === 'small' ? 'subheading' : 'heading',
    'heading',
    props,
  ),
);

export const Body = createText<PresetProps & { strong?: boolean }>(props =>
  props.strong
    ? buildTextCss('bodyStrong', 'heading', props)
    : buildTextCss('body', 'body', props),
);

export const Caption = createText<PresetProps & { strong?: boolean }>(props =>
  buildTextCss(props.strong ? 'captionStrong' : 'caption', 'secondary', props),
);

export const MonoLabel = createText<PresetProps>`
  ${props => buildTextCss('mono', 'secondary', props)}
  letter-spacing: 1px;
  text-transform: uppercase;
`;

export const BigNumber = createText.attrs(props => ({
  maxFontSizeMultiplier: 1.6,
  ...props,
}))<PresetProps>(props => buildTextCss('bigNumber', 'heading', props));

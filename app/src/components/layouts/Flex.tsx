import type { FlexStyle } from 'react-native';
import { styled } from 'styled-components/native';
import type { SpaceStep, Theme } from '@/themes';

interface FlexProps {
  gap?: SpaceStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Fills the remaining space on the parent's main axis. */
  grow?: boolean;
}

const STYLE_PROPS = new Set(['gap', 'align', 'justify', 'wrap', 'grow']);

const DEFAULTS = {
  row: { gap: 'sm', align: 'center' },
  column: { gap: 'md', align: 'stretch' },
} as const;

// A screen has hundreds of these, so each is one component with one interpolation.
const createFlex = styled.View.withConfig({
  shouldForwardProp: name => !STYLE_PROPS.has(name),
});

function buildFlexCss(
  direction: keyof typeof DEFAULTS,
  { theme, gap, align, justify, wrap, grow }: FlexProps & { theme: Theme },
): string {
  const defaults = DEFAULTS[direction];
  return `
    flex-direction: ${direction};
    align-items: ${align ?? defaults.align};
    gap: ${theme.space[gap ?? defaults.gap]}px;
    ${justify ? `justify-content: ${justify};` : ''}
    ${wrap ? 'flex-wrap: wrap;' : ''}
    ${grow ? 'flex: 1;' : ''}
  `;
}

export const Row = createFlex<FlexProps>(props => buildFlexCss('row', props));

export const Column = createFlex<FlexProps>(props =>
  buildFlexCss('column', props),
);

import type { ReactElement } from 'react';
import type { FlexStyle, ViewProps } from 'react-native';
import { styled } from 'styled-components/native';
import type { SpaceStep } from '@/themes';

interface FlexProps extends ViewProps {
  gap?: SpaceStep;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  wrap?: boolean;
  /** Fills the remaining space on the parent's main axis. */
  grow?: boolean;
}

const FlexView = styled.View<{
  $direction: string;
  $gap: SpaceStep;
  $align: string;
  $justify: string;
  $wrap: boolean;
  $grow: boolean;
}>`
  flex-direction: ${({ $direction }) => $direction};
  flex-wrap: ${({ $wrap }) => ($wrap ? 'wrap' : 'nowrap')};
  align-items: ${({ $align }) => $align};
  justify-content: ${({ $justify }) => $justify};
  gap: ${({ theme, $gap }) => theme.space[$gap]}px;
  ${({ $grow }) => $grow && 'flex: 1;'}
`;

function Flex({
  direction,
  gap = 'md',
  align = 'stretch',
  justify = 'flex-start',
  wrap = false,
  grow = false,
  ...viewProps
}: FlexProps & { direction: 'row' | 'column' }): ReactElement {
  return (
    <FlexView
      $direction={direction}
      $gap={gap}
      $align={align}
      $justify={justify}
      $wrap={wrap}
      $grow={grow}
      {...viewProps}
    />
  );
}

export function Row(props: FlexProps): ReactElement {
  return <Flex direction="row" gap="sm" align="center" {...props} />;
}

export function Column(props: FlexProps): ReactElement {
  return <Flex direction="column" {...props} />;
}

import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import type { TextTone } from '../../texts';
import { Icon, type IconName } from '../content/Icon';
import { Touchable } from './Touchable';

interface IconButtonProps {
  icon: IconName;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  variant?: 'plain' | 'filled' | 'tinted' | 'overlay';
  /** Icon color of the `plain` variant. */
  tone?: TextTone;
  size?: 'medium' | 'large';
  disabled?: boolean;
}

const Circle = styled(Touchable)<{ $diameter: number; $background: string }>`
  align-items: center;
  justify-content: center;
  width: ${({ $diameter }) => $diameter}px;
  height: ${({ $diameter }) => $diameter}px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $background }) => $background};
`;

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  tone = 'heading',
  size = 'medium',
  disabled = false,
}: IconButtonProps): ReactElement {
  const { colors, tones, sizes } = useTheme();
  const { background, foreground } = {
    plain: { background: 'transparent', foreground: undefined },
    filled: {
      background: disabled ? colors.hairline : tones.primary.fill,
      foreground: tones.primary.onFill,
    },
    tinted: { background: tones.primary.tint, foreground: tones.primary.text },
    overlay: { background: colors.mediaOverlay, foreground: colors.onMedia },
  }[variant];
  return (
    <Circle
      $diameter={sizes.button[size]}
      $background={background}
      aria-label={label}
      disabled={disabled}
      onPress={onPress}>
      <Icon
        name={icon}
        tone={tone}
        color={disabled ? colors.fieldBorder : foreground}
      />
    </Circle>
  );
}

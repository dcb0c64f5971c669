import { useRef, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import type { Theme } from '@/themes';
import { Typography } from '../../texts';
import { Icon, type IconName } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';
import { Touchable } from './Touchable';

type ButtonVariant =
  'primary' | 'secondary' | 'tertiary' | 'destructive' | 'destructiveTertiary';
type ButtonSize = keyof Theme['sizes']['button'];

/** A labelled callback that another component renders as a button. */
export interface Action {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
}

interface ButtonProps extends Action {
  variant?: ButtonVariant;
  size?: ButtonSize;
  loading?: boolean;
  disabled?: boolean;
  /** Takes a share of the remaining width in a Row. */
  grow?: boolean;
  'aria-label'?: string;
}

interface ButtonColors {
  background: string;
  foreground: string;
  border?: string;
  shadow?: string;
}

const HORIZONTAL_PADDING = { large: 20, medium: 16, small: 12 };

function getButtonColors(
  { colors, tones, shadows }: Theme,
  variant: ButtonVariant,
  disabled: boolean,
): ButtonColors {
  const variants: Record<ButtonVariant, ButtonColors> = {
    primary: {
      background: tones.primary.fill,
      foreground: tones.primary.onFill,
      shadow: shadows.glow,
    },
    secondary: {
      background: colors.card,
      foreground: tones.primary.text,
      border: tones.primary.fill,
    },
    tertiary: { background: 'transparent', foreground: tones.primary.text },
    destructive: { background: tones.error.text, foreground: colors.card },
    destructiveTertiary: {
      background: 'transparent',
      foreground: tones.error.text,
    },
  };
  if (!disabled) return variants[variant];
  const isTransparent = variants[variant].background === 'transparent';
  return {
    background: isTransparent ? 'transparent' : colors.hairline,
    foreground: colors.secondary,
  };
}

const Pill = styled(Touchable)<{
  $size: ButtonSize;
  $colors: ButtonColors;
  $grow: boolean;
}>`
  flex-direction: row;
  flex-grow: ${({ $grow }) => ($grow ? 1 : 0)};
  flex-shrink: ${({ $grow }) => ($grow ? 1 : 0)};
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.sm}px;
  max-width: 100%;
  min-height: ${({ theme, $size }) => theme.sizes.button[$size]}px;
  padding: 4px ${({ $size }) => HORIZONTAL_PADDING[$size]}px;
  border: 1px solid ${({ $colors }) => $colors.border ?? $colors.background};
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ $colors }) => $colors.background};
`;

/** If `onPress` returns a promise, presses are ignored until it settles. */
export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  size = 'large',
  loading = false,
  disabled = false,
  grow = false,
  'aria-label': accessibleName = label,
}: ButtonProps): ReactElement {
  const theme = useTheme();
  const isPendingRef = useRef(false);
  const colors = getButtonColors(theme, variant, disabled);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress();
    if (!(result instanceof Promise)) return;
    isPendingRef.current = true;
    try {
      await result;
    } finally {
      isPendingRef.current = false;
    }
  }

  return (
    <Pill
      $size={size}
      $colors={colors}
      $grow={grow}
      style={{ boxShadow: colors.shadow }}
      aria-label={accessibleName}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={Math.max(
        0,
        (theme.sizes.touchTarget - theme.sizes.button[size]) / 2,
      )}
      onPress={() => void handlePress()}>
      {loading && <ActivityIndicator aria-hidden color={colors.foreground} />}
      {icon && !loading && (
        <Icon
          name={icon}
          size={scaleWithText(size === 'small' ? 18 : 20)}
          color={colors.foreground}
        />
      )}
      <Typography
        variant={size === 'large' ? 'bodyStrong' : 'captionStrong'}
        color={colors.foreground}
        align="center">
        {label}
      </Typography>
    </Pill>
  );
}

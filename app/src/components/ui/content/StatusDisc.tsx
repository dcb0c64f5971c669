import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/themes';
import { Disc } from './Disc';
import { Icon, type IconName } from './Icon';

const DIAMETERS = { small: 28, medium: 40, large: 64 };

interface StatusDiscProps {
  icon: IconName;
  tone?: Tone;
  variant?: 'tinted' | 'filled';
  size?: keyof typeof DIAMETERS;
}

/** Decorative: state the status in adjacent text as well. */
export function StatusDisc({
  icon,
  tone = 'neutral',
  variant = 'tinted',
  size = 'medium',
}: StatusDiscProps): ReactElement {
  const colors = useTheme().tones[tone];
  const isFilled = variant === 'filled';
  return (
    <Disc
      $diameter={DIAMETERS[size]}
      $color={isFilled ? colors.fill : colors.tint}>
      <Icon
        name={icon}
        size={DIAMETERS[size] / 2 + 2}
        color={isFilled ? colors.onFill : colors.text}
      />
    </Disc>
  );
}

import sumBy from 'lodash/sumBy';
import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { Tone } from '@/themes';
import { Typography } from '../../texts';
import { Disc } from './Disc';

const TONES: Tone[] = ['primary', 'info', 'success', 'warning', 'error'];

const SIZES = {
  small: { diameter: 32, variant: 'small' },
  medium: { diameter: 40, variant: 'captionStrong' },
  large: { diameter: 64, variant: 'heading' },
} as const;

interface AvatarProps {
  name: string;
  /** Selects the tint. Pass a record id so that a rename keeps the color. */
  seed?: string;
  size?: keyof typeof SIZES;
}

function getInitials(name: string): string {
  const [first = '', ...rest] = name
    .normalize('NFC')
    .trim()
    .split(/\s+/)
    .map(word => Array.from(word)[0]);
  return `${first}${rest.pop() ?? ''}`.toUpperCase();
}

function getTone(seed: string): Tone {
  const checksum = sumBy(Array.from(seed), character =>
    character.charCodeAt(0),
  );
  return TONES[checksum % TONES.length] ?? 'primary';
}

/** Decorative: show the name in adjacent text as well. */
export function Avatar({
  name,
  seed = name,
  size = 'medium',
}: AvatarProps): ReactElement {
  const { tint, text } = useTheme().tones[getTone(seed)];
  const { diameter, variant } = SIZES[size];
  return (
    <Disc aria-hidden $diameter={diameter} $color={tint}>
      <Typography variant={variant} color={text} allowFontScaling={false}>
        {getInitials(name)}
      </Typography>
    </Disc>
  );
}

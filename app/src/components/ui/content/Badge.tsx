import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import type { Tone } from '@/themes';
import { Typography } from '../../texts';
import { Icon, type IconName } from './Icon';
import { scaleWithText } from './scaleWithText';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

/** Keeps the pill at its content width in both a Row and a Column. */
const Wrapper = styled.View`
  flex-direction: row;
  max-width: 100%;
`;

const Pill = styled.View<{ $tone: Tone }>`
  flex-direction: row;
  flex-shrink: 1;
  align-items: center;
  gap: ${({ theme }) => theme.space.xs}px;
  padding: 3px 10px;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme, $tone }) => theme.tones[$tone].tint};
`;

export function Badge({
  label,
  tone = 'neutral',
  icon,
}: BadgeProps): ReactElement {
  return (
    <Wrapper>
      <Pill $tone={tone}>
        {icon && <Icon name={icon} size={scaleWithText(14)} tone={tone} />}
        <Typography variant="small" tone={tone}>
          {label}
        </Typography>
      </Pill>
    </Wrapper>
  );
}

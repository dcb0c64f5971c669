import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Body } from '../../texts';
import type { Action } from './Button';
import { Icon } from '../content/Icon';
import { Touchable } from './Touchable';

const Pill = styled(Touchable)`
  flex-direction: row;
  align-items: center;
  gap: ${({ theme }) => theme.space.sm}px;
  min-height: ${({ theme }) => theme.sizes.floatingButton}px;
  padding: 4px 24px 4px 20px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme }) => theme.tones.primary.fill};
`;

/** A screen's main action. Screen's `floatingAction` slot positions it. */
export function FloatingButton({
  icon = 'add',
  label,
  onPress,
  'aria-label': accessibleName = label,
}: Action & { 'aria-label'?: string }): ReactElement {
  const { tones, shadows } = useTheme();
  return (
    <Pill
      aria-label={accessibleName}
      onPress={onPress}
      style={{ boxShadow: shadows.glow }}>
      <Icon name={icon} color={tones.primary.onFill} />
      <Body strong color={tones.primary.onFill}>
        {label}
      </Body>
    </Pill>
  );
}

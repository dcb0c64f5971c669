import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Caption } from '../../texts';
import { Icon, type IconName } from '../content/Icon';
import { scaleWithText } from '../content/scaleWithText';
import { Touchable } from './Touchable';
import type { TouchableProps } from './touchableProps';

interface ChipProps extends Pick<
  TouchableProps,
  'aria-label' | 'accessibilityHint' | 'isTabStop' | 'ref'
> {
  label: string;
  /** Uses `label` only as the accessible name. */
  hideLabel?: boolean;
  onPress: () => void;
  selected?: boolean;
  icon?: IconName;
  trailingIcon?: IconName;
  role?: 'button' | 'radio' | 'checkbox';
  disabled?: boolean;
}

// A full pill radius would cut through a label of several lines.
const Pill = styled(Touchable)<{ $background: string; $border: string }>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: 6px;
  max-width: 100%;
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: 4px 14px;
  border: 1px solid ${({ $border }) => $border};
  border-radius: ${({ theme }) => theme.sizes.button.large / 2}px;
  background-color: ${({ $background }) => $background};
`;

export function Chip({
  label,
  hideLabel = false,
  selected = false,
  icon,
  trailingIcon,
  role = 'button',
  disabled = false,
  ...touchableProps
}: ChipProps): ReactElement {
  const { colors, tones } = useTheme();
  const tone = disabled ? tones.neutral : tones.primary;
  const unselectedColor = disabled ? colors.fieldBorder : colors.body;
  const color = selected ? tone.onFill : unselectedColor;
  return (
    <Pill
      $background={selected ? tone.fill : colors.card}
      $border={selected ? tone.fill : colors.hairline}
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      disabled={disabled}
      {...touchableProps}>
      {icon && <Icon name={icon} size={scaleWithText(18)} color={color} />}
      {!hideLabel && (
        <Caption strong color={color}>
          {label}
        </Caption>
      )}
      {trailingIcon && (
        <Icon name={trailingIcon} size={scaleWithText(18)} color={color} />
      )}
    </Pill>
  );
}

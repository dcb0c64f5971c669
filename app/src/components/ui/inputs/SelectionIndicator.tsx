import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Disc } from '../content/Disc';
import { Icon } from '../content/Icon';

export type SelectionRole = 'checkbox' | 'radio' | 'switch';

const Box = styled.View<{ $checked: boolean; $isRound: boolean }>`
  align-items: center;
  justify-content: center;
  width: 24px;
  height: 24px;
  border: ${({ $checked }) => ($checked ? 0 : 1.5)}px solid
    ${({ theme }) => theme.colors.fieldBorder};
  border-radius: ${({ theme, $isRound }) => ($isRound ? theme.radii.pill : theme.radii.control)}px;
  background-color: ${({ theme, $checked }) => ($checked ? theme.tones.primary.fill : theme.colors.card)};
`;

const Track = styled.View<{ $checked: boolean }>`
  align-items: ${({ $checked }) => ($checked ? 'flex-end' : 'flex-start')};
  width: 50px;
  padding: 3px;
  border-radius: ${({ theme }) => theme.radii.pill}px;
  background-color: ${({ theme, $checked }) => ($checked ? theme.tones.primary.fill : theme.colors.fieldBorder)};
`;

/** The non-interactive drawing of a checkbox, radio button or switch. */
export function SelectionIndicator({
  kind,
  checked,
}: {
  kind: SelectionRole;
  checked: boolean;
}): ReactElement {
  const { fill, onFill } = useTheme().tones.primary;
  if (kind === 'switch') {
    return (
      <Track $checked={checked}>
        <Disc $diameter={24} $color={onFill}>
          {checked && <Icon name="check" size={16} color={fill} />}
        </Disc>
      </Track>
    );
  }
  return (
    <Box $checked={checked} $isRound={kind === 'radio'}>
      {checked && kind === 'radio' && <Disc $diameter={10} $color={onFill} />}
      {checked && kind === 'checkbox' && (
        <Icon name="check" size={18} color={onFill} />
      )}
    </Box>
  );
}

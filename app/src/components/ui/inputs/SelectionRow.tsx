import { useId, type ReactElement, type ReactNode, type Ref } from 'react';
import type { View } from 'react-native';
import { css, styled } from 'styled-components/native';
import { Column } from '../../layouts/Flex';
import { Body, Caption } from '../../texts';
import { cardSurface } from '../content/Card';
import type { DescriptionProps } from './Field';
import { SelectionIndicator, type SelectionRole } from './SelectionIndicator';
import { Touchable } from '../controls/Touchable';

interface RowProps extends DescriptionProps {
  label: string;
  /** Renders only the indicator, with `label` as its accessible name. */
  hideLabel?: boolean;
  description?: string;
  leading?: ReactNode;
  checked: boolean;
  disabled?: boolean;
  variant?: 'plain' | 'card';
  isTabStop?: boolean;
  'aria-label'?: string;
  ref?: Ref<View>;
}

export interface ToggleRowProps extends RowProps {
  onChange: (checked: boolean) => void;
}

const cardStyle = css`
  ${cardSurface}
  min-height: 56px;
  padding: 8px 14px;
`;

const highlightStyle = css`
  border: 1px solid ${({ theme }) => theme.tones.primary.fill};
  background-color: ${({ theme }) => theme.tones.primary.tint};
`;

const Container = styled(Touchable)<{
  $isCard: boolean;
  $isHighlighted: boolean;
}>`
  flex-direction: row;
  align-items: center;
  justify-content: center;
  gap: ${({ theme }) => theme.space.md}px;
  min-width: ${({ theme }) => theme.sizes.touchTarget}px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  border-radius: ${({ theme }) => theme.radii.control}px;
  ${({ $isCard }) => $isCard && cardStyle}
  ${({ $isHighlighted }) => $isHighlighted && highlightStyle}
`;

function SelectionRow({
  role,
  label,
  hideLabel,
  description,
  leading,
  checked,
  variant = 'plain',
  'aria-label': accessibleName = label,
  'aria-describedby': errorId,
  accessibilityHint: errorHint,
  ...touchableProps
}: RowProps & { role: SelectionRole; onPress: () => void }): ReactElement {
  const descriptionId = useId();
  const hint =
    description && !accessibleName.includes(description)
      ? description
      : undefined;
  const isCard = variant === 'card';
  const isIndicatorTrailing = role === 'switch' || Boolean(leading);
  const indicator = <SelectionIndicator kind={role} checked={checked} />;
  return (
    <Container
      $isCard={isCard}
      $isHighlighted={isCard && checked && role !== 'switch'}
      role={role}
      aria-label={accessibleName}
      aria-checked={checked}
      aria-describedby={errorId ?? (hint && descriptionId)}
      accessibilityHint={errorHint ?? hint}
      {...touchableProps}>
      {isIndicatorTrailing ? leading : indicator}
      {!hideLabel && (
        <Column grow gap="none">
          <Body
            strong={isCard}
            tone={touchableProps.disabled ? 'secondary' : 'heading'}>
            {label}
          </Body>
          {description ? (
            <Caption id={descriptionId}>{description}</Caption>
          ) : null}
        </Column>
      )}
      {isIndicatorTrailing && indicator}
    </Container>
  );
}

export function CheckboxRow({
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <SelectionRow
      {...rowProps}
      role="checkbox"
      onPress={() => onChange(!rowProps.checked)}
    />
  );
}

export function SwitchRow({
  onChange,
  ...rowProps
}: ToggleRowProps): ReactElement {
  return (
    <SelectionRow
      {...rowProps}
      role="switch"
      onPress={() => onChange(!rowProps.checked)}
    />
  );
}

/** Belongs in a container with the `radiogroup` role. */
export function RadioRow({
  onSelect,
  ...rowProps
}: RowProps & { onSelect: () => void }): ReactElement {
  return <SelectionRow {...rowProps} role="radio" onPress={onSelect} />;
}

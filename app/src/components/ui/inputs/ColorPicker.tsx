import type { ReactElement, Ref } from 'react';
import type { View } from 'react-native';
import { styled, useTheme } from 'styled-components/native';
import { useTranslation } from '@/locales/useTranslation';
import { classColors } from '@/themes';
import { Row } from '../../layouts/Flex';
import { Disc } from '../content/Disc';
import { Field, useFieldDescription, type FieldProps } from './Field';
import { Icon } from '../content/Icon';
import { findTabStop } from '../accessibility/tabStop';
import { Touchable } from '../controls/Touchable';

const OPTIONS = [{ name: 'none', value: null }, ...classColors] as const;

export interface ColorPickerProps extends FieldProps {
  /** A hex color, or null for none. */
  value: string | null;
  onChange: (value: string | null) => void;
  /** Attached to the selected swatch. */
  ref?: Ref<View>;
}

const Swatch = styled(Touchable)<{ $selected: boolean }>`
  padding: 3px;
  border: 2px solid
    ${({ theme, $selected }) => ($selected ? theme.colors.heading : 'transparent')};
  border-radius: ${({ theme }) => theme.radii.pill}px;
`;

export function ColorPicker({
  value,
  onChange,
  ref,
  ...fieldProps
}: ColorPickerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const selectedValue = value ? value.toUpperCase() : null;
  const tabStop = findTabStop(
    OPTIONS,
    option => option.value === selectedValue,
  );
  const [descriptionId, descriptionProps] = useFieldDescription(fieldProps);
  return (
    <Field {...fieldProps} descriptionId={descriptionId}>
      <Row
        {...descriptionProps}
        role="radiogroup"
        aria-label={fieldProps.label}
        gap="none"
        wrap>
        {OPTIONS.map(option => (
          <Swatch
            key={option.name}
            ref={option === tabStop ? ref : undefined}
            isTabStop={option === tabStop}
            $selected={option.value === selectedValue}
            role="radio"
            aria-label={t(`common.colors.${option.name}`)}
            aria-checked={option.value === selectedValue}
            onPress={() => onChange(option.value)}>
            <Disc $diameter={36} $color={option.value ?? colors.hairline}>
              {option.value === null && (
                <Icon name="block" size={20} tone="secondary" />
              )}
            </Disc>
          </Swatch>
        ))}
      </Row>
    </Field>
  );
}

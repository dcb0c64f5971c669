import { useState, type ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Body } from '@/components/texts';
import { Field, Icon, Touchable, useFieldDescription } from '@/components/ui';
import type { FieldProps } from '@/components/ui/inputs/Field';
import { InputFrame } from '@/components/ui/inputs/InputFrame';
import { useTranslation } from '@/locales/useTranslation';

const Trigger = styled(Touchable)`
  flex: 1;
  flex-direction: row;
  align-items: center;
  justify-content: space-between;
  gap: ${({ theme }) => theme.space.sm}px;
  padding: 12px 10px 12px 14px;
  border-radius: ${({ theme }) => theme.radii.field}px;
`;

interface PickerFieldProps extends FieldProps {
  valueLabel: string | undefined;
  placeholder: string;
  renderDialog(onClose: () => void): ReactElement;
}

/** A field that shows its value and opens a dialog to change it. */
export function PickerField({
  valueLabel,
  placeholder,
  renderDialog,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [descriptionId, descriptionProps] = useFieldDescription(fieldProps);
  const text = valueLabel ?? placeholder;

  return (
    <Field {...fieldProps} descriptionId={descriptionId}>
      <InputFrame $invalid={Boolean(fieldProps.error)}>
        <Trigger
          {...descriptionProps}
          aria-label={t('filing.pickerValue', {
            label: fieldProps.label,
            value: text,
          })}
          onPress={() => setIsOpen(true)}>
          <Body tone={valueLabel ? 'heading' : 'secondary'} numberOfLines={2}>
            {text}
          </Body>
          <Icon name="expand-more" tone="secondary" />
        </Trigger>
        {isOpen && renderDialog(() => setIsOpen(false))}
      </InputFrame>
    </Field>
  );
}

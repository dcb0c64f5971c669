import compact from 'lodash/compact';
import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, type View } from 'react-native';
import { useTheme } from 'styled-components/native';
import { Row } from '../../layouts/Flex';
import { Chip } from '../controls/Chip';
import {
  Field,
  useFieldDescription,
  type DescriptionProps,
  type FieldProps,
} from './Field';
import type { IconName } from '../content/Icon';
import { findTabStop } from '../accessibility/tabStop';

export interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: IconName;
  disabled?: boolean;
}

interface ChipRowProps extends DescriptionProps {
  /** The group's accessible name. */
  label: string;
  /** `scroll` keeps one line, which extends into the page margins. */
  layout?: 'wrap' | 'scroll';
  role?: 'group' | 'radiogroup';
  children: ReactNode;
}

export interface ChipGroupProps<Value> extends FieldProps {
  options: readonly ChipOption<Value>[];
  layout?: ChipRowProps['layout'];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Attached to the selected chip, or else the first. */
  ref?: Ref<View>;
}

/** VoiceOver and TalkBack do not read a group's name, so each chip repeats it. */
function describeGroup({ label, error, hint }: FieldProps): string {
  return compact([label, error ?? hint]).join('. ');
}

export function ChipRow({
  label,
  layout = 'wrap',
  role = 'group',
  children,
  ...descriptionProps
}: ChipRowProps): ReactElement {
  const { sizes, space } = useTheme();
  const chips = (
    <Row
      {...descriptionProps}
      role={role}
      aria-label={label}
      wrap={layout === 'wrap'}>
      {children}
    </Row>
  );
  if (layout === 'wrap') return chips;
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={{
        flexGrow: 0,
        flexShrink: 0,
        marginHorizontal: -sizes.pageMargin,
        marginVertical: -space.xs,
      }}
      contentContainerStyle={{
        paddingHorizontal: sizes.pageMargin,
        paddingVertical: space.xs,
      }}>
      {chips}
    </ScrollView>
  );
}

/** Single choice, exposed as a radio group. */
export function ChipGroup<Value>({
  options,
  value,
  onChange,
  layout,
  ref,
  ...fieldProps
}: ChipGroupProps<Value>): ReactElement {
  const [descriptionId, descriptionProps] = useFieldDescription(fieldProps);
  const tabStop = findTabStop(
    options.filter(option => !option.disabled),
    option => option.value === value,
  );
  return (
    <Field {...fieldProps} descriptionId={descriptionId}>
      <ChipRow
        {...descriptionProps}
        role="radiogroup"
        label={fieldProps.label}
        layout={layout}>
        {options.map(option => (
          <Chip
            key={String(option.value)}
            ref={option === tabStop ? ref : undefined}
            isTabStop={option === tabStop}
            accessibilityHint={describeGroup(fieldProps)}
            role="radio"
            label={option.label}
            icon={option.icon}
            selected={option.value === value}
            disabled={option.disabled}
            onPress={() => onChange(option.value)}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

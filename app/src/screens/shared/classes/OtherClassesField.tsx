import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import { ChecklistDialog } from '../editors/ChecklistDialog';
import { PickerField } from '../editors/PickerField';
import { useOtherClassOptions } from './useOtherClassOptions';

const MAX_NAMED_CLASS_COUNT = 3;

interface OtherClassesFieldProps {
  label: string;
  /** Shown while a class is selected. */
  hint: string;
  /** The class that the form is about. */
  classId: string;
  values: string[];
  onChange(classIds: string[]): void;
}

/** Selects further classes for a form to apply to. It is hidden if there are none. */
export function OtherClassesField({
  label,
  hint,
  classId,
  values,
  onChange,
}: OtherClassesFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatList } = useFormatters();
  const options = useOtherClassOptions(classId);
  if (options.length === 0) return null;

  const names = options
    .filter(({ value }) => values.includes(value))
    .map(option => option.label);
  const valueLabel =
    names.length > MAX_NAMED_CLASS_COUNT
      ? t('copies.otherClassCount', { count: names.length })
      : formatList(names);
  return (
    <PickerField
      label={label}
      optional
      hint={names.length > 0 ? hint : undefined}
      valueLabel={valueLabel || undefined}
      placeholder={t('copies.noOtherClass')}
      renderDialog={onClose => (
        <ChecklistDialog
          title={label}
          options={options}
          values={values}
          selectAllLabel={t('copies.allClasses')}
          onChange={onChange}
          onClose={onClose}
        />
      )}
    />
  );
}

import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { List } from '@/components/layouts';
import { Button, CheckboxRow, Dialog } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { Option } from './OptionDialog';

interface ChecklistDialogProps {
  title: string;
  /** `accessibleName` tells apart options with the same label. */
  options: (Option<string> & { accessibleName?: string })[];
  values: string[];
  selectAllLabel: string;
  /** Replaces the Done button. */
  footer?: ReactElement;
  onChange(values: string[]): void;
  onClose(): void;
}

/** Picks any number of `options`. Mount it to open it. */
export function ChecklistDialog({
  title,
  options,
  values,
  selectAllLabel,
  footer,
  onChange,
  onClose,
}: ChecklistDialogProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Dialog
      visible
      scroll={false}
      title={title}
      onClose={onClose}
      footer={footer ?? <Button label={t('common.done')} onPress={onClose} />}>
      <List
        data={options}
        // A value may be empty.
        keyExtractor={({ value }) => `option/${value}`}
        header={
          <CheckboxRow
            variant="card"
            label={selectAllLabel}
            checked={values.length === options.length}
            onChange={isChecked =>
              onChange(isChecked ? options.map(({ value }) => value) : [])
            }
          />
        }
        renderItem={({
          item: { value, label, description, accessibleName = label },
        }) => (
          <CheckboxRow
            variant="card"
            label={label}
            description={description}
            aria-label={accessibleName}
            checked={values.includes(value)}
            onChange={() => onChange(xor(values, [value]))}
          />
        )}
      />
    </Dialog>
  );
}

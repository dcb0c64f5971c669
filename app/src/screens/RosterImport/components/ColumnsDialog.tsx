import {
  sampleColumn,
  type ColumnMapping,
  type RosterField,
  type RosterTable,
} from '@noticebook/domain';
import mapValues from 'lodash/mapValues';
import pick from 'lodash/pick';
import truncate from 'lodash/truncate';
import type { ReactElement } from 'react';
import { Caption } from '@/components/texts';
import { Button, ChipGroup, Dialog } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { PickerField } from '@/screens/shared/editors/PickerField';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';

const NAME_FIELDS = {
  oneColumn: ['fullName'],
  separateColumns: ['firstName', 'lastName', 'secondLastName'],
} as const;
type NameLayout = keyof typeof NAME_FIELDS;
const NAME_LAYOUTS = Object.keys(NAME_FIELDS) as NameLayout[];

const OTHER_FIELDS = ['externalId', 'email', 'className'] as const;
const SAMPLE_COUNT = 3;
const SAMPLES_LENGTH = 60;

interface ColumnsDialogProps {
  table: RosterTable;
  mapping: ColumnMapping;
  onChange(mapping: ColumnMapping): void;
  onClose(): void;
}

export function ColumnsDialog({
  table,
  mapping,
  onChange,
  onClose,
}: ColumnsDialogProps): ReactElement {
  const { t } = useTranslation();
  const { columns } = mapping;
  const nameLayout =
    columns.fullName === undefined ? 'separateColumns' : 'oneColumn';
  const options = table.headings.map((heading, index) => ({
    value: String(index),
    label: heading || t('rosters.columnNumber', { number: index + 1 }),
    description: truncate(
      sampleColumn(table.rows, index).slice(0, SAMPLE_COUNT).join(' · '),
      { length: SAMPLES_LENGTH },
    ),
  }));

  function setNameLayout(layout: NameLayout): void {
    if (layout === nameLayout) return;
    const [nameField] = NAME_FIELDS[layout];
    const nameIndex = columns.fullName ?? columns.firstName ?? 0;
    onChange({
      ...mapping,
      columns: { ...pick(columns, OTHER_FIELDS), [nameField]: nameIndex },
    });
  }

  /** A field that already has the column swaps with `field`. */
  function setColumn(field: RosterField, value: string | undefined): void {
    const index = value === undefined ? undefined : Number(value);
    const otherColumns = mapValues(columns, otherIndex =>
      index !== undefined && otherIndex === index ? columns[field] : otherIndex,
    );
    onChange({ ...mapping, columns: { ...otherColumns, [field]: index } });
  }

  function confirmMapping(): void {
    onChange(mapping);
    onClose();
  }

  return (
    <Dialog
      visible
      title={t('rosters.columns')}
      onClose={onClose}
      footer={<Button label={t('common.done')} onPress={confirmMapping} />}>
      <Caption>{t('rosters.columnsHint')}</Caption>
      <ChipGroup
        label={t('rosters.nameColumns')}
        options={NAME_LAYOUTS.map(value => ({
          value,
          label: t(`rosters.${value}`),
        }))}
        value={nameLayout}
        onChange={setNameLayout}
      />
      {[...NAME_FIELDS[nameLayout], ...OTHER_FIELDS].map(field => {
        const selectedOption = options.find(
          (_, index) => index === columns[field],
        );
        return (
          <PickerField
            key={field}
            label={t(`rosters.fields.${field}`)}
            valueLabel={selectedOption?.label}
            placeholder={t('rosters.noColumn')}
            renderDialog={closeOptions => (
              <OptionDialog
                title={t(`rosters.fields.${field}`)}
                options={options}
                value={selectedOption?.value}
                noneLabel={
                  field === 'fullName' ? undefined : t('rosters.noColumn')
                }
                onChange={value => setColumn(field, value)}
                onClose={closeOptions}
              />
            )}
          />
        );
      })}
    </Dialog>
  );
}

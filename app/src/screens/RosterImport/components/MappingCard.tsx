import { NAME_ORDERS } from '@noticebook/domain';
import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { useState, type ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Button, Card, ChipGroup, Notice } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { RosterSource } from '@/services/rosters/rosterFile';
import { OptionDialog } from '@/screens/shared/editors/OptionDialog';
import type { RosterPlan } from '../useRosterPlan';
import { ColumnsDialog } from './ColumnsDialog';
import { ExampleEntry } from './ExampleEntry';

/** Shows how the list is read, and lets the teacher correct its sheet, columns and name order. */
export function MappingCard({
  source: { fileName, tables },
  plan,
}: {
  source: RosterSource;
  plan: RosterPlan;
}): ReactElement {
  const { t } = useTranslation();
  const [openDialog, setOpenDialog] = useState<'columns' | 'nameOrder'>();
  const { table, mapping, isMappingConfirmed } = plan.choices;
  const { ambiguity } = table;
  const { columns } = mapping;
  const exampleEntry = maxBy(
    plan.matches,
    ({ entry }) =>
      compact([entry.lastName, entry.externalId, entry.email]).length,
  )?.entry;
  const hasFullNames = columns.fullName !== undefined;

  function swapNameColumns(): void {
    plan.setMapping({
      ...mapping,
      columns: {
        ...columns,
        firstName: columns.lastName,
        lastName: columns.firstName,
      },
    });
  }

  return (
    <Card gap="md">
      <Body strong numberOfLines={2}>
        {fileName ?? t('rosters.pastedList')}
      </Body>
      {tables.length > 1 && (
        <ChipGroup
          label={t('rosters.sheet')}
          options={tables.map(({ sheetName }, index) => ({
            value: String(index),
            label: sheetName ?? '',
          }))}
          value={String(tables.indexOf(table))}
          onChange={index => plan.setTable(tables[Number(index)] ?? table)}
        />
      )}
      {ambiguity && !isMappingConfirmed && (
        <Notice
          tone="warning"
          message={t(`rosters.ambiguities.${ambiguity.code}`, {
            row: ambiguity.row,
            text: ambiguity.text,
          })}
          actions={[
            {
              label: t('rosters.confirmColumns'),
              icon: 'check',
              onPress: () => plan.setMapping(mapping),
            },
          ]}
        />
      )}
      {exampleEntry && <ExampleEntry entry={exampleEntry} />}
      <Row wrap>
        <Button
          variant="secondary"
          size="small"
          label={t('rosters.changeColumns')}
          onPress={() => setOpenDialog('columns')}
        />
        <Button
          variant="secondary"
          size="small"
          label={hasFullNames ? t('rosters.nameOrder') : t('rosters.swapNames')}
          onPress={
            hasFullNames ? () => setOpenDialog('nameOrder') : swapNameColumns
          }
        />
      </Row>
      {openDialog === 'columns' && (
        <ColumnsDialog
          table={table}
          mapping={mapping}
          onChange={plan.setMapping}
          onClose={() => setOpenDialog(undefined)}
        />
      )}
      {openDialog === 'nameOrder' && (
        <OptionDialog
          title={t('rosters.nameOrder')}
          options={NAME_ORDERS.map(value => ({
            value,
            label: t(`rosters.nameOrders.${value}`),
            description: t(`rosters.nameOrderExamples.${value}`),
          }))}
          value={mapping.nameOrder}
          onChange={(nameOrder = 'automatic') =>
            plan.setMapping({ ...mapping, nameOrder })
          }
          onClose={() => setOpenDialog(undefined)}
        />
      )}
    </Card>
  );
}

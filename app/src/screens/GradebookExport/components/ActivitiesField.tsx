import type { Activity } from '@noticebook/domain';
import xor from 'lodash/xor';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { List } from '@/components/layouts';
import { useFormatters } from '@/components/texts';
import { Button, CheckboxRow, Dialog } from '@/components/ui';
import { PickerField } from '@/screens/shared/editors/PickerField';

interface ActivitiesFieldProps {
  activities: Activity[];
  excludedIds: string[];
  onChange(excludedIds: string[]): void;
}

export function ActivitiesField({
  activities,
  excludedIds,
  onChange,
}: ActivitiesFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const total = activities.length;
  const count = activities.filter(({ id }) => !excludedIds.includes(id)).length;
  const label = t('gradebook.export.activities');

  return (
    <PickerField
      label={label}
      placeholder={t('gradebook.export.none')}
      valueLabel={
        count === 0
          ? undefined
          : t('gradebook.export.selection', { count, total })
      }
      error={count === 0 ? t('gradebook.export.noActivities') : undefined}
      renderDialog={onClose => (
        <Dialog
          visible
          scroll={false}
          title={label}
          onClose={onClose}
          footer={<Button label={t('common.done')} onPress={onClose} />}>
          <List
            data={activities}
            extraData={excludedIds}
            keyExtractor={({ id }) => id}
            header={
              <CheckboxRow
                label={t('gradebook.export.allActivities')}
                checked={count === total}
                onChange={isChecked =>
                  onChange(isChecked ? [] : activities.map(({ id }) => id))
                }
              />
            }
            renderItem={({ item: { id, title, dueAt } }) => (
              <CheckboxRow
                variant="card"
                label={title}
                description={dueAt ? formatDate(dueAt) : undefined}
                checked={!excludedIds.includes(id)}
                onChange={() => onChange(xor(excludedIds, [id]))}
              />
            )}
          />
        </Dialog>
      )}
    />
  );
}

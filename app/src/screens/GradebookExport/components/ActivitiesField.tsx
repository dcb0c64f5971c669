import type { Activity } from '@noticebook/domain';
import difference from 'lodash/difference';
import type { ReactElement } from 'react';
import { useFormatters } from '@/components/texts';
import { useTranslation } from '@/locales/useTranslation';
import { ChecklistDialog } from '@/screens/shared/editors/ChecklistDialog';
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
  const ids = activities.map(({ id }) => id);
  const selectedIds = difference(ids, excludedIds);
  const count = selectedIds.length;
  const label = t('gradebook.export.activities');

  return (
    <PickerField
      label={label}
      placeholder={t('gradebook.export.none')}
      valueLabel={
        count === 0
          ? undefined
          : t('gradebook.export.selection', { count, total: ids.length })
      }
      error={count === 0 ? t('gradebook.export.noActivities') : undefined}
      renderDialog={onClose => (
        <ChecklistDialog
          title={label}
          options={activities.map(({ id, title, dueAt }) => ({
            value: id,
            label: title,
            description: dueAt ? formatDate(dueAt) : undefined,
          }))}
          values={selectedIds}
          selectAllLabel={t('gradebook.export.allActivities')}
          onChange={values => onChange(difference(ids, values))}
          onClose={onClose}
        />
      )}
    />
  );
}

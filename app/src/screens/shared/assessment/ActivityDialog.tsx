import type { ReactElement } from 'react';
import { joinDetails, useFormatters } from '@/components/texts';
import { useActivityOptions } from '@/hooks/evidence/filingOptions';
import { useTranslation } from '@/locales/useTranslation';
import { OptionDialog, type OptionDialogProps } from '../editors/OptionDialog';
import { useClassLabel } from '../classes/useClassLabel';

interface ActivityDialogProps extends Omit<
  OptionDialogProps<string>,
  'options' | 'emptyMessage'
> {
  /** The classes whose activities are listed, in this order. */
  classIds: string[];
  assignmentsOnly?: boolean;
}

export function ActivityDialog({
  classIds,
  assignmentsOnly = false,
  ...dialogProps
}: ActivityDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const formatClassLabel = useClassLabel();
  const options = useActivityOptions(classIds)
    .filter(
      ({ activity }) => !assignmentsOnly || activity.type === 'assignment',
    )
    .map(({ activity: { id, title, dueAt }, schoolClass }) => ({
      value: id,
      label: title,
      description: joinDetails([
        formatClassLabel([schoolClass]),
        dueAt && t('filing.due', { date: formatDate(dueAt) }),
      ]),
    }));
  return (
    <OptionDialog
      {...dialogProps}
      options={options}
      emptyMessage={
        assignmentsOnly ? t('filing.noAssignments') : t('filing.noActivities')
      }
    />
  );
}

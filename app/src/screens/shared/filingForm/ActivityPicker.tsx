import type { Activity } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { Caption } from '@/components/texts';
import { Button } from '@/components/ui';
import { useActiveClasses } from '@/hooks/classes/classes';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecords, useWorkspace } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { ActivityDialog } from '../assessment/ActivityDialog';
import { PickerField } from '../editors/PickerField';

interface ActivityPickerProps {
  value: Activity | undefined;
  onChange(activity: Activity | undefined): void;
  isSubmission: boolean;
  /** Their activities are listed before those of the other active classes. A new assignment goes into the first. */
  preferredClassIds: string[];
  error: string | undefined;
}

export function ActivityPicker({
  value,
  onChange,
  isSubmission,
  preferredClassIds,
  error,
}: ActivityPickerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const { store } = useWorkspace();
  const activeClassIds = useActiveClasses().map(({ id }) => id);
  const classIds = [...preferredClassIds, ...activeClassIds];
  const hasActivities = useRecords(['hasActivities', classIds], records =>
    classIds.some(id => records.count('activities', 'classId', id) > 0),
  );
  if (!hasActivities && !isSubmission && !error)
    return <Caption>{t('filing.artifactHint')}</Caption>;

  const [firstClassId] = classIds;

  function openEditor(): void {
    if (firstClassId)
      navigation.navigate('ActivityEditor', { classId: firstClassId });
    else navigation.navigate('ClassEditor');
  }

  const label = isSubmission ? t('filing.assignment') : t('filing.activity');
  return (
    <PickerField
      label={label}
      hideLabel
      valueLabel={value?.title}
      placeholder={
        isSubmission ? t('filing.chooseAssignment') : t('filing.chooseActivity')
      }
      error={error}
      renderDialog={onClose => (
        <ActivityDialog
          title={label}
          classIds={classIds}
          assignmentsOnly={isSubmission}
          noneLabel={isSubmission ? undefined : t('filing.noActivity')}
          value={value?.id}
          onChange={id =>
            onChange(id ? store.records.get('activities', id) : undefined)
          }
          onClose={onClose}
          footer={
            isSubmission && (
              <Button
                variant="secondary"
                size="medium"
                icon="add"
                label={
                  firstClassId ? t('filing.newAssignment') : t('classes.create')
                }
                onPress={() => {
                  onClose();
                  openEditor();
                }}
              />
            )
          }
        />
      )}
    />
  );
}

import type { Activity, ClassModule } from '@noticebook/domain';
import { useState, type ReactElement } from 'react';
import { Column } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Button, CheckboxRow, Dialog, Notice } from '@/components/ui';
import { useDescribeError } from '@/hooks/errors';
import { useAttachableActivities } from '@/hooks/classes/modules';
import { useTranslation } from '@/locales/useTranslation';
import { useSetActivityModule } from './useSetActivityModule';

interface AttachActivitiesDialogProps {
  classModule: ClassModule;
  onClose(): void;
}

/** Each change of a checkbox is saved at once. */
export function AttachActivitiesDialog({
  classModule: { id: moduleId, classId, title },
  onClose,
}: AttachActivitiesDialogProps): ReactElement {
  const { t } = useTranslation();
  const describeError = useDescribeError();
  const setActivityModule = useSetActivityModule();
  const options = useAttachableActivities(classId);
  // A toast would be hidden behind the dialog.
  const [errorMessage, setErrorMessage] = useState<string>();

  function setAttached(activity: Activity, isAttached: boolean): void {
    setErrorMessage(undefined);
    setActivityModule(activity, isAttached ? moduleId : null).catch(error =>
      setErrorMessage(describeError(error)),
    );
  }

  return (
    <Dialog
      visible
      title={t('modules.attachTitle', { title })}
      onClose={onClose}
      footer={
        <>
          {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
          <Button label={t('common.done')} onPress={onClose} />
        </>
      }>
      <Column gap="sm">
        {options.length === 0 && <Body>{t('modules.nothingToAttach')}</Body>}
        {options.map(({ activity, moduleTitle }) => {
          const isAttached = activity.moduleId === moduleId;
          return (
            <CheckboxRow
              key={activity.id}
              variant="card"
              label={activity.title}
              description={
                moduleTitle && !isAttached
                  ? t('modules.attachedElsewhere', { title: moduleTitle })
                  : undefined
              }
              checked={isAttached}
              onChange={isChecked => setAttached(activity, isChecked)}
            />
          );
        })}
      </Column>
    </Dialog>
  );
}

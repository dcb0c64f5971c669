import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Button, IconButton, Notice, useConfirm } from '@/components/ui';
import { useStackNavigation } from '@/hooks/navigation';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import { useLeaveGuard } from '@/screens/shared/editors/useLeaveGuard';
import { useWindowLayout } from '@/themes';
import { useDismissToastOnMount } from '@/screens/shared/actions/useDismissToastOnMount';
import {
  WorkspaceScreen,
  type WorkspaceScreenProps,
} from '@/screens/shared/layout/WorkspaceScreen';
import type { TrialRecorder } from '../useTrialRecorder';

interface RecorderPageProps extends Pick<
  WorkspaceScreenProps,
  'subtitle' | 'width' | 'footer' | 'children'
> {
  recorder: TrialRecorder;
}

/** What every sitting has: Undo, the note, and the trials that could not be saved. */
export function RecorderPage({
  recorder,
  footer,
  ...screenProps
}: RecorderPageProps): ReactElement {
  const { t } = useTranslation();
  const { isSpaceLimited } = useWindowLayout();
  const navigation = useStackNavigation();
  const confirm = useConfirm();
  const { evidenceId, failures } = recorder;
  const evidence = useRecord('evidence', evidenceId);
  const lastFailure = failures.at(-1);
  const noteAction = {
    icon: 'edit-note',
    label: evidence?.text ? t('trials.editNote') : t('trials.addNote'),
    disabled: !evidence,
    onPress: () => navigation.navigate('EvidenceEditor', { evidenceId }),
  } as const;
  const unsavedTitle = t('trials.unsaved', { count: failures.length });

  useDismissToastOnMount();
  useLeaveGuard(failures.length > 0, () =>
    confirm({
      title: unsavedTitle,
      message: t('trials.leaveMessage'),
      confirmLabel: t('trials.leave'),
      destructive: true,
    }),
  );

  return (
    <WorkspaceScreen
      {...screenProps}
      title={t(isSpaceLimited ? 'trials.title' : 'trials.record')}
      headerActions={
        <Button
          variant="tertiary"
          size="medium"
          label={t('common.done')}
          onPress={() => navigation.goBack()}
        />
      }
      footer={
        <>
          {lastFailure && (
            <Notice
              tone="error"
              title={unsavedTitle}
              message={lastFailure.message}
              actions={[
                { label: t('common.retry'), onPress: recorder.retryFailures },
                {
                  label: t('common.discard'),
                  onPress: recorder.discardFailures,
                },
              ]}
            />
          )}
          {footer}
          {/* Lowest, so that a double tap on the button that opened this screen records nothing. */}
          <Row wrap justify="space-between">
            <Button
              variant="tertiary"
              size="medium"
              icon="undo"
              label={t('common.undo')}
              aria-label={t('trials.undo')}
              disabled={!evidence?.sitting}
              onPress={recorder.undoLastTrial}
            />
            {isSpaceLimited ? (
              <IconButton {...noteAction} tone="primary" />
            ) : (
              <Button {...noteAction} variant="tertiary" size="medium" />
            )}
          </Row>
        </>
      }
    />
  );
}

import { formatStudentName, type EvidenceKind } from '@noticebook/domain';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, useConfirm, useToast } from '@/components/ui';
import {
  hasUnsavedCapture,
  useCapture,
  useWakeLock,
} from '@/hooks/capture/capture';
import { useStackNavigation } from '@/hooks/navigation';
import { usePreferences } from '@/hooks/session';
import { useRecord } from '@/hooks/workspace';
import type { CameraOptions } from '@/services/capture/types';
import type { FilingTarget } from '../shared/filingTarget';
import { WorkspaceScreen } from '../shared/WorkspaceScreen';
import { AudioMode } from './components/AudioMode';
import { CameraMode } from './components/CameraMode';
import { CapturePreview } from './components/CapturePreview';
import { ModeSwitcher } from './components/ModeSwitcher';
import { TextMode } from './components/TextMode';
import { playHaptic } from './haptics';
import { useSaveBeforeLeaving } from './useSaveBeforeLeaving';

export function CaptureScreen({
  route,
}: StaticScreenProps<
  (FilingTarget & { mode?: EvidenceKind }) | undefined
>): ReactElement {
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const confirm = useConfirm();
  const [{ captureMode: mode = 'photo' }, updatePreferences] = usePreferences();
  const [facing, setFacing] = useState<CameraOptions['facing']>('back');
  const capture = useCapture();
  const { state, controller } = capture;
  // A link can open another screen above this one, which must turn the camera off.
  const needsCamera = useIsFocused() || hasUnsavedCapture(state);
  useWakeLock();

  const target = route.params;
  const student = useRecord('students', target?.studentId);
  const schoolClass = useRecord('classes', target?.classId);
  const subtitle = student ? formatStudentName(student) : schoolClass?.name;

  /** Leaves the current capture in the Inbox. Resolves to false if it is not saved. */
  async function finishCapture(): Promise<boolean> {
    await controller.finishCapture('requested');
    const result = controller.state;
    if (result.status === 'saved')
      showToast({ message: t('capture.savedToInbox') });
    else if (result.status === 'idle' && result.failure && result !== state)
      showToast({
        message: t(`capture.failures.${result.failure}`),
        tone: 'error',
      });
    return !hasUnsavedCapture(result);
  }

  function confirmLeavingUnsaved(): Promise<boolean> {
    return confirm({
      title: t('capture.unsaved.leaveTitle'),
      message: t('capture.unsaved.leaveMessage'),
      confirmLabel: t('capture.unsaved.leave'),
      cancelLabel: t('capture.unsaved.stay'),
      destructive: true,
    });
  }

  useSaveBeforeLeaving(
    state.status === 'saved' || hasUnsavedCapture(state),
    async () => (await finishCapture()) || confirmLeavingUnsaved(),
  );

  async function changeMode(captureMode: EvidenceKind): Promise<void> {
    if (captureMode === mode) return;
    playHaptic('selection');
    if (!(await finishCapture())) return;
    controller.dismissResult();
    updatePreferences({ captureMode });
  }

  // The screen takes taps during its exit animation, when it is no longer focused.
  function openFiling(evidenceId: string): void {
    if (navigation.isFocused())
      navigation.replace('FileEvidence', { evidenceId, ...target });
  }

  function closeScreen(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  if (state.status === 'saved') {
    return (
      <CapturePreview
        evidence={state.evidence}
        stopReason={state.stopReason}
        subtitle={subtitle}
        onRetake={() => controller.dismissResult()}
        onContinue={openFiling}
        onClose={closeScreen}
      />
    );
  }

  if (state.status === 'saveFailed') {
    return (
      <WorkspaceScreen title={t('evidence.capture')} subtitle={subtitle}>
        <EmptyState
          icon="sd-card-alert"
          tone="error"
          title={t('capture.unsaved.title')}
          message={t('errors.storageFull')}
          action={{
            label: t('capture.tryAgain'),
            onPress: () => controller.retrySave(),
          }}
        />
      </WorkspaceScreen>
    );
  }

  return (
    <WorkspaceScreen
      title={t('evidence.capture')}
      subtitle={subtitle}
      scroll={false}>
      <ModeSwitcher mode={mode} onChange={changeMode}>
        {needsCamera && (mode === 'photo' || mode === 'video') && (
          <CameraMode
            key={mode}
            mode={mode}
            facing={facing}
            capture={capture}
            onFacingChange={setFacing}
          />
        )}
        {mode === 'audio' && <AudioMode capture={capture} />}
        {mode === 'text' && (
          <TextMode onContinue={openFiling} onClose={closeScreen} />
        )}
      </ModeSwitcher>
    </WorkspaceScreen>
  );
}

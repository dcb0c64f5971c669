import {
  EVIDENCE_KINDS,
  formatStudentName,
  isKindAllowed,
  type EvidenceKind,
} from '@noticebook/domain';
import { useIsFocused, type StaticScreenProps } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';
import { EmptyState, useConfirm, useToast } from '@/components/ui';
import {
  hasUnsavedCapture,
  useCapture,
  useWakeLock,
} from '@/hooks/capture/capture';
import { useStackNavigation } from '@/hooks/navigation';
import { usePreferences } from '@/hooks/session';
import { useRecord } from '@/hooks/workspace';
import { useTranslation } from '@/locales/useTranslation';
import type { CameraOptions } from '@/services/capture/types';
import type { FilingTarget } from '@/screens/shared/capture/filingTarget';
import { playHaptic } from '@/screens/shared/actions/haptics';
import { ImportButton } from '@/screens/shared/capture/ImportButton';
import { useDismissToastOnMount } from '@/screens/shared/actions/useDismissToastOnMount';
import { WorkspaceScreen } from '@/screens/shared/layout/WorkspaceScreen';
import { AudioMode } from './components/AudioMode';
import { BurstControls } from './components/BurstControls';
import { CameraMode } from './components/CameraMode';
import { CapturePreview } from './components/CapturePreview';
import { ModeSwitcher } from './components/ModeSwitcher';
import { TextMode } from './components/TextMode';
import { useQuickFiling } from './useQuickFiling';
import { useSaveBeforeLeaving } from './useSaveBeforeLeaving';

type CaptureParams = FilingTarget & {
  /** The mode to open in, instead of the one that was used last. */
  mode?: EvidenceKind;
};

export function CaptureScreen({
  route,
}: StaticScreenProps<CaptureParams | undefined>): ReactElement {
  const { mode: initialMode, ...target } = route.params ?? {};
  const { t } = useTranslation();
  const navigation = useStackNavigation();
  const showToast = useToast();
  const confirm = useConfirm();
  const [{ captureMode: lastMode = 'photo' }, updatePreferences] =
    usePreferences();
  // A link can carry any text as `mode`.
  const [chosenMode, setChosenMode] = useState(
    EVIDENCE_KINDS.find(kind => kind === initialMode) ?? lastMode,
  );
  const [facing, setFacing] = useState<CameraOptions['facing']>('back');
  const capture = useCapture();
  const { state, burstPhotos, controller } = capture;
  // A link can open another screen above this one, which must turn the camera off.
  const needsCamera = useIsFocused() || hasUnsavedCapture(state);
  useWakeLock();
  useDismissToastOnMount();

  const quickFiling = useQuickFiling(target, closeScreen);
  const schoolClass = useRecord('classes', target.classId);
  const student = quickFiling?.student;
  const allowedModes = EVIDENCE_KINDS.filter(
    kind => !student || isKindAllowed(student, kind),
  );
  // A recording that is running when another device withdraws consent still ends in the Inbox.
  const mode =
    allowedModes.includes(chosenMode) || hasUnsavedCapture(state)
      ? chosenMode
      : 'text';
  const name = student ? formatStudentName(student) : schoolClass?.name;
  const subtitle = student?.noPhotos
    ? t('consent.restrictedName', { name })
    : name;

  /** Leaves the current capture in the Inbox. Resolves to false if it is not saved. */
  async function finishCapture(): Promise<boolean> {
    await controller.finishCapture('requested');
    const result = controller.state;
    const count = controller.burstPhotos?.length;
    if (result.status === 'saved')
      showToast({ message: t('capture.savedToInbox') });
    else if (result.status === 'idle' && result.failure && result !== state)
      showToast({
        message: t(`capture.failures.${result.failure}`),
        tone: 'error',
      });
    else if (count && !hasUnsavedCapture(result))
      showToast({ message: t('capture.burst.savedToInbox', { count }) });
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
    state.status === 'saved' ||
      hasUnsavedCapture(state) ||
      Boolean(burstPhotos?.length),
    async () =>
      quickFiling?.isFiled() ||
      (await finishCapture()) ||
      confirmLeavingUnsaved(),
  );

  async function changeMode(captureMode: EvidenceKind): Promise<void> {
    if (captureMode === mode) return;
    playHaptic('selection');
    if (!(await finishCapture())) return;
    controller.dismissResult();
    controller.setBurstEnabled(false);
    setChosenMode(captureMode);
    updatePreferences({ captureMode });
  }

  async function toggleBurst(): Promise<void> {
    playHaptic('selection');
    if (!burstPhotos) controller.setBurstEnabled(true);
    else if (await finishCapture()) controller.setBurstEnabled(false);
  }

  // The screen takes taps during its exit animation, when it is no longer focused.
  function openFiling(evidenceId: string): void {
    if (navigation.isFocused())
      navigation.replace('FileEvidence', { evidenceId, ...target });
  }

  /** Files the burst together with `importedIds`, once its last photo is saved. */
  async function openBatchFiling(importedIds: string[]): Promise<void> {
    await controller.finishCapture('requested');
    if (hasUnsavedCapture(controller.state) || !navigation.isFocused()) return;
    const photoIds = controller.burstPhotos?.map(({ id }) => id) ?? [];
    navigation.replace('FileBatch', {
      evidenceIds: [...photoIds, ...importedIds],
      ...target,
    });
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
        quickFiling={quickFiling}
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
            label: t('common.retry'),
            onPress: () => controller.retrySave(),
          }}
        />
      </WorkspaceScreen>
    );
  }

  const isCameraMode = mode === 'photo' || mode === 'video';
  const canImport =
    mode === 'photo' || (mode === 'video' && state.status === 'idle');
  return (
    <WorkspaceScreen
      title={t('evidence.capture')}
      subtitle={subtitle}
      headerActions={
        canImport && (
          <ImportButton variant="icon" onImported={openBatchFiling} />
        )
      }
      scroll={false}>
      <ModeSwitcher
        mode={mode}
        allowedModes={allowedModes}
        onChange={changeMode}>
        {needsCamera && isCameraMode && (
          <CameraMode
            key={mode}
            mode={mode}
            facing={facing}
            capture={capture}
            overlay={
              mode === 'photo' && (
                <BurstControls
                  photos={burstPhotos}
                  onToggle={toggleBurst}
                  onFile={() => openBatchFiling([])}
                />
              )
            }
            onFacingChange={setFacing}
          />
        )}
        {mode === 'audio' && <AudioMode capture={capture} />}
        {mode === 'text' && (
          <TextMode
            quickFiling={quickFiling}
            onContinue={openFiling}
            onClose={closeScreen}
          />
        )}
      </ModeSwitcher>
    </WorkspaceScreen>
  );
}

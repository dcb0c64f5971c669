import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Button } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { useIsCompactLandscape } from '@/themes';
import type { QuickFiling } from '../useQuickFiling';
import { ActionGroup } from './CapturePage';
import { QuickSaveButtons } from './QuickSaveButtons';
import { TargetSummary } from './TargetSummary';

interface PreviewCallbacks {
  onRetake(): Promise<void>;
  onContinue(): void;
}

const QuickActionGroup = styled(ActionGroup)`
  gap: ${({ theme }) => theme.space.sm}px;
  width: ${({ $isLandscape }) => ($isLandscape ? '280px' : '100%')};
`;

export function PreviewActions({
  onRetake,
  onContinue,
  onClose,
}: PreviewCallbacks & { onClose(): void }): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsCompactLandscape();
  const SecondaryActions = isLandscape ? Column : Row;
  const secondaryProps = {
    grow: !isLandscape,
    size: 'medium',
    variant: 'secondary',
  } as const;
  return (
    <ActionGroup $isLandscape={isLandscape}>
      {/* Continue takes the shutter's position, so a stray second tap cannot hit Retake. */}
      <Button label={t('common.continue')} onPress={onContinue} />
      <SecondaryActions gap="sm" wrap={!isLandscape}>
        <Button
          {...secondaryProps}
          icon="inbox"
          label={t('capture.saveToInbox')}
          onPress={onClose}
        />
        <Button
          {...secondaryProps}
          icon="replay"
          label={t('capture.retake')}
          onPress={onRetake}
        />
      </SecondaryActions>
    </ActionGroup>
  );
}

/** The actions when the student is already known. */
export function QuickPreviewActions({
  quickFiling,
  evidenceId,
  onRetake,
  onContinue,
}: PreviewCallbacks & {
  quickFiling: QuickFiling;
  evidenceId: string;
}): ReactElement {
  const { t } = useTranslation();
  const secondaryProps = { size: 'medium', variant: 'tertiary' } as const;
  return (
    <QuickActionGroup $isLandscape={useIsCompactLandscape()}>
      <TargetSummary {...quickFiling} />
      {/* The shutter was between these two, so a stray second tap hits neither. */}
      <Row justify="space-between" wrap>
        <Button
          {...secondaryProps}
          icon="replay"
          label={t('capture.retake')}
          onPress={onRetake}
        />
        <Button
          {...secondaryProps}
          icon="edit-note"
          label={t('common.continue')}
          onPress={onContinue}
        />
      </Row>
      <Row>
        <QuickSaveButtons
          grow
          size="large"
          isTrial={quickFiling.goal !== undefined}
          onSave={trialMet => quickFiling.fileEvidence(evidenceId, trialMet)}
        />
      </Row>
    </QuickActionGroup>
  );
}

import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';

interface QuickSaveButtonsProps {
  isTrial: boolean;
  size: 'medium' | 'large';
  grow: boolean;
  onSave(trialMet?: boolean): Promise<void>;
}

/** A trial has one button per result, so that it takes no extra tap and no result is assumed. */
export function QuickSaveButtons({
  isTrial,
  onSave,
  ...buttonProps
}: QuickSaveButtonsProps): ReactElement {
  const { t } = useTranslation();
  if (!isTrial)
    return (
      <Button
        {...buttonProps}
        label={t('common.save')}
        onPress={() => onSave()}
      />
    );

  function renderResultButton(trialMet: boolean): ReactElement {
    const result = t(trialMet ? 'filing.met' : 'filing.notMet');
    return (
      <Button
        {...buttonProps}
        variant={trialMet ? 'primary' : 'secondary'}
        icon={trialMet ? 'check' : 'close'}
        label={result}
        aria-label={t('capture.saveAs', { result })}
        onPress={() => onSave(trialMet)}
      />
    );
  }
  return (
    <>
      {renderResultButton(false)}
      {renderResultButton(true)}
    </>
  );
}

import { useState, type ComponentProps, type ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Body } from '@/components/texts';
import { Button, Dialog } from '@/components/ui';
import { openSettings } from '@/hooks/capture/deviceAccess';
import { useTranslation } from '@/locales/useTranslation';
import type { CaptureDevice } from '@/services/capture/types';
import { useRunAction } from '@/screens/shared/actions/useRunAction';

interface OpenSettingsButtonProps extends Pick<
  ComponentProps<typeof Button>,
  'variant' | 'size'
> {
  device: CaptureDevice;
}

/** Opens the system's settings. In a browser it shows the steps instead. */
export function OpenSettingsButton({
  device,
  ...buttonProps
}: OpenSettingsButtonProps): ReactElement {
  const { t } = useTranslation();
  const runAction = useRunAction();
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const hideSteps = (): void => setAreStepsVisible(false);
  const steps = [
    t('capture.browserSteps.open'),
    t(`capture.${device}.browserStep`),
    t('capture.browserSteps.return'),
  ];
  return (
    <>
      <Button
        {...buttonProps}
        label={t('capture.openSettings')}
        onPress={() =>
          openSettings ? runAction(openSettings) : setAreStepsVisible(true)
        }
      />
      <Dialog
        visible={areStepsVisible}
        title={t('capture.browserSteps.title')}
        onClose={hideSteps}
        footer={<Button label={t('common.done')} onPress={hideSteps} />}>
        <Column role="list">
          {steps.map((step, index) => (
            <Row key={step} role="listitem" align="flex-start">
              <Body
                strong
                tone="primary"
                style={{ flexShrink: 0, minWidth: 20 }}>
                {index + 1}.
              </Body>
              <Body>{step}</Body>
            </Row>
          ))}
        </Column>
      </Dialog>
    </>
  );
}

import type { ReactElement } from 'react';
import { Row } from '@/components/layouts';
import { Badge, Notice } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { DeviceAccess } from '@/services/capture/types';
import { OpenSettingsButton } from './OpenSettingsButton';

interface SilentVideoNoticeProps {
  /** Why the microphone cannot be used. */
  problem: Exclude<DeviceAccess, 'granted'>;
  /** Shows only a badge, which leaves the viewfinder clear during a recording. */
  isCompact: boolean;
}

export function SilentVideoNotice({
  problem,
  isCompact,
}: SilentVideoNoticeProps): ReactElement {
  const { t } = useTranslation();
  if (isCompact) {
    return (
      <Row justify="center">
        <Badge tone="warning" icon="mic-off" label={t('capture.noSound')} />
      </Row>
    );
  }
  const cause = problem === 'blocked' ? 'denied' : problem;
  return (
    <Notice
      tone="warning"
      icon="mic-off"
      title={t(`capture.microphone.${cause}Title`)}
      message={t('capture.silentVideo')}>
      {cause === 'denied' && (
        <Row>
          <OpenSettingsButton
            device="microphone"
            variant="secondary"
            size="small"
          />
        </Row>
      )}
    </Notice>
  );
}

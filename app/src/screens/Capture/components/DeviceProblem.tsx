import type { ReactElement } from 'react';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Body, Heading } from '@/components/texts';
import { Button, StatusDisc, useAnnouncement } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { CaptureDevice, DeviceAccess } from '@/services/capture/types';
import { useIsCompactLandscape, useWindowLayout } from '@/themes';
import { OpenSettingsButton } from './OpenSettingsButton';

interface DeviceProblemProps {
  device: CaptureDevice;
  problem: Exclude<DeviceAccess, 'granted'>;
  onRetry(): void;
}

const Panel = styled.ScrollView.attrs({
  contentContainerStyle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
})`
  position: absolute;
  width: 100%;
  height: 100%;
  border: 1px solid ${({ theme }) => theme.colors.hairline};
  border-radius: ${({ theme }) => theme.radii.dialog}px;
  background-color: ${({ theme }) => theme.colors.card};
`;

const Content = styled.View`
  align-items: center;
  gap: ${({ theme }) => theme.space.lg}px;
  width: 100%;
  max-width: ${({ theme }) => theme.sizes.formWidth}px;
  padding: ${({ theme }) => theme.space.xl}px;
`;

/** Explains why the camera or the microphone cannot be used, and what to do about it. */
export function DeviceProblem({
  device,
  problem,
  onRetry,
}: DeviceProblemProps): ReactElement {
  const { t } = useTranslation();
  const isLandscape = useIsCompactLandscape();
  const { isSpaceLimited } = useWindowLayout();
  const cause = problem === 'blocked' ? 'denied' : problem;
  const title = t(`capture.${device}.${cause}Title`);
  const Actions = isLandscape ? Row : Column;
  useAnnouncement(title);
  return (
    <Panel>
      <Content>
        {!isLandscape && !isSpaceLimited && (
          <StatusDisc
            icon={device === 'camera' ? 'no-photography' : 'mic-off'}
            tone="warning"
            size="large"
          />
        )}
        <Column gap="sm" role="alert">
          <Heading align="center">{title}</Heading>
          <Body tone="secondary" align="center">
            {t(`capture.${device}.${cause}Message`)}
          </Body>
        </Column>
        <Actions gap="sm">
          {cause === 'denied' && <OpenSettingsButton device={device} />}
          {problem !== 'blocked' && (
            <Button
              variant={cause === 'denied' ? 'tertiary' : 'primary'}
              label={t('common.retry')}
              onPress={onRetry}
            />
          )}
        </Actions>
      </Content>
    </Panel>
  );
}

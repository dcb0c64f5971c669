import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { styled } from 'styled-components/native';
import { Column, Row } from '@/components/layouts';
import { Body, Caption } from '@/components/texts';
import { Button, Card, Chip, useAnnouncement } from '@/components/ui';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

interface BurstControlsProps {
  /** Undefined while Burst is off. */
  photos: Evidence[] | undefined;
  onToggle(): void;
  onFile(): Promise<void>;
}

const ToggleSlot = styled.View`
  align-self: center;
`;

function BurstTray({
  photos,
  onFile,
}: { photos: Evidence[] } & Pick<BurstControlsProps, 'onFile'>): ReactElement {
  const { t } = useTranslation();
  const count = photos.length;
  const latestPhoto = photos.at(-1);
  const countText = t('capture.burst.count', { count });
  useAnnouncement(latestPhoto && countText);
  return (
    <Card padding="sm">
      {latestPhoto ? (
        <Row>
          <EvidenceThumbnail evidence={latestPhoto} />
          <Column grow role="status">
            <Body strong>{countText}</Body>
          </Column>
          <Button
            variant="secondary"
            size="medium"
            label={t('capture.burst.file', { count })}
            onPress={onFile}
          />
        </Row>
      ) : (
        <Caption align="center" tone="body">
          {t('capture.burst.hint')}
        </Caption>
      )}
    </Card>
  );
}

/** The switch that keeps the camera open between photos, and the photos taken since. */
export function BurstControls({
  photos,
  onToggle,
  onFile,
}: BurstControlsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {photos && <BurstTray photos={photos} onFile={onFile} />}
      <ToggleSlot>
        <Chip
          role="checkbox"
          icon="burst-mode"
          label={t('capture.burst.label')}
          selected={photos !== undefined}
          onPress={onToggle}
        />
      </ToggleSlot>
    </>
  );
}

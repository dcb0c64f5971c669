import type { Evidence } from '@noticebook/domain';
import type { ReactElement } from 'react';
import { styled, useTheme } from 'styled-components/native';
import { Row } from '@/components/layouts';
import { Caption } from '@/components/texts';
import { Button, Chip, useAnnouncement } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import { EvidenceThumbnail } from '@/screens/shared/evidence/EvidenceThumbnail';

interface BurstControlsProps {
  /** Undefined while Burst is off. */
  photos: Evidence[] | undefined;
  onToggle(): void;
  onFile(): Promise<void>;
}

/** With large text the tray wraps upwards, so that the switch stays in position. */
const Bar = styled.View`
  flex-direction: row;
  flex-wrap: wrap-reverse;
  align-items: flex-start;
  justify-content: space-between;
  gap: ${({ theme }) => theme.space.sm}px;
`;

const ThumbnailBorder = styled.View`
  border: 2px solid ${({ theme }) => theme.colors.onMedia};
  border-radius: ${({ theme }) => theme.radii.media + 2}px;
  margin: -2px 0px;
`;

const Hint = styled.View`
  flex: 1;
  justify-content: center;
  min-width: 160px;
  min-height: ${({ theme }) => theme.sizes.touchTarget}px;
  padding: 2px ${({ theme }) => theme.space.md}px;
  border-radius: ${({ theme }) => theme.radii.media}px;
  background-color: ${({ theme }) => theme.colors.mediaOverlay};
`;

/** The switch that keeps the camera open between photos, and the photos taken since. */
export function BurstControls({
  photos,
  onToggle,
  onFile,
}: BurstControlsProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const count = photos?.length ?? 0;
  const latestPhoto = photos?.at(-1);
  useAnnouncement(latestPhoto && t('capture.burst.count', { count }));
  return (
    <Bar>
      <Chip
        role="checkbox"
        icon="burst-mode"
        label={t('capture.burst.label')}
        selected={photos !== undefined}
        onPress={onToggle}
      />
      {photos && !latestPhoto && (
        <Hint>
          <Caption color={colors.onMedia}>{t('capture.burst.hint')}</Caption>
        </Hint>
      )}
      {latestPhoto && (
        <Row role="status" gap="xs" style={{ flexShrink: 1 }}>
          <ThumbnailBorder>
            <EvidenceThumbnail evidence={latestPhoto} size="tiny" />
          </ThumbnailBorder>
          <Button
            grow
            size="medium"
            label={t('capture.burst.file', { count })}
            onPress={onFile}
          />
        </Row>
      )}
    </Bar>
  );
}

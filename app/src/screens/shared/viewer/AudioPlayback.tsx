import { useEventListener } from 'expo';
import {
  setAudioModeAsync,
  useAudioPlayer,
  useAudioPlayerStatus,
} from 'expo-audio';
import clamp from 'lodash/clamp';
import type { ReactElement } from 'react';
import { Column, Row } from '@/components/layouts';
import { Caption, useFormatters } from '@/components/texts';
import { Card, IconButton } from '@/components/ui';
import { useTranslation } from '@/locales/useTranslation';
import type { MediaViewProps } from './mediaViewProps';
import { SeekBar } from './SeekBar';
import { usePauseOnBlur } from './usePauseOnBlur';

const STATUS_INTERVAL_MS = 200;
const SKIP_SEC = 10;

export function AudioPlayback({
  evidence,
  uri,
  onError,
}: MediaViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const player = useAudioPlayer(uri, {
    updateInterval: STATUS_INTERVAL_MS,
    // Otherwise iOS deactivates the shared audio session 100 ms after `pause`, when Capture may be using it.
    keepAudioSessionActive: true,
  });
  const status = useAudioPlayerStatus(player);
  // A file from a browser's MediaRecorder may have no duration in its header.
  const durationSec = status.duration || (evidence.durationSec ?? 0);
  const position = formatDuration(status.currentTime);
  const duration = formatDuration(durationSec);

  function seekTo(positionSec: number): void {
    player.seekTo(clamp(positionSec, 0, durationSec)).catch(onError);
  }

  function startPlayback(): void {
    // Without this mode, the ring switch of an iPhone mutes playback.
    setAudioModeAsync({ playsInSilentMode: true })
      .then(() => player.play())
      .catch(onError);
  }

  usePauseOnBlur(player);
  useEventListener(
    player,
    'playbackStatusUpdate',
    ({ error, didJustFinish }) => {
      if (error) onError();
      if (!didJustFinish) return;
      // Android resumes playing after a seek unless the player is paused first.
      player.pause();
      seekTo(0);
    },
  );

  return (
    <Card gap="xs">
      <Column gap="none">
        <SeekBar
          label={t('evidence.position')}
          valueText={t('evidence.positionValue', { position, duration })}
          positionSec={status.currentTime}
          durationSec={durationSec}
          onSeek={seekTo}
        />
        <Row justify="space-between">
          <Caption>{position}</Caption>
          <Caption>{duration}</Caption>
        </Row>
      </Column>
      <Row justify="center" gap="xxl">
        <IconButton
          icon="replay-10"
          label={t('evidence.skipBack')}
          onPress={() => seekTo(player.currentTime - SKIP_SEC)}
        />
        <IconButton
          variant="filled"
          size="large"
          icon={status.playing ? 'pause' : 'play-arrow'}
          label={status.playing ? t('evidence.pause') : t('evidence.play')}
          onPress={status.playing ? () => player.pause() : startPlayback}
        />
        <IconButton
          icon="forward-10"
          label={t('evidence.skipForward')}
          onPress={() => seekTo(player.currentTime + SKIP_SEC)}
        />
      </Row>
    </Card>
  );
}

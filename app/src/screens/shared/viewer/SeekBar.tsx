import Slider from '@react-native-community/slider';
import { useState, type ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { SeekBarProps } from './seekBarProps';

export function SeekBar({
  label,
  valueText,
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const { colors, sizes, tones } = useTheme();
  // `value` stays constant during a drag, or playback would move the thumb away from the finger.
  const [dragStartSec, setDragStartSec] = useState<number>();
  return (
    <Slider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={dragStartSec ?? positionSec}
      maximumValue={durationSec}
      tapToSeek
      // A screen reader changes the value without a drag.
      onValueChange={dragStartSec === undefined ? onSeek : undefined}
      onSlidingStart={() => setDragStartSec(positionSec)}
      onSlidingComplete={value => {
        setDragStartSec(undefined);
        onSeek(value);
      }}
      minimumTrackTintColor={tones.primary.fill}
      maximumTrackTintColor={colors.fieldBorder}
      thumbTintColor={tones.primary.fill}
      style={{ height: sizes.touchTarget }}
    />
  );
}

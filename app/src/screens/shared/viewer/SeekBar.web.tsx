import type { ReactElement } from 'react';
import { useTheme } from 'styled-components/native';
import type { SeekBarProps } from './seekBarProps';

/** A range input, because the slider library's web version has no keyboard support. */
export function SeekBar({
  label,
  valueText,
  positionSec,
  durationSec,
  onSeek,
}: SeekBarProps): ReactElement {
  const { sizes, tones } = useTheme();
  return (
    <input
      type="range"
      aria-label={label}
      aria-valuetext={valueText}
      min={0}
      max={durationSec}
      step="any"
      value={positionSec}
      onChange={event => onSeek(event.currentTarget.valueAsNumber)}
      style={{
        height: sizes.touchTarget,
        margin: 0,
        accentColor: tones.primary.fill,
        cursor: 'pointer',
      }}
    />
  );
}

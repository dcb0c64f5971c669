export interface SeekBarProps {
  /** The accessible name. */
  label: string;
  /** The position as a screen reader announces it. */
  valueText: string;
  positionSec: number;
  durationSec: number;
  onSeek(positionSec: number): void;
}

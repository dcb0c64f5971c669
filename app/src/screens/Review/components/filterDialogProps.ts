import type { ReviewSelection } from '../reviewSelection';

export interface FilterDialogProps {
  selection: ReviewSelection;
  /** Receives only the filter that changed. */
  onChange(changes: ReviewSelection): void;
  onClose(): void;
}

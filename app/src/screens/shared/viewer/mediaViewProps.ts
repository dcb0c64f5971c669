import type { Evidence } from '@noticebook/domain';

export interface MediaViewProps {
  evidence: Evidence;
  uri: string;
  fill: boolean;
  /** Called when `uri` cannot be loaded or decoded. */
  onError(): void;
}

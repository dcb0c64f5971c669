import { replaceEqualDeep } from '@tanstack/query-core';
import sortBy from 'lodash/sortBy';
import type { WorkspaceStore } from '../store/workspaceStore';
import { deriveUploadStatus, getSizeBytes, type Capture } from './capture';
import type { CaptureIntake } from './captureIntake';
import type { CaptureRegistry } from './captureRegistry';
import type { PendingUpload, UploadStatus } from './types';

/** What screens read about uploads. Equal results keep their identity, as `useSyncExternalStore` requires. */
export class UploadOverview {
  private readonly statuses = new WeakMap<Capture, UploadStatus>();
  private pendingUploads: PendingUpload[] = [];
  private deletedUploads: PendingUpload[] = [];

  constructor(
    private readonly registry: CaptureRegistry,
    private readonly intake: CaptureIntake,
    private readonly store: WorkspaceStore,
  ) {}

  getStatus(capture: Capture): UploadStatus {
    const status = replaceEqualDeep(
      this.statuses.get(capture),
      deriveUploadStatus(capture),
    );
    this.statuses.set(capture, status);
    return status;
  }

  getPendingUploads(): PendingUpload[] {
    this.pendingUploads = replaceEqualDeep(
      this.pendingUploads,
      this.listUnsentUploads(capture => this.isPending(capture)),
    );
    return this.pendingUploads;
  }

  getDeletedUploads(): PendingUpload[] {
    this.deletedUploads = replaceEqualDeep(
      this.deletedUploads,
      this.listUnsentUploads(
        ({ marker }) =>
          this.store.records.get('deletedEvidence', marker.evidenceId)
            ?.remotePath === null,
      ),
    );
    return this.deletedUploads;
  }

  private listUnsentUploads(
    predicate: (capture: Capture) => boolean,
  ): PendingUpload[] {
    const uploads = this.registry
      .list()
      .filter(capture => capture.phase !== 'sent' && getSizeBytes(capture) > 0)
      .filter(predicate)
      .map(capture => {
        const { evidenceId, kind, capturedAt } = capture.marker;
        return {
          evidenceId,
          kind,
          capturedAt,
          sizeBytes: getSizeBytes(capture),
          status: this.getStatus(capture),
        };
      });
    return sortBy(uploads, 'capturedAt');
  }

  private isPending(capture: Capture): boolean {
    const evidence = this.store.records.get(
      'evidence',
      capture.marker.evidenceId,
    );
    if (evidence) return evidence.remotePath === null;
    // Without a record, it is either deleted or still to be loaded or adopted.
    return this.store.completeness !== 'all' || this.intake.isOrphan(capture);
  }
}

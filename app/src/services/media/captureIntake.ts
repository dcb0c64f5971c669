import { LIMITS, type Evidence, type MediaKind } from '@noticebook/domain';
import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';
import type { WorkspaceStore } from '../store/workspaceStore';
import { getSizeBytes, type Capture } from './capture';
import type { CaptureRegistry } from './captureRegistry';
import type { RecorderOutput } from './deviceTypes';
import type { CapturedFile, CaptureMarker } from './types';

/** A recorder overshoots its limit slightly, and a browser reports an unknown duration as Infinity. */
function normalizeDuration(kind: MediaKind, durationSec = NaN): number | null {
  if (kind === 'photo' || !Number.isFinite(durationSec)) return null;
  return clamp(durationSec, 0, LIMITS.recordingSeconds[kind]);
}

/** Takes a capture from the camera's or the recorder's output to a file in app storage with an evidence record. */
export class CaptureIntake {
  constructor(
    private readonly registry: CaptureRegistry,
    private readonly recorderOutput: RecorderOutput,
    private readonly store: WorkspaceStore,
  ) {}

  setRecordingUri(marker: CaptureMarker, uri: string): Promise<void> {
    const sourceName = this.recorderOutput.getSourceName(uri);
    return this.registry.saveMarker(this.getCapture(marker), { sourceName });
  }

  async completeCapture(
    marker: CaptureMarker,
    { uri, durationSec }: CapturedFile,
  ): Promise<Evidence> {
    const existingEvidence = this.store.records.get(
      'evidence',
      marker.evidenceId,
    );
    if (existingEvidence) return existingEvidence;
    const capture = this.getCapture(marker);
    if (getSizeBytes(capture) === 0) {
      await this.registry.saveMarker(capture, {
        sourceName: this.recorderOutput.getSourceName(uri),
        durationSec: normalizeDuration(marker.kind, durationSec),
      });
      await this.storeFile(capture, uri);
    }
    if (getSizeBytes(capture) === 0)
      throw new Error(`The file of capture ${marker.evidenceId} is empty`);
    return this.closeCapture(capture);
  }

  async recoverCapture(
    marker: CaptureMarker,
    durationSec?: number,
  ): Promise<Evidence | undefined> {
    const capture = this.registry.get(marker.evidenceId);
    if (capture?.phase !== 'open')
      return this.store.records.get('evidence', marker.evidenceId);
    await this.registry.saveMarker(capture, {
      durationSec:
        capture.marker.durationSec ??
        normalizeDuration(marker.kind, durationSec),
    });
    return (await this.recoverFile(capture))
      ? this.closeCapture(capture)
      : undefined;
  }

  async cancelCapture(marker: CaptureMarker): Promise<void> {
    const capture = this.registry.get(marker.evidenceId);
    if (!capture || getSizeBytes(capture) > 0) return;
    await this.recorderOutput.releaseFile(capture.marker);
    await this.registry.remove(capture);
  }

  /** Moves the files of captures that a kill interrupted into app storage. Returns the errors of those that must wait. */
  async recoverInterruptedCaptures(): Promise<unknown[]> {
    const errors: unknown[] = [];
    // Newest first, so that an older marker without a file cannot claim a later capture's.
    for (const capture of orderBy(
      this.registry.list(),
      'marker.capturedAt',
      'desc',
    )) {
      try {
        if (await this.recoverFile(capture))
          this.registry.update(capture, { phase: 'stored' });
      } catch (error) {
        errors.push(error);
      }
    }
    return errors;
  }

  /** Whether the capture has a file that no record or outbox entry names. Only a complete snapshot can tell. */
  isOrphan({ phase, marker: { evidenceId } }: Capture): boolean {
    const { completeness, records, entries } = this.store;
    return (
      phase !== 'open' &&
      completeness === 'all' &&
      !records.get('evidence', evidenceId) &&
      !this.store.getSnapshotRecord('evidence', evidenceId) &&
      !entries.some(entry => entry.recordIds.includes(evidenceId))
    );
  }

  async createEvidence({ marker }: Capture): Promise<void> {
    const { evidenceId: id, kind, capturedAt, durationSec } = marker;
    await this.store.execute({
      name: 'createEvidence',
      input: { id, kind, capturedAt, durationSec },
    });
  }

  private getCapture(marker: CaptureMarker): Capture {
    return this.registry.get(marker.evidenceId) ?? this.registry.add(marker);
  }

  private async closeCapture(capture: Capture): Promise<Evidence> {
    const { evidenceId } = capture.marker;
    await this.createEvidence(capture);
    this.registry.update(capture, { phase: 'stored' });
    const evidence = this.store.records.get('evidence', evidenceId);
    if (!evidence)
      throw new Error(`Evidence ${evidenceId} is missing after createEvidence`);
    return evidence;
  }

  private async storeFile(capture: Capture, uri: string): Promise<void> {
    const { kind } = capture.marker;
    await this.registry.importFile(
      capture,
      kind === 'photo' ? 'unprocessed' : kind,
      uri,
    );
    await this.recorderOutput.releaseFile(capture.marker);
  }

  /** Returns whether the capture has a file. One that has none is removed. */
  private async recoverFile(capture: Capture): Promise<boolean> {
    // A named source that still exists takes precedence, since the stored file may then be a partial copy.
    if (getSizeBytes(capture) === 0 || capture.marker.sourceName !== null) {
      const claimedNames = this.registry
        .list()
        .flatMap(other => other.marker.sourceName ?? []);
      const uri = await this.recorderOutput.findFile(
        capture.marker,
        claimedNames,
      );
      if (uri) {
        await this.setRecordingUri(capture.marker, uri);
        await this.storeFile(capture, uri);
      }
    }
    await this.recorderOutput.releaseFile(capture.marker);
    if (getSizeBytes(capture) > 0) return true;
    await this.registry.remove(capture);
    return false;
  }
}

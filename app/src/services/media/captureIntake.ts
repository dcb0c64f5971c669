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

function isInIntake({ phase }: Capture): boolean {
  return phase === 'open' || phase === 'captured';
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
    const existingEvidence = this.getEvidence(marker);
    if (existingEvidence) return existingEvidence;
    const capture = this.getCapture(marker);
    if (getSizeBytes(capture) === 0) {
      this.registry.update(capture, { phase: 'captured' });
      await this.registry.saveMarker(capture, {
        sourceName: this.recorderOutput.getSourceName(uri),
        durationSec: normalizeDuration(marker.kind, durationSec),
      });
      await this.storeFile(capture, uri);
    }
    if (getSizeBytes(capture) > 0) return this.closeCapture(capture);
    throw new Error(`The file of capture ${marker.evidenceId} is empty`);
  }

  async recoverCapture(
    marker: CaptureMarker,
    durationSec?: number,
  ): Promise<Evidence | undefined> {
    const capture = this.registry.get(marker.evidenceId);
    if (!capture) return this.getEvidence(marker);
    if (isInIntake(capture)) {
      this.registry.update(capture, { phase: 'captured' });
      await this.registry.saveMarker(capture, {
        durationSec:
          capture.marker.durationSec ??
          normalizeDuration(marker.kind, durationSec),
      });
      if (!(await this.recoverFile(capture))) return undefined;
    }
    return this.closeCapture(capture);
  }

  async cancelCapture(marker: CaptureMarker): Promise<void> {
    const capture = this.registry.get(marker.evidenceId);
    if (capture?.phase !== 'open') return;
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
  isOrphan(capture: Capture): boolean {
    const { store } = this;
    const { evidenceId } = capture.marker;
    return (
      !isInIntake(capture) &&
      store.completeness === 'all' &&
      !store.records.get('evidence', evidenceId) &&
      !store.getSnapshotEvidence(evidenceId) &&
      !store.entries.some(entry => entry.recordIds.includes(evidenceId))
    );
  }

  async createEvidence({ marker }: Capture): Promise<Evidence> {
    const { evidenceId: id, kind, capturedAt, durationSec } = marker;
    const error: unknown = await this.store
      .execute({
        name: 'createEvidence',
        input: { id, kind, capturedAt, durationSec },
      })
      .catch((cause: unknown) => cause);
    // A repeated `completeCapture` is refused if adoption created the record first, which is a success.
    const evidence = this.getEvidence(marker);
    if (evidence) return evidence;
    throw error;
  }

  private getCapture(marker: CaptureMarker): Capture {
    return this.registry.get(marker.evidenceId) ?? this.registry.add(marker);
  }

  private getEvidence({ evidenceId }: CaptureMarker): Evidence | undefined {
    return this.store.records.get('evidence', evidenceId);
  }

  /** If the record cannot be saved, the capture becomes an orphan, and adoption keeps trying. */
  private async closeCapture(capture: Capture): Promise<Evidence> {
    try {
      return await this.createEvidence(capture);
    } finally {
      if (isInIntake(capture))
        this.registry.update(capture, { phase: 'stored' });
    }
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

import type { Evidence, MediaKind } from '@noticebook/domain';
import type { RecordingKind, StopReason } from './types';

/** Why a capture produced no file. */
export type CaptureFailure = 'storageFull' | 'photoFailed' | 'recordingFailed';

export interface RecordingState {
  status: 'recording' | 'paused';
  kind: RecordingKind;
  /** Whole seconds, without the pauses. */
  elapsedSec: number;
}

export type CaptureState =
  | { status: 'idle'; failure?: CaptureFailure }
  | { status: 'takingPhoto' }
  | { status: 'starting'; kind: RecordingKind }
  | RecordingState
  | { status: 'saving'; kind: MediaKind }
  | { status: 'saved'; evidence: Evidence; stopReason: StopReason }
  /** The file exists, and storing it can be retried. */
  | { status: 'saveFailed' };

export type CaptureEvent =
  | { type: 'photoRequested' | 'photoTaken' }
  | { type: 'recordingRequested'; kind: RecordingKind }
  | { type: 'started' | 'paused' | 'resumed' | 'stopped' }
  | { type: 'progressed'; elapsedSec: number }
  | { type: 'failed'; failure: CaptureFailure }
  | { type: 'saved'; evidence: Evidence; stopReason: StopReason }
  | { type: 'addedToBurst' | 'saveFailed' | 'cancelled' | 'dismissed' };

export const IDLE_STATE: CaptureState = { status: 'idle' };

export function isRecordingState(state: CaptureState): state is RecordingState {
  return state.status === 'recording' || state.status === 'paused';
}

/** True while something has been captured that is not stored yet. */
export function hasUnsavedCapture({ status }: CaptureState): boolean {
  return status !== 'idle' && status !== 'starting' && status !== 'saved';
}

/** The camera is free while the previous photo is being saved. */
export function canStartCapture(state: CaptureState): boolean {
  return (
    state.status === 'idle' ||
    (state.status === 'saving' && state.kind === 'photo')
  );
}

/** Returns `state` itself for an event that does not apply to it. */
export function reduceCaptureState(
  state: CaptureState,
  event: CaptureEvent,
): CaptureState {
  switch (event.type) {
    case 'photoRequested':
      return canStartCapture(state) ? { status: 'takingPhoto' } : state;
    case 'photoTaken':
      if (state.status !== 'takingPhoto') return state;
      return { status: 'saving', kind: 'photo' };
    case 'recordingRequested':
      if (state.status !== 'idle') return state;
      return { status: 'starting', kind: event.kind };
    case 'started':
      if (state.status !== 'starting') return state;
      return { status: 'recording', kind: state.kind, elapsedSec: 0 };
    case 'cancelled':
      return state.status === 'starting' ? IDLE_STATE : state;
    case 'progressed':
      if (!isRecordingState(state) || state.elapsedSec === event.elapsedSec)
        return state;
      return { ...state, elapsedSec: event.elapsedSec };
    case 'paused':
      if (state.status !== 'recording') return state;
      return { ...state, status: 'paused' };
    case 'resumed':
      if (state.status !== 'paused') return state;
      return { ...state, status: 'recording' };
    case 'stopped':
      if (!isRecordingState(state)) return state;
      return { status: 'saving', kind: state.kind };
    case 'failed':
      return { status: 'idle', failure: event.failure };
    case 'saved':
      return {
        status: 'saved',
        evidence: event.evidence,
        stopReason: event.stopReason,
      };
    case 'addedToBurst':
      return IDLE_STATE;
    case 'saveFailed':
      return { status: 'saveFailed' };
    case 'dismissed':
      if (state.status !== 'saved' && state.status !== 'idle') return state;
      return IDLE_STATE;
  }
}

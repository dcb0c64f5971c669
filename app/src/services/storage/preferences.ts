import type { EvidenceKind } from '@noticebook/domain';
import { Emitter } from '../emitter';
import type { KeyValueStorage } from './keyValueStorage';

const STORAGE_KEY = 'preferences';

/** Choices that belong to the device and outlive a sign-out. Never a teacher's or student's data. */
export interface PreferenceValues {
  language?: string;
  serverUrl?: string;
  captureMode?: EvidenceKind;
  isAppLockEnabled?: boolean;
  hasSingleKeyShortcuts?: boolean;
  studentOrder?: 'firstName' | 'lastName';
}

export class Preferences extends Emitter {
  values: PreferenceValues = {};
  private readonly storage: KeyValueStorage;

  constructor(storage: KeyValueStorage) {
    super();
    this.storage = storage;
  }

  async load(): Promise<void> {
    this.values = JSON.parse((await this.storage.getItem(STORAGE_KEY)) ?? '{}');
    this.emit();
  }

  update(changes: PreferenceValues): void {
    this.values = { ...this.values, ...changes };
    this.emit();
    this.storage.setItem(STORAGE_KEY, JSON.stringify(this.values)).catch(() => {
      // With storage full, the choice lasts until the app restarts.
    });
  }
}

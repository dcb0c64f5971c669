import { Emitter } from '../emitter';
import { scopeStorage, type KeyValueStorage } from '../storage/keyValueStorage';
import { createCapture, type Capture, type SavedMarker } from './capture';
import type { MediaDirectory, StoredFile } from './deviceTypes';
import { buildFileName, parseFileName, type FileRole } from './fileNames';
import type { CaptureMarker } from './types';

/** The unsent captures of one teacher: their markers and their files. Emits after every change. */
export class CaptureRegistry extends Emitter {
  private readonly captures = new Map<string, Capture>();
  private readonly markerStorage: KeyValueStorage;
  private readonly directory: MediaDirectory;

  constructor(storage: KeyValueStorage, directory: MediaDirectory) {
    super();
    this.markerStorage = scopeStorage(storage, 'captures');
    this.directory = directory;
  }

  async load(): Promise<void> {
    const [keys, files] = await Promise.all([
      this.markerStorage.listKeys(''),
      this.directory.listFiles(),
    ]);
    await Promise.all(keys.map(key => this.loadMarker(key)));
    for (const file of files) this.registerFile(file);
  }

  get(evidenceId: string): Capture | undefined {
    return this.captures.get(evidenceId);
  }

  list(): Capture[] {
    return [...this.captures.values()];
  }

  add(marker: CaptureMarker): Capture {
    const capture = createCapture(marker);
    this.captures.set(marker.evidenceId, capture);
    return capture;
  }

  update(capture: Capture, changes: Partial<Capture>): void {
    Object.assign(capture, changes);
    this.emit();
  }

  async saveMarker(
    capture: Capture,
    changes: Partial<SavedMarker> = {},
  ): Promise<void> {
    const marker = { ...capture.marker, ...changes };
    if (this.get(marker.evidenceId) !== capture) return;
    this.update(capture, { marker });
    try {
      await this.markerStorage.setItem(
        marker.evidenceId,
        JSON.stringify(marker),
      );
    } catch {
      // Full key-value storage must stop neither a capture nor an upload. `load` rebuilds a missing marker from the file.
    }
  }

  async getFileUri(file: StoredFile | undefined): Promise<string | undefined> {
    return file && this.directory.getUri(file.name);
  }

  async requireFileUri(capture: Capture, role: FileRole): Promise<string> {
    const uri = await this.getFileUri(capture.files[role]);
    if (uri) return uri;
    throw new Error(`Capture ${capture.marker.evidenceId} has no ${role} file`);
  }

  async importFile(
    capture: Capture,
    role: FileRole,
    uri: string,
  ): Promise<StoredFile> {
    const name = buildFileName(capture.marker.evidenceId, role, uri);
    const file = await this.directory.importFile(uri, name);
    this.update(capture, { files: { ...capture.files, [role]: file } });
    return file;
  }

  async removeFile(capture: Capture, role: FileRole): Promise<void> {
    const { [role]: file, ...files } = capture.files;
    if (file) await this.directory.removeFile(file.name);
    this.update(capture, { files });
  }

  /** Removes the files first, because a file without a marker would be adopted. */
  async remove(capture: Capture): Promise<void> {
    const { evidenceId } = capture.marker;
    this.captures.delete(evidenceId);
    this.emit();
    for (const file of Object.values(capture.files))
      await this.directory.removeFile(file.name);
    await this.markerStorage.removeItems([evidenceId]);
  }

  private async loadMarker(key: string): Promise<void> {
    const json = await this.markerStorage.getItem(key);
    try {
      if (json !== null) this.add(JSON.parse(json) as SavedMarker);
    } catch {
      // A damaged marker must not keep the app from starting. Its file is adopted by name.
      await this.markerStorage.removeItems([key]);
    }
  }

  private registerFile(file: StoredFile): void {
    const parsedName = parseFileName(file.name);
    if (!parsedName) return;
    const { evidenceId, role } = parsedName;
    const capturedAt = new Date(file.modifiedAt).toISOString();
    const capture =
      this.get(evidenceId) ??
      this.add({ evidenceId, kind: 'photo', capturedAt });
    if (role === 'video' || role === 'audio') capture.marker.kind = role;
    capture.files[role] = file;
  }
}

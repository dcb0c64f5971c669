import { existsSync } from 'node:fs';
import { resolve } from 'node:path';
import { once } from 'node:events';
import type { Readable, Writable } from 'node:stream';
import { text } from 'node:stream/consumers';
import type { ProgressListener } from '../backup/backupFormat';
import type { DatabasePool } from '../database/databasePool';
import { openDatabase } from '../database/openDatabase';
import type { MediaStore } from '../media/store/mediaStore';
import {
  assertNoRestoreInProgress,
  openMediaStore,
} from '../media/store/openMediaStore';
import { OperatorError } from '../operatorError';
import { parseSettings, type Environment, type Settings } from '../settings';

/** Work that ends sooner prints no progress. */
const PROGRESS_INTERVAL_MS = 3000;

export interface AdminProcess {
  environment: Environment;
  stdin: Readable;
  stdout: Writable;
  stderr: Writable;
}

/** The settings, storage and standard streams of one command. */
export class AdminContext {
  private database: DatabasePool | undefined;
  private progressLine = '';
  private progressTimer: NodeJS.Timeout | undefined;

  constructor(private readonly process: AdminProcess) {}

  /** Parsed on use, so that help needs no settings. */
  get settings(): Settings {
    return parseSettings(this.process.environment);
  }

  async openDatabase(options?: {
    shouldMigrate: boolean;
  }): Promise<DatabasePool> {
    this.database ??= await openDatabase(
      this.settings.databaseUrl,
      error =>
        this.process.stderr.write(
          `Database connection lost: ${error.message}\n`,
        ),
      options,
    );
    return this.database;
  }

  /** Never creates `MEDIA_DIR`: with a mistyped path, a backup would miss every file and an erasure would leave them. */
  async openExistingStore(): Promise<MediaStore> {
    const { settings } = this;
    if (!settings.s3 && !existsSync(settings.mediaDirectory))
      throw new OperatorError(
        `MEDIA_DIR does not exist: ${settings.mediaDirectory}`,
      );
    const store = await openMediaStore(settings);
    await assertNoRestoreInProgress(store);
    return store;
  }

  /** `npm run` changes to the project's directory, and keeps the caller's in `INIT_CWD`. */
  resolvePath(path: string): string {
    return resolve(this.process.environment.INIT_CWD ?? '', path);
  }

  /** Drops the line ending that `echo` or a file adds. Other white space is part of the password. */
  async readPassword(): Promise<string> {
    return (await text(this.process.stdin)).replace(/\r?\n$/, '');
  }

  /** Separates `cells` by tabs. Replaces their control characters, which a terminal would interpret. */
  async printLine(...cells: (string | number)[]): Promise<void> {
    const { stdout } = this.process;
    const line = cells
      .map(cell => String(cell).replace(/\p{Cc}/gu, ' '))
      .join('\t');
    if (!stdout.write(`${line}\n`)) await once(stdout, 'drain');
  }

  readonly reportProgress: ProgressListener = (step, ...counts) => {
    this.progressLine = `${step}… ${counts.join(' of ')}`.trim();
    this.progressTimer ??= setInterval(
      () => this.process.stderr.write(`${this.progressLine}\n`),
      PROGRESS_INTERVAL_MS,
    );
  };

  async close(): Promise<void> {
    clearInterval(this.progressTimer);
    await this.database?.destroy();
  }
}

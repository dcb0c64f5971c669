import { createHash, type Hash } from 'node:crypto';

/** Bounds the memory that a fast sender can occupy. */
const MAX_QUEUED_BYTES = 4 * 1024 * 1024;

/** A SHA-256 hash that takes one chunk per event loop iteration, so that it fills the waits for disk and database. */
export class DeferredHash {
  private readonly queuedChunks: Uint8Array[] = [];
  private queuedBytes = 0;
  private isScheduled = false;

  constructor(private readonly hash: Hash = createHash('sha256')) {}

  /** `chunk` must not be modified afterwards. */
  update(chunk: Uint8Array): void {
    this.queuedChunks.push(chunk);
    this.queuedBytes += chunk.length;
    this.drainQueue(MAX_QUEUED_BYTES);
    this.scheduleNextChunk();
  }

  copy(): DeferredHash {
    this.drainQueue(0);
    return new DeferredHash(this.hash.copy());
  }

  /** In hexadecimal. */
  digest(): string {
    this.drainQueue(0);
    return this.hash.digest('hex');
  }

  private scheduleNextChunk(): void {
    if (this.isScheduled || this.queuedBytes === 0) return;
    this.isScheduled = true;
    setImmediate(() => {
      this.isScheduled = false;
      if (this.queuedBytes > 0) this.hashNextChunk();
      this.scheduleNextChunk();
    });
  }

  private drainQueue(remainingBytes: number): void {
    while (this.queuedBytes > remainingBytes) this.hashNextChunk();
  }

  private hashNextChunk(): void {
    const chunk = this.queuedChunks.shift();
    if (!chunk) return;
    this.queuedBytes -= chunk.length;
    this.hash.update(chunk);
  }
}

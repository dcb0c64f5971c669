/** Runs `task` one call at a time. Any number of requests during a run cause one more run. */
export class BackgroundTask {
  private currentRun: Promise<void> | undefined;
  private isRequested = false;
  private isStopped = false;

  constructor(
    private readonly task: () => Promise<void>,
    private readonly onError: (error: unknown) => void,
  ) {}

  requestRun(): void {
    this.isRequested = true;
    this.currentRun ??= Promise.resolve().then(() => this.runWhileRequested());
  }

  /** Resolves after the current run. Later requests are ignored. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await this.currentRun;
  }

  private async runWhileRequested(): Promise<void> {
    while (this.isRequested && !this.isStopped) {
      this.isRequested = false;
      await this.task().catch(this.onError);
    }
    this.currentRun = undefined;
  }
}

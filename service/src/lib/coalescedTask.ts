/** Runs an async task one at a time. Calls that arrive during a run share the single run that follows it. */
export class CoalescedTask {
  private lastRun: Promise<void> = Promise.resolve();
  private isRunQueued = false;
  private isStopped = false;

  constructor(private readonly runTask: () => Promise<void>) {}

  /** Settles with the first run that starts after this call. */
  run(): Promise<void> {
    if (!this.isRunQueued) {
      this.isRunQueued = true;
      this.lastRun = this.runAfter(this.lastRun);
    }
    return this.lastRun;
  }

  /** Waits for the current run and skips all later ones. */
  async stop(): Promise<void> {
    this.isStopped = true;
    await Promise.allSettled([this.lastRun]);
  }

  private async runAfter(previousRun: Promise<void>): Promise<void> {
    await Promise.allSettled([previousRun]);
    this.isRunQueued = false;
    if (!this.isStopped) await this.runTask();
  }
}

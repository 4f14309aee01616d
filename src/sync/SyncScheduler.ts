import { getBackoffDelayMs } from './backoff';

/** Runs one cycle and never rejects. `retry` asks for another attempt after a backoff delay. */
export type SyncCycle = (signal: AbortSignal) => Promise<'done' | 'retry'>;

/** Runs one sync cycle at a time. Any number of requests during a cycle queue one more. */
export class SyncScheduler {
  private lastTask: Promise<unknown> = Promise.resolve();
  private queuedCycle: Promise<void> | null = null;
  private abortController = new AbortController();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private failureCount = 0;

  constructor(private readonly cycle: SyncCycle) {}

  /** Resolves when a cycle that started after this call has ended, or was aborted. */
  requestSync(): Promise<void> {
    const { signal } = this.abortController;
    this.queuedCycle ??= this.enqueueTask(() => this.runCycle(signal));
    return this.queuedCycle;
  }

  hasQueuedCycle(): boolean {
    return this.queuedCycle !== null;
  }

  /** Aborts the running cycle, the queued one and the scheduled retry. */
  abortCycles(): void {
    clearTimeout(this.retryTimer);
    this.abortController.abort();
    this.abortController = new AbortController();
    this.queuedCycle = null;
  }

  /** Aborts and awaits the running cycle, then runs `task` before any later cycle. */
  runExclusively(task: () => Promise<void>): Promise<void> {
    this.abortCycles();
    return this.enqueueTask(task);
  }

  private enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }

  private async runCycle(signal: AbortSignal): Promise<void> {
    if (signal.aborted) {
      return;
    }
    this.queuedCycle = null;
    clearTimeout(this.retryTimer);
    const result = await this.cycle(signal);
    if (result === 'retry' && !signal.aborted) {
      this.failureCount += 1;
      this.retryTimer = setTimeout(() => this.requestSync(), getBackoffDelayMs(this.failureCount));
    } else {
      this.failureCount = 0;
    }
  }
}

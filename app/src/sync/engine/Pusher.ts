import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';
import { createSerialQueue } from '../concurrency';
import type { Replica } from '../database/Replica';
import { getRetryDelayMs } from './backoff';
import { pushBatches } from './pushBatches';

/** After these, a push in the background waits for a save, a reconnect or the foreground. */
const BACKGROUND_RETRY_COUNT = 3;

interface PusherOptions {
  replica: Replica;
  http: AxiosInstance;
  /** The returned signal is aborted while the device is offline. */
  getSignal(): AbortSignal;
  isForeground(): boolean;
  onOutcome(connection: 'online' | 'unreachable', signal: AbortSignal): void;
}

/** Runs one push at a time, and retries a failed one with backoff. */
export class Pusher {
  private readonly enqueuePush = createSerialQueue();
  private failureCount = 0;
  private isScheduled = false;
  private retryTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: PusherOptions) {}

  /** Calls made before the scheduled push starts share it. */
  schedulePush(): void {
    if (!this.isScheduled) {
      this.isScheduled = true;
      this.pushOutbox().catch(noop);
    }
  }

  pushOutbox(): Promise<void> {
    const { replica, http, getSignal, onOutcome } = this.options;
    return this.enqueuePush(async () => {
      const signal = getSignal();
      this.isScheduled = false;
      clearTimeout(this.retryTimer);
      try {
        if (await pushBatches(replica, http, { isRetry: this.failureCount > 0, signal })) {
          onOutcome('online', signal);
        }
        this.failureCount = 0;
      } catch (error) {
        onOutcome('unreachable', signal);
        if (!signal.aborted) {
          this.scheduleRetry();
        }
        throw error;
      }
    });
  }

  resetBackoff(): void {
    clearTimeout(this.retryTimer);
    this.failureCount = 0;
  }

  waitUntilIdle(): Promise<void> {
    return this.enqueuePush(noop);
  }

  private scheduleRetry(): void {
    this.failureCount += 1;
    if (this.options.isForeground() || this.failureCount <= BACKGROUND_RETRY_COUNT) {
      this.retryTimer = setTimeout(() => this.schedulePush(), getRetryDelayMs(this.failureCount));
    }
  }
}

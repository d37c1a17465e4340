import type { AxiosInstance } from 'axios';
import { delay, isEqual, noop } from 'es-toolkit';
import { SECOND_MS, toInstant } from '@moonwren/core';
import type { Connectivity, Unsubscribe } from '@platform/types';
import { createSerialQueue, Emitter } from '../concurrency';
import type { Replica } from '../database/Replica';
import type { LocalDatabase, SyncEngine, SyncStatus } from '../types';
import { getRetryDelayMs } from './backoff';
import { Puller } from './Puller';
import { Pusher } from './Pusher';

/** Limits the request rate if a server or proxy answers a waiting pull at once with nothing new. */
const EMPTY_POLL_MIN_INTERVAL_MS = SECOND_MS;

/** Decides when to push and pull. The two run independently, so a waiting pull delays no push. */
export class DeviceSyncEngine implements SyncEngine {
  private readonly statusChanges = new Emitter();
  private readonly enqueuePull = createSerialQueue();
  private readonly pusher: Pusher;
  private readonly puller: Puller;
  private status: SyncStatus = { connection: 'connecting' };
  private subscriptions: Unsubscribe[] = [];
  /** Undefined until the platform first reports it; false once the engine is stopped. */
  private isConnected?: boolean;
  private isForeground = false;
  private manualPullCount = 0;
  /** Aborts pushes and manual pulls when the connection is lost. */
  private connectionController = new AbortController();
  private pollController?: AbortController;

  constructor(
    private readonly replica: Replica,
    private readonly database: LocalDatabase,
    http: AxiosInstance,
  ) {
    this.pusher = new Pusher({
      replica,
      http,
      getSignal: () => this.connectionController.signal,
      isForeground: () => this.isForeground,
      onOutcome: (connection, signal) => this.reportConnection(connection, signal),
    });
    this.puller = new Puller({
      replica,
      http,
      waitForHistory: () => database.waitForHistory(),
      pushOutbox: () => this.pusher.pushOutbox(),
      onProgress: (downloadedCount) => this.updateStatus({ downloadedCount }),
    });
  }

  getStatus = () => this.status;

  subscribe = this.statusChanges.subscribe;

  syncNow = async () => {
    // A failed push does not prevent the pull, which can also release held changes.
    await this.pusher.pushOutbox().catch(noop);
    try {
      await this.runManualPull();
      await this.pusher.pushOutbox();
      return true;
    } catch {
      return false;
    } finally {
      await this.replica.flushChanges();
    }
  };

  start(connectivity: Connectivity): void {
    let { hasCompletedPull } = this.database.getStatus();
    const handleDatabaseChange = () => {
      const status = this.database.getStatus();
      // An unreadable shard was found; its refetch must not wait for the current poll.
      if (hasCompletedPull && !status.hasCompletedPull) {
        this.restartPolling();
      }
      hasCompletedPull = status.hasCompletedPull;
      this.schedulePush();
    };
    this.subscriptions = [
      this.database.subscribe(handleDatabaseChange),
      connectivity.subscribe((isConnected) => this.setConnected(isConnected)),
    ];
  }

  /** Resolves once no request can change the replica any more. */
  async stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    this.setConnected(false);
    await Promise.all([this.enqueuePull(noop), this.pusher.waitUntilIdle()]);
  }

  setForeground(isForeground: boolean): void {
    if (isForeground !== this.isForeground) {
      this.isForeground = isForeground;
      this.restartSync();
    }
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) {
      return;
    }
    this.isConnected = isConnected;
    if (!isConnected) {
      this.connectionController.abort();
      this.updateStatus({ connection: 'offline' });
    } else if (this.connectionController.signal.aborted) {
      this.connectionController = new AbortController();
      this.updateStatus({ connection: 'connecting' });
    }
    this.restartSync();
  }

  private restartSync(): void {
    this.pusher.resetBackoff();
    this.schedulePush();
    this.restartPolling();
  }

  private updateStatus(fields: Partial<SyncStatus>): void {
    const status = { ...this.status, ...fields };
    if (!isEqual(status, this.status)) {
      this.status = status;
      this.statusChanges.emit();
    }
  }

  private reportConnection(connection: 'online' | 'unreachable', signal: AbortSignal): void {
    if (!signal.aborted) {
      this.updateStatus({ connection });
    }
  }

  private schedulePush(): void {
    if (this.isConnected && this.database.getStatus().pendingCount > 0) {
      this.pusher.schedulePush();
    }
  }

  private runPull(shouldWait: boolean, signal: AbortSignal): Promise<void> {
    return this.enqueuePull(async () => {
      try {
        await this.puller.pullToEnd(shouldWait, signal);
        const lastSyncedAt = toInstant(this.replica.getDeviceTimeMs());
        this.updateStatus({ lastSyncedAt, downloadedCount: undefined });
        this.reportConnection('online', signal);
      } catch (error) {
        this.updateStatus({ downloadedCount: undefined });
        this.reportConnection('unreachable', signal);
        throw error;
      }
    });
  }

  private async runManualPull(): Promise<void> {
    this.manualPullCount += 1;
    this.pollController?.abort();
    try {
      await this.runPull(false, this.connectionController.signal);
    } finally {
      this.manualPullCount -= 1;
      this.restartPolling();
    }
  }

  private restartPolling(): void {
    this.pollController?.abort();
    if (this.isConnected && this.isForeground && this.manualPullCount === 0) {
      this.pollController = new AbortController();
      void this.pollUntilAborted(this.pollController.signal);
    }
  }

  /** The first pull, and the first after a failure, does not wait, so the status settles at once. */
  private async pollUntilAborted(signal: AbortSignal): Promise<void> {
    let failureCount = 0;
    for (let shouldWait = false; !signal.aborted; shouldWait = failureCount === 0) {
      const { cursor } = this.replica.state;
      const startMs = Date.now();
      try {
        await this.runPull(shouldWait, signal);
        failureCount = 0;
        const isEmpty = shouldWait && cursor === this.replica.state.cursor;
        if (isEmpty && Date.now() - startMs < EMPTY_POLL_MIN_INTERVAL_MS) {
          await delay(EMPTY_POLL_MIN_INTERVAL_MS, { signal });
        }
      } catch {
        failureCount += 1;
        await delay(getRetryDelayMs(failureCount), { signal }).catch(noop);
      }
    }
  }
}

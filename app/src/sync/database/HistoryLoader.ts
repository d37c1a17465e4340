import { chunk } from 'es-toolkit';
import { SECOND_MS } from '@moonwren/core';
import { createYielder } from '../concurrency';
import type { Replica } from './Replica';

/** Leaves the JavaScript thread to the first screen. */
const START_DELAY_MS = 250;
const SHARDS_PER_READ = 3;
const PUBLISH_INTERVAL_MS = SECOND_MS;

/** Reads the shards that start-up left, newest first, in the background. */
export class HistoryLoader {
  isLoaded: boolean;
  private activeLoad?: Promise<void>;
  private readonly startTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly replica: Replica) {
    this.isLoaded = replica.shards.listUnloadedShards().length === 0;
    if (this.isLoaded) {
      this.activeLoad = Promise.resolve();
    } else {
      this.startTimer = setTimeout(this.loadHistory, START_DELAY_MS);
    }
  }

  loadHistory = (): Promise<void> => (this.activeLoad ??= this.readShards());

  stop(): void {
    this.isStopped = true;
    clearTimeout(this.startTimer);
  }

  private async readShards(): Promise<void> {
    const yieldIfDue = createYielder();
    let publishedAtMs = Date.now();
    for (const addresses of chunk(this.replica.shards.listUnloadedShards(), SHARDS_PER_READ)) {
      await yieldIfDue();
      if (this.isStopped) {
        return;
      }
      await this.replica.loadShards(addresses);
      if (Date.now() - publishedAtMs >= PUBLISH_INTERVAL_MS) {
        this.replica.publishChanges();
        publishedAtMs = Date.now();
      }
    }
    this.isLoaded = true;
    void this.replica.commitChanges();
  }
}

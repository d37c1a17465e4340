import { chunk, partition } from 'es-toolkit';
import { SECOND_MS } from '@moonwren/core';
import { createYielder } from '../concurrency';
import { USER_SCOPE } from '../records';
import type { ShardAddress } from '../storage/shardKeys';
import type { Replica } from './Replica';

/** Leaves the JavaScript thread to the first screen. */
const START_DELAY_MS = 250;
const SHARDS_PER_READ = 3;
/** A week of the user's own records is much smaller than a baby's. */
const USER_SHARDS_PER_READ = 20;
const PUBLISH_INTERVAL_MS = SECOND_MS;

/** Reads the shards that start-up left in the background: the user's, then the babies', each newest first. */
export class HistoryLoader {
  isLoaded: boolean;
  isUserScopeLoaded: boolean;
  private activeLoad?: Promise<void>;
  private readonly startTimer?: ReturnType<typeof setTimeout>;
  private isStopped = false;

  constructor(private readonly replica: Replica) {
    const unloadedShards = replica.shards.listUnloadedShards();
    this.isLoaded = unloadedShards.length === 0;
    this.isUserScopeLoaded = !unloadedShards.some(({ scope }) => scope === USER_SCOPE);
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
    const [userShards, babyShards] = partition(
      this.replica.shards.listUnloadedShards(),
      ({ scope }) => scope === USER_SCOPE,
    );
    await this.readBatches(chunk(userShards, USER_SHARDS_PER_READ));
    if (!this.isStopped && !this.isUserScopeLoaded) {
      this.isUserScopeLoaded = true;
      this.replica.publishChanges();
    }
    await this.readBatches(chunk(babyShards, SHARDS_PER_READ));
    if (!this.isStopped) {
      this.isLoaded = true;
      void this.replica.commitChanges();
    }
  }

  private async readBatches(batches: ShardAddress[][]): Promise<void> {
    const yieldIfDue = createYielder();
    let publishedAtMs = Date.now();
    for (const addresses of batches) {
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
  }
}

import type { AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';
import { PULL_MAX_WAIT_SECONDS } from '@moonwren/core';
import { getApiFailure } from '@api/errors';
import { pullChanges } from '@api/services/syncService';
import type { Replica } from '../database/Replica';
import { getScope } from '../records';
import type { ServerVersion } from '../storage/ShardStore';
import { applyPullPage } from './applyPull';
import { resendVersions, startResync } from './resend';

const UNUSABLE_CURSOR_CODES = ['resync_required', 'invalid_request'];

interface PullerOptions {
  replica: Replica;
  http: AxiosInstance;
  waitForHistory(): Promise<void>;
  pushOutbox(): Promise<void>;
  /** Called after each page but the last, with the number of records received so far. */
  onProgress(downloadedCount: number): void;
}

/** Pulls to the end of the server's history, and repairs what either side has lost. */
export class Puller {
  /** Unreadable shards whose records the current pull from zero replaces. */
  private refetchedKeys: string[] = [];

  constructor(private readonly options: PullerOptions) {}

  /** With `shouldWait`, the server holds the request until it has a change. Calls must not overlap. */
  async pullToEnd(shouldWait: boolean, signal: AbortSignal): Promise<void> {
    const { replica, waitForHistory, pushOutbox } = this.options;
    const unconfirmedVersions = replica.shards.listUnconfirmedVersions();
    try {
      await this.pullPages(shouldWait, signal);
    } catch (error) {
      if (!UNUSABLE_CURSOR_CODES.includes(getApiFailure(error).code)) {
        throw error;
      }
      await waitForHistory();
      await startResync(replica);
      await pushOutbox();
      await this.pullPages(false, signal);
    }
    // Only a pull from the old cursor reports removed babies, so the refetch comes second.
    if (replica.shards.unreadableKeys.size > 0 || replica.state.isPurgeIncomplete) {
      await waitForHistory();
      this.refetchedKeys = [...replica.shards.unreadableKeys];
      replica.updateState({ cursor: undefined, isPurgeIncomplete: undefined });
      await this.pullPages(false, signal);
    }
    await this.resendLostVersions(unconfirmedVersions);
  }

  private async pullPages(shouldWait: boolean, signal: AbortSignal): Promise<void> {
    const { replica, http, onProgress } = this.options;
    const waitSeconds = shouldWait ? PULL_MAX_WAIT_SECONDS : undefined;
    let page = await pullChanges(http, { cursor: replica.state.cursor, waitSeconds }, signal);
    let downloadedCount = 0;
    while (page.hasMore) {
      // The next page downloads while this one is applied; its failure is thrown where it is awaited.
      const nextPage = pullChanges(http, { cursor: page.cursor }, signal);
      nextPage.catch(noop);
      await applyPullPage(replica, page);
      void replica.commitChanges();
      downloadedCount += page.changes.length;
      onProgress(downloadedCount);
      page = await nextPage;
    }
    await applyPullPage(replica, page);
    replica.shards.discardShards(this.refetchedKeys.splice(0));
    replica.updateState({ hasCompletedPull: true });
    void replica.commitChanges();
  }

  /**
   * A pull returns every version that was acknowledged before it began. If one is missing, the
   * database was restored from a backup made after the cursor, which the server cannot detect.
   */
  private async resendLostVersions(acknowledgedVersions: ServerVersion[]): Promise<void> {
    const { replica } = this.options;
    const isLost = (version: ServerVersion) =>
      replica.shards.getVersion(version.collection, version.record.id) === version &&
      replica.state.babyAccess[getScope(version)] !== 'paused';
    const lostVersions = acknowledgedVersions.filter(isLost);
    if (lostVersions.length > 0) {
      await resendVersions(replica, lostVersions);
      for (const version of lostVersions.filter(isLost)) {
        replica.shards.putVersion({ ...version, isConfirmed: true });
      }
    }
  }
}

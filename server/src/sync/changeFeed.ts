import { EventEmitter } from 'node:events';
import { setTimeout as delay } from 'node:timers/promises';
import { SECOND_MS } from '@moonwren/core';
import { noop } from 'es-toolkit';
import { Client } from 'pg';
import type { Logger } from 'pino';
import { getClientConfig, SCOPE_CHANGE_CHANNEL } from '../database/database';
import { describeError } from '../logging';

const HEARTBEAT_INTERVAL_MS = 10 * SECOND_MS;
const RECONNECT_DELAY_MS = 500;
const ALL_SCOPES = Symbol('allScopes');

export interface ChangeFeed {
  /** Calls `listener` when one of the scopes may have changed, and when the feed closes. */
  subscribe(scopeIds: readonly string[], listener: () => void): () => void;
  isClosed(): boolean;
  close(): Promise<void>;
}

/** Fans PostgreSQL notifications out from one dedicated connection, which reconnects by itself. */
export function startChangeFeed(databaseUrl: string, logger: Logger): ChangeFeed {
  const emitter = new EventEmitter().setMaxListeners(0);
  let isClosed = false;
  let connection = new AbortController();

  async function listenUntilAborted(controller: AbortController): Promise<void> {
    const client = new Client({
      ...getClientConfig(databaseUrl),
      query_timeout: HEARTBEAT_INTERVAL_MS,
    });
    client.on('error', (error) => controller.abort(error));
    client.on('notification', ({ payload }) => emitter.emit(payload ?? ALL_SCOPES));
    try {
      await client.connect();
      await client.query(`listen ${SCOPE_CHANGE_CHANNEL}`);
      // Notifications sent before this point were lost.
      emitter.emit(ALL_SCOPES);
      for (;;) {
        await delay(HEARTBEAT_INTERVAL_MS, undefined, { signal: controller.signal });
        await client.query('select 1');
      }
    } finally {
      await client.end();
    }
  }

  async function listenUntilClosed(): Promise<void> {
    while (!isClosed) {
      const error = await listenUntilAborted(connection).catch((reason: unknown) => reason);
      if (!isClosed) {
        logger.warn({ error: describeError(error) }, 'Change feed disconnected');
        connection = new AbortController();
        await delay(RECONNECT_DELAY_MS, undefined, { signal: connection.signal }).catch(noop);
      }
    }
  }

  const listening = listenUntilClosed();

  return {
    subscribe(scopeIds, listener) {
      const eventNames = [ALL_SCOPES, ...scopeIds];
      eventNames.forEach((name) => emitter.on(name, listener));
      return () => eventNames.forEach((name) => emitter.off(name, listener));
    },
    isClosed: () => isClosed,
    async close() {
      isClosed = true;
      connection.abort();
      emitter.emit(ALL_SCOPES);
      await listening;
    },
  };
}

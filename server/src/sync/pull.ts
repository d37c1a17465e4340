import { getElapsedMs, instantSchema, type PullResponse } from '@moonwren/core';
import { isEqual, noop } from 'es-toolkit';
import type { ServerContext } from '../context';
import type { Database } from '../database/database';
import { decodeCursor, encodeCursor, type Cursor } from './cursor';
import { findCursorAtInstant } from './history';
import { readPage, type Page } from './readPage';

interface PullRequest {
  userId: string;
  since?: string;
  waitMs: number;
  /** Aborted when the client disconnects. */
  signal: AbortSignal;
}

async function resolveCursor(database: Database, { userId, since }: PullRequest): Promise<Cursor> {
  if (!since) {
    return new Map();
  }
  const instant = instantSchema.safeParse(since);
  return instant.success
    ? findCursorAtInstant(database, userId, instant.data)
    : decodeCursor(since);
}

/** An auto-reset event: a `set` that precedes `wait` is not lost. */
function createWakeEvent() {
  let isSet = false;
  let resolveWait = noop;
  return {
    set() {
      isSet = true;
      resolveWait();
    },
    async wait(timeoutMs: number) {
      if (!isSet) {
        const timer = setTimeout(() => resolveWait(), timeoutMs);
        await new Promise<void>((resolve) => (resolveWait = resolve));
        clearTimeout(timer);
      }
      isSet = false;
    },
  };
}

/** Reads until the page's cursor differs from `cursor`, which any record or access change causes. */
async function waitForPage(
  { database, changeFeed }: ServerContext,
  { userId, waitMs, signal }: PullRequest,
  cursor: Cursor,
): Promise<Page> {
  const deadline = performance.now() + waitMs;
  const wakeEvent = createWakeEvent();
  const unsubscribe = changeFeed.subscribe([...cursor.keys()], wakeEvent.set);
  signal.addEventListener('abort', wakeEvent.set);
  try {
    for (;;) {
      const page = await readPage(database, userId, cursor);
      const remainingMs = deadline - performance.now();
      if (!isEqual(page.cursor, cursor) || remainingMs <= 0 || changeFeed.isClosed()) {
        return page;
      }
      const expiryDelays = page.expiryTimes.map((time) => getElapsedMs(database.getNow(), time));
      await wakeEvent.wait(Math.max(0, Math.min(remainingMs, ...expiryDelays)));
      if (signal.aborted || changeFeed.isClosed()) {
        return page;
      }
    }
  } finally {
    unsubscribe();
  }
}

export async function pullChanges(
  context: ServerContext,
  request: PullRequest,
): Promise<PullResponse> {
  const previousCursor = await resolveCursor(context.database, request);
  const { changes, cursor, hasMore, babyAccess } = await waitForPage(
    context,
    request,
    previousCursor,
  );
  return {
    serverTime: context.database.getNow(),
    changes,
    cursor: encodeCursor(cursor),
    hasMore,
    babyAccess,
  };
}

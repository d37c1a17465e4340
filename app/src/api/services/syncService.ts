import type { AxiosInstance } from 'axios';
import {
  SECOND_MS,
  type PullResponse,
  type PushResponse,
  type TransferredChange,
} from '@moonwren/core';

/** Covers the server's longest wait, or a full page over a slow connection. */
const PULL_TIMEOUT_MS = 40 * SECOND_MS;

export async function pushChanges(
  http: AxiosInstance,
  changes: readonly TransferredChange[],
  signal: AbortSignal,
): Promise<PushResponse> {
  const { data } = await http.post<PushResponse>('/sync/push', { changes }, { signal });
  // A captive portal answers 200 with a page of its own.
  if (data.results?.length !== changes.length) {
    throw new Error(`Push response does not have ${changes.length} results`);
  }
  return data;
}

export async function pullChanges(
  http: AxiosInstance,
  { cursor, waitSeconds }: { cursor?: string; waitSeconds?: number },
  signal: AbortSignal,
): Promise<PullResponse> {
  const { data } = await http.get<PullResponse>('/sync/pull', {
    params: { since: cursor, wait: waitSeconds },
    timeout: PULL_TIMEOUT_MS,
    signal,
  });
  if (typeof data.cursor !== 'string') {
    throw new Error('Pull response has no cursor');
  }
  return data;
}

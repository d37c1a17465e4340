import { randomUUID } from 'node:crypto';
import type { PullResponse, PushResponse, PushResult, TokenPair } from '@moonwren/core';
import type { Admin } from '@moonwren/server';

export interface ApiResponse {
  status: number;
  headers: Headers;
  /** Parsed JSON, or a `Buffer` for another content type; `undefined` when empty. */
  body: unknown;
}

export interface ApiClient {
  /** Sends `body` as JSON, or as is if it is a `Uint8Array`. */
  request(
    method: string,
    path: string,
    body?: unknown,
    headers?: Record<string, string>,
  ): Promise<ApiResponse>;
  /** `push`, `pull` and `pullAll` reject unless the status is 200. */
  push(changes: readonly unknown[]): Promise<PushResult[]>;
  pull(query?: { since?: string; wait?: number }): Promise<PullResponse>;
  /** Follows `hasMore` and returns the last page with the changes of every page. */
  pullAll(since?: string): Promise<PullResponse>;
}

export interface TestClient extends ApiClient {
  userId: string;
  email: string;
  tokens: TokenPair;
}

async function readBody(response: Response): Promise<unknown> {
  if (response.headers.get('content-type')?.includes('json')) {
    return response.json();
  }
  const bytes = Buffer.from(await response.arrayBuffer());
  return bytes.length > 0 ? bytes : undefined;
}

/** Without `accessToken`, the client is signed out. */
export function createApiClient(apiUrl: string, accessToken?: string): ApiClient {
  const request: ApiClient['request'] = async (method, path, body, headers) => {
    const response = await fetch(apiUrl + path, {
      method,
      headers: {
        'content-type': 'application/json',
        ...(accessToken && { authorization: `Bearer ${accessToken}` }),
        ...headers,
      },
      body: body instanceof Uint8Array ? new Uint8Array(body) : JSON.stringify(body),
    });
    return { status: response.status, headers: response.headers, body: await readBody(response) };
  };

  async function requestJson<Body>(method: string, path: string, body?: unknown): Promise<Body> {
    const response = await request(method, path, body);
    if (response.status !== 200) {
      throw new Error(
        `${method} ${path} returned ${response.status}: ${JSON.stringify(response.body)}`,
      );
    }
    return response.body as Body;
  }

  const pull: ApiClient['pull'] = ({ since = '', wait = 0 } = {}) =>
    requestJson('GET', `/sync/pull?${new URLSearchParams({ since, wait: String(wait) })}`);

  return {
    request,
    pull,
    push: async (changes) =>
      (await requestJson<PushResponse>('POST', '/sync/push', { changes })).results,
    async pullAll(since) {
      let page = await pull({ since });
      const changes = [...page.changes];
      while (page.hasMore) {
        page = await pull({ since: page.cursor });
        changes.push(...page.changes);
      }
      return { ...page, changes };
    },
  };
}

/** Signs `email` in without a code, creating the account if needed. */
export async function createTestClient(
  admin: Admin,
  apiUrl: string,
  email = `${randomUUID()}@example.com`,
): Promise<TestClient> {
  const { id: userId } = await admin.findOrCreateAccount(email);
  const tokens = await admin.issueTokens(userId);
  return { ...createApiClient(apiUrl, tokens.accessToken), userId, email, tokens };
}

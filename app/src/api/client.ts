import axios, { HttpStatusCode, type AxiosInstance, type InternalAxiosRequestConfig } from 'axios';
import { noop } from 'es-toolkit';
import { SECOND_MS } from '@moonwren/core';
import type { Credentials, CredentialStore } from '@platform/types';
import type { ApiClient } from '@services/types';
import { createSerialQueue, Emitter } from '@sync/concurrency';
import { getApiFailure } from './errors';
import { refreshTokens } from './services/signInService';

/** Longer than the server's 10 s limit on sending a sign-in code. */
const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

const sendWithDefaultAdapter = axios.getAdapter(axios.defaults.adapter);

function createAuthorizationHeaders(credentials?: Credentials): Record<string, string> {
  return credentials ? { Authorization: `Bearer ${credentials.accessToken}` } : {};
}

/** Owns the signed-in user's tokens: it attaches, refreshes and stores them. */
export class AuthorizedClient implements ApiClient {
  readonly http: AxiosInstance;
  /** Emits when the server refuses the refresh token. */
  readonly expiry = new Emitter();
  /** Emits instead of `expiry` when the server reports that the account was deleted. */
  readonly accountDeletion = new Emitter();
  private credentials?: Credentials;
  private activeRefresh?: Promise<void>;
  private refreshController?: AbortController;
  private readonly enqueueStoreWrite = createSerialQueue();

  constructor(
    apiUrl: string,
    private readonly credentialStore: CredentialStore,
  ) {
    this.http = axios.create({
      baseURL: apiUrl,
      allowAbsoluteUrls: false,
      timeout: DEFAULT_TIMEOUT_MS,
      adapter: (config) => this.sendHttpRequest(config),
    });
  }

  sendAuthorized: ApiClient['sendAuthorized'] = async (sendRequest) => {
    const sent = this.credentials;
    const response = await sendRequest(createAuthorizationHeaders(sent));
    if (response.status !== HttpStatusCode.Unauthorized) {
      return response;
    }
    const renewed = await this.renewCredentials(sent);
    return renewed ? sendRequest(createAuthorizationHeaders(renewed)) : response;
  };

  getCredentials(): Credentials | undefined {
    return this.credentials;
  }

  async loadCredentials(): Promise<Credentials | undefined> {
    this.credentials = await this.credentialStore.load();
    return this.credentials;
  }

  saveCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials;
    return this.enqueueStoreWrite(() => this.credentialStore.save(credentials));
  }

  clearCredentials(): Promise<void> {
    this.credentials = undefined;
    return this.enqueueStoreWrite(() => this.credentialStore.clear());
  }

  /** Fails the requests that wait for a refresh. The current refresh token stays valid. */
  cancelRefresh(): void {
    this.refreshController?.abort();
  }

  private async sendHttpRequest(config: InternalAxiosRequestConfig) {
    const sendRequest = (credentials?: Credentials) =>
      sendWithDefaultAdapter({
        ...config,
        headers: config.headers.concat(createAuthorizationHeaders(credentials)),
      });
    const sent = config.url?.startsWith('/auth/') ? undefined : this.credentials;
    try {
      return await sendRequest(sent);
    } catch (error) {
      const isRefused = getApiFailure(error).status === HttpStatusCode.Unauthorized;
      const renewed = isRefused && (await this.renewCredentials(sent));
      if (!renewed) {
        throw error;
      }
      return sendRequest(renewed);
    }
  }

  /** Resolves with the successor of `refused`, or `undefined` if its user is no longer signed in. */
  private async renewCredentials(refused?: Credentials): Promise<Credentials | undefined> {
    if (refused === undefined) {
      return undefined;
    }
    if (refused === this.credentials) {
      this.activeRefresh ??= this.refreshCredentials(refused).finally(() => {
        this.activeRefresh = undefined;
      });
    }
    await this.activeRefresh;
    return this.credentials?.userId === refused.userId ? this.credentials : undefined;
  }

  private async refreshCredentials(refused: Credentials): Promise<void> {
    this.refreshController = new AbortController();
    const { signal } = this.refreshController;
    try {
      const { accessToken, refreshToken } = await refreshTokens(
        this.http,
        refused.refreshToken,
        signal,
      );
      if (refused === this.credentials && refreshToken) {
        // If this write fails, the stored refresh token stays valid until the next refresh.
        await this.saveCredentials({ ...refused, accessToken, refreshToken }).catch(noop);
      }
    } catch (error) {
      const { status, code } = getApiFailure(error);
      // A 401 without the API's error body comes from a proxy and says nothing about the token.
      if (status !== HttpStatusCode.Unauthorized || code === 'unknown') {
        throw error;
      }
      if (refused === this.credentials) {
        this.credentials = undefined;
        (code === 'account_deleted' ? this.accountDeletion : this.expiry).emit();
      }
    }
  }
}

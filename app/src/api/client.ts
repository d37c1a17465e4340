import axios, { HttpStatusCode, isAxiosError, type AxiosInstance } from 'axios';
import { noop } from 'es-toolkit';
import { SECOND_MS } from '@moonwren/core';
import type { Credentials, CredentialStore } from '@platform/types';
import type { ApiClient } from '@services/types';
import { createSerialQueue, Emitter } from '@sync/concurrency';
import { getApiFailure } from './errors';
import { refreshTokens } from './services/authService';

/** Longer than the server's 10 s limit on sending a sign-in code. */
const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

function formatAuthorization({ accessToken }: Credentials): string {
  return `Bearer ${accessToken}`;
}

/** Owns the signed-in user's tokens: it attaches, refreshes and stores them. */
export class AuthorizedClient implements ApiClient {
  readonly http: AxiosInstance;
  /** Emits when the server refuses the refresh token. */
  readonly expiry = new Emitter();
  private credentials?: Credentials;
  private activeRefresh?: Promise<void>;
  private readonly enqueueStoreWrite = createSerialQueue();

  constructor(
    apiUrl: string,
    private readonly credentialStore: CredentialStore,
  ) {
    this.http = axios.create({
      baseURL: apiUrl,
      allowAbsoluteUrls: false,
      timeout: DEFAULT_TIMEOUT_MS,
    });
    const sentCredentials = new WeakMap<object, Credentials>();
    this.http.interceptors.request.use((config) => {
      if (this.credentials && !config.url?.startsWith('/auth/')) {
        config.headers.Authorization = formatAuthorization(this.credentials);
        sentCredentials.set(config, this.credentials);
      }
      return config;
    });
    this.http.interceptors.response.use(undefined, async (error: unknown) => {
      if (isAxiosError(error) && error.config && error.status === HttpStatusCode.Unauthorized) {
        const renewed = await this.renewCredentials(sentCredentials.get(error.config));
        if (renewed) {
          error.config.headers.Authorization = formatAuthorization(renewed);
          // The default instance has no interceptors, so a request is repeated at most once.
          return axios.request(error.config);
        }
      }
      throw error;
    });
  }

  sendAuthorized: ApiClient['sendAuthorized'] = async (sendRequest) => {
    const sent = this.credentials;
    const response = await sendRequest(sent ? { Authorization: formatAuthorization(sent) } : {});
    if (response.status !== HttpStatusCode.Unauthorized) {
      return response;
    }
    const renewed = await this.renewCredentials(sent);
    return renewed ? sendRequest({ Authorization: formatAuthorization(renewed) }) : response;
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
    try {
      const { accessToken, refreshToken } = await refreshTokens(this.http, refused.refreshToken);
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
        this.expiry.emit();
      }
    }
  }
}

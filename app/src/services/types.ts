import type { QueryClient } from '@tanstack/react-query';
import type { AxiosInstance } from 'axios';
import type { StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage, Platform } from '@platform/types';
import type { LocalDatabase, SyncEngine } from '@sync/types';

/** Small unsynced JSON values of one user on one device, such as the selected baby or a draft. */
export interface DevicePreferencesState {
  values: Readonly<Record<string, unknown>>;
  /** Updates `values` at once and persists in the background; `undefined` removes the key. */
  setValue(key: string, value: unknown): void;
}

export interface UserSession {
  userId: string;
  database: LocalDatabase;
  syncEngine: SyncEngine;
  devicePreferences: StoreApi<DevicePreferencesState>;
  /** The user's key-value database. Sign-out clears it, and the file directory named `userId`. */
  storage: KeyValueStorage;
}

export interface SessionState {
  /** `failed`: the credentials or the user's storage could not be opened. */
  status: 'loading' | 'failed' | 'signedOut' | 'signedIn';
  session?: UserSession;
  /** The email of a user whose sign-in expired. Their storage is kept for their next sign-in. */
  expiredEmail?: string;
  /** Opens the stored session. Concurrent calls share one attempt; it never rejects. */
  restoreSession(): Promise<void>;
  signIn(email: string, code: string): Promise<void>;
  /** Revokes the refresh token if the server is reachable, and clears the user's data from the device. */
  signOut(): Promise<void>;
  /** Sync polls only while the app is in the foreground. */
  setForeground(isForeground: boolean): void;
}

export interface ApiClient {
  /** Adds the bearer token, and refreshes it once on a 401. */
  http: AxiosInstance;
  /** The same authorization for a request that does not go through axios. */
  sendAuthorized<Response extends { status: number }>(
    sendRequest: (headers: Record<string, string>) => Promise<Response>,
  ): Promise<Response>;
}

/** Shared by the React tree and by notification handlers that run without one. */
export interface AppServices {
  platform: Platform;
  api: ApiClient;
  queryClient: QueryClient;
  sessionStore: StoreApi<SessionState>;
}

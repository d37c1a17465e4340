import type { TokenPair } from '@moonwren/core';
import type { Billing } from './billing';
import type { Camera } from './camera';
import type { DateTimePicker } from './dateTimePicker';
import type { Documents, FileStore, Sharing } from './files';
import type { Notifications } from './notifications';

export type Unsubscribe = () => void;

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface KeyValueStorage {
  getAllKeys(): Promise<string[]>;
  /** A missing key maps to `null`. */
  getMany(keys: string[]): Promise<Record<string, string | null>>;
  setMany(entries: Record<string, string>): Promise<void>;
  removeMany(keys: string[]): Promise<void>;
  clear(): Promise<void>;
}

export interface Credentials extends TokenPair {
  userId: string;
}

export interface CredentialStore {
  load(): Promise<Credentials | undefined>;
  save(credentials: Credentials): Promise<void>;
  clear(): Promise<void>;
}

export interface Connectivity {
  /** Calls `listener` with the current state soon after subscribing, then on each change. */
  subscribe(listener: (isConnected: boolean) => void): Unsubscribe;
}

export interface KeepAwake {
  /** Keeps the screen on until the returned function is called. */
  acquire(): Unsubscribe;
}

/** The device services that an entry point passes to the app. */
export interface Platform {
  apiUrl: string;
  /** Opens the isolated key-value database called `name`. */
  openStorage(name: string): KeyValueStorage;
  openSystemSettings(): Promise<void>;
  credentials: CredentialStore;
  connectivity: Connectivity;
  notifications: Notifications;
  keepAwake: KeepAwake;
  camera: Camera;
  files: FileStore;
  sharing: Sharing;
  documents: Documents;
  billing: Billing;
  DateTimePicker: DateTimePicker;
}

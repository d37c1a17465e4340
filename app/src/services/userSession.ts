import type { AxiosInstance } from 'axios';
import type { User } from '@moonwren/core';
import type { KeyValueStorage, Platform } from '@platform/types';
import { openDevicePreferences } from '@store/devicePreferencesStore';
import { DeviceDatabase } from '@sync/database/DeviceDatabase';
import { openReplica } from '@sync/database/openReplica';
import { applyServerChange } from '@sync/engine/applyPull';
import { DeviceSyncEngine } from '@sync/engine/DeviceSyncEngine';
import type { UserSession } from './types';

export interface SessionDependencies {
  platform: Platform;
  http: AxiosInstance;
  getDeviceTimeMs(): number;
}

export interface OpenSession extends UserSession {
  syncEngine: DeviceSyncEngine;
  /** Stops sync, and resolves once the session will write nothing more to storage. */
  close(): Promise<void>;
}

function openUserStorage(platform: Platform, userId: string): KeyValueStorage {
  return platform.openStorage(`user-${userId}`);
}

/** Opens a user's storage, and stores `user` if given. The sync engine is not started. */
export async function openUserSession(
  { platform, http, getDeviceTimeMs }: SessionDependencies,
  userId: string,
  user?: User,
): Promise<OpenSession> {
  const storage = openUserStorage(platform, userId);
  const storageKeys = await storage.getAllKeys();
  const [replica, preferences] = await Promise.all([
    openReplica({ userId, storage, getDeviceTimeMs }, storageKeys),
    openDevicePreferences(storage, storageKeys),
  ]);
  if (user) {
    applyServerChange(replica, { collection: 'users', record: user });
    await replica.commitChanges();
  }
  const database = new DeviceDatabase(replica);
  const syncEngine = new DeviceSyncEngine(replica, database, http);

  async function close(): Promise<void> {
    await syncEngine.stop();
    await Promise.all([database.close(), preferences.close()]);
  }

  return { userId, storage, database, syncEngine, devicePreferences: preferences.store, close };
}

export async function clearUserData(platform: Platform, userId: string): Promise<void> {
  await platform.files.remove(userId);
  await openUserStorage(platform, userId).clear();
}

import { randomUUID } from 'node:crypto';
import { memoize, noop } from 'es-toolkit';
import { createRecordId, toInstant } from '@moonwren/core';
import { requestSignInCode } from '@api/services/signInService';
import { createAppServices } from '@services/appServices';
import { createMemoryStorage } from '../../../../../dev/standIns/memoryStorage';
import { startFaultProxy } from './faultProxy';

const openDevices = new Set();

/** The real app services on storage that outlives them, so that a test can stop and restart them. */
class TestDevice {
  getStoredValues = memoize(() => new Map());
  removedPaths = [];
  clockSkewMs = 0;
  isConnected = true;
  /** Called before each key is written (`value` defined) or removed. It throws to fail the write. */
  beforeWrite = noop;
  beforeRead = noop;

  constructor(options) {
    Object.assign(this, options);
    openDevices.add(this);
  }

  get state() {
    return this.services.sessionStore.getState();
  }

  get database() {
    return this.state.session.database;
  }

  get engine() {
    return this.state.session.syncEngine;
  }

  get storedValues() {
    return this.getStoredValues(`user-${this.userId}`);
  }

  listStoredKeys(prefix) {
    return [...this.storedValues.keys()].filter((key) => key.startsWith(prefix));
  }

  listEvents(query) {
    return this.database.queryRecords('babyEvents', query);
  }

  getEvent(id) {
    return this.database.getRecord('babyEvents', id);
  }

  getNow() {
    return toInstant(Date.now() + this.clockSkewMs);
  }

  saveRecord(collection, record) {
    return this.database.saveChanges([{ collection, record }]);
  }

  saveEvents(records, onProgress) {
    const drafts = records.map((record) => ({ collection: 'babyEvents', record }));
    return this.database.saveChanges(drafts, onProgress);
  }

  editEvent(id, fields) {
    return this.saveEvents([{ ...this.getEvent(id), ...fields }]);
  }

  setConnected(isConnected) {
    this.isConnected = isConnected;
    this.process.connectivityListeners.forEach((listener) => listener(isConnected));
  }

  async signIn() {
    await requestSignInCode(this.services.api.http, this.email);
    await this.state.signIn(this.email, this.server.mailbox.getLatestCode(this.email));
    this.userId = this.state.session.userId;
  }

  /** Stops the app as the system would: no further write or request takes effect. */
  kill() {
    if (this.process) {
      this.process.isKilled = true;
      this.process.connectivityListeners.forEach((listener) => listener(false));
    }
  }

  async restart() {
    this.kill();
    this.process = { isKilled: false, connectivityListeners: new Set() };
    const platform = this.createPlatform(this.process);
    this.services = createAppServices(platform, () => Date.now() + this.clockSkewMs);
    await this.state.restoreSession();
  }

  /** A write of several keys is not atomic here, which is weaker than either phone platform. */
  createStorage(process, name) {
    const storage = createMemoryStorage(this.getStoredValues(name));
    const writeEntries = async (entries) => {
      for (const [key, value] of entries) {
        await (process.isKilled || this.beforeWrite(key, value));
        if (process.isKilled) {
          throw new Error('The process was killed');
        }
        await (value === undefined ? storage.removeMany([key]) : storage.setMany({ [key]: value }));
      }
    };
    return {
      ...storage,
      getMany: async (keys) => {
        await Promise.all(keys.map(async (key) => this.beforeRead(key)));
        return storage.getMany(keys);
      },
      setMany: (entries) => writeEntries(Object.entries(entries)),
      removeMany: (keys) => writeEntries(keys.map((key) => [key])),
    };
  }

  createPlatform(process) {
    return {
      apiUrl: this.proxy?.url,
      openStorage: (name) => this.createStorage(process, name),
      files: { remove: async (path) => this.removedPaths.push(path) },
      credentials: {
        load: async () => this.credentials,
        save: async (credentials) => process.isKilled || (this.credentials = credentials),
        clear: async () => process.isKilled || (this.credentials = undefined),
      },
      connectivity: {
        subscribe: (listener) => {
          process.connectivityListeners.add(listener);
          listener(this.isConnected && !process.isKilled);
          return () => process.connectivityListeners.delete(listener);
        },
      },
    };
  }
}

/** Starts a signed-in device that has no server. */
export async function startOfflineDevice(options) {
  const userId = options?.userId ?? createRecordId();
  const credentials = { userId, accessToken: 'access', refreshToken: 'refresh' };
  const device = new TestDevice({ userId, credentials, isConnected: false, ...options });
  await device.restart();
  return device;
}

/** Starts a device in the background, signed in to `options.email` or a new account. */
export async function startDevice(server, options) {
  const proxy = await startFaultProxy(server.url);
  const email = `${randomUUID()}@example.com`;
  const device = new TestDevice({ server, proxy, email, ...options });
  await device.restart();
  await device.signIn();
  return device;
}

export function stopDevices() {
  for (const device of openDevices) {
    device.kill();
    device.proxy?.close();
  }
  openDevices.clear();
}

export async function syncDevices(...devices) {
  for (const device of devices) {
    expect(await device.engine.syncNow()).toBe(true);
  }
}

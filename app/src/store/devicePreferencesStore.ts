import { noop, omit, zipObject } from 'es-toolkit';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '@platform/types';
import type { DevicePreferencesState } from '@services/types';
import { createSerialQueue } from '@sync/concurrency';
import { readValues } from '@sync/storage/format';

const KEY_PREFIX = 'preference/';

/** Reads the preferences among `storageKeys`. `close` resolves once nothing more will be written. */
export async function openDevicePreferences(storage: KeyValueStorage, storageKeys: string[]) {
  const keys = storageKeys.filter((key) => key.startsWith(KEY_PREFIX));
  const names = keys.map((key) => key.slice(KEY_PREFIX.length));
  const storedValues = zipObject(names, await readValues(storage, keys, z.unknown()));
  const enqueueWrite = createSerialQueue();
  const dirtyNames = new Set<string>();
  let isClosed = false;

  const store = createStore<DevicePreferencesState>((set) => ({
    values: storedValues,
    setValue(name, value) {
      set(({ values }) => ({
        values: value === undefined ? omit(values, [name]) : { ...values, [name]: value },
      }));
      if (!isClosed) {
        dirtyNames.add(name);
        // A value that could not be written stays dirty and is retried with the next one.
        enqueueWrite(writeDirtyValues).catch(noop);
      }
    },
  }));

  async function writeDirtyValues(): Promise<void> {
    for (const name of [...dirtyNames]) {
      const value = store.getState().values[name];
      await (value === undefined
        ? storage.removeMany([KEY_PREFIX + name])
        : storage.setMany({ [KEY_PREFIX + name]: JSON.stringify(value) }));
      if (store.getState().values[name] === value) {
        dirtyNames.delete(name);
      }
    }
  }

  function close(): Promise<void> {
    isClosed = true;
    return enqueueWrite(noop);
  }

  return { store, close };
}

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import { NativeModules } from 'react-native';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest'),
);

const keychainItems = new Map();
NativeModules.RNKeychainManager = {
  getConstants: () => ({}),
  setGenericPasswordForOptions: async (options, username, password) =>
    keychainItems.set(options.service, { ...options, username, password }),
  getGenericPasswordForOptions: async ({ service }) => keychainItems.get(service) ?? false,
  resetGenericPasswordForOptions: async ({ service }) => keychainItems.delete(service),
};
const { credentials } = jest.requireActual('../credentials');

const session = { userId: 'user-1', accessToken: 'access', refreshToken: 'refresh' };

beforeEach(() => credentials.save(session));

test('loads what was saved', async () => {
  expect(await credentials.load()).toEqual(session);
});

test('loads nothing after clear', async () => {
  await credentials.clear();
  expect(await credentials.load()).toBeUndefined();
});

test('the item stays on this device and needs no unlock prompt', () => {
  expect([...keychainItems.values()]).toMatchObject([
    { accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly', storage: 'KeystoreAESGCM_NoAuth' },
  ]);
});

test('a reinstall starts signed out and erases the surviving item', async () => {
  await createAsyncStorage('installation').clear();
  expect(await credentials.load()).toBeUndefined();
  expect(keychainItems.size).toBe(0);
});

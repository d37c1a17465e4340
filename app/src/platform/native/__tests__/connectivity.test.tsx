import { setImmediate as flushPromises } from 'node:timers/promises';
import { DeviceEventEmitter, NativeModules } from 'react-native';

NativeModules.RNCNetInfo = {
  configure() {},
  addListener() {},
  removeListeners() {},
  getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
};
const { createConnectivity } = jest.requireActual('../connectivity');

const emitState = (state) => DeviceEventEmitter.emit('netInfo.networkStatusDidChange', state);

let listener, unsubscribe;

beforeEach(async () => {
  global.fetch = jest.fn(() => new Promise(() => {}));
  listener = jest.fn();
  unsubscribe = createConnectivity().subscribe(listener);
  await flushPromises();
});

test('reports the current state and each change until unsubscribed', () => {
  expect(listener).toHaveBeenLastCalledWith(true);
  emitState({ type: 'none', isConnected: false });
  expect(listener).toHaveBeenLastCalledWith(false);
  unsubscribe();
  emitState({ type: 'wifi', isConnected: true });
  expect(listener).toHaveBeenLastCalledWith(false);
});

test('an unknown state counts as connected', () => {
  emitState({ type: 'none', isConnected: false });
  emitState({ type: 'unknown', isConnected: null });
  expect(listener).toHaveBeenLastCalledWith(true);
});

test('sends no reachability request', () => {
  emitState({ type: 'cellular', isConnected: true });
  expect(global.fetch).not.toHaveBeenCalled();
});

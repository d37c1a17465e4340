import { loadNotifications } from './nativeModules/notifee';

jest.mock('expo-keep-awake', () => ({}));
jest.mock('react-native-vision-camera', () => ({}));

const API_URL = 'https://api.invalid';
const IDLE_MODULE_NAMES = [
  'RNCDatePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
  'RNCNetInfo',
  'RNCTimePicker',
  'RNDocumentPicker',
  'RNKeychainManager',
  'RNShare',
];

const device = loadNotifications();
const { AppRegistry, Linking, NativeModules } = jest.requireActual('react-native');
jest.requireActual('./nativeModules/fileSystem');
for (const name of IDLE_MODULE_NAMES) {
  NativeModules[name] = new Proxy({}, { get: () => () => ({}) });
}

process.env.MOONWREN_API_URL = API_URL;
const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
jest.requireActual('../../../../index');
const [componentName, getRootComponent] = registerComponent.mock.lastCall;
const { platform } = getRootComponent()().props;

test('registers the app with the API address of the build', () => {
  expect(componentName).toBe('Moonwren');
  expect(platform.apiUrl).toBe(API_URL);
});

test('receives notification presses before any component is mounted', async () => {
  const PRESS = 1;
  const data = { eventId: 'event-1' };
  await device.emitBackgroundEvent({ type: PRESS, detail: { notification: { data } } });
  const listener = jest.fn();
  platform.notifications.subscribe(listener);
  expect(listener.mock.calls).toEqual([[{ data }]]);
});

test.each(['getPlans', 'purchase', 'restore', 'getEntitlement'])(
  'billing.%s reports the store as unavailable',
  async (method) => {
    await expect(platform.billing[method]()).rejects.toMatchObject({ code: 'unavailable' });
  },
);

test('storage is isolated by name', async () => {
  await platform.openStorage('first').setMany({ key: 'value' });
  await platform.openStorage('second').clear();
  expect(await platform.openStorage('first').getMany(['key', 'missing'])).toEqual({
    key: 'value',
    missing: null,
  });
});

test("opens the app's system settings", async () => {
  await platform.openSystemSettings();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

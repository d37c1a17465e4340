/** Loads a fresh copy of Notifee's JavaScript and of the adapter over a mock native module. */
export function loadNotifications({ apiLevel = 35 } = {}) {
  jest.resetModules();
  jest.doMock('@react-native-async-storage/async-storage', () =>
    jest.requireActual('@react-native-async-storage/async-storage/jest'),
  );
  const { AppRegistry, DeviceEventEmitter, NativeModules, Platform } =
    jest.requireActual('react-native');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
  const headlessTasks = new Map();
  jest
    .spyOn(AppRegistry, 'registerHeadlessTask')
    .mockImplementation((name, createTask) => headlessTasks.set(name, createTask));

  let categories = [];
  const nativeModule = {
    ANDROID_API_LEVEL: apiLevel,
    addListener() {},
    removeListeners() {},
    createChannel: jest.fn(async () => {}),
    displayNotification: jest.fn(async () => {}),
    createTriggerNotification: jest.fn(async () => {}),
    cancelNotification: jest.fn(async () => {}),
    cancelDisplayedNotification: jest.fn(async () => {}),
    cancelAllNotificationsWithIds: jest.fn(async () => {}),
    getDisplayedNotifications: jest.fn(),
    getTriggerNotificationIds: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    getNotificationSettings: jest.fn(async () => ({ android: { alarm: 1 } })),
    requestPermission: jest.fn(),
    getNotificationCategories: async () => categories,
    async setNotificationCategories(replacement) {
      categories = replacement;
    },
  };
  NativeModules.NotifeeApiModule = nativeModule;

  const eventName = 'app.notifee.notification-event';
  return {
    ...jest.requireActual('../../notifications'),
    ...jest.requireActual('../../notificationPresses'),
    nativeModule,
    emitForegroundEvent: (event) => DeviceEventEmitter.emit(eventName, event),
    emitBackgroundEvent: async (event) =>
      Platform.OS === 'android'
        ? headlessTasks.get(eventName)()(event)
        : DeviceEventEmitter.emit(`${eventName}-background`, event),
  };
}

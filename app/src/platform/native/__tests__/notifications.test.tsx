import { Platform } from 'react-native';
import { loadNotifications } from './nativeModules/notifee';
import { describePlatform } from './platforms';

const NOW = '2026-03-01T03:00:00.000Z';
const timer = {
  kind: 'timer',
  id: 'timer-1',
  title: 'Ada is asleep',
  body: 'Since 2:40 AM',
  clockStart: '2026-03-01T02:40:00.000Z',
  data: { eventId: 'event-1' },
  actions: [{ id: 'stop', title: 'Stop' }],
};
const reminder = {
  kind: 'reminder',
  id: 'reminder-1',
  title: 'Reminder',
  body: 'Something is due',
  triggerAt: '2026-03-01T08:00:00.000Z',
};

let notifications, nativeModule, constants;
const getDisplayedPayload = () => nativeModule.displayNotification.mock.lastCall[0];
const getTrigger = () => nativeModule.createTriggerNotification.mock.lastCall[1];

function setAuthorization(name) {
  const settings = { authorizationStatus: constants.AuthorizationStatus[name] };
  nativeModule.getNotificationSettings.mockResolvedValue(settings);
  nativeModule.requestPermission.mockResolvedValue(settings);
}

beforeEach(() => {
  jest.useFakeTimers({ now: Date.parse(NOW) });
  ({ notifications, nativeModule } = loadNotifications());
  constants = jest.requireActual('@notifee/react-native');
});

test('schedules a reminder at its instant', async () => {
  await notifications.post(reminder);
  expect(getTrigger().timestamp).toBe(Date.parse(reminder.triggerAt));
  expect(nativeModule.displayNotification).not.toHaveBeenCalled();
});

test('displays a reminder whose instant passed while it was being scheduled', async () => {
  await notifications.post({ ...reminder, triggerAt: NOW });
  expect(getDisplayedPayload().id).toBe(reminder.id);
  expect(nativeModule.createTriggerNotification).not.toHaveBeenCalled();
});

test('lists each displayed or scheduled id once', async () => {
  nativeModule.getDisplayedNotifications.mockResolvedValue([{ id: 'a' }, { id: 'b' }, {}]);
  nativeModule.getTriggerNotificationIds.mockResolvedValue(['b', 'c']);
  expect(await notifications.listIds()).toEqual(['a', 'b', 'c']);
});

test('cancels both the displayed and the scheduled notification', async () => {
  await notifications.cancel('a');
  const ALL_TYPES = 0;
  const [method, expectedArguments] = Platform.select({
    ios: ['cancelNotification', ['a']],
    android: ['cancelAllNotificationsWithIds', [['a'], ALL_TYPES, undefined]],
  });
  expect(nativeModule[method].mock.calls).toEqual([expectedArguments]);
});

test.each([
  ['AUTHORIZED', 'granted'],
  ['PROVISIONAL', 'granted'],
  ['DENIED', 'denied'],
  ['NOT_DETERMINED', 'undetermined'],
])('after a request, reports authorization %s as %s', async (authorization, expected) => {
  setAuthorization(authorization);
  expect(await notifications.requestPermission()).toBe(expected);
  expect(await notifications.getPermission()).toBe(expected);
});

describePlatform('android', () => {
  test.each([
    [33, 'undetermined'],
    [32, 'denied'],
  ])('before a request on API level %i, reports DENIED as %s', async (apiLevel, expected) => {
    ({ notifications, nativeModule } = loadNotifications({ apiLevel }));
    setAuthorization('DENIED');
    expect(await notifications.getPermission()).toBe(expected);
  });

  test('a timer is silent, private and ongoing, with a running clock', async () => {
    await notifications.post(timer);
    const [channel] = nativeModule.createChannel.mock.lastCall;
    expect(channel).toMatchObject({ name: 'Running timers', vibration: false });
    expect(channel.sound).toBeUndefined();
    expect(getDisplayedPayload().android).toMatchObject({
      channelId: channel.id,
      visibility: constants.AndroidVisibility.PRIVATE,
      ongoing: true,
      autoCancel: false,
      showChronometer: true,
      timestamp: Date.parse(timer.clockStart),
    });
  });

  test('the body opens the app and an action does not', async () => {
    await notifications.post(timer);
    const { pressAction, actions } = getDisplayedPayload().android;
    expect(pressAction.launchActivity).toBe('default');
    expect(actions).toEqual([{ title: 'Stop', pressAction: { id: 'stop' } }]);
  });

  test('a paused timer has no clock', async () => {
    await notifications.post({ ...timer, clockStart: undefined });
    expect(getDisplayedPayload().android.showChronometer).toBe(false);
  });

  test('markup in a name stays text', async () => {
    await notifications.post({ ...timer, title: '<b>Ada</b>', body: 'Ada & Bo <3' });
    expect(getDisplayedPayload()).toMatchObject({
      title: '&lt;b&gt;Ada&lt;/b&gt;',
      body: 'Ada &amp; Bo &lt;3',
    });
  });

  test.each([
    ['ENABLED', 'SET_EXACT_AND_ALLOW_WHILE_IDLE'],
    ['DISABLED', 'SET_AND_ALLOW_WHILE_IDLE'],
  ])('with exact alarms %s, schedules with %s', async (setting, expectedType) => {
    const alarm = constants.AndroidNotificationSetting[setting];
    nativeModule.getNotificationSettings.mockResolvedValue({ android: { alarm } });
    await notifications.post(reminder);
    expect(getTrigger().alarmManager.type).toBe(constants.AlarmType[expectedType]);
  });
});

describePlatform('ios', () => {
  test('a timer has no sound and no banner, and its text is unescaped', async () => {
    await notifications.post({ ...timer, title: 'Ada & Bo' });
    const { title, ios } = getDisplayedPayload();
    expect(title).toBe('Ada & Bo');
    expect(ios.sound).toBeUndefined();
    expect(ios.foregroundPresentationOptions).toMatchObject({ list: true, banner: false });
  });

  test('concurrent posts keep the actions of each notification', async () => {
    const pausedTimer = { ...timer, id: 'timer-2', actions: [{ id: 'resume', title: 'Resume' }] };
    await Promise.all([timer, pausedTimer, timer].map(notifications.post));

    const categories = await nativeModule.getNotificationCategories();
    const actionTitles = nativeModule.displayNotification.mock.calls.map(
      ([{ ios }]) => categories.find(({ id }) => id === ios.categoryId).actions[0].title,
    );
    expect(actionTitles).toEqual(['Stop', 'Resume', 'Stop']);
    expect(categories).toHaveLength(2);
  });
});

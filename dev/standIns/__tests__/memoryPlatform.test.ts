import { createMemoryPlatform } from '../memoryPlatform';

const NOW = '2026-04-15T12:00:00.000Z';
const REMINDER = {
  kind: 'reminder',
  id: 'feed-reminder',
  title: 'Feed',
  body: '',
  triggerAt: '2026-04-15T13:00:00.000Z',
  data: { babyId: 'baby' },
};
const TIMER = { kind: 'timer', id: 'sleep-timer', title: 'Sleep', body: '' };

beforeEach(() => jest.useFakeTimers({ now: new Date(NOW), advanceTimers: true }));
afterEach(() => jest.useRealTimers());

test('a reminder is displayed at its trigger time, and a press reports and dismisses it', async () => {
  const { notifications, controls } = createMemoryPlatform();
  const listener = jest.fn();
  notifications.subscribe(listener);
  await notifications.requestPermission();
  await notifications.post(REMINDER);
  await notifications.post(REMINDER);
  expect(controls.listNotifications()).toMatchObject([{ status: 'scheduled' }]);
  expect(() => controls.pressNotification(REMINDER.id)).toThrow('No displayed notification');

  jest.setSystemTime(new Date(REMINDER.triggerAt));
  controls.pressNotification(REMINDER.id, 'snooze');

  expect(listener.mock.calls).toEqual([[{ actionId: 'snooze', data: REMINDER.data }]]);
  expect(await notifications.listIds()).toEqual([]);
  await expect(notifications.post(REMINDER)).rejects.toThrow('triggerAt must be in the future');
});

test('a denied permission discards a timer notification', async () => {
  const { notifications, controls } = createMemoryPlatform();
  controls.setPermission('notifications', 'deniedOnRequest');

  expect(await notifications.getPermission()).toBe('undetermined');
  expect(await notifications.requestPermission()).toBe('denied');
  await notifications.post(TIMER);
  expect(await notifications.listIds()).toEqual([]);
});

test('releasing keep-awake twice does not release another holder', () => {
  const { keepAwake, controls } = createMemoryPlatform();
  const releaseFirst = keepAwake.acquire();
  keepAwake.acquire();

  releaseFirst();
  releaseFirst();

  expect(controls.store.getState().keepAwakeCount).toBe(1);
});

test('files are listed by directory and removed by tree', async () => {
  const { files } = createMemoryPlatform();
  for (const path of ['user/a.jpg', 'user/photos/b.jpg', 'user2/c.jpg']) {
    expect(await files.importFile('data:,abc', path)).toEqual({ sizeBytes: 3 });
  }
  expect(await files.listFiles('user')).toEqual(['a.jpg']);

  await files.remove('user');

  expect(await files.getUri('user/photos/b.jpg')).toBeUndefined();
  expect(await (await fetch(await files.getUri('user2/c.jpg'))).text()).toBe('abc');
});

test('storage is kept by name', async () => {
  const { openStorage } = createMemoryPlatform();
  await openStorage('first').setMany({ key: 'value' });

  expect(await openStorage('first').getMany(['key'])).toEqual({ key: 'value' });
  expect(await openStorage('second').getAllKeys()).toEqual([]);
});

import { setImmediate as flushPromises } from 'node:timers/promises';
import { loadNotifications } from './nativeModules/notifee';
import { describePlatform } from './platforms';

const EventType = { DISMISSED: 0, PRESS: 1, ACTION_PRESS: 2, DELIVERED: 3 };
const data = { eventId: 'event-1' };
const createEvent = (type, id) => ({
  type,
  detail: { notification: { data }, pressAction: { id } },
});
const bodyPress = createEvent(EventType.PRESS, 'default');
const stopPress = createEvent(EventType.ACTION_PRESS, 'stop');

let device, listener, handleBackgroundAction;

beforeEach(() => {
  device = loadNotifications();
  listener = jest.fn();
  handleBackgroundAction = jest.fn(async () => {});
  device.routePresses(handleBackgroundAction);
});

test('a foreground action goes only to subscribers', () => {
  device.notifications.subscribe(listener);
  device.emitForegroundEvent(stopPress);
  expect(listener.mock.calls).toEqual([[{ actionId: 'stop', data }]]);
  expect(handleBackgroundAction).not.toHaveBeenCalled();
});

test('a background action goes only to the background handler', async () => {
  device.notifications.subscribe(listener);
  await device.emitBackgroundEvent(stopPress);
  expect(handleBackgroundAction.mock.calls).toEqual([[{ actionId: 'stop', data }]]);
  expect(listener).not.toHaveBeenCalled();
});

test('a foreground action with no subscriber goes to the background handler', () => {
  const unsubscribe = device.notifications.subscribe(listener);
  unsubscribe();
  device.emitForegroundEvent(stopPress);
  expect(handleBackgroundAction).toHaveBeenCalledTimes(1);
  expect(listener).not.toHaveBeenCalled();
});

test.each(['emitForegroundEvent', 'emitBackgroundEvent'])(
  'a body press from %s goes to subscribers, with no actionId',
  async (emitEvent) => {
    device.notifications.subscribe(listener);
    await device[emitEvent](bodyPress);
    expect(listener.mock.calls).toEqual([[{ data }]]);
    expect(handleBackgroundAction).not.toHaveBeenCalled();
  },
);

test('the press that launched the app is reported once, to the first subscriber', async () => {
  device.nativeModule.getInitialNotification.mockResolvedValue(bodyPress.detail);
  await device.emitBackgroundEvent(bodyPress);
  const laterListener = jest.fn();
  device.notifications.subscribe(listener);
  device.notifications.subscribe(laterListener);
  await flushPromises();
  expect(listener.mock.calls).toEqual([[{ data }]]);
  expect(laterListener).not.toHaveBeenCalled();
});

test.each(['DISMISSED', 'DELIVERED'])('a %s event is ignored', async (type) => {
  device.notifications.subscribe(listener);
  device.emitForegroundEvent(createEvent(EventType[type]));
  await device.emitBackgroundEvent(createEvent(EventType[type]));
  expect(listener).not.toHaveBeenCalled();
  expect(handleBackgroundAction).not.toHaveBeenCalled();
});

describePlatform('android', () => {
  test('recovers a launch press that was emitted before JavaScript ran', async () => {
    device.nativeModule.getInitialNotification.mockResolvedValue(bodyPress.detail);
    device.notifications.subscribe(listener);
    await flushPromises();
    expect(listener.mock.calls).toEqual([[{ data }]]);
  });

  test('the headless task lasts until the handler has finished', async () => {
    let hasFinished = false;
    handleBackgroundAction.mockImplementation(async () => {
      await flushPromises();
      hasFinished = true;
    });
    await device.emitBackgroundEvent(stopPress);
    expect(hasFinished).toBe(true);
  });
});

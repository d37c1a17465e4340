import { addMilliseconds, HOUR_MS } from '@moonwren/core';
import { createBaby, createSleep, getHoursAgo } from '@sync/__tests__/support/fixtures';
import { startOfflineDevice, stopDevices } from '@sync/__tests__/support/testDevice';
import { createUserChange } from '../../currentUser';
import { planFeedReminders } from '../planners/feedReminders';

const [ada, ben] = [createBaby({ name: 'Ada' }), createBaby({ name: 'Ben' })];
let device;

const createBottle = (baby, hoursAgo) =>
  createSleep(baby, { type: 'feed_bottle', amountMl: 90, start: getHoursAgo(hoursAgo) });
const getDueTime = ({ start }) => addMilliseconds(start, 3 * HOUR_MS);
const saveInterval = (feedReminderMinutes) =>
  device.database.saveChanges([createUserChange(device.state.session, { feedReminderMinutes })]);
const getTriggersByBabyId = () =>
  Object.fromEntries(
    planFeedReminders(device.state.session, device.getNow()).map(({ data, triggerAt }) => [
      data.babyId,
      triggerAt,
    ]),
  );

beforeEach(async () => {
  device = await startOfflineDevice();
  await device.saveRecord('babies', ada);
  await device.saveRecord('babies', ben);
  await saveInterval(180);
});
afterEach(stopDevices);

test('each baby has a reminder from the start of their own last feed, until it is turned off', async () => {
  const breastFeed = createSleep(ada, {
    type: 'feed_breast',
    start: getHoursAgo(1),
    end: getHoursAgo(0.5),
  });
  const bottle = createBottle(ben, 2);
  await device.saveEvents([breastFeed, bottle, createBottle(ada, 2.5), createSleep(ben)]);
  expect(getTriggersByBabyId()).toEqual({
    [ada.id]: getDueTime(breastFeed),
    [ben.id]: getDueTime(bottle),
  });
  await saveInterval(undefined);
  expect(getTriggersByBabyId()).toEqual({});
});

test('a running feed has no reminder, even with a later bottle', async () => {
  const runningFeed = createSleep(ada, { type: 'feed_breast', start: getHoursAgo(1) });
  const bottle = createBottle(ada, 0.5);
  await device.saveEvents([runningFeed, bottle]);
  expect(getTriggersByBabyId()).toEqual({});
  await device.editEvent(runningFeed.id, { end: device.getNow() });
  expect(getTriggersByBabyId()).toEqual({ [ada.id]: getDueTime(bottle) });
});

test('deleting the last feed counts from the previous one, and deleting the baby cancels it', async () => {
  const [lastFeed, previousFeed] = [createBottle(ada, 1), createBottle(ada, 2)];
  await device.saveEvents([lastFeed, previousFeed]);
  await device.editEvent(lastFeed.id, { deleted: true });
  expect(getTriggersByBabyId()).toEqual({ [ada.id]: getDueTime(previousFeed) });
  await device.saveRecord('babies', { ...ada, deleted: true });
  expect(getTriggersByBabyId()).toEqual({});
});

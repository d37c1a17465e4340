import { addMilliseconds, MINUTE_MS } from '@moonwren/core';
import { createNotificationScheduler } from '../scheduler';

const now = '2026-05-01T12:00:00.000Z';

function createReminder(id, minutesFromNow) {
  return {
    kind: 'reminder',
    id,
    title: id,
    body: '',
    triggerAt: addMilliseconds(now, minutesFromNow * MINUTE_MS),
  };
}

function createFixture(permission = 'granted') {
  const ids = new Set();
  const post = jest.fn(async ({ id }) => ids.add(id));
  const applyPlan = createNotificationScheduler({
    getPermission: async () => permission,
    listIds: async () => [...ids],
    cancel: async (id) => ids.delete(id),
    post,
  });
  return { ids, post, applyPlan };
}

test('posts only differences and cancels what is no longer planned', async () => {
  const { ids, post, applyPlan } = createFixture();
  await applyPlan([createReminder('dose', 10), createReminder('feed', 20)], now);
  await applyPlan([createReminder('feed', 20)], now);
  expect([...ids]).toEqual(['feed']);
  expect(post).toHaveBeenCalledTimes(2);
});

test('keeps a reminder that has fired while it is still planned', async () => {
  const { ids, post, applyPlan } = createFixture();
  await applyPlan([createReminder('dose', 10)], now);
  await applyPlan([createReminder('dose', 10)], addMilliseconds(now, 11 * MINUTE_MS));
  expect([...ids]).toEqual(['dose']);
  expect(post).toHaveBeenCalledTimes(1);
});

test('cancels a scheduled reminder that has moved into the past', async () => {
  const { ids, applyPlan } = createFixture();
  await applyPlan([createReminder('feed', 10)], now);
  await applyPlan([createReminder('feed', -10)], now);
  expect([...ids]).toEqual([]);
});

test('schedules the 60 soonest reminders', async () => {
  const { ids, applyPlan } = createFixture();
  await applyPlan(
    Array.from({ length: 70 }, (_, index) => createReminder(`reminder-${70 - index}`, 70 - index)),
    now,
  );
  expect([ids.size, ids.has('reminder-60'), ids.has('reminder-61')]).toEqual([60, true, false]);
});

test('posts nothing without permission', async () => {
  const { post, applyPlan } = createFixture('denied');
  await applyPlan([createReminder('dose', 10)], now);
  expect(post).not.toHaveBeenCalled();
});

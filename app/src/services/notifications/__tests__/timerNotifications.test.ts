import { addMilliseconds, createRecordId, MINUTE_MS } from '@moonwren/core';
import { createMemoryPlatform } from '../../../../../dev/standIns/memoryPlatform';
import { createBaby, createSleep, getHoursAgo } from '../../../sync/__tests__/support/fixtures';
import { getAppServices } from '../../appServices';
import { handleBackgroundNotificationEvent } from '../notificationEvents';
import { planTimerNotifications } from '../planners/timerNotifications';
import { refreshNotifications } from '../refreshNotifications';

const baby = createBaby({ name: 'Ada' });
const start = getHoursAgo(1);
const getInstant = (minutes) => addMilliseconds(start, minutes * MINUTE_MS);

let platform;

/** A copy of `platform` has the same storage and new services, as a new process does. */
async function startApp() {
  const services = getAppServices({ ...platform });
  await services.sessionStore.getState().restoreSession();
  return { services, session: services.sessionStore.getState().session };
}

async function startAppWithEvents(...events) {
  const app = await startApp();
  await app.session.database.saveChanges([
    { collection: 'babies', record: baby },
    ...events.map((record) => ({ collection: 'babyEvents', record })),
  ]);
  return app;
}

const createFeed = (...segments) => createSleep(baby, { type: 'feed_breast', start, segments });

beforeEach(() => {
  platform = createMemoryPlatform({
    credentials: { userId: createRecordId(), accessToken: 'access', refreshToken: 'refresh' },
    permissions: { notifications: 'granted', camera: 'undetermined' },
  });
});

test('the clock leaves out pauses, and the plan does not change as time passes', async () => {
  const { session } = await startAppWithEvents(
    createFeed(
      { side: 'left', start, end: getInstant(10) },
      { side: 'right', start: getInstant(12) },
    ),
  );
  const plan = planTimerNotifications(session, getInstant(15));

  expect(plan).toMatchObject([
    { body: expect.stringContaining('Right side'), clockStart: getInstant(2) },
  ]);
  expect(planTimerNotifications(session, getInstant(40))).toEqual(plan);
});

test('a paused timer has no running clock', async () => {
  const { session } = await startAppWithEvents(
    createFeed({ side: 'left', start, end: getInstant(10) }),
  );
  const [notification] = planTimerNotifications(session, getInstant(15));

  expect(notification.body).toContain('Paused');
  expect(notification).not.toHaveProperty('clockStart');
});

test('Stop ends its own timer once, offline, after the app was killed', async () => {
  const sleep = createSleep(baby, { start });
  const feed = createFeed({ side: 'left', start });
  const { services, session } = await startAppWithEvents(sleep, feed);
  await refreshNotifications(services);
  const { actions, data } = planTimerNotifications(session, start).find(
    ({ title }) => title === 'Sleeping',
  );
  async function pressStop() {
    await handleBackgroundNotificationEvent({ ...platform }, { actionId: actions[0].id, data });
    return (await startApp()).session.database.getRecord('babyEvents', sleep.id);
  }

  const stoppedSleep = await pressStop();

  expect(stoppedSleep.end).toBeDefined();
  expect(await platform.notifications.listIds()).toEqual([`timer/${feed.id}`]);
  expect(await pressStop()).toEqual(stoppedSleep);
});

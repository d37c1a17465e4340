import { range } from 'es-toolkit';
import {
  createBaby,
  createFamily,
  createSleep,
  editChange,
  getInstant,
  selectRecords,
  setUpServer,
} from '../../__tests__/support/fixtures';

const server = setUpServer();

async function pullRunningIds(client) {
  const events = selectRecords(await client.pull(), 'babyEvents');
  return events.filter(({ end, deleted }) => !end && !deleted).map(({ id }) => id);
}

test.each(['earlier', 'later'])(
  'the later start keeps running when the %s one arrives first',
  async (firstName) => {
    const { owner, caregiver, babyId } = await createFamily(server);
    const earlier = createSleep(babyId);
    const later = createSleep(babyId, { start: getInstant(-30) });
    const [first, second] = firstName === 'earlier' ? [earlier, later] : [later, earlier];
    await owner.push([first]);
    const { cursor } = await owner.pull();
    await caregiver.push([second]);
    expect(await pullRunningIds(owner)).toEqual([later.record.id]);
    const stopped = selectRecords(await owner.pull({ since: cursor }), 'babyEvents').find(
      ({ end }) => end,
    );
    expect(stopped).toMatchObject({
      id: earlier.record.id,
      end: later.record.start,
      needsReview: true,
    });
    expect(stopped.updatedAt > later.record.updatedAt).toBe(true);
  },
);

test("a user's stop replaces the server's, and the timer never runs again", async () => {
  const { owner, caregiver, babyId } = await createFamily(server);
  const sleep = createSleep(babyId);
  await owner.push([sleep, createSleep(babyId, { start: getInstant(-30) })]);
  const end = getInstant(-40);
  const [stopResult] = await caregiver.push([editChange(sleep, { end, updatedAt: end })]);
  expect(stopResult).toMatchObject({ status: 'applied', record: { end, authorId: owner.userId } });
  expect(stopResult.record.needsReview).toBeUndefined();
  expect(await owner.push([editChange(sleep, {})])).toMatchObject([
    { status: 'superseded', record: { end } },
  ]);
  expect(await owner.push([editChange(sleep, { note: 'stirred' })])).toMatchObject([
    { status: 'applied', record: { end, note: 'stirred' } },
  ]);
});

test('timers of another type or baby do not conflict, nor does one that the same push stops', async () => {
  const { owner, babyId } = await createFamily(server);
  const twin = createBaby();
  const previous = createSleep(babyId, { start: getInstant(-120) });
  await owner.push([twin, previous]);
  const timers = [
    createSleep(babyId),
    createSleep(babyId, { type: 'pump' }),
    createSleep(twin.record.id),
  ];
  const results = await owner.push([...timers, editChange(previous, { end: getInstant(-90) })]);
  expect(results.some(({ record }) => record.needsReview)).toBe(false);
  expect((await pullRunningIds(owner)).sort()).toEqual(
    timers.map(({ record }) => record.id).sort(),
  );
});

test('parallel starts leave one timer running and discard none', async () => {
  const { owner, babyId } = await createFamily(server);
  const timers = range(12).map((index) => createSleep(babyId, { start: getInstant(-index) }));
  await Promise.all(timers.map((timer) => owner.push([timer])));
  expect(await pullRunningIds(owner)).toEqual([timers[0].record.id]);
  expect(selectRecords(await owner.pull(), 'babyEvents')).toHaveLength(12);
});

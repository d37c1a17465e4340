import fc from 'fast-check';
import { orderBy } from 'es-toolkit';
import { DAY_MS, HOUR_MS, NOTE_MAX_LENGTH, toInstant } from '@moonwren/core';
import { InvalidRecordError } from '../InvalidRecordError';
import {
  createBaby,
  createDiaper,
  createDiapers,
  createSleep,
  getHoursAgo,
  getIds,
} from './support/fixtures';
import { startOfflineDevice, stopDevices } from './support/testDevice';

const baby = createBaby();
let device;

beforeEach(async () => {
  device = await startOfflineDevice();
  await device.saveRecord('babies', baby);
});
afterEach(stopDevices);

describe('saveChanges', () => {
  test('normalizes and stamps a new record, which survives a restart', async () => {
    const draft = createDiaper(baby, { start: '2024-06-01T12:00:00+02:00', note: undefined });
    await device.saveEvents([{ ...draft, formOnlyField: 1 }]);
    const saved = device.getEvent(draft.id);
    expect(saved).toStrictEqual({
      id: draft.id,
      babyId: baby.id,
      authorId: device.userId,
      type: 'diaper',
      diaper: 'wet',
      start: '2024-06-01T10:00:00.000Z',
      updatedAt: expect.any(String),
      deleted: false,
    });
    await device.restart();
    expect(device.listEvents()).toEqual([saved]);
    expect(device.database.hasPendingChange('babyEvents', draft.id)).toBe(true);
  });

  test.each([
    ['an invalid value', { diaper: 'damp' }],
    ['a future time', { start: getHoursAgo(-1) }],
    ['an overlong note', { note: 'x'.repeat(NOTE_MAX_LENGTH + 1) }],
  ])('saves nothing of an action with %s', async (_, fields) => {
    const save = device.saveEvents([createDiaper(baby), createDiaper(baby, fields)]);
    await expect(save).rejects.toBeInstanceOf(InvalidRecordError);
    await device.restart();
    expect(device.listEvents()).toEqual([]);
  });

  test('refuses to move a record to another baby', async () => {
    const diaper = createDiaper(baby);
    await device.saveEvents([diaper]);
    await expect(device.editEvent(diaper.id, { babyId: createBaby().id })).rejects.toThrow(
      'babyId',
    );
  });

  test('applies concurrent saves in call order, and keeps one outbox key per record', async () => {
    const diaper = createDiaper(baby);
    await Promise.all(['a', 'b', 'c'].map((note) => device.saveEvents([{ ...diaper, note }])));
    await device.engine.syncNow();
    await device.restart();
    expect(device.listEvents()).toMatchObject([{ note: 'c' }]);
    expect(device.listStoredKeys('outbox/')).toHaveLength(2);
  });

  test('deletes and restores a record', async () => {
    const diaper = createDiaper(baby);
    await device.saveEvents([diaper]);
    const saved = device.getEvent(diaper.id);
    await device.saveEvents([{ ...saved, deleted: true }]);
    expect(device.listEvents()).toEqual([]);
    await device.saveEvents([saved]);
    expect(device.listEvents()).toMatchObject([diaper]);
  });

  test('edits and deletes a record that a faster clock wrote', async () => {
    device.clockSkewMs = HOUR_MS;
    const diaper = createDiaper(baby, { start: device.getNow() });
    await device.saveEvents([diaper]);
    const { updatedAt } = device.getEvent(diaper.id);
    device.clockSkewMs = 0;
    await device.editEvent(diaper.id, { note: 'edited' });
    expect(Date.parse(device.getEvent(diaper.id).updatedAt)).toBe(Date.parse(updatedAt) + 1);
    await expect(device.editEvent(diaper.id, { start: getHoursAgo(-2) })).rejects.toThrow('future');
    await device.editEvent(diaper.id, { deleted: true });
    expect(device.listEvents()).toEqual([]);
  });

  test('stops a timer that a faster clock started', async () => {
    device.clockSkewMs = HOUR_MS;
    const sleep = createSleep(baby, { start: device.getNow() });
    await device.saveEvents([sleep]);
    device.clockSkewMs = 0;
    await device.editEvent(sleep.id, { end: sleep.start });
    expect(device.listEvents({ running: true })).toEqual([]);
  });

  test('does not restart a stopped timer from a stale draft', async () => {
    const sleep = createSleep(baby, { start: getHoursAgo(1) });
    const end = getHoursAgo(0);
    await device.saveEvents([{ ...sleep, end }]);
    await device.saveEvents([{ ...sleep, note: 'in the pram' }]);
    expect(device.getEvent(sleep.id)).toMatchObject({ end, note: 'in the pram' });
  });
});

describe('a bulk action', () => {
  test('reports progress, stays in small values and lets a later save finish first', async () => {
    const events = createDiapers(baby, 20_000);
    const fractions = [];
    let diaperSave;
    await device.saveEvents(events, (fraction) => {
      fractions.push(fraction);
      diaperSave ??= new Promise((resolve) => setTimeout(resolve))
        .then(() => device.saveEvents([createDiaper(baby)]))
        .then(() => device.listEvents().length);
    });
    expect(await diaperSave).toBe(1);
    expect(fractions).toEqual([...fractions].sort((left, right) => left - right));
    expect(fractions.at(-1)).toBe(1);
    const valueLengths = [...device.storedValues.values()].map(({ length }) => length);
    expect(Math.max(...valueLengths)).toBeLessThan(70_000);
    await device.restart();
    expect(device.listEvents().length).toBe(20_001);
  });

  test('leaves nothing behind when storage fills up part-way', async () => {
    const keysBefore = device.listStoredKeys('');
    device.beforeWrite = (key, value) => {
      if (value && key.endsWith('/2')) {
        throw new Error('Storage is full');
      }
    };
    await expect(device.saveEvents(createDiapers(baby, 800))).rejects.toThrow('Storage is full');
    expect(device.listEvents()).toEqual([]);
    expect(device.listStoredKeys('')).toEqual(keysBefore);
  });

  test('is all or nothing when the app stops between any two writes', async () => {
    const events = createDiapers(baby, 500);
    for (let writeLimit = 0, isSaved = false; !isSaved; writeLimit++) {
      let writeCount = 0;
      device.beforeWrite = () => writeCount++ === writeLimit && device.kill();
      isSaved = await device.saveEvents(events).then(
        () => true,
        () => false,
      );
      device.beforeWrite = () => {};
      await device.restart();
      expect(device.listEvents().length).toBe(isSaved ? events.length : 0);
    }
  });
});

describe('queryRecords', () => {
  test('matches a filter over every record', async () => {
    const twin = createBaby();
    const instant = fc.nat(150).map((day) => toInstant(Date.UTC(2024, 0, 1 + day)));
    const event = fc
      .record({
        owner: fc.constantFrom(baby, twin),
        start: instant,
        dayCount: fc.option(fc.nat(40), { nil: undefined }),
        isSleep: fc.boolean(),
      })
      .map(({ owner, start, dayCount, isSleep }) => {
        const end =
          dayCount === undefined ? undefined : toInstant(Date.parse(start) + dayCount * DAY_MS);
        return isSleep ? createSleep(owner, { start, end }) : createDiaper(owner, { start });
      });
    const originals = fc.sample(event, { seed: 1, numRuns: 200 });
    const events = originals.map((original, index) => ({
      ...original,
      ...(index % 5 === 0 && { start: '2023-12-31T00:00:00.000Z' }),
      deleted: index % 7 === 0,
    }));
    await device.saveEvents(originals);
    await device.saveEvents(events);
    const query = fc.record(
      {
        babyIds: fc.subarray([baby.id, twin.id]),
        types: fc.subarray(['sleep', 'diaper', 'growth']),
        from: instant,
        to: instant,
        running: fc.boolean(),
        limit: fc.nat(30),
      },
      { requiredKeys: [] },
    );
    const sortedEvents = orderBy(events, ['start', 'id'], ['desc', 'asc']);
    const property = fc.property(query, (filter) => {
      const expected = sortedEvents.filter(({ babyId, type, start, end, deleted }) => {
        const isRunning = type === 'sleep' && end === undefined;
        return (
          !deleted &&
          (filter.babyIds?.includes(babyId) ?? true) &&
          (filter.types?.includes(type) ?? true) &&
          (!filter.from || isRunning || (end ?? start) >= filter.from) &&
          (!filter.to || start < filter.to) &&
          (!filter.running || isRunning)
        );
      });
      expect(getIds(device.listEvents(filter))).toEqual(getIds(expected).slice(0, filter.limit));
    });
    fc.assert(property, { seed: 2, numRuns: 300 });
  });

  test("omits a deleted baby's records", async () => {
    await device.saveEvents([createSleep(baby)]);
    const revision = device.database.getRevision('babyEvents');
    await device.saveRecord('babies', { ...baby, deleted: true });
    expect(device.listEvents({ running: true })).toEqual([]);
    expect(device.database.getRevision('babyEvents')).toBeGreaterThan(revision);
  });
});

test("a save advances the revisions of the record's old and new types only", async () => {
  const getRevisions = () =>
    ['diaper', 'sleep', 'pump'].map((type) => device.database.getRevision('babyEvents', [type]));
  const diaper = createDiaper(baby);
  await device.saveEvents([diaper]);
  const [diaperRevision, sleepRevision, pumpRevision] = getRevisions();
  await device.saveEvents([createSleep(baby, { id: diaper.id })]);
  expect(getRevisions()).toEqual([diaperRevision + 1, sleepRevision + 1, pumpRevision]);
});

test('device preferences survive a restart', async () => {
  const { setValue } = device.state.session.devicePreferences.getState();
  setValue('selectedBabyId', 'first');
  setValue('selectedBabyId', baby.id);
  setValue('draft', { note: 'unsaved' });
  await new Promise(setImmediate);
  setValue('draft', undefined);
  await new Promise(setImmediate);
  await device.restart();
  expect(device.state.session.devicePreferences.getState().values).toStrictEqual({
    selectedBabyId: baby.id,
  });
});

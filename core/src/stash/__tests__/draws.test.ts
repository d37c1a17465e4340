import { convertToMetric, createBottleEvents, createRecordId, toDisplayValue } from '../..';
import {
  BABY_ID,
  buildCombine,
  buildContainer,
  buildMilkEvent,
  buildRecord,
  createStore,
  getInstant,
  TWIN_ID,
} from './builders';

const now = getInstant(50);
const first = buildContainer(90, 'fridge', 0);
const second = buildContainer(120, 'fridge', 10);
const bottle = buildRecord({ start: now, amountMl: 100, milkType: 'breast_milk' });

function saveBottle({ index, saveRecords }, version, options = {}) {
  const candidates = index.listActiveStates();
  const events = createBottleEvents({ index, candidates, bottle: version, now, ...options });
  saveRecords(events);
  return events;
}

describe('a new bottle', () => {
  test('draws in the order of use', () => {
    const store = createStore(second, first);
    saveBottle(store, bottle);
    expect(store.listRemainingMl(first, second)).toEqual([0, 110]);
  });

  test('is never given milk that is expired, frozen, or pumped or thawed after it', () => {
    const thawed = buildContainer(100, 'freezer');
    const store = createStore(
      buildContainer(100, 'room', 45),
      buildContainer(100, 'freezer'),
      buildContainer(100, 'fridge', 49),
      thawed,
      buildMilkEvent(thawed, 49, 'thaw', { location: 'fridge' }),
    );
    expect(saveBottle(store, { ...bottle, start: getInstant(48) })).toEqual([]);
  });

  test('takes no more than the chosen containers hold', () => {
    const store = createStore(first, second);
    saveBottle(store, bottle, { containerIds: [first.id] });
    expect(store.index.listActiveStates()).toMatchObject([{ remainingMl: 120 }]);
  });

  test('thaws a chosen frozen container, whose rest lasts 2 hours', () => {
    const frozen = buildContainer(150, 'freezer');
    const store = createStore(frozen);
    saveBottle(store, bottle, { containerIds: [frozen.id] });
    expect(store.index.getState(frozen.id)).toMatchObject({
      remainingMl: 50,
      location: 'room',
      useBy: getInstant(52),
    });
  });

  test('leaves a remainder in ounces that reads as typed', () => {
    const store = createStore(buildContainer(convertToMetric(4.25, 'flOz')));
    saveBottle(store, { ...bottle, amountMl: convertToMetric(2.5, 'flOz') });
    expect(toDisplayValue(store.getTotalMl(), 'flOz')).toBe(1.75);
  });

  test('of 118 ml empties a container of 4 oz', () => {
    const store = createStore(buildContainer(convertToMetric(4, 'flOz')));
    saveBottle(store, { ...bottle, amountMl: 118 });
    expect(store.index.listActiveStates()).toEqual([]);
  });
});

describe('an edited bottle', () => {
  let store;
  const editBottle = (fields, options) =>
    saveBottle(store, { ...bottle, ...fields }, { storedBottle: bottle, ...options });
  beforeEach(() => {
    store = createStore(first, second);
    saveBottle(store, bottle);
  });

  test.each([
    [{ note: 'Sleepy' }, [0, 110]],
    [{ amountMl: 60 }, [30, 120]],
    [{ amountMl: 150 }, [0, 60]],
    [{ milkType: 'formula' }, [90, 120]],
    [{ deleted: true }, [90, 120]],
  ])('with %j leaves %j', (fields, expected) => {
    editBottle(fields);
    expect(store.listRemainingMl(first, second)).toEqual(expected);
  });

  test('can change its containers', () => {
    editBottle({}, { containerIds: [second.id] });
    expect(store.listRemainingMl(first, second)).toEqual([90, 20]);
  });

  test('keeps its draws, in the scope of the containers, when it moves to the twin', () => {
    const moved = { ...bottle, id: createRecordId(), babyId: TWIN_ID };
    const query = { index: store.index, candidates: [], storedBottle: bottle, now };
    store.saveRecords(
      [{ ...bottle, deleted: true }, moved].flatMap((version) =>
        createBottleEvents({ ...query, bottle: version }),
      ),
    );
    expect(store.listRemainingMl(first, second)).toEqual([0, 110]);
    expect(store.index.listFeedDraws(bottle.id)).toEqual([]);
    expect(store.index.listFeedDraws(moved.id).map(({ babyId }) => babyId)).toEqual([
      BABY_ID,
      BABY_ID,
    ]);
  });

  test('does not overdraw a container whose rest was discarded', () => {
    store.saveRecords([buildMilkEvent(second, 50.1, 'discard')]);
    editBottle({ start: getInstant(50.2), amountMl: 120 });
    expect(store.index.listActiveStates()).toEqual([]);
  });

  test('does not thaw a container that was frozen after the draw', () => {
    store.saveRecords([buildMilkEvent(second, 51, 'move', { location: 'freezer' })]);
    editBottle({ amountMl: 110 });
    expect(store.index.getState(second.id)).toMatchObject({
      location: 'freezer',
      remainingMl: 100,
    });
  });

  test('adjusts the container that its milk was combined into', () => {
    const target = buildContainer(40);
    store.saveRecords([target, buildCombine(second, target, 51)]);
    editBottle({ amountMl: 130 });
    expect(store.listRemainingMl(target)).toEqual([120]);
  });
});

test.each([
  [{}, [second.id], [90, 60]],
  [{ note: 'Sleepy' }, undefined, [30, 120]],
  [{ deleted: true }, undefined, [90, 120]],
])(
  'the later edit %j replaces the draws of a concurrent edit',
  (fields, containerIds, expected) => {
    const storedBottle = { ...bottle, amountMl: 60 };
    const records = [first, second, ...saveBottle(createStore(first, second), storedBottle)];
    const editOffline = (editedFields, options) =>
      saveBottle(
        createStore(...records),
        { ...storedBottle, ...editedFields },
        { storedBottle, ...options },
      );
    const store = createStore(
      ...records,
      ...editOffline({ amountMl: 150 }, { containerIds: [first.id, second.id] }),
      ...editOffline(fields, { containerIds }),
    );
    expect(store.listRemainingMl(first, second)).toEqual(expected);
  },
);

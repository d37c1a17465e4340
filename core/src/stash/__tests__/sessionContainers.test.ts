import {
  convertToMetric,
  createSessionContainers,
  createStorageSchema,
  reconcileSessionContainers,
  splitVolume,
  toDisplayValue,
  validateWithSchema,
} from '../..';
import {
  buildCombine,
  buildContainer,
  buildMilkEvent,
  buildRecord,
  createStore,
  getInstant,
} from './builders';

function storeSession(splitMl = [], destination = 'fridge') {
  let session = buildRecord({
    type: 'pump',
    start: getInstant(0),
    end: getInstant(1),
    leftMl: 60,
    rightMl: 40,
  });
  const containers = createSessionContainers(session, { destination, splitMl });
  const store = createStore(session, ...containers);
  function editSession(fields) {
    const edited = { ...session, ...fields };
    const states = store.index.listSessionStates(session.id);
    store.saveRecords([edited, ...reconcileSessionContainers(session, edited, states)]);
    session = edited;
    return store.getTotalMl();
  }
  return { ...store, session, containers, editSession };
}

test('milk fed at once, 100 ml stored, edited to 80 and deleted gives 0, 100, 80 and 0', () => {
  expect(storeSession([], 'feed').getTotalMl()).toBe(0);
  const { getTotalMl, editSession } = storeSession();
  expect([getTotalMl(), editSession({ leftMl: 40 }), editSession({ deleted: true })]).toEqual([
    100, 80, 0,
  ]);
});

test.each([
  [[50, 50], { leftMl: 80 }, 120],
  [[50, 50], { leftMl: 0 }, 40],
  [[50, 50], { leftMl: 0, rightMl: 0 }, 0],
  [[50, 50], { leftMl: undefined, rightMl: undefined }, 100],
  [[70], { leftMl: 80 }, 70],
  [[70], { leftMl: 40 }, 70],
  [[70], { leftMl: 20 }, 60],
])('containers of %j ml follow the edit %j to %d ml', (amountsMl, fields, expectedMl) => {
  expect(storeSession(amountsMl).editSession(fields)).toBe(expectedMl);
});

test('a reduction takes unused milk before it overdraws', () => {
  const { containers, saveRecords, editSession, index } = storeSession([50, 50]);
  saveRecords(
    containers.map((container) => buildMilkEvent(container, 2, 'draw', { amountMl: 40 })),
  );
  editSession({ leftMl: 40 });
  expect(index.listActiveStates()).toEqual([]);
  editSession({ leftMl: 30 });
  expect(index.listActiveStates()).toMatchObject([{ overdrawnMl: 10, isOverdrawn: true }]);
});

test('an edited end moves the use-by', () => {
  const { editSession, index } = storeSession();
  editSession({ end: getInstant(0.5) });
  expect(index.listActiveStates()).toMatchObject([{ useBy: getInstant(96.5) }]);
});

test('deleting a session keeps the milk that was combined into its container', () => {
  const { containers, saveRecords, editSession } = storeSession();
  const source = buildContainer(50);
  const draw = buildMilkEvent(containers[0], 3, 'draw', { amountMl: 20 });
  saveRecords([source, buildCombine(source, containers[0], 2), draw]);
  expect(editSession({ deleted: true })).toBe(30);
});

describe('a concurrent write', () => {
  function storeAgain({ session, saveRecords }, splitMl) {
    const laterSession = { ...session, updatedAt: getInstant(3) };
    saveRecords(createSessionContainers(laterSession, { destination: 'freezer', splitMl }));
  }

  test.each([
    [[], []],
    [[50, 50], []],
    [
      [40, 30, 30],
      [50, 50],
    ],
    [[], [50, 50]],
  ])('that stores a session split into %j again, as %j, replaces it', (earlierMl, laterMl) => {
    const store = storeSession(earlierMl);
    storeAgain(store, laterMl);
    expect(store.index.listActiveStates()).toMatchObject(
      (laterMl.length > 0 ? laterMl : [100]).map((remainingMl) => ({
        remainingMl,
        location: 'freezer',
      })),
    );
  });

  test('that stores a session again still counts a draw from a replaced container', () => {
    const store = storeSession([50, 50]);
    store.saveRecords([buildMilkEvent(store.containers[1], 2, 'draw', { amountMl: 30 })]);
    storeAgain(store, []);
    expect(store.index.listActiveStates()).toMatchObject([{ remainingMl: 70 }]);
    expect(store.editSession({ leftMl: 80 })).toBe(90);
  });

  test.each([
    [{ leftMl: 20 }, 60],
    [{ leftMl: 80 }, 100],
    [{ leftMl: undefined, rightMl: undefined }, 100],
    [{ deleted: true }, 0],
  ])('of %j to the session alone leaves %d ml', (fields, expectedMl) => {
    const { session, saveRecords, getTotalMl } = storeSession([50, 50]);
    saveRecords([{ ...session, ...fields }]);
    expect(getTotalMl()).toBe(expectedMl);
    saveRecords([session]);
    expect(getTotalMl()).toBe(100);
  });
});

test('a session that is stored again does not inherit the events of its deleted container', () => {
  const { session, containers, saveRecords, index } = storeSession();
  saveRecords([
    buildMilkEvent(containers[0], 2, 'move', { location: 'freezer' }),
    { ...containers[0], deleted: true },
  ]);
  const hasEvents = (containerId) => index.listContainerEvents(containerId).length > 0;
  saveRecords(createSessionContainers(session, { destination: 'room', splitMl: [] }, hasEvents));
  expect(index.listActiveStates()).toMatchObject([{ location: 'room', useBy: getInstant(5) }]);
});

test('a container can grow only by the unstored milk of its session', () => {
  const { containers, index } = storeSession([50, 30]);
  expect(containers.map((container) => index.getMaxInitialMl(container))).toEqual([70, 50]);
});

test('a split adds up to the total and cannot exceed it', () => {
  expect(splitVolume(100, 3, 'ml')).toEqual([33, 33, 34]);
  const partsMl = splitVolume(convertToMetric(5, 'flOz'), 3, 'flOz');
  expect(partsMl.map((partMl) => toDisplayValue(partMl, 'flOz'))).toEqual([1.67, 1.67, 1.66]);
  expect(validateWithSchema(createStorageSchema(100), { splitMl: [60, 40] }).success).toBe(true);
  expect(validateWithSchema(createStorageSchema(100), { splitMl: [60, 50] }).issues).toMatchObject([
    { path: 'splitMl.1', code: 'exceeds_total' },
  ]);
});

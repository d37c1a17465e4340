import {
  calculateSupplyDays,
  createCombineEvents,
  createMilkEvent,
  foldStash,
  getBestBy,
  listMoveLocations,
  sortByUseOrder,
  summarizeStash,
} from '../..';
import { buildCombine, buildContainer, buildMilkEvent, getInstant, TWIN_ID } from './builders';

const YEAR_HOURS = 365 * 24;

describe('use-by', () => {
  test.each([
    ['room', '', 'room', 4],
    ['cooler', '', 'cooler', 24],
    ['fridge', '', 'fridge', 96],
    ['freezer', '', 'freezer', YEAR_HOURS],
    ['room', '3 move fridge', 'fridge', 96],
    ['room', '3 move fridge, 10 move room', 'room', 11],
    ['cooler', '20 move fridge, 30 move cooler', 'cooler', 34],
    ['fridge', '95 move room', 'room', 96],
    ['fridge', '95 move freezer', 'freezer', YEAR_HOURS],
    ['room', '4 move fridge', 'fridge', 4],
    ['fridge', '97 move freezer', 'freezer', 96],
    ['fridge', '97 move freezer, 200 thaw fridge', 'fridge', 96],
    ['freezer', '500 thaw fridge', 'fridge', 524],
    ['freezer', '500 thaw room', 'room', 502],
    ['freezer', '500 thaw room, 501 move fridge', 'fridge', 502],
    ['freezer', '500 thaw fridge, 510 move room', 'room', 512],
    ['freezer', '500 thaw fridge, 523 move room', 'room', 524],
    ['freezer', '500 thaw fridge, 510 move cooler', 'cooler', 524],
    ['freezer', '500 thaw fridge, 510 thaw fridge', 'fridge', 524],
    ['freezer', '500 thaw fridge, 501 move freezer', 'fridge', 524],
    ['freezer', '500 move cooler', 'cooler', 524],
    ['freezer', `${YEAR_HOURS - 1} thaw fridge`, 'fridge', YEAR_HOURS],
    ['freezer', `${YEAR_HOURS + 1} thaw fridge`, 'fridge', YEAR_HOURS],
    ['fridge', '90 thaw fridge', 'fridge', 96],
  ])('from %s with events "%s" is in %s until hour %d', (initial, steps, location, hours) => {
    const container = buildContainer(100, initial);
    const events = (steps.match(/\d+ \w+ \w+/g) ?? []).map((step) => {
      const [eventHours, type, eventLocation] = step.split(' ');
      return buildMilkEvent(container, Number(eventHours), type, { location: eventLocation });
    });
    expect(foldStash([container], events)).toMatchObject([{ location, useBy: getInstant(hours) }]);
  });

  test('frozen milk has a best-by date for its first 6 months', () => {
    const [state] = foldStash([buildContainer(100, 'freezer')], []);
    expect(getBestBy(state, getInstant(1))).toBe('2026-09-10T00:00:00.000Z');
    expect(getBestBy(state, '2026-09-11T00:00:00.000Z')).toBeUndefined();
  });

  test('a thaw applies after a freeze that a faster clock wrote', () => {
    const container = buildContainer(100);
    const freeze = buildMilkEvent(container, 90.1, 'move', { location: 'freezer' });
    const [frozen] = foldStash([container], [freeze]);
    const thaw = createMilkEvent(frozen, { type: 'thaw', location: 'fridge' }, getInstant(90));
    const [state] = foldStash([container], [thaw, freeze]);
    expect(state).toMatchObject({ location: 'fridge', isThawed: true });
    expect(state.useBy > getInstant(114)).toBe(true);
  });
});

describe('overdraw', () => {
  const container = buildContainer(100);
  const draws = [1, 2].map((hours) => buildMilkEvent(container, hours, 'draw', { amountMl: 80 }));

  test('two draws of one container flag it and leave 0', () => {
    expect(foldStash([container], draws)).toMatchObject([
      { remainingMl: 0, usedMl: 100, overdrawnMl: 60, isOverdrawn: true },
    ]);
  });

  test('an acknowledged overdraw is flagged again only if it grows', () => {
    const events = [...draws, buildMilkEvent(container, 3, 'acknowledge', { overdrawnMl: 60 })];
    const lateDraw = buildMilkEvent(container, 2.5, 'draw', { amountMl: 10 });
    expect(foldStash([container], events)[0].isOverdrawn).toBe(false);
    expect(foldStash([container], [...events, lateDraw])[0].isOverdrawn).toBe(true);
  });

  test('a discard takes what an earlier offline draw left, and two discards count once', () => {
    const discards = [3, 4].map((hours) => buildMilkEvent(container, hours, 'discard'));
    expect(foldStash([container], [...discards, draws[0]])).toMatchObject([
      { remainingMl: 0, usedMl: 80, discardedMl: 20, isOverdrawn: false },
    ]);
  });
});

describe('combine', () => {
  const older = buildContainer(50, 'fridge', 0);
  const newer = buildContainer(100, 'fridge', 10);
  const combine = buildCombine(newer, older, 12);
  const listRemainingMl = (events) =>
    foldStash([older, newer], events).map(({ remainingMl }) => remainingMl);

  test('the earliest use-by wins in either direction', () => {
    const expected = { remainingMl: 150, useBy: getInstant(96), pumpedAt: getInstant(0) };
    expect(foldStash([older, newer], [combine])[0]).toMatchObject(expected);
    expect(foldStash([older, newer], [buildCombine(older, newer, 12)])[1]).toMatchObject(expected);
  });

  test('fresh milk with thawed milk cannot be frozen', () => {
    const frozen = buildContainer(60, 'freezer', -500);
    const thaw = buildMilkEvent(frozen, 90, 'thaw', { location: 'fridge' });
    const combines = createCombineEvents(foldStash([older, frozen], [thaw]), getInstant(91));
    const freeze = buildMilkEvent(older, 92, 'move', { location: 'freezer' });
    const [state] = foldStash([older, frozen], [thaw, ...combines, freeze]);
    expect(state).toMatchObject({ remainingMl: 110, location: 'fridge', useBy: getInstant(96) });
    expect(listMoveLocations(state)).toEqual(['cooler', 'room']);
  });

  test('the mixture keeps the time that either part spent at room temperature', () => {
    const leftOut = buildContainer(40, 'room', 8);
    const events = [
      buildMilkEvent(leftOut, 11, 'move', { location: 'fridge' }),
      buildCombine(leftOut, older, 12),
      buildMilkEvent(older, 20, 'move', { location: 'room' }),
    ];
    expect(foldStash([older, leftOut], events)[0].useBy).toBe(getInstant(21));
  });

  test.each([11, 13])('a concurrent draw of the source at hour %d counts once', (hours) => {
    const draw = buildMilkEvent(newer, hours, 'draw', { amountMl: 70 });
    expect(listRemainingMl([combine, draw])).toEqual([80, 0]);
  });

  test('a draw of the mixture that is backdated before the combine is covered', () => {
    const draw = buildMilkEvent(older, 11.9, 'draw', { amountMl: 120 });
    expect(listRemainingMl([combine, draw])).toEqual([30, 0]);
  });

  test('a concurrent discard of the source removes only its share', () => {
    expect(listRemainingMl([combine, buildMilkEvent(newer, 13, 'discard')])).toEqual([50, 0]);
  });

  test('opposite combines on two devices keep the milk', () => {
    expect(listRemainingMl([combine, buildCombine(older, newer, 13)])).toEqual([150, 0]);
  });

  test('the source keeps its milk if the target was deleted, but not if it is inaccessible', () => {
    const twinContainer = buildContainer(50, 'fridge', 0, { babyId: TWIN_ID });
    expect(foldStash([newer], [combine])[0].remainingMl).toBe(100);
    expect(foldStash([newer], [buildCombine(newer, twinContainer, 12)])[0].remainingMl).toBe(0);
  });
});

test('the summary orders by use-by and leaves expired milk out of the supply', () => {
  const containers = [
    buildContainer(400, 'freezer', 0),
    buildContainer(120, 'fridge', 90),
    buildContainer(80, 'fridge', 10),
    buildContainer(30, 'room', 90),
  ];
  const summary = summarizeStash(sortByUseOrder(foldStash(containers, [])), getInstant(100));
  expect(summary.usable.map(({ remainingMl }) => remainingMl)).toEqual([80, 120, 400]);
  expect(summary).toMatchObject({
    expiring: [{ remainingMl: 80 }],
    expired: [{ remainingMl: 30 }],
  });
  expect(calculateSupplyDays(summary.usable, 200)).toBe(3);
  expect(calculateSupplyDays(summary.usable, 0)).toBeUndefined();
});

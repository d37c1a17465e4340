import { sumBy } from 'es-toolkit';
import fc from 'fast-check';
import { deriveRecordId, foldStash, MILK_LOCATIONS, sortMilkEvents, THAW_LOCATIONS } from '../..';
import { buildCombine, buildContainer, buildMilkEvent, buildRecord, createStore } from './builders';

const OPTIONS = { seed: 5, numRuns: 300 };

const amountArbitrary = fc.oneof(
  fc.integer({ min: 1, max: 200 }),
  fc.integer({ min: 1, max: 12 }).map((halfOunces) => halfOunces * 14.786764781),
);
const actionArbitrary = fc.oneof(
  fc.record({ type: fc.constant('draw'), amountMl: amountArbitrary }),
  fc.record(
    { type: fc.constant('discard'), amountMl: amountArbitrary },
    { requiredKeys: ['type'] },
  ),
  fc.record({ type: fc.constant('move'), location: fc.constantFrom(...MILK_LOCATIONS) }),
  fc.record({ type: fc.constant('thaw'), location: fc.constantFrom(...THAW_LOCATIONS) }),
  fc.record({ type: fc.constant('combine'), targetIndex: fc.nat() }),
);
const stashArbitrary = fc
  .tuple(
    fc.array(fc.tuple(amountArbitrary, fc.constantFrom(...MILK_LOCATIONS), fc.nat(5)), {
      minLength: 1,
      maxLength: 5,
    }),
    fc.array(fc.tuple(fc.nat(), fc.oneof(fc.nat(12), fc.nat(130)), actionArbitrary), {
      maxLength: 25,
      size: 'max',
    }),
  )
  .map(([containerRows, eventRows]) => {
    const containers = containerRows.map((row, index) =>
      buildContainer(...row, { id: deriveRecordId('container', String(index)) }),
    );
    const getContainer = (index) => containers[index % containers.length];
    const events = eventRows.map(([containerIndex, hours, action], index) => ({
      ...(action.type === 'combine'
        ? buildCombine(getContainer(containerIndex), getContainer(action.targetIndex), hours)
        : buildMilkEvent(getContainer(containerIndex), hours, action.type, action)),
      id: deriveRecordId('event', String(index)),
    }));
    return { containers, events };
  });

test('stored milk equals used plus discarded plus remaining, and an overdraw is flagged', () => {
  let overdrawnCount = 0;
  fc.assert(
    fc.property(stashArbitrary, ({ containers, events }) => {
      const states = foldStash(containers, events);
      const sumField = (field) => sumBy(states, (state) => state[field]);
      expect(sumField('usedMl') + sumField('discardedMl') + sumField('remainingMl')).toBeCloseTo(
        sumBy(containers, ({ initialMl }) => initialMl),
        6,
      );
      expect(sumField('usedMl') + sumField('overdrawnMl')).toBeCloseTo(
        sumBy(events, ({ type, amountMl }) => (type === 'draw' ? amountMl : 0)),
        6,
      );
      for (const { remainingMl, usedMl, discardedMl, overdrawnMl, isOverdrawn } of states) {
        expect(Math.min(remainingMl, usedMl, discardedMl)).toBeGreaterThanOrEqual(0);
        expect(Math.min(remainingMl, overdrawnMl)).toBe(0);
        expect(isOverdrawn).toBe(overdrawnMl >= 1);
        overdrawnCount += Number(isOverdrawn);
      }
    }),
    OPTIONS,
  );
  expect(overdrawnCount).toBeGreaterThan(50);
});

test('any order of arrival and of deletion gives the states of a single fold', () => {
  const arrivalArbitrary = stashArbitrary.chain(({ containers, events }) => {
    const records = [...containers, ...events];
    return fc.record({
      containers: fc.constant(containers),
      events: fc.constant(events),
      arrivals: fc.shuffledSubarray(records, { minLength: records.length }),
      deletions: fc.shuffledSubarray(records, { maxLength: Math.min(3, records.length) }),
    });
  });
  fc.assert(
    fc.property(arrivalArbitrary, ({ containers, events, arrivals, deletions }) => {
      const { index, saveRecords } = createStore();
      arrivals.forEach((record) => saveRecords([record]));
      deletions.forEach((record) => saveRecords([{ ...record, deleted: true }]));
      const isKept = (record) => !deletions.includes(record);
      expect(containers.flatMap(({ id }) => index.getState(id) ?? [])).toEqual(
        foldStash(containers.filter(isKept), events.filter(isKept)),
      );
    }),
    OPTIONS,
  );
});

test('a session’s containers never account for more than it yielded, in any order of arrival', () => {
  fc.assert(
    fc.property(stashArbitrary, amountArbitrary, (stash, pumpedMl) => {
      const session = buildRecord({ type: 'pump', amountMl: pumpedMl });
      const containers = stash.containers.map((container) => ({
        ...container,
        sessionId: session.id,
      }));
      const records = [session, ...containers, ...stash.events];
      const listStates = ({ index }) => containers.map(({ id }) => index.getState(id));
      const states = listStates(createStore(...records));
      expect(
        sumBy(states, (state) => state.usedMl + state.discardedMl + state.remainingMl),
      ).toBeLessThan(pumpedMl + 1);
      for (const arrivals of [records, [...records].reverse()]) {
        const store = createStore();
        arrivals.forEach((record) => store.saveRecords([record]));
        expect(listStates(store)).toEqual(states);
      }
    }),
    { ...OPTIONS, numRuns: 100 },
  );
});

test('no event extends the use-by of expired or thawed milk, or refreezes thawed milk', () => {
  fc.assert(
    fc.property(stashArbitrary, ({ containers, events }) => {
      const sortedEvents = sortMilkEvents(events);
      const violations = sortedEvents.flatMap((event, eventIndex) => {
        const nextStates = foldStash(containers, sortedEvents.slice(0, eventIndex + 1));
        return foldStash(containers, sortedEvents.slice(0, eventIndex)).filter((state, index) => {
          const { useBy, location } = nextStates[index];
          const isExtended = (state.isThawed || state.useBy <= event.start) && useBy > state.useBy;
          const isRefrozen =
            state.isThawed && location === 'freezer' && state.location !== location;
          return isExtended || isRefrozen;
        });
      });
      expect(violations).toEqual([]);
    }),
    OPTIONS,
  );
});

import { omit, range } from 'es-toolkit';
import fc from 'fast-check';
import { addMilliseconds, MINUTE_MS } from '../../time';
import { createEmptyDayLog, getSeverity, removeSymptom, setSymptom } from '../editing';
import { readFieldValues } from '../fieldValues';
import { dayLogs, SEVERITIES } from '../schemas';

const { merge, schema, stamp } = dayLogs;
const EMPTY_LOG = createEmptyDayLog('user', '2026-07-06');

const getInstant = (minute) => addMilliseconds('2026-07-06T08:00:00.000Z', minute * MINUTE_MS);
const transferRecord = (record) => schema.parse(JSON.parse(JSON.stringify(record)));

/** A save by the app, on a device that holds `previous`. `edit` is a function or the changed fields. */
function saveStamped(previous, minute, edit) {
  const current = previous && !previous.deleted ? previous : EMPTY_LOG;
  const draft = typeof edit === 'function' ? edit(current) : { ...current, ...edit };
  return transferRecord(
    stamp(previous, { deleted: false, ...draft, updatedAt: getInstant(minute) }),
  );
}

/** A save by an API client that does not maintain `versions`. */
function savePlain(minute, fields) {
  return transferRecord({ ...EMPTY_LOG, deleted: false, ...fields, updatedAt: getInstant(minute) });
}

const readContent = (dayLog) => ({ deleted: dayLog.deleted, values: readFieldValues(dayLog) });

function mergeInBothOrders(first, second) {
  const merged = merge(first, second);
  expect(readContent(merge(second, first))).toEqual(readContent(merged));
  return merged;
}

const morningLog = saveStamped(undefined, 0, {
  note: 'Scan at 10',
  mood: 4,
  flow: 'spotting',
  symptoms: ['nausea'],
});

describe('two devices', () => {
  test('a tap on a device that never saw the log keeps every other field', () => {
    const tap = saveStamped(undefined, 5, (log) => setSymptom(log, 'heartburn'));
    const merged = mergeInBothOrders(morningLog, tap);
    expect(merged).toMatchObject({
      note: 'Scan at 10',
      mood: 4,
      flow: 'spotting',
      symptoms: ['nausea', 'heartburn'],
    });
    expect(merged.updatedAt > tap.updatedAt).toBe(true);
  });

  test('a cleared field and a removed symptom survive a later edit of another field', () => {
    const cleared = saveStamped(morningLog, 5, { mood: undefined, flow: 'none', symptoms: [] });
    const merged = mergeInBothOrders(cleared, saveStamped(morningLog, 9, { energy: 2 }));
    expect(merged).toMatchObject({ flow: 'none', symptoms: [], energy: 2 });
    expect(merged).not.toHaveProperty('mood');
  });

  test.each(['nausea', '__proto__', 'constructor', 'note'])(
    'the later severity of %s wins',
    (symptom) => {
      const merged = mergeInBothOrders(
        saveStamped(morningLog, 9, (log) => setSymptom(log, symptom, 'moderate')),
        saveStamped(morningLog, 5, (log) => ({ ...setSymptom(log, symptom, 'strong'), energy: 1 })),
      );
      expect(getSeverity(merged, symptom)).toBe('moderate');
      expect(merged).toMatchObject({ note: 'Scan at 10', energy: 1 });
    },
  );

  test('a sequential edit is stored as sent, and its predecessor is superseded', () => {
    const edited = saveStamped(morningLog, 5, { mood: 2 });
    expect(merge(morningLog, edited)).toBe(edited);
    expect(merge(edited, morningLog)).toBe(edited);
  });

  test('a restamp after clock skew lowers the field versions', () => {
    const skewed = saveStamped(morningLog, 600, { mood: 1 });
    const restamped = stamp(skewed, { ...skewed, updatedAt: getInstant(5) });
    const edited = saveStamped(restamped, 20, { energy: 3 });
    expect(mergeInBothOrders(edited, saveStamped(morningLog, 9, { mood: 5 })).mood).toBe(5);
  });
});

describe('deletion', () => {
  const deletion = saveStamped(morningLog, 5, { deleted: true });

  test('beats an earlier edit of a field that the device had seen', () => {
    expect(mergeInBothOrders(deletion, saveStamped(morningLog, 3, { mood: 1 })).deleted).toBe(true);
  });

  test.each([3, 9])('keeps only the unseen field that was added at minute %i', (minute) => {
    const merged = mergeInBothOrders(deletion, saveStamped(morningLog, minute, { energy: 2 }));
    expect(readContent(merged)).toEqual({ deleted: false, values: new Map([['energy', 2]]) });
  });

  test('of a log created offline, as by Undo, keeps the other device’s log', () => {
    const tap = saveStamped(undefined, 5, (log) => setSymptom(log, 'heartburn'));
    const merged = mergeInBothOrders(morningLog, saveStamped(tap, 6, { deleted: true }));
    expect(readContent(merged)).toEqual(readContent(morningLog));
  });

  test('followed by a new log restores nothing, and followed by Undo restores everything', () => {
    const recreated = saveStamped(deletion, 6, { energy: 3 });
    expect(readFieldValues(mergeInBothOrders(morningLog, recreated))).toEqual(
      new Map([['energy', 3]]),
    );
    const restored = saveStamped(deletion, 6, morningLog);
    expect(readContent(mergeInBothOrders(deletion, restored))).toEqual(readContent(morningLog));
  });
});

describe('a client without merge metadata', () => {
  test('replaces the whole record if it is later, and loses a tie', () => {
    const plain = savePlain(5, { energy: 2 });
    expect(merge(morningLog, plain)).toBe(plain);
    expect(merge(plain, morningLog)).toBe(plain);
    expect(merge(plain, savePlain(4, { note: 'Earlier' }))).toBe(plain);
    expect(merge(plain, savePlain(5, { note: 'Tie' }))).toBe(plain);
  });

  test('deletes and restores by updatedAt alone', () => {
    const deletion = savePlain(5, { note: 'Kept for 30 days', deleted: true });
    const restored = savePlain(6, { mood: 3 });
    expect(merge(morningLog, deletion)).toBe(deletion);
    expect(merge(deletion, morningLog)).toBe(deletion);
    expect(merge(deletion, restored)).toBe(restored);
    expect(merge(restored, deletion)).toBe(restored);
    expect(merge(restored, savePlain(6, { deleted: true }))).toBe(restored);
  });

  test('can edit a pulled record while echoing its stale metadata', () => {
    const echoed = savePlain(5, { ...morningLog, mood: 1, note: undefined });
    expect(mergeInBothOrders(morningLog, echoed)).toBe(echoed);
  });

  test('keeps its fields when the app later adds a symptom offline', () => {
    const tap = saveStamped(undefined, 9, (log) => setSymptom(log, 'cramps'));
    expect(mergeInBothOrders(savePlain(5, { note: 'Imported' }), tap)).toMatchObject({
      note: 'Imported',
      symptoms: ['cramps'],
    });
  });
});

test('a union over the symptom limit falls back to the later version', () => {
  const saveSymptoms = (minute) =>
    saveStamped(undefined, minute, { symptoms: range(60).map((index) => `${minute}-${index}`) });
  expect(mergeInBothOrders(saveSymptoms(1), saveSymptoms(2))).toEqual(saveSymptoms(2));
});

describe('random histories on three devices', () => {
  const symptomArbitrary = fc.constantFrom('nausea', 'cramps', '__proto__');
  const editArbitrary = fc.oneof(
    fc.record({ mood: fc.constantFrom(undefined, 1, 5) }),
    fc.record({ flow: fc.constantFrom('none', 'light') }),
    fc.constant({ deleted: true }),
    symptomArbitrary.map((symptom) => (log) => removeSymptom(log, symptom)),
    fc.tuple(symptomArbitrary, fc.constantFrom(...SEVERITIES)).map(
      ([symptom, severity]) =>
        (log) =>
          setSymptom(log, symptom, severity),
    ),
  );
  const deviceIndexArbitrary = fc.nat(2);
  const stepArbitrary = fc.record({
    deviceIndex: deviceIndexArbitrary,
    peerIndex: deviceIndexArbitrary,
    edit: editArbitrary,
    isPlain: fc.nat(4).map((value) => value === 0),
  });

  /** Each step merges a peer's version into a device's own, then edits it. */
  function generateVersions(steps) {
    const devices = [];
    return steps.map(({ deviceIndex, peerIndex, edit, isPlain }, minute) => {
      const [local, peer] = [devices[deviceIndex], devices[peerIndex]];
      const saved = saveStamped(local && peer ? merge(local, peer) : local, minute, edit);
      devices[deviceIndex] = isPlain ? omit(saved, ['versions']) : saved;
      return devices[deviceIndex];
    });
  }

  function mergeAll(versions) {
    return versions.reduce((stored, incoming) => {
      const merged = merge(stored, incoming);
      expect(merged === stored || merged.updatedAt > stored.updatedAt).toBe(true);
      return transferRecord(merged);
    });
  }

  test('converge in any order, and a repeated push changes nothing', () => {
    const ordersArbitrary = fc
      .array(stepArbitrary, { minLength: 2, maxLength: 10 })
      .map(generateVersions)
      .chain((versions) =>
        fc.tuple(
          fc.constant(versions),
          fc.shuffledSubarray(versions, { minLength: versions.length }),
        ),
      );
    fc.assert(
      fc.property(ordersArbitrary, ([versions, shuffledVersions]) => {
        const merged = mergeAll(shuffledVersions);
        expect(readContent(merged)).toEqual(readContent(mergeAll(versions)));
        for (const version of [...versions, transferRecord(merged)]) {
          expect(merge(merged, version)).toBe(merged);
        }
      }),
      { seed: 6, numRuns: 300 },
    );
  });
});

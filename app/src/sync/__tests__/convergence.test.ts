import fc from 'fast-check';
import { delay, isEqual, uniqBy } from 'es-toolkit';
import { HOUR_MS, MINUTE_MS, TIMER_TYPES, toInstant } from '@moonwren/core';
import { startTestServer } from '../../../../dev/testing/testServer';
import {
  createBaby,
  createDiaper,
  createSleep,
  expectConvergence,
  getIds,
  startCaregiverDevice,
  startDevicePair,
} from './support/fixtures';
import { stopDevices, syncDevices } from './support/testDevice';

const MAX_CLOCK_SKEW_MS = 2 * HOUR_MS;
const CLOCK_SKEWS_MS = [0, 5 * MINUTE_MS, -5 * MINUTE_MS, MAX_CLOCK_SKEW_MS, -MAX_CLOCK_SKEW_MS];
const NETWORK_FAULTS = ['dropRequest', 'dropReply', 'dropReply', { status: 503 }];

let server;
let serverSkewMs = 0;

beforeAll(async () => {
  server = await startTestServer({ getNow: () => toInstant(Date.now() + serverSkewMs) });
});
afterAll(() => server.close());

function pickItem(items, choice) {
  return items[choice % items.length];
}

function getPastInstant(device, choice) {
  return toInstant(Date.parse(device.getNow()) - (choice % 4) * choice * HOUR_MS);
}

/** Each returns the event to save, or nothing. `choice` is a generated integer. */
const EDITS = {
  logDiaper: ({ device, baby, choice }) =>
    createDiaper(baby, { start: getPastInstant(device, choice) }),
  startTimer: ({ device, baby, choice }) =>
    createSleep(baby, { type: pickItem(TIMER_TYPES, choice), start: device.getNow() }),
  stopTimer({ device, choice }) {
    const timer = pickItem(device.listEvents({ running: true }), choice);
    return timer && { ...timer, end: [timer.start, device.getNow()].sort()[1] };
  },
  editNote({ device, choice }) {
    const event = pickItem(device.listEvents(), choice);
    return event && { ...event, note: `note ${choice}` };
  },
  moveDiaper({ device, choice }) {
    const event = pickItem(device.listEvents({ types: ['diaper'] }), choice);
    return event && { ...event, start: getPastInstant(device, choice) };
  },
  deleteEvent({ device, choice }) {
    const event = pickItem(device.listEvents(), choice);
    return event && { ...event, deleted: true };
  },
};

const OPERATIONS = {
  syncDevice: ({ device }) => device.engine.syncNow(),
  restartDevice: ({ device }) => device.restart(),
  injectFaults({ device, choice }) {
    const faults = [choice, choice + 1].map((index) => pickItem(NETWORK_FAULTS, index));
    device.proxy.selectFault = () => faults.shift();
  },
  setConnected: ({ device, choice }) => device.setConnected(choice % 3 > 0),
  setForeground: ({ device, choice }) => device.state.setForeground(choice % 3 > 0),
  setClock: ({ device, choice }) => (device.clockSkewMs = pickItem(CLOCK_SKEWS_MS, choice)),
};

const FREQUENT_STEP_NAMES = ['syncDevice', 'syncDevice', 'startTimer', 'editNote'];
const stepArbitrary = fc.noBias(
  fc.record({
    name: fc.constantFrom(...Object.keys({ ...EDITS, ...OPERATIONS }), ...FREQUENT_STEP_NAMES),
    deviceIndex: fc.nat(2),
    babyIndex: fc.nat(1),
    choice: fc.nat(999),
    pauseMs: fc.constantFrom(0, 0, 1, 5),
  }),
);

/** Returns, by event id, the versions that a device reported as saved, oldest first. */
async function runSteps(steps, devices, babies) {
  const savesById = new Map();
  for (const { name, deviceIndex, babyIndex, choice, pauseMs } of steps) {
    const context = { device: devices[deviceIndex], baby: babies[babyIndex], choice };
    await OPERATIONS[name]?.(context);
    const event = EDITS[name]?.(context);
    if (event) {
      const base = context.device.getEvent(event.id);
      await context.device.saveEvents([event]);
      const save = { name, deviceIndex, event, base, result: context.device.getEvent(event.id) };
      savesById.set(event.id, [...(savesById.get(event.id) ?? []), save]);
    }
    if (pauseMs > 0) {
      await delay(pauseMs);
    }
  }
  return savesById;
}

function isOverwritten(save, laterSaves) {
  return laterSaves.some(
    ({ deviceIndex, base }) => deviceIndex === save.deviceIndex || isEqual(base, save.result),
  );
}

/** The final version must be one that was saved, and for a diaper one that nobody edited further. */
function expectSavesPreserved(saves, finalEvent) {
  const candidates = saves
    .filter(
      (save, index) => save.event.type !== 'diaper' || !isOverwritten(save, saves.slice(index + 1)),
    )
    .map(({ event }) => event);
  expect(candidates.map(({ deleted = false }) => deleted)).toContain(finalEvent === undefined);
  if (finalEvent === undefined) {
    return;
  }
  expect(candidates.map(({ start }) => start)).toContain(finalEvent.start);
  expect(candidates.map(({ note }) => note)).toContain(finalEvent.note);
  const stops = saves.filter(({ name }) => name === 'stopTimer');
  if (stops.length > 0) {
    expect(stops.map(({ event }) => event.end)).toContain(finalEvent.end);
  }
}

test('three devices converge through edits, timers, faults, restarts and wrong clocks', async () => {
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 80, maxLength: 80 });
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    serverSkewMs = 0;
    const { phone, tablet, baby } = await startDevicePair(server);
    const caregiver = await startCaregiverDevice(server, phone, baby);
    const devices = [phone, tablet, caregiver];
    const twin = createBaby();
    await phone.saveRecord('babies', twin);
    await syncDevices(phone);
    await server.admin.addCaregiver(twin.id, caregiver.userId);
    await syncDevices(...devices);

    const savesById = await runSteps(steps, devices, [baby, twin]);

    // Entries from a fast clock are accepted only once the server's time has reached them.
    serverSkewMs = MAX_CLOCK_SKEW_MS;
    for (const device of devices) {
      device.proxy.selectFault = undefined;
      device.setConnected(true);
    }
    await syncDevices(...devices, ...devices);
    const events = await expectConvergence(...devices);
    await Promise.all(devices.map((device) => device.restart()));
    await expectConvergence(...devices);

    expect([...savesById.keys()]).toEqual(expect.arrayContaining(getIds(events)));
    for (const [id, saves] of savesById) {
      expectSavesPreserved(saves, phone.getEvent(id));
    }
    const timers = phone.listEvents({ running: true });
    expect(uniqBy(timers, ({ babyId, type }) => babyId + type)).toEqual(timers);
  });
  await fc.assert(property.afterEach(stopDevices), {
    seed: 20_240_101,
    numRuns: 6,
    endOnFailure: true,
  });
});

import {
  addDays,
  addMilliseconds,
  createBottleEvents,
  createMilkEvent,
  createSessionContainers,
  DAY_MS,
  getElapsedMs,
  isReadyToFeed,
  MINUTE_MS,
  StashIndex,
  toLocalDate,
  toLocalInstant,
  type BabyEventOf,
  type DraftChange,
  type Instant,
  type MilkContainer,
  type MilkEvent,
  type PumpSession,
} from '@moonwren/core';
import { range, sortBy } from 'es-toolkit';
import { toBabyChanges } from './changes';
import type { BabySeedContext } from './context';

/** Clock times, each with the typical volume of one side. */
type DailySchedule = readonly (readonly [clockTime: string, sideMl: number])[];

const SAMPLE_SCHEDULE: DailySchedule = [
  ['06:30', 65],
  ['11:00', 45],
  ['21:00', 35],
];
const SAMPLE_DAY_COUNT = 35;
/** Volumes rise linearly from this share of the typical ones. */
const INITIAL_SUPPLY_SHARE = 0.7;
const LEFT_SIDE_FACTOR = 1.1;
const VOLUME_STEP_ML = 5;
const FREEZE_AFTER_MS = 3 * DAY_MS;

/** Returns the finished sessions of the `dayCount` days that end today, oldest first. */
export function generateSessions(
  context: BabySeedContext,
  schedule: DailySchedule,
  dayCount: number,
): PumpSession[] {
  const { now, baby } = context;
  const random = context.createRandom('pumping');
  const drawVolumeMl = (typicalMl: number) =>
    Math.round((typicalMl * random.drawNumber(0.8, 1.2)) / VOLUME_STEP_ML) * VOLUME_STEP_ML;
  return range(dayCount)
    .flatMap((dayIndex) => {
      const date = addDays(toLocalDate(now), dayIndex + 1 - dayCount);
      const supplyShare = INITIAL_SUPPLY_SHARE + ((1 - INITIAL_SUPPLY_SHARE) * dayIndex) / dayCount;
      return schedule.map(([clockTime, sideMl]) => {
        const offsetMs = random.drawInteger(-25, 25) * MINUTE_MS;
        const start = addMilliseconds(toLocalInstant(date, clockTime), offsetMs);
        return {
          id: context.createId('pump', dayIndex, clockTime),
          babyId: baby.id,
          type: 'pump',
          side: 'both',
          start,
          end: addMilliseconds(start, random.drawInteger(14, 24) * MINUTE_MS),
          leftMl: drawVolumeMl(sideMl * supplyShare * LEFT_SIDE_FACTOR),
          rightMl: drawVolumeMl(sideMl * supplyShare),
          updatedAt: now,
          deleted: false,
        } as const;
      });
    })
    .filter(({ end }) => end <= now);
}

/** Refrigerates each session, draws each bottle as the app would, and freezes what is left over. */
function generateStash(context: BabySeedContext, sessions: readonly PumpSession[]): DraftChange[] {
  const index = new StashIndex();
  const containers: MilkContainer[] = [];
  const events: MilkEvent[] = [];
  const getTime = ({ start, end }: PumpSession | BabyEventOf<'feed_bottle'>) => end ?? start;
  const bottles = context.events
    .filter((event) => event.type === 'feed_bottle')
    .filter(({ start }) => sessions.some((session) => session.start < start));

  const createFreezeEvents = (now: Instant) =>
    index
      .listActiveStates()
      .filter(
        (state) => isReadyToFeed(state, now) && getElapsedMs(state.pumpedAt, now) > FREEZE_AFTER_MS,
      )
      .map((state) => ({
        ...createMilkEvent(state, { type: 'move', location: 'freezer' }, now),
        id: context.createId('freeze', state.container.id),
      }));

  for (const entry of sortBy([...sessions, ...bottles], [getTime])) {
    const now = getTime(entry);
    if (entry.type === 'pump') {
      events.push(...createFreezeEvents(now));
      containers.push(...createSessionContainers(entry, { destination: 'fridge', splitMl: [] }));
    } else {
      const candidates = index.listActiveStates();
      events.push(...createBottleEvents({ index, candidates, bottle: entry, now }));
    }
    index.replaceRecords([...containers], [...events], sessions);
  }
  return [
    ...containers.map((record): DraftChange => ({ collection: 'milkContainers', record })),
    ...events.map((record): DraftChange => ({ collection: 'milkContainerEvents', record })),
  ];
}

/** Pumping sessions and stored milk for the sample baby. */
export function generatePumping(context: BabySeedContext): DraftChange[] {
  const sessions = generateSessions(context, SAMPLE_SCHEDULE, SAMPLE_DAY_COUNT);
  return [...toBabyChanges([], sessions), ...generateStash(context, sessions)];
}

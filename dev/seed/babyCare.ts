import {
  addDays,
  countDaysBetween,
  DAY_START_HOUR,
  HOUR_MS,
  isNightTime,
  MINUTE_MS,
  SECOND_MS,
  toInstant,
  toLocalDate,
  toLocalInstant,
  type Baby,
  type BabyEvent,
  type BreastSide,
} from '@moonwren/core';
import { getRoutine, type Routine } from './babyRoutine';
import type { SeedContext } from './context';

const FIRST_FEED_TIME = '09:00';
/** Each duration and volume varies uniformly by this share of its typical value. */
const VARIATION = 0.25;
const TRANSITION_MINUTES = 5;
const PROBABILITIES = {
  bottle: 0.18,
  formula: 0.3,
  secondSide: 0.65,
  nightDiaper: 0.7,
  note: 0.02,
};
/** A longer time awake includes a second diaper and feed before the sleep. */
const SINGLE_FEED_MAX_AWAKE_MINUTES = 150;
const SECOND_FEED_LEAD_MS = 30 * MINUTE_MS;

const NOTES = {
  feed: ['Sleepy, needed waking', 'Spat up a little', 'Hiccups afterwards', 'Very hungry'],
  sleep: ['In the carrier', 'Fell asleep on a walk', 'Took a while to settle', 'Woke up smiling'],
  diaper: ['Leaked, changed clothes', 'A little redness, used cream'],
} as const;

function getNextMorningMs(timeMs: number): number {
  const date = toLocalDate(toInstant(timeMs));
  const morningDate = new Date(timeMs).getHours() < DAY_START_HOUR ? date : addDays(date, 1);
  return Date.parse(toLocalInstant(morningDate)) + DAY_START_HOUR * HOUR_MS;
}

/** Simulates a baby's days in order: each event starts at `timeMs` and advances it. */
class CareSimulation {
  readonly events: BabyEvent[] = [];
  timeMs: number;
  private readonly random;
  private side: BreastSide = 'right';

  constructor(
    private readonly context: SeedContext,
    private readonly baby: Baby,
  ) {
    this.random = context.createRandom('babyCare');
    this.timeMs = Date.parse(toLocalInstant(baby.birthDate, FIRST_FEED_TIME));
  }

  /** Adds one time awake and the sleep that follows it. */
  addCycle(routine: Routine): void {
    const isNightWaking = this.isNight();
    const sleepStartMs = this.timeMs + this.drawDurationMs(routine.awakeMinutes);
    if (!isNightWaking || this.random.drawBoolean(PROBABILITIES.nightDiaper)) {
      this.addDiaper(routine);
    }
    this.addFeed(routine);
    if (!isNightWaking) {
      if (routine.awakeMinutes > SINGLE_FEED_MAX_AWAKE_MINUTES) {
        this.timeMs = sleepStartMs - SECOND_FEED_LEAD_MS;
        this.addDiaper(routine);
        this.addFeed(routine);
      }
      this.timeMs = Math.max(this.timeMs, sleepStartMs);
    }
    this.addSleep(routine);
  }

  /** The baby's night starts and ends an hour before the app's. */
  private isNight(): boolean {
    return isNightTime(toInstant(this.timeMs + HOUR_MS));
  }

  private drawAround(typicalValue: number): number {
    return typicalValue * this.random.drawNumber(1 - VARIATION, 1 + VARIATION);
  }

  private drawDurationMs(typicalMinutes: number): number {
    return Math.round(this.drawAround(typicalMinutes * MINUTE_MS) / SECOND_MS) * SECOND_MS;
  }

  private advanceTime(typicalMinutes: number) {
    const start = toInstant(this.timeMs);
    this.timeMs += this.drawDurationMs(typicalMinutes);
    return { start, end: toInstant(this.timeMs) };
  }

  private createFields(kind: keyof typeof NOTES) {
    return {
      id: this.context.createId('babyCare', this.events.length),
      babyId: this.baby.id,
      start: toInstant(this.timeMs),
      updatedAt: this.context.now,
      deleted: false,
      ...(this.random.drawBoolean(PROBABILITIES.note) && {
        note: this.random.drawItem<string>(NOTES[kind]),
      }),
    };
  }

  private addDiaper({ soiledProbability }: Routine): void {
    const fields = { ...this.createFields('diaper'), type: 'diaper' } as const;
    if (this.random.drawBoolean(soiledProbability)) {
      this.events.push({
        ...fields,
        diaper: this.random.drawItem(['both', 'both', 'soiled']),
        stoolColor: this.random.drawItem(['yellow', 'yellow', 'yellow', 'green', 'brown']),
      });
    } else {
      this.events.push({ ...fields, diaper: 'wet' });
    }
    this.advanceTime(TRANSITION_MINUTES);
  }

  private addFeed(routine: Routine): void {
    if (this.random.drawBoolean(PROBABILITIES.bottle)) {
      this.addBottle(routine);
    } else {
      this.addBreastFeed(routine);
    }
    this.advanceTime(TRANSITION_MINUTES);
  }

  private addBottle({ bottleMl, breastFeedMinutes }: Routine): void {
    this.events.push({
      ...this.createFields('feed'),
      type: 'feed_bottle',
      amountMl: Math.round(this.drawAround(bottleMl) / 10) * 10,
      milkType: this.random.drawBoolean(PROBABILITIES.formula) ? 'formula' : 'breast_milk',
    });
    this.advanceTime(breastFeedMinutes / 2);
  }

  private addBreastFeed({ breastFeedMinutes }: Routine): void {
    const fields = this.createFields('feed');
    const durationShares = this.random.drawBoolean(PROBABILITIES.secondSide) ? [0.6, 0.4] : [0.8];
    const segments = durationShares.map((share) => {
      this.side = this.side === 'left' ? 'right' : 'left';
      return { side: this.side, ...this.advanceTime(breastFeedMinutes * share) };
    });
    const end = toInstant(this.timeMs);
    this.events.push({ ...fields, type: 'feed_breast', side: this.side, segments, end });
  }

  private addSleep({ napMinutes, nightSleepMinutes }: Routine): void {
    const fields = this.createFields('sleep');
    const latestEndMs =
      getNextMorningMs(this.timeMs) + this.random.drawInteger(-15, 30) * MINUTE_MS;
    this.advanceTime(this.isNight() ? nightSleepMinutes : this.drawAround(napMinutes));
    this.timeMs = Math.min(this.timeMs, Math.max(latestEndMs, Date.parse(fields.start) + HOUR_MS));
    this.events.push({ ...fields, type: 'sleep', end: toInstant(this.timeMs) });
    this.advanceTime(TRANSITION_MINUTES / 2);
  }
}

/**
 * Returns finished feeds, sleeps and diapers from birth until `context.now`, oldest first.
 * `maxRoutineAgeDays` keeps the routine, and so the events per day, constant from that age on.
 */
export function generateBabyCare(
  context: SeedContext,
  baby: Baby,
  maxRoutineAgeDays = Infinity,
): BabyEvent[] {
  const simulation = new CareSimulation(context, baby);
  while (simulation.timeMs < Date.parse(context.now)) {
    const ageDays = countDaysBetween(baby.birthDate, toLocalDate(toInstant(simulation.timeMs)));
    simulation.addCycle(getRoutine(Math.min(ageDays, maxRoutineAgeDays)));
  }
  return simulation.events.filter(({ start, end = start }) => end <= context.now);
}

import {
  addDays,
  addMilliseconds,
  countDaysBetween,
  HOUR_MS,
  MINUTE_MS,
  toLocalDate,
  toLocalInstant,
  type BabyEvent,
  type Draft,
  type DraftChange,
  type TemperatureReading,
} from '@moonwren/core';
import { range } from 'es-toolkit';
import type { BabySeedContext } from './context';

const VITAMIN_D = { medName: 'Vitamin D', medSetId: 'vitamin-d', dose: '1 drop' };
const VITAMIN_D_TIME = '09:00';
const VITAMIN_D_FIRST_AGE_DAYS = 5;

const PARACETAMOL = { medName: 'Tylenol', medSetId: 'paracetamol-oral', dose: '2.5 ml' };
const PARACETAMOL_DOSES = [{ hoursAgo: 10.6, note: 'Called the clinic first' }, { hoursAgo: 3.1 }];

const READINGS: (Pick<TemperatureReading, 'tempC' | 'symptoms'> & { hoursAgo: number })[] = [
  { hoursAgo: 22.6, tempC: 37.3, symptoms: ['runnyNose'] },
  { hoursAgo: 19.7, tempC: 37.7, symptoms: ['runnyNose', 'fussy'] },
  { hoursAgo: 15.4, tempC: 37.9 },
  { hoursAgo: 11.1, tempC: 38.6, symptoms: ['fussy'] },
  { hoursAgo: 7.8, tempC: 37.6 },
  { hoursAgo: 3.3, tempC: 38.1, symptoms: ['runnyNose'] },
  { hoursAgo: 0.7, tempC: 37.3 },
];

/** One dose each morning until yesterday, so that today's is still to give. */
function generateVitaminDoses(context: BabySeedContext): Draft<BabyEvent>[] {
  const { baby, now } = context;
  const random = context.createRandom('vitaminD');
  const currentAgeDays = countDaysBetween(baby.birthDate, toLocalDate(now));
  return range(VITAMIN_D_FIRST_AGE_DAYS, currentAgeDays).map((ageDays) => ({
    ...VITAMIN_D,
    id: context.createId('vitaminD', ageDays),
    babyId: baby.id,
    type: 'medication',
    start: addMilliseconds(
      toLocalInstant(addDays(baby.birthDate, ageDays), VITAMIN_D_TIME),
      random.drawInteger(-20, 50) * MINUTE_MS,
    ),
  }));
}

function generateIllness({ baby, now, createId }: BabySeedContext): Draft<BabyEvent>[] {
  const createEventFields = (hoursAgo: number) => ({
    id: createId('illness', hoursAgo),
    babyId: baby.id,
    start: addMilliseconds(now, -hoursAgo * HOUR_MS),
  });
  return [
    ...READINGS.map(({ hoursAgo, ...fields }): Draft<BabyEvent> => ({
      ...createEventFields(hoursAgo),
      ...fields,
      type: 'temperature',
      method: 'rectal',
    })),
    ...PARACETAMOL_DOSES.map(({ hoursAgo, ...fields }): Draft<BabyEvent> => ({
      ...createEventFields(hoursAgo),
      ...fields,
      ...PARACETAMOL,
      type: 'medication',
    })),
  ];
}

/** Daily vitamin D, and a mild fever in the last 24 hours. */
export function generateHealth(context: BabySeedContext): DraftChange[] {
  const { baby } = context;
  const schedule: DraftChange = {
    collection: 'medicationSchedules',
    record: {
      ...VITAMIN_D,
      id: context.createId('vitaminDSchedule'),
      babyId: baby.id,
      kind: 'daily',
      clockTimes: [VITAMIN_D_TIME],
      startedAt: toLocalInstant(addDays(baby.birthDate, VITAMIN_D_FIRST_AGE_DAYS)),
      hasReminders: true,
    },
  };
  const events = [...generateVitaminDoses(context), ...generateIllness(context)];
  return [schedule, ...events.map((record): DraftChange => ({ collection: 'babyEvents', record }))];
}

import { z } from 'zod';
import { bottleFeedSchema, breastFeedSchema, diaperSchema, sleepSchema } from '../babyCare/schemas';
import { growthSchema } from '../growth/schemas';
import { medicationSchema } from '../medications/schemas';
import { photoSchema } from '../photos/schemas';
import { pumpSchema } from '../pumping/schemas';
import { defineCollection } from '../records/definition';
import { END_NOT_BEFORE_START } from '../records/intervals';
import { getRunningTimerType, mergeBabyEvents, stopEarlierTimers } from '../sync/timerRules';
import { teethingSchema } from '../teething/schemas';
import { temperatureSchema } from '../temperature/schemas';

const babyEventSchema = z
  .discriminatedUnion('type', [
    breastFeedSchema,
    bottleFeedSchema,
    sleepSchema,
    diaperSchema,
    growthSchema,
    pumpSchema,
    medicationSchema,
    temperatureSchema,
    teethingSchema,
    photoSchema,
  ])
  .refine(...END_NOT_BEFORE_START);

export type BabyEvent = z.infer<typeof babyEventSchema>;
export type BabyEventType = BabyEvent['type'];
export type BabyEventOf<Type extends BabyEventType> = Extract<BabyEvent, { type: Type }>;

export const babyEvents = defineCollection<BabyEvent>({
  schema: babyEventSchema,
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
  pastFields: ['start', 'end'],
  getTime: (event) => event.start,
  getRunningKey: getRunningTimerType,
  resolveRunning: stopEarlierTimers,
  merge: mergeBabyEvents,
});

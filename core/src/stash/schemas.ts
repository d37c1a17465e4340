import { z } from 'zod';
import { defineCollection } from '../records/definition';
import {
  babyRecordFields,
  createRangeSchema,
  createTextSchema,
  idSchema,
  instantSchema,
} from '../records/fields';

export const CONTAINER_ML_RANGE = { min: 1, max: 1000 };
export const CONTAINER_LABEL_MAX_LENGTH = 40;

export const MILK_LOCATIONS = ['fridge', 'freezer', 'cooler', 'room'] as const;
export type MilkLocation = (typeof MILK_LOCATIONS)[number];

export const THAW_LOCATIONS = ['fridge', 'room'] as const;

export const milkAmountSchema = createRangeSchema(CONTAINER_ML_RANGE);

/** Milk as it was stored. Its current volume, location and use-by are derived by `foldStash`. */
const milkContainerSchema = z.object({
  ...babyRecordFields,
  pumpedAt: instantSchema,
  /** 0 if its own milk was deleted after other milk had been combined into it. */
  initialMl: createRangeSchema({ ...CONTAINER_ML_RANGE, min: 0 }),
  /** The location from `pumpedAt` until the first move. */
  initialLocation: z.enum(MILK_LOCATIONS),
  label: createTextSchema(CONTAINER_LABEL_MAX_LENGTH).trim().optional(),
  /** The `pump` event that filled it. */
  sessionId: idSchema.optional(),
});
export type MilkContainer = z.infer<typeof milkContainerSchema>;

const eventSchema = z.object({ ...babyRecordFields, containerId: idSchema, start: instantSchema });

const milkEventSchema = z.discriminatedUnion('type', [
  eventSchema.extend({
    type: z.literal('draw'),
    amountMl: milkAmountSchema,
    /** The `feed_bottle` event, which may be in another baby's scope. */
    feedId: idSchema.optional(),
  }),
  eventSchema.extend({
    type: z.literal('discard'),
    /** Default: all that remains at `start`. */
    amountMl: milkAmountSchema.optional(),
  }),
  eventSchema.extend({ type: z.literal('move'), location: z.enum(MILK_LOCATIONS) }),
  eventSchema.extend({ type: z.literal('thaw'), location: z.enum(THAW_LOCATIONS) }),
  eventSchema.extend({
    type: z.literal('combine'),
    /** The container that receives all that remains in `containerId`. */
    targetId: idSchema,
    targetBabyId: idSchema,
  }),
  eventSchema.extend({
    type: z.literal('acknowledge'),
    /** The overdraw that a user has seen. Only a larger one is flagged again. */
    overdrawnMl: z.number().positive(),
  }),
]);
export type MilkEvent = z.infer<typeof milkEventSchema>;
export type MilkEventOf<Type extends MilkEvent['type']> = Extract<MilkEvent, { type: Type }>;

export const milkContainers = defineCollection({
  schema: milkContainerSchema,
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
  pastFields: ['pumpedAt'],
  getTime: (container) => container.pumpedAt,
});

export const milkContainerEvents = defineCollection<MilkEvent>({
  schema: milkEventSchema,
  scope: 'baby',
  writer: 'member',
  creatorField: 'authorId',
  pastFields: ['start'],
  getTime: (event) => event.start,
});

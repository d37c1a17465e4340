import {
  deriveRecordId,
  type Baby,
  type BabyEvent,
  type Draft,
  type Instant,
  type RecordOf,
} from '@moonwren/core';
import { createRandom, type Random } from './random';

export const DEFAULT_SEED = 1;

export interface SeedContext {
  /** The end of the generated history. No record is later. */
  now: Instant;
  /** Returns the same id for the same seed, account and `nameParts`. */
  createId(...nameParts: (string | number)[]): string;
  createRandom(streamName: string): Random;
}

export interface BabyHistory {
  baby: Baby;
  /** Feeds, sleeps, diapers and growth, oldest first. */
  events: BabyEvent[];
}

export type BabySeedContext = SeedContext & BabyHistory;

export type PregnancySeedContext = SeedContext & { pregnancy: Draft<RecordOf<'pregnancies'>> };

export function createSeedContext(seed: number, userId: string, now: Instant): SeedContext {
  return {
    now,
    createId: (...nameParts) => deriveRecordId(...[seed, userId, ...nameParts].map(String)),
    createRandom: (streamName) => createRandom(seed, streamName),
  };
}

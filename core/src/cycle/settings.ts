import { maxBy } from 'es-toolkit';
import type { Draft } from '../records/collections';
import { deriveRecordId } from '../records/ids';
import type { CycleSettings } from './schemas';

export type CycleLengths = Pick<CycleSettings, 'avgCycleLen' | 'avgPeriodLen'>;

const DEFAULT_LENGTHS: CycleLengths = { avgCycleLen: 28, avgPeriodLen: 5 };

/** Returns the last updated of `records`, or the defaults under an id that every device derives. */
export function resolveCycleSettings(
  userId: string,
  records: readonly CycleSettings[],
): Draft<CycleSettings> {
  return (
    maxBy(records, ({ updatedAt }) => Date.parse(updatedAt)) ?? {
      id: deriveRecordId('cycleSettings', userId),
      ...DEFAULT_LENGTHS,
    }
  );
}

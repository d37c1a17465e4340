import { sortBy, uniqBy, windowed } from 'es-toolkit';
import { DAY_MS, HOUR_MS } from '../time';
import { hasCommonIngredient, isSameMedicine } from './identity';
import { getDoseLimits, getDoseTimeMs, type DoseLimit, type MedicationHistory } from './limits';
import { isInSlot, listDailySlots } from './schedules';
import { MAX_KNOWN_DOSE_COUNT, type Dose } from './schemas';

export interface DoseConflict {
  /** Equal on every device. It changes when one of the doses moves in time. */
  key: string;
  kind: 'tooSoon' | 'tooMany';
  /** Every dose that is involved, oldest first. */
  doses: Dose[];
  limit: DoseLimit;
}

function getDistanceMs(left: Dose, right: Dose): number {
  return Math.abs(getDoseTimeMs(left) - getDoseTimeMs(right));
}

function createConflict(kind: DoseConflict['kind'], doses: Dose[], limit: DoseLimit): DoseConflict {
  const sortedDoses = sortBy(doses, ['start', 'id']);
  const key = [kind, ...sortedDoses.map(({ id, start }) => `${id}@${start}`)].join();
  return { key, kind, doses: sortedDoses, limit };
}

function findGapConflicts(dose: Dose, otherDoses: Dose[], limit: DoseLimit): DoseConflict[] {
  const [slot] = limit.clockTimes ? listDailySlots(limit.clockTimes, dose.start) : [];
  const isSlotDose = (candidate: Dose) =>
    slot !== undefined &&
    isInSlot(slot, candidate.start) &&
    isSameMedicine(candidate, limit.medicine);
  return otherDoses
    .filter(
      (other) =>
        getDistanceMs(dose, other) < limit.minGapHours * HOUR_MS ||
        (isSlotDose(other) && isSlotDose(dose)),
    )
    .map((other) => createConflict('tooSoon', [dose, other], limit));
}

function findCountConflicts(dose: Dose, otherDoses: Dose[], limit: DoseLimit): DoseConflict[] {
  if (limit.maxDoseCount === undefined) {
    return [];
  }
  return windowed(sortBy([dose, ...otherDoses], ['start', 'id']), limit.maxDoseCount + 1)
    .filter(
      (doses) =>
        doses.includes(dose) && getDistanceMs(doses[0] ?? dose, doses.at(-1) ?? dose) < DAY_MS,
    )
    .map((doses) => createConflict('tooMany', doses, limit));
}

/** Returns the other doses with an ingredient of `dose`, nearest in time first. */
function findRelatedDoses(dose: Dose, { doses }: MedicationHistory): Dose[] {
  return doses
    .filter((other) => other.id !== dose.id && hasCommonIngredient(dose, other))
    .sort((left, right) => getDistanceMs(dose, left) - getDistanceMs(dose, right));
}

/** Checks a new or edited `dose` against the doses before and after it. */
export function findDoseConflicts(dose: Dose, history: MedicationHistory): DoseConflict[] {
  const relatedDoses = findRelatedDoses(dose, history);
  const conflicts = getDoseLimits(dose, history, dose.start).flatMap((limit) => {
    const otherDoses = relatedDoses.filter((other) => hasCommonIngredient(other, limit.medicine));
    return [
      ...findGapConflicts(dose, otherDoses, limit),
      ...findCountConflicts(dose, otherDoses, limit),
    ];
  });
  return uniqBy(conflicts, ({ key }) => key);
}

/** Records on `dose` which doses the device had when it was checked. */
export function attachKnownDoses(dose: Dose, history: MedicationHistory): Dose {
  const knownDoses = findRelatedDoses(dose, history)
    .slice(0, MAX_KNOWN_DOSE_COUNT)
    .map(({ id, start }) => ({ id, start }));
  return { ...dose, knownDoses };
}

function wasCheckedAgainst({ id, knownDoses = [] }: Dose, other: Dose): boolean {
  return (
    id === other.id ||
    knownDoses.some((known) => known.id === other.id && known.start === other.start)
  );
}

/** Returns the conflicts that nobody confirmed, because no device had all their doses when saving. */
export function findUnconfirmedConflicts(history: MedicationHistory): DoseConflict[] {
  const conflicts = history.doses.flatMap((dose) => findDoseConflicts(dose, history));
  return uniqBy(conflicts, ({ key }) => key).filter(
    ({ doses }) => !doses.some((dose) => doses.every((other) => wasCheckedAgainst(dose, other))),
  );
}

/** Returns the doses of `conflicts`, each once, oldest first. */
export function listConflictDoses(conflicts: readonly DoseConflict[]): Dose[] {
  const doses = conflicts.flatMap((conflict) => conflict.doses);
  return sortBy(
    uniqBy(doses, ({ id }) => id),
    ['start'],
  );
}

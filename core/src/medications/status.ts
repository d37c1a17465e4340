import { orderBy, uniqBy } from 'es-toolkit';
import { DAY_MS, getElapsedMs, HOUR_MS, toInstant, type Instant } from '../time';
import { hasCommonIngredient, identifyMedicine, isSameMedicine } from './identity';
import { getDoseLimits, getDoseTimeMs, type DoseLimit, type MedicationHistory } from './limits';
import { hasScheduleEnded, isInSlot, listDailySlots, selectLatestSchedules } from './schedules';
import type { Dose, MedicationSchedule, Medicine } from './schemas';

export interface MedicineStatus {
  key: string;
  medicine: Medicine;
  /** It may have ended. */
  schedule?: MedicationSchedule;
  /** The latest dose with one of the medicine's ingredients. */
  lastDose?: Dose;
  /** In the 24 hours up to now. */
  doseCount: number;
  /** Defined while a dose would be too soon or too many. */
  notBefore?: Instant;
  /** The time of the next scheduled dose; in the past while it is due. */
  dueAt?: Instant;
  /** True if a dose now would count as the one at `dueAt`, and be within the limits. */
  canMarkGiven: boolean;
}

const DUE_SOON_MS = HOUR_MS;

/** Returns the earliest epoch time at which a dose after `doses` satisfies every limit. */
function getEarliestDoseMs(limits: DoseLimit[], doses: readonly Dose[]): number {
  const earliestTimesMs = limits.flatMap(({ medicine, minGapHours, maxDoseCount = Infinity }) => {
    const timesMs = doses
      .filter((dose) => hasCommonIngredient(dose, medicine))
      .map(getDoseTimeMs)
      .sort((left, right) => right - left);
    return [
      (timesMs[0] ?? -Infinity) + minGapHours * HOUR_MS,
      (timesMs[maxDoseCount - 1] ?? -Infinity) + DAY_MS,
    ];
  });
  return Math.max(...earliestTimesMs);
}

/**
 * Returns when the doses of `schedule` that nobody has given are due, each postponed until it is
 * within the limits. An interval counts from the last dose, so it has one such time.
 */
export function listDueTimes(
  schedule: MedicationSchedule,
  history: MedicationHistory,
  now: Instant,
  dayCount = 1,
): Instant[] {
  const earliestMs = getEarliestDoseMs(getDoseLimits(schedule, history, now), history.doses);
  const postponeTime = (dueAt: Instant) => toInstant(Math.max(Date.parse(dueAt), earliestMs));
  if (schedule.kind === 'daily') {
    const doses = history.doses.filter((dose) => isSameMedicine(dose, schedule));
    return listDailySlots(schedule.clockTimes, now, dayCount)
      .filter(
        (slot) =>
          !hasScheduleEnded(schedule, slot.dueAt) &&
          isInSlot(slot, postponeTime(slot.dueAt)) &&
          !doses.some(({ start }) => isInSlot(slot, start)),
      )
      .map(({ dueAt }) => postponeTime(dueAt));
  }
  if (schedule.kind !== 'interval' || hasScheduleEnded(schedule, now)) {
    return [];
  }
  return [postponeTime(schedule.startedAt)].filter((dueAt) => !hasScheduleEnded(schedule, dueAt));
}

export function getMedicineStatus(
  { medName, medSetId }: Medicine,
  history: MedicationHistory,
  now: Instant,
): MedicineStatus {
  const medicine = { medName, medSetId };
  const doses = history.doses.filter((dose) => hasCommonIngredient(dose, medicine));
  const schedule = selectLatestSchedules(history.schedules).find((candidate) =>
    isSameMedicine(candidate, medicine),
  );
  const limits = getDoseLimits(medicine, history, now);
  const earliestMs = getEarliestDoseMs(
    limits.filter(({ isHeuristic }) => !isHeuristic),
    doses,
  );
  const dueAt = schedule && listDueTimes(schedule, history, now)[0];
  const [slot] = schedule?.kind === 'daily' ? listDailySlots(schedule.clockTimes, now) : [];
  const nowMs = Date.parse(now);
  return {
    key: identifyMedicine(medicine).key,
    medicine,
    schedule,
    lastDose: orderBy(doses, ['start'], ['desc'])[0],
    doseCount: doses.filter((dose) => nowMs - getDoseTimeMs(dose) < DAY_MS).length,
    notBefore: earliestMs > nowMs ? toInstant(earliestMs) : undefined,
    dueAt,
    canMarkGiven:
      dueAt !== undefined &&
      getEarliestDoseMs(limits, doses) <= nowMs &&
      (slot ? isInSlot(slot, dueAt) : getElapsedMs(now, dueAt) <= DUE_SOON_MS),
  };
}

/** Returns one status per medicine that has a dose or a current schedule, most recently given first. */
export function listMedicineStatuses(history: MedicationHistory, now: Instant): MedicineStatus[] {
  const medicines = uniqBy<Medicine, string>(
    [...selectLatestSchedules(history.schedules), ...orderBy(history.doses, ['start'], ['desc'])],
    (medicine) => identifyMedicine(medicine).key,
  );
  const statuses = medicines
    .map((medicine) => getMedicineStatus(medicine, history, now))
    .filter(
      ({ schedule, lastDose, dueAt }) =>
        lastDose || dueAt || (schedule && !hasScheduleEnded(schedule, now)),
    );
  return orderBy(statuses, [({ lastDose }) => lastDose?.start ?? '', 'key'], ['desc', 'asc']);
}

/** True from an hour before a scheduled dose, provided that it is within the limits now. */
export function isDoseDue({ dueAt, canMarkGiven }: MedicineStatus, now: Instant): boolean {
  return canMarkGiven && dueAt !== undefined && getElapsedMs(now, dueAt) <= DUE_SOON_MS;
}

import {
  getBloodPressureLevel,
  getGlucoseLevel,
  getMeasuredMs,
  getMovementConcern,
  getUnit,
  MINUTE_MS,
  roundTo,
  SECOND_MS,
  toGlucoseDisplayValue,
  type BloodPressure,
  type GlucoseUnit,
  type HabitType,
  type KickSession,
  type PregnancyEvent,
  type UnitSystem,
  type ValueRange,
} from '@moonwren/core';
import { formatDuration } from '@i18n/formatDuration';
import { formatQuantity, getUnitLabel } from '@i18n/formatQuantity';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, ['wellness', 'format']);

export const MINUTES_PER_HOUR = 60;

export interface WellnessUnits {
  units: UnitSystem;
  glucoseUnit: GlucoseUnit;
}

export function formatBloodPressure({ systolicMmHg, diastolicMmHg }: BloodPressure): string {
  return t('bloodPressure.value', { systolicMmHg, diastolicMmHg });
}

/** "95 mg/dL" or "5.0 mmol/L". */
export function formatGlucose(glucoseMmolL: number, unit: GlucoseUnit): string {
  const value = toGlucoseDisplayValue(glucoseMmolL, unit);
  return t('format:quantity', {
    value: unit === 'mmolL' && Number.isInteger(value) ? value.toFixed(1) : value,
    unit: t(`unit.${unit}`),
  });
}

function appendWeightUnit(value: string, units: UnitSystem): string {
  return t('format:quantity', { value, unit: getUnitLabel(getUnit('weight', units)) });
}

/** "+8.2 kg". `gain` is already in kg or lb. */
export function formatGain(gain: number, units: UnitSystem): string {
  return appendWeightUnit(`${gain < 0 ? '−' : '+'}${Math.abs(gain)}`, units);
}

export function formatGainRange({ min, max }: ValueRange, units: UnitSystem): string {
  return appendWeightUnit(`${min}–${max}`, units);
}

/** `total` is a value of `sumHabitByDate`, or a mean of them. */
export function formatHabitTotal(type: HabitType, total: number): string {
  if (type === 'vitamin') {
    return t(total > 0 ? 'vitamin.taken' : 'vitamin.notTaken');
  }
  return type === 'water'
    ? t('glasses', { count: roundTo(total, 1) })
    : formatDuration(total * MINUTE_MS);
}

/** "45 sec", "5 min" or "1 min 10 sec". */
export function formatMinutesAndSeconds(durationMs: number): string {
  const minutes = Math.floor(durationMs / MINUTE_MS);
  const seconds = Math.floor((durationMs % MINUTE_MS) / SECOND_MS);
  if (minutes === 0) {
    return t('format:seconds', { seconds });
  }
  return t(seconds === 0 ? 'format:minutes' : 'contractions.minutesAndSeconds', {
    minutes,
    seconds,
  });
}

function formatKickSession(session: KickSession): string {
  const movements = t('kicks.movements', { count: session.kickCount });
  const durationMs = getMeasuredMs(session);
  return durationMs === undefined
    ? movements
    : t('kicks.result', { movements, duration: formatDuration(durationMs) });
}

export function formatEventValue(
  event: PregnancyEvent,
  { units, glucoseUnit }: WellnessUnits,
): string {
  switch (event.type) {
    case 'water':
      return formatHabitTotal(event.type, event.glassCount);
    case 'sleep':
      return formatHabitTotal(event.type, event.durationMinutes);
    case 'activity':
      return joinDetails(
        event.activityKind && t(`activityKind.${event.activityKind}`),
        formatHabitTotal(event.type, event.durationMinutes),
      );
    case 'vitamin':
      return t('vitamin.taken');
    case 'weight':
      return formatQuantity('weight', event.weightKg, units);
    case 'blood_pressure':
      return formatBloodPressure(event);
    case 'glucose':
      return joinDetails(
        formatGlucose(event.glucoseMmolL, glucoseUnit),
        t(`glucose.timing.${event.timing}`),
      );
    case 'kick_count':
      return formatKickSession(event);
    case 'contraction': {
      const durationMs = getMeasuredMs(event);
      return durationMs === undefined
        ? t('timer.unknownLength')
        : formatMinutesAndSeconds(durationMs);
    }
    case 'question':
      return event.text;
  }
}

/** A short label for an event that crosses a threshold. No label ever calls an event normal. */
export function formatEventFlag(event: PregnancyEvent): string | undefined {
  if (event.type === 'blood_pressure') {
    const level = getBloodPressureLevel(event);
    return level && t(`bloodPressure.level.${level}`);
  }
  if (event.type === 'glucose') {
    const level = getGlucoseLevel(event);
    return level && t(`glucose.level.${level}`);
  }
  if (event.type === 'kick_count') {
    const concern = getMovementConcern(event, event.end ?? event.start);
    return concern && t(`kicks.concern.${concern}`);
  }
  return undefined;
}

import { intersection, minBy, orderBy } from 'es-toolkit';
import {
  countMonthsBetween,
  DAY_MS,
  getElapsedMs,
  toLocalDate,
  type CalendarDate,
  type Instant,
} from '../time';
import { findEpisodeStart } from './episodes';
import { EMERGENCY_ILLNESS_SYMPTOMS, type TemperatureReading } from './schemas';

export const TEMPERATURE_THRESHOLDS_C = { low: 36, fever: 38, high: 39, veryHigh: 40 };

const YOUNG_INFANT_MONTHS = 3;
const INFANT_MONTHS = 6;
const TODDLER_MONTHS = 24;
const CHILD_PERSISTENT_FEVER_MS = 3 * DAY_MS;

/** `tempC` is absent while a form has symptoms but no valid reading. */
type Observation = Pick<TemperatureReading, 'id' | 'start' | 'symptoms'> & { tempC?: number };

interface Findings {
  ageMonths: number;
  hasEmergencySymptom: boolean;
  isLow: boolean;
  isFever: boolean;
  isHigh: boolean;
  /** Readings above `veryHigh` in this fever; 0 unless this reading is one. */
  veryHighCount: number;
  feverDurationMs: number;
}

interface AdviceRule {
  code: string;
  urgency: 'emergency' | 'callNow' | 'call' | 'monitor';
  isMatch(findings: Findings): boolean;
}

/** Most urgent first. */
const ADVICE_RULES = [
  {
    code: 'emergencySymptom',
    urgency: 'emergency',
    isMatch: ({ hasEmergencySymptom }) => hasEmergencySymptom,
  },
  {
    code: 'youngInfantFever',
    urgency: 'callNow',
    isMatch: ({ isFever, ageMonths }) => isFever && ageMonths < YOUNG_INFANT_MONTHS,
  },
  {
    code: 'youngInfantLow',
    urgency: 'callNow',
    isMatch: ({ isLow, ageMonths }) => isLow && ageMonths < YOUNG_INFANT_MONTHS,
  },
  {
    code: 'repeatedVeryHigh',
    urgency: 'callNow',
    isMatch: ({ veryHighCount }) => veryHighCount > 1,
  },
  { code: 'low', urgency: 'callNow', isMatch: ({ isLow }) => isLow },
  {
    code: 'infantHighFever',
    urgency: 'call',
    isMatch: ({ isHigh, ageMonths }) => isHigh && ageMonths < INFANT_MONTHS,
  },
  { code: 'veryHigh', urgency: 'call', isMatch: ({ veryHighCount }) => veryHighCount === 1 },
  {
    code: 'persistentFever',
    urgency: 'call',
    isMatch: ({ feverDurationMs, ageMonths }) =>
      feverDurationMs > DAY_MS && ageMonths < TODDLER_MONTHS,
  },
  {
    code: 'childPersistentFever',
    urgency: 'call',
    isMatch: ({ feverDurationMs }) => feverDurationMs > CHILD_PERSISTENT_FEVER_MS,
  },
  { code: 'fever', urgency: 'monitor', isMatch: ({ isFever }) => isFever },
] as const satisfies readonly AdviceRule[];

export type TemperatureAdvice = Pick<(typeof ADVICE_RULES)[number], 'code' | 'urgency'>;

export function isFeverReading({ tempC }: Pick<Observation, 'tempC'>): boolean {
  return tempC !== undefined && tempC >= TEMPERATURE_THRESHOLDS_C.fever;
}

function collectFindings(
  observation: Observation,
  readings: readonly TemperatureReading[],
  birthDate: CalendarDate,
): Findings {
  const { id, start, tempC = NaN, symptoms = [] } = observation;
  const { low, high, veryHigh } = TEMPERATURE_THRESHOLDS_C;
  const isFever = isFeverReading(observation);
  const earlierFevers = readings.filter(
    (other) => isFever && other.id !== id && other.start <= start && isFeverReading(other),
  );
  const feverStart = findEpisodeStart(earlierFevers, start);
  const earlierVeryHighCount = earlierFevers.filter(
    (other) => other.start >= feverStart && other.tempC > veryHigh,
  ).length;
  return {
    ageMonths: countMonthsBetween(birthDate, toLocalDate(start)),
    hasEmergencySymptom: intersection(symptoms, EMERGENCY_ILLNESS_SYMPTOMS).length > 0,
    isLow: tempC < low,
    isFever,
    isHigh: tempC >= high,
    veryHighCount: tempC > veryHigh ? earlierVeryHighCount + 1 : 0,
    feverDurationMs: getElapsedMs(feverStart, start),
  };
}

/** Returns the advice for `observation`, by the age at that time and the `readings` before it. */
export function getTemperatureAdvice(
  observation: Observation,
  readings: readonly TemperatureReading[],
  birthDate: CalendarDate,
): TemperatureAdvice | undefined {
  const findings = collectFindings(observation, readings, birthDate);
  return ADVICE_RULES.find(({ isMatch }) => isMatch(findings));
}

/**
 * Returns the most urgent advice of the last 24 hours. A later normal reading does not cancel
 * advice to call, since a fever medicine lowers the reading without treating its cause.
 */
export function findCurrentAdvice(
  readings: readonly TemperatureReading[],
  birthDate: CalendarDate,
  now: Instant,
): { advice: TemperatureAdvice; reading: TemperatureReading } | undefined {
  const candidates = orderBy(readings, ['start'], ['desc'])
    .filter(({ start }) => getElapsedMs(start, now) < DAY_MS)
    .flatMap((reading, index) => {
      const advice = getTemperatureAdvice(reading, readings, birthDate);
      return advice && (index === 0 || advice.urgency !== 'monitor') ? [{ advice, reading }] : [];
    });
  return minBy(candidates, ({ advice }) =>
    ADVICE_RULES.findIndex(({ code }) => code === advice.code),
  );
}

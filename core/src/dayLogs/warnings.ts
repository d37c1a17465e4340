import { sortBy, uniqBy } from 'es-toolkit';
import { TERM_START_DAYS } from '../pregnancy/gestation';
import { addDays, DAY_MS, getElapsedMs, toLocalDate, type Instant } from '../time';
import {
  isCatalogSymptom,
  isSymptomOffered,
  isUrgentSymptom,
  type CatalogSymptom,
} from './catalog';
import { getSeverity, type LoggedSymptoms } from './editing';
import type { DayLog, Flow, Severity } from './schemas';
import type { LogContext, LogStage } from './stage';
import { getSeverityLevel } from './summary';

/** Most urgent first: emergency services, the midwife or doctor at once, or on the same day. */
export const CARE_URGENCIES = ['emergency', 'now', 'today'] as const;
export type CareUrgency = (typeof CARE_URGENCIES)[number];

/** How long a saved warning sign or reading keeps warning. */
export const CONCERN_WINDOW_MS = DAY_MS;

export interface DayLogWarning {
  /** A symptom, or the amount of bleeding. */
  sign: CatalogSymptom | Exclude<Flow, 'none'>;
  urgency: CareUrgency;
}

interface SeverityRule {
  symptom: CatalogSymptom;
  minSeverity: Severity;
  urgency: CareUrgency;
  /** Default: the `pregnancy` and `postpartum` stages. */
  isApplicable?(context: LogContext): boolean;
}

const EMERGENCY_SYMPTOMS: readonly CatalogSymptom[] = [
  'chest_pain',
  'breathing_difficulty',
  'fainting',
  'thoughts_of_harm',
];

function isPregnant({ stage }: LogContext): boolean {
  return stage === 'pregnancy';
}

function isPreterm({ gestation }: LogContext): boolean {
  return gestation !== undefined && gestation.gestationDays < TERM_START_DAYS;
}

/** Symptoms outside the `urgent` group that are warning signs from `minSeverity` up. */
const SEVERITY_RULES: readonly SeverityRule[] = [
  { symptom: 'dizziness', minSeverity: 'mild', urgency: 'now' },
  { symptom: 'headache', minSeverity: 'strong', urgency: 'now' },
  { symptom: 'vomiting', minSeverity: 'strong', urgency: 'now' },
  { symptom: 'cramps', minSeverity: 'strong', urgency: 'now' },
  { symptom: 'pelvic_pain', minSeverity: 'strong', urgency: 'now' },
  { symptom: 'tightenings', minSeverity: 'moderate', urgency: 'now', isApplicable: isPreterm },
  { symptom: 'cramps', minSeverity: 'moderate', urgency: 'now', isApplicable: isPreterm },
  { symptom: 'back_pain', minSeverity: 'strong', urgency: 'now', isApplicable: isPreterm },
  { symptom: 'nausea', minSeverity: 'strong', urgency: 'today' },
  { symptom: 'itching', minSeverity: 'moderate', urgency: 'today', isApplicable: isPregnant },
];

function getSymptomUrgency(
  symptom: CatalogSymptom,
  severity: Severity | undefined,
  context: LogContext,
): CareUrgency | undefined {
  if (EMERGENCY_SYMPTOMS.includes(symptom)) {
    return 'emergency';
  }
  if (isUrgentSymptom(symptom) && isSymptomOffered(symptom, context.stage)) {
    return 'now';
  }
  return SEVERITY_RULES.find(
    (rule) =>
      rule.symptom === symptom &&
      getSeverityLevel(severity) >= getSeverityLevel(rule.minSeverity) &&
      (rule.isApplicable?.(context) ?? context.stage !== 'cycle'),
  )?.urgency;
}

function isBleedingUrgent(flow: Flow, stage: LogStage): flow is Exclude<Flow, 'none'> {
  return stage === 'pregnancy' ? flow !== 'none' : stage === 'postpartum' && flow === 'heavy';
}

/** Returns the distinct warning signs in `dayLogs`, most urgent first. */
export function findDayLogWarnings(
  dayLogs: readonly (LoggedSymptoms & { flow: Flow })[],
  context: LogContext,
): DayLogWarning[] {
  const warnings: DayLogWarning[] = [];
  for (const dayLog of dayLogs) {
    if (isBleedingUrgent(dayLog.flow, context.stage)) {
      warnings.push({ sign: dayLog.flow, urgency: 'now' });
    }
    for (const sign of dayLog.symptoms.filter(isCatalogSymptom)) {
      const urgency = getSymptomUrgency(sign, getSeverity(dayLog, sign), context);
      if (urgency !== undefined) {
        warnings.push({ sign, urgency });
      }
    }
  }
  const sortedWarnings = sortBy(warnings, [({ urgency }) => CARE_URGENCIES.indexOf(urgency)]);
  return uniqBy(sortedWarnings, ({ sign }) => sign);
}

/** True for today's log, and for yesterday's if it was saved within `CONCERN_WINDOW_MS`. */
export function isRecentDayLog({ date, updatedAt }: DayLog, now: Instant): boolean {
  const today = toLocalDate(now);
  return (
    date === today ||
    (date === addDays(today, -1) && getElapsedMs(updatedAt, now) < CONCERN_WINDOW_MS)
  );
}

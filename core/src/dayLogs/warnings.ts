import { sortBy } from 'es-toolkit';
import { TERM_START_DAYS } from '../pregnancy/gestation';
import {
  isCatalogSymptom,
  isSymptomOffered,
  isUrgentSymptom,
  type CatalogSymptom,
} from './catalog';
import { getSeverity, type LoggedSymptoms } from './editing';
import type { Flow, Severity } from './schemas';
import type { LogContext, LogStage } from './stage';
import { getSeverityLevel } from './summary';

/** Most urgent first: emergency services, the midwife or doctor at once, or on the same day. */
export const CARE_URGENCIES = ['emergency', 'now', 'today'] as const;
export type CareUrgency = (typeof CARE_URGENCIES)[number];

export interface DayLogWarning {
  sign: CatalogSymptom | 'bleeding';
  urgency: CareUrgency;
}

interface SeverityRule {
  minSeverity: Severity;
  urgency: CareUrgency;
  /** Default: throughout pregnancy and the year after a birth. */
  isApplicable?(context: LogContext): boolean;
}

const EMERGENCY_SYMPTOMS: readonly CatalogSymptom[] = [
  'chest_pain',
  'breathing_difficulty',
  'fainting',
  'thoughts_of_harm',
];

function isPreterm({ gestation }: LogContext): boolean {
  return gestation !== undefined && gestation.gestationDays < TERM_START_DAYS;
}

/** Symptoms outside the `urgent` group that are warning signs from `minSeverity` up. */
const SEVERITY_RULES: Partial<Record<CatalogSymptom, SeverityRule>> = {
  dizziness: { minSeverity: 'mild', urgency: 'now' },
  headache: { minSeverity: 'strong', urgency: 'now' },
  vomiting: { minSeverity: 'strong', urgency: 'now' },
  cramps: { minSeverity: 'strong', urgency: 'now' },
  pelvic_pain: { minSeverity: 'strong', urgency: 'now' },
  tightenings: { minSeverity: 'moderate', urgency: 'now', isApplicable: isPreterm },
  nausea: { minSeverity: 'strong', urgency: 'today' },
  itching: {
    minSeverity: 'moderate',
    urgency: 'today',
    isApplicable: ({ stage }) => stage === 'pregnancy',
  },
};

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
  const rule = SEVERITY_RULES[symptom];
  if (rule === undefined || context.stage === 'cycle' || rule.isApplicable?.(context) === false) {
    return undefined;
  }
  return getSeverityLevel(severity) >= getSeverityLevel(rule.minSeverity)
    ? rule.urgency
    : undefined;
}

function isBleedingUrgent(flow: Flow, stage: LogStage): boolean {
  return stage === 'pregnancy' ? flow !== 'none' : stage === 'postpartum' && flow === 'heavy';
}

/** Returns the warning signs in `dayLog`, most urgent first. */
export function findDayLogWarnings(
  dayLog: LoggedSymptoms & { flow: Flow },
  context: LogContext,
): DayLogWarning[] {
  const warnings: DayLogWarning[] = isBleedingUrgent(dayLog.flow, context.stage)
    ? [{ sign: 'bleeding', urgency: 'now' }]
    : [];
  for (const sign of new Set(dayLog.symptoms.filter(isCatalogSymptom))) {
    const urgency = getSymptomUrgency(sign, getSeverity(dayLog, sign), context);
    if (urgency !== undefined) {
      warnings.push({ sign, urgency });
    }
  }
  return sortBy(warnings, [({ urgency }) => CARE_URGENCIES.indexOf(urgency)]);
}

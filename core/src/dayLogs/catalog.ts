import type { LogStage } from './stage';

export const SYMPTOM_GROUPS = ['digestion', 'pain', 'body', 'mind', 'urgent'] as const;
export type SymptomGroup = (typeof SYMPTOM_GROUPS)[number];

const ALL_STAGES: readonly LogStage[] = ['cycle', 'pregnancy', 'postpartum'];
const PREGNANCY: readonly LogStage[] = ['pregnancy'];
const POSTPARTUM: readonly LogStage[] = ['postpartum'];
const MATERNAL: readonly LogStage[] = ['pregnancy', 'postpartum'];
const NOT_PREGNANT: readonly LogStage[] = ['cycle', 'postpartum'];

/** The keys are stored in day logs, so they never change. */
const CATALOG = {
  nausea: { group: 'digestion', stages: ALL_STAGES },
  vomiting: { group: 'digestion', stages: MATERNAL },
  heartburn: { group: 'digestion', stages: PREGNANCY },
  bloating: { group: 'digestion', stages: ALL_STAGES },
  constipation: { group: 'digestion', stages: ALL_STAGES },
  diarrhea: { group: 'digestion', stages: ALL_STAGES },
  cravings: { group: 'digestion', stages: ALL_STAGES },
  food_aversions: { group: 'digestion', stages: PREGNANCY },
  cramps: { group: 'pain', stages: ALL_STAGES },
  headache: { group: 'pain', stages: ALL_STAGES },
  back_pain: { group: 'pain', stages: ALL_STAGES },
  pelvic_pain: { group: 'pain', stages: ALL_STAGES },
  tender_breasts: { group: 'pain', stages: ALL_STAGES },
  leg_cramps: { group: 'pain', stages: PREGNANCY },
  tightenings: { group: 'pain', stages: PREGNANCY },
  fatigue: { group: 'body', stages: ALL_STAGES },
  insomnia: { group: 'body', stages: ALL_STAGES },
  dizziness: { group: 'body', stages: ALL_STAGES },
  swollen_feet: { group: 'body', stages: PREGNANCY },
  frequent_urination: { group: 'body', stages: PREGNANCY },
  congestion: { group: 'body', stages: PREGNANCY },
  itching: { group: 'body', stages: PREGNANCY },
  hemorrhoids: { group: 'body', stages: MATERNAL },
  acne: { group: 'body', stages: NOT_PREGNANT },
  night_sweats: { group: 'body', stages: NOT_PREGNANT },
  anxiety: { group: 'mind', stages: ALL_STAGES },
  irritability: { group: 'mind', stages: ALL_STAGES },
  mood_swings: { group: 'mind', stages: ALL_STAGES },
  brain_fog: { group: 'mind', stages: ALL_STAGES },
  reduced_movement: { group: 'urgent', stages: PREGNANCY },
  fluid_leak: { group: 'urgent', stages: PREGNANCY },
  persistent_headache: { group: 'urgent', stages: MATERNAL },
  vision_changes: { group: 'urgent', stages: MATERNAL },
  face_or_hand_swelling: { group: 'urgent', stages: MATERNAL },
  fever: { group: 'urgent', stages: MATERNAL },
  severe_abdominal_pain: { group: 'urgent', stages: MATERNAL },
  fainting: { group: 'urgent', stages: MATERNAL },
  painful_swollen_limb: { group: 'urgent', stages: MATERNAL },
  foul_discharge: { group: 'urgent', stages: POSTPARTUM },
  extreme_exhaustion: { group: 'urgent', stages: MATERNAL },
  chest_pain: { group: 'urgent', stages: MATERNAL },
  breathing_difficulty: { group: 'urgent', stages: MATERNAL },
  racing_heart: { group: 'urgent', stages: MATERNAL },
  thoughts_of_harm: { group: 'urgent', stages: MATERNAL },
} satisfies Record<string, { group: SymptomGroup; stages: readonly LogStage[] }>;

export type CatalogSymptom = keyof typeof CATALOG;

export const CATALOG_SYMPTOMS = Object.keys(CATALOG) as CatalogSymptom[];
const CATALOG_SYMPTOM_SET = new Set<string>(CATALOG_SYMPTOMS);

export function isCatalogSymptom(symptom: string): symptom is CatalogSymptom {
  return CATALOG_SYMPTOM_SET.has(symptom);
}

/** An urgent symptom is a warning sign at any strength, so it is logged without a severity. */
export function isUrgentSymptom(symptom: string): boolean {
  return isCatalogSymptom(symptom) && CATALOG[symptom].group === 'urgent';
}

/** A user's own symptom is offered in every stage. */
export function isSymptomOffered(symptom: string, stage: LogStage): boolean {
  return !isCatalogSymptom(symptom) || CATALOG[symptom].stages.includes(stage);
}

export function listGroupSymptoms(group: SymptomGroup, stage: LogStage): CatalogSymptom[] {
  return CATALOG_SYMPTOMS.filter(
    (symptom) => CATALOG[symptom].group === group && isSymptomOffered(symptom, stage),
  );
}

import { CATALOG_SYMPTOMS, isCatalogSymptom, type Severity } from '@moonwren/core';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'symptoms');

/** A catalog symptom's translated name, or the user's own symptom as she typed it. */
export function getSymptomLabel(symptom: string): string {
  return isCatalogSymptom(symptom) ? t(`name.${symptom}`) : symptom;
}

/** "Heartburn · mild". */
export function describeSymptom(symptom: string, severity: Severity | undefined): string {
  return joinDetails(getSymptomLabel(symptom), severity && t(`inlineSeverity.${severity}`));
}

/** Returns the catalog symptom or member of `customSymptoms` that `name` spells, otherwise `name`. */
export function resolveSymptomName(name: string, customSymptoms: readonly string[]): string {
  const isMatch = (text: string) => text.toLowerCase() === name.toLowerCase();
  const match = [...CATALOG_SYMPTOMS, ...customSymptoms].find(
    (symptom) => isMatch(symptom) || isMatch(getSymptomLabel(symptom)),
  );
  return match ?? name;
}

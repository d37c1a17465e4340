import type { TemperatureReading, UnitSystem } from '@moonwren/core';
import { formatQuantity } from '@i18n/formatQuantity';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';

const t = i18n.getFixedT(null, 'temperature');

export function formatTemperature(tempC: number, units: UnitSystem): string {
  return formatQuantity('temperature', tempC, units);
}

/** "Rectal · Fussy, Cough". */
export function formatReadingDetails({ method, symptoms = [] }: TemperatureReading): string {
  return joinDetails(
    method && t(`method.${method}`),
    symptoms.map((symptom) => t(`symptom.${symptom}`)).join(', '),
  );
}

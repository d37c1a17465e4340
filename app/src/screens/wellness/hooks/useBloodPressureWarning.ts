import {
  BLOOD_PRESSURE_URGENCIES,
  hasPreeclampsiaSymptom,
  type BloodPressureLevel,
  type CareUrgency,
} from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useRecentDayLogs } from '@screens/symptoms/hooks/useRecentDayLogs';

/** The warning for a reading at `level`, given the recently logged symptoms. */
export function useBloodPressureWarning(
  level: BloodPressureLevel | undefined,
): { urgency: CareUrgency; reason: string } | undefined {
  const { t } = useTranslation('wellness', { keyPrefix: 'bloodPressure.warning' });
  const hasSymptom = useRecentDayLogs().some(({ symptoms }) => hasPreeclampsiaSymptom(symptoms));
  return level === 'high' && hasSymptom
    ? { urgency: 'now', reason: t('highWithSymptom') }
    : level && { urgency: BLOOD_PRESSURE_URGENCIES[level], reason: t(level) };
}

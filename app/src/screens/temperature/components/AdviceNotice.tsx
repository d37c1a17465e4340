import { TEMPERATURE_THRESHOLDS_C, type TemperatureAdvice } from '@moonwren/core';
import { compact, mapValues } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import { Notice } from '@components/ui';
import { useUnits } from '@hooks/useUser';
import { formatTemperature } from '../formatReading';

export function AdviceNotice({ advice, detail }: { advice: TemperatureAdvice; detail?: string }) {
  const { t } = useTranslation('temperature');
  const units = useUnits();
  const thresholds = mapValues(TEMPERATURE_THRESHOLDS_C, (tempC) =>
    formatTemperature(tempC, units),
  );
  return (
    <Notice
      accent={advice.urgency === 'monitor' ? 'warning' : 'danger'}
      title={t(`urgency.${advice.urgency}`)}
      message={compact([t(`advice.${advice.code}`, thresholds), detail]).join(' ')}
    />
  );
}

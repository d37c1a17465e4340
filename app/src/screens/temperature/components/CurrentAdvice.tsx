import { findCurrentAdvice, type Baby, type TemperatureReading } from '@moonwren/core';
import { useTranslation } from 'react-i18next';
import { useNow } from '@hooks/useNow';
import { useUnits } from '@hooks/useUser';
import { formatTimeSince } from '@i18n/formatDuration';
import { formatTemperature } from '../formatReading';
import { AdviceNotice } from './AdviceNotice';

interface CurrentAdviceProps {
  baby: Baby;
  /** Newest first. */
  readings: readonly TemperatureReading[];
}

export function CurrentAdvice({ baby, readings }: CurrentAdviceProps) {
  const { t } = useTranslation('temperature');
  const now = useNow();
  const units = useUnits();
  const current = findCurrentAdvice(readings, baby.birthDate, now);
  if (current === undefined) {
    return null;
  }
  const { advice, reading } = current;
  const detail = t('earlierReading', {
    value: formatTemperature(reading.tempC, units),
    timeSince: formatTimeSince(reading.start, now).toLowerCase(),
  });
  return <AdviceNotice advice={advice} detail={reading === readings[0] ? undefined : detail} />;
}

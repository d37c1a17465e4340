import {
  addMilliseconds,
  BLOOD_PRESSURE_LEVELS,
  CONCERN_WINDOW_MS,
  findRecentConcern,
  getBloodPressureLevel,
  getContractionConcern,
  getGestation,
  getGlucoseLevel,
  getMovementConcern,
  GLUCOSE_URGENCIES,
  toLocalDate,
  toLocalInstant,
  type CareUrgency,
  type Instant,
  type Pregnancy,
  type PregnancyEvent,
  type PregnancyEventType,
} from '@moonwren/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useCurrentDate, useNow } from '@hooks/useNow';
import { formatDayAndTime } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { CareWarning } from '@screens/symptoms/components/CareWarning';
import { formatEventValue } from '../formatWellness';
import { useBloodPressureWarning } from '../hooks/useBloodPressureWarning';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';

function useRecentEvents<Type extends PregnancyEventType>(pregnancyId: string, type: Type) {
  const from = addMilliseconds(toLocalInstant(useCurrentDate()), -CONCERN_WINDOW_MS);
  return usePregnancyEvents(pregnancyId, { types: [type], from });
}

function ReadingWarning({
  reading,
  urgency,
  advice,
}: {
  reading: PregnancyEvent;
  urgency: CareUrgency;
  advice: string;
}) {
  const { t } = useTranslation('wellness');
  const value = formatEventValue(reading, useWellnessPreferences());
  const time = formatDayAndTime(reading.start, useNow());
  return (
    <CareWarning
      urgency={urgency}
      reason={t('readings.warning', { advice, reading: joinDetails(value, time) })}
    />
  );
}

export function BloodPressureWarning({ pregnancyId }: { pregnancyId: string }) {
  const readings = useRecentEvents(pregnancyId, 'blood_pressure');
  const match = findRecentConcern(readings, BLOOD_PRESSURE_LEVELS, getBloodPressureLevel, useNow());
  const warning = useBloodPressureWarning(match?.concern);
  return (
    match &&
    warning && (
      <ReadingWarning reading={match.event} urgency={warning.urgency} advice={warning.reason} />
    )
  );
}

export function GlucoseWarning({ pregnancyId }: { pregnancyId: string }) {
  const { t } = useTranslation('wellness');
  const readings = useRecentEvents(pregnancyId, 'glucose');
  const match = findRecentConcern(
    readings,
    ['veryLow', 'low', 'veryHigh'],
    getGlucoseLevel,
    useNow(),
  );
  return (
    match && (
      <ReadingWarning
        reading={match.event}
        urgency={GLUCOSE_URGENCIES[match.concern]}
        advice={t(`glucose.warning.${match.concern}`)}
      />
    )
  );
}

interface TimerWarningProps {
  pregnancy: Pregnancy;
  now: Instant;
  /** Rendered while there is no warning. */
  fallback?: ReactNode;
}

export function MovementWarning({ pregnancy, now, fallback }: TimerWarningProps) {
  const { t } = useTranslation('wellness');
  const sessions = useRecentEvents(pregnancy.id, 'kick_count');
  const match = findRecentConcern(sessions, ['changed', 'tooFew'], getMovementConcern, now);
  return match ? (
    <CareWarning urgency="now" reason={t(`kicks.warning.${match.concern}`)} />
  ) : (
    fallback
  );
}

export function ContractionWarning({ pregnancy, now, fallback }: TimerWarningProps) {
  const { t } = useTranslation('wellness');
  const contractions = useRecentEvents(pregnancy.id, 'contraction');
  const { gestationDays } = getGestation(pregnancy.dueDate, toLocalDate(now));
  const concern = getContractionConcern(contractions, gestationDays, now);
  return concern ? (
    <CareWarning urgency="now" reason={t(`contractions.warning.${concern}`)} />
  ) : (
    fallback
  );
}

/** The warnings that apply only while `pregnancy` is active. */
export function PregnancyWarnings({ pregnancy }: { pregnancy: Pregnancy }) {
  const now = useNow();
  return (
    <>
      <MovementWarning pregnancy={pregnancy} now={now} />
      <ContractionWarning pregnancy={pregnancy} now={now} />
      <GlucoseWarning pregnancyId={pregnancy.id} />
    </>
  );
}

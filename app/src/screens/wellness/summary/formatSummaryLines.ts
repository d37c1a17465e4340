import {
  calculateWeightGain,
  getBloodPressureLevel,
  getGlucoseLevel,
  HABIT_TYPES,
  isUrgentSymptom,
  roundTo,
  SCORE_NAMES,
  SCORE_RANGE,
  sumHabitByDate,
  summarizeContractions,
  toLocalDate,
  type CalendarDate,
  type Contraction,
  type DayLogSummary,
  type KickSession,
  type PregnancyEvent,
  type PregnancyEventOf,
  type PregnancyEventType,
  type UnitSystem,
} from '@moonwren/core';
import { compact, groupBy, mean, meanBy } from 'es-toolkit';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatCalendarDate, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { getSymptomLabel } from '@screens/symptoms/symptomLabels';
import {
  formatBloodPressure,
  formatEventFlag,
  formatEventValue,
  formatGain,
  formatHabitTotal,
  formatMinutesAndSeconds,
  type WellnessUnits,
} from '../formatWellness';

const t = i18n.getFixedT(null, ['wellness', 'format', 'symptoms', 'dayLog']);

const LATEST_ENTRY_COUNT = 5;

/** A sentence, or a labeled value. */
export type SummaryLine = string | { label: string; value: string; isFlagged: boolean };

const createLine = (label: string, value: string, isFlagged = false) => ({
  label,
  value,
  isFlagged,
});
const formatDayCount = (count: number) => t('format:days', { count });
const formatEventDate = ({ start }: PregnancyEvent) => formatCalendarDate(toLocalDate(start));

export function selectEvents<Type extends PregnancyEventType>(
  events: readonly PregnancyEvent[],
  type: Type,
) {
  return events.filter((event): event is PregnancyEventOf<Type> => event.type === type);
}

/** `overview`, then the latest entries and every flagged one. Empty without `events`. */
function formatEntryLines(
  events: readonly PregnancyEvent[],
  overview: string,
  units: WellnessUnits,
): SummaryLine[] {
  const lines = events.flatMap((event, index) => {
    const flag = formatEventFlag(event);
    if (index >= LATEST_ENTRY_COUNT && flag === undefined) {
      return [];
    }
    const time = t('format:dayAndTime', {
      day: formatEventDate(event),
      time: formatClockTime(event.start),
    });
    return createLine(time, joinDetails(formatEventValue(event, units), flag), flag !== undefined);
  });
  const omittedCount = events.length - lines.length;
  return compact([
    events.length > 0 && overview,
    ...lines,
    omittedCount > 0 && t('summary.omitted', { count: omittedCount }),
  ]);
}

export function formatSymptomLines({
  loggedDayCount,
  symptoms,
  bleedingDays,
  averageScores,
}: DayLogSummary): SummaryLine[] {
  const bleeding = bleedingDays.map(
    ({ date, flow }) => `${formatCalendarDate(date)} (${t(`dayLog:flow.${flow}`)})`,
  );
  return compact([
    loggedDayCount > 0 && t('summary.checkIns', { count: loggedDayCount }),
    bleeding.length > 0 && createLine(t('summary.bleeding'), bleeding.join(', '), true),
    ...symptoms.map(({ symptom, dayCount, peakSeverity, lastDate }) =>
      createLine(
        getSymptomLabel(symptom),
        joinDetails(
          formatDayCount(dayCount),
          peakSeverity &&
            t(
              dayCount > 1
                ? `summary.peakSeverity.${peakSeverity}`
                : `symptoms:inlineSeverity.${peakSeverity}`,
            ),
          isUrgentSymptom(symptom) && t('summary.lastDate', { date: formatCalendarDate(lastDate) }),
        ),
        isUrgentSymptom(symptom),
      ),
    ),
    ...SCORE_NAMES.map((name) => {
      const score = averageScores[name];
      return (
        score !== undefined &&
        createLine(
          t(`dayLog:score.${name}.label`),
          t('summary.score', { score: roundTo(score, 1), max: SCORE_RANGE.max }),
        )
      );
    }),
  ]);
}

export function formatWeightLines(
  [latest, ...earlierWeights]: readonly PregnancyEventOf<'weight'>[],
  prePregnancyWeightKg: number | undefined,
  units: UnitSystem,
): SummaryLine[] {
  if (latest === undefined) {
    return [];
  }
  const earliest = earlierWeights.at(-1);
  const formatGainFrom = (baselineKg: number) =>
    formatGain(calculateWeightGain(latest.weightKg, baselineKg, units), units);
  return compact([
    createLine(formatEventDate(latest), formatQuantity('weight', latest.weightKg, units)),
    earliest &&
      t('summary.change', {
        gain: formatGainFrom(earliest.weightKg),
        date: formatEventDate(earliest),
      }),
    prePregnancyWeightKg !== undefined &&
      t('summary.totalGain', { gain: formatGainFrom(prePregnancyWeightKg) }),
  ]);
}

export function formatBloodPressureLines(
  readings: readonly PregnancyEventOf<'blood_pressure'>[],
  units: WellnessUnits,
): SummaryLine[] {
  const average = formatBloodPressure({
    systolicMmHg: Math.round(meanBy(readings, ({ systolicMmHg }) => systolicMmHg)),
    diastolicMmHg: Math.round(meanBy(readings, ({ diastolicMmHg }) => diastolicMmHg)),
  });
  const overview = joinDetails(
    t('summary.readings', { count: readings.length }),
    t('summary.average', { value: average }),
    t('summary.highCount', { count: readings.filter(getBloodPressureLevel).length }),
  );
  return formatEntryLines(readings, overview, units);
}

export function formatGlucoseLines(
  readings: readonly PregnancyEventOf<'glucose'>[],
  units: WellnessUnits,
): SummaryLine[] {
  const overview = joinDetails(
    t('summary.readings', { count: readings.length }),
    t('summary.outOfTargetCount', { count: readings.filter(getGlucoseLevel).length }),
  );
  return formatEntryLines(readings, overview, units);
}

export function formatMovementLines(
  sessions: readonly KickSession[],
  units: WellnessUnits,
): SummaryLine[] {
  return formatEntryLines(sessions, t('summary.counts', { count: sessions.length }), units);
}

/** One line per day. */
export function formatContractionLines(contractions: readonly Contraction[]): SummaryLine[] {
  return Object.entries(groupBy(contractions, formatEventDate)).map(([date, dayContractions]) => {
    const { count, averageDurationMs, averageIntervalMs } = summarizeContractions(dayContractions);
    return createLine(
      date,
      joinDetails(
        t('summary.timedCount', { count }),
        averageDurationMs !== undefined &&
          t('contractions.duration', { duration: formatMinutesAndSeconds(averageDurationMs) }),
        averageIntervalMs !== undefined &&
          t('contractions.interval', { duration: formatMinutesAndSeconds(averageIntervalMs) }),
      ),
    );
  });
}

/** Averages leave out `today`, whose total is incomplete. */
export function formatHabitLines(
  events: readonly PregnancyEvent[],
  today: CalendarDate,
): SummaryLine[] {
  return HABIT_TYPES.flatMap((type) => {
    const totals = [...sumHabitByDate(selectEvents(events, type))]
      .filter(([date]) => type === 'vitamin' || date < today)
      .map(([, total]) => total);
    if (totals.length === 0) {
      return [];
    }
    const values = {
      days: formatDayCount(totals.length),
      value: formatHabitTotal(type, mean(totals)),
    };
    return createLine(
      t(`type.${type}`),
      t(type === 'vitamin' ? 'summary.vitaminDays' : 'summary.habitAverage', values),
    );
  });
}

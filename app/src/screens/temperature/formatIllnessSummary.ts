import {
  addDays,
  countDaysBetween,
  getDayBounds,
  groupDosesByMedicine,
  isFeverReading,
  selectDayEvents,
  summarizeDay,
  toLocalDate,
  type Baby,
  type BabyEvent,
  type CalendarDate,
  type Instant,
  type TemperatureReading,
  type UnitSystem,
} from '@moonwren/core';
import { compact, maxBy, range, sortBy, upperFirst } from 'es-toolkit';
import { formatAge } from '@i18n/formatDuration';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatCalendarDate, formatClockTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { formatIngredients, formatMedicineName } from '@screens/medications/formatMedicine';
import { formatReadingDetails, formatTemperature } from './formatReading';

interface Illness {
  baby: Baby;
  /** The baby's events since the start of `firstDate`. */
  events: readonly BabyEvent[];
  firstDate: CalendarDate;
  now: Instant;
  units: UnitSystem;
}

interface SummarySection {
  heading: string;
  lines: string[];
}

const t = i18n.getFixedT(null, 'temperature', 'summary');

function formatOverview({ baby, events, firstDate, now, units }: Illness): SummarySection {
  const today = toLocalDate(now);
  const readings = events.filter((event) => event.type === 'temperature');
  const formatReadingLine = (
    key: 'firstFever' | 'highest' | 'latest',
    reading?: TemperatureReading,
  ) =>
    reading &&
    t(key, {
      reading: t('readingAt', {
        value: formatTemperature(reading.tempC, units),
        date: formatCalendarDate(toLocalDate(reading.start)),
        time: formatClockTime(reading.start),
      }),
    });
  return {
    heading: t('heading', {
      name: baby.name,
      birthDate: formatCalendarDate(baby.birthDate, 'withYear'),
      age: formatAge(baby.birthDate, today),
    }),
    lines: compact([
      t('period', {
        from: formatCalendarDate(firstDate),
        to: formatCalendarDate(today, 'withYear'),
        time: formatClockTime(now),
      }),
      formatReadingLine('firstFever', readings.find(isFeverReading)),
      formatReadingLine(
        'highest',
        maxBy(readings, ({ tempC }) => tempC),
      ),
      formatReadingLine('latest', readings.at(-1)) ?? t('noReadings'),
      ...groupDosesByMedicine(events.filter((event) => event.type === 'medication')).map(
        ({ medicine, doses }) =>
          t('doseTotal', { name: upperFirst(formatIngredients(medicine)), count: doses.length }),
      ),
    ]),
  };
}

function formatEventLine(event: BabyEvent, units: UnitSystem): string | undefined {
  if (event.type !== 'temperature' && event.type !== 'medication') {
    return undefined;
  }
  const details =
    event.type === 'temperature'
      ? [formatTemperature(event.tempC, units), formatReadingDetails(event)]
      : [formatMedicineName(event), event.dose];
  return t('entry', {
    time: formatClockTime(event.start),
    details: joinDetails(...details, event.note),
  });
}

function formatDay(date: CalendarDate, { events, now, units }: Illness): SummarySection {
  const query = { events, now, ...getDayBounds(date) };
  const { feedCount, bottleMl, diaperCountByKind } = summarizeDay(query);
  const heading = formatCalendarDate(date, 'long');
  return {
    heading: date === toLocalDate(now) ? t('partialDay', { date: heading }) : heading,
    lines: compact([
      joinDetails(
        t('feeds', { count: feedCount }),
        bottleMl > 0 && t('bottles', { amount: formatQuantity('volume', bottleMl, units) }),
        t('wetDiapers', { count: diaperCountByKind.wet + diaperCountByKind.both }),
      ),
      ...selectDayEvents(query).map((event) => formatEventLine(event, units)),
    ]),
  };
}

/** Returns an overview and one section per day, both for display and as plain text. */
export function formatIllnessSummary(input: Illness): { sections: SummarySection[]; text: string } {
  const { firstDate, now } = input;
  const events = input.events.filter(({ start }) => toLocalDate(start) >= firstDate);
  const illness = { ...input, events: sortBy(events, ['start']) };
  const sections = [
    formatOverview(illness),
    ...range(countDaysBetween(firstDate, toLocalDate(now)) + 1).map((dayOffset) =>
      formatDay(addDays(firstDate, dayOffset), illness),
    ),
  ];
  const text = sections.map(({ heading, lines }) => [heading, ...lines].join('\n')).join('\n\n');
  return { sections, text };
}

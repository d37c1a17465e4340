import {
  getGestation,
  summarizeDayLogs,
  type CalendarDate,
  type DayLog,
  type Pregnancy,
  type PregnancyEvent,
  type PregnancyEventOf,
} from '@moonwren/core';
import { compact } from 'es-toolkit';
import { formatCalendarDate } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { formatGestation } from '@screens/pregnancy/formatPregnancy';
import type { WellnessUnits } from '../formatWellness';
import type { TrackerType } from '../presentations';
import {
  formatBloodPressureLines,
  formatContractionLines,
  formatGlucoseLines,
  formatHabitLines,
  formatMovementLines,
  formatSymptomLines,
  formatWeightLines,
  selectEvents,
  type SummaryLine,
} from './formatSummaryLines';

const t = i18n.getFixedT(null, 'wellness');

export interface SummarySection {
  heading: string;
  lines: SummaryLine[];
}

interface SummaryInput {
  pregnancy: Pregnancy;
  firstDate: CalendarDate;
  lastDate: CalendarDate;
  today: CalendarDate;
  dayLogs: readonly DayLog[];
  /** Newest first. */
  events: readonly PregnancyEvent[];
  openQuestions: readonly PregnancyEventOf<'question'>[];
  preferences: WellnessUnits & { visibleTrackers: readonly TrackerType[] };
}

function formatListItem(line: SummaryLine): string {
  return `- ${typeof line === 'string' ? line : t('summary.line', line)}`;
}

function formatSections({
  pregnancy,
  today,
  dayLogs,
  events,
  preferences,
}: SummaryInput): SummarySection[] {
  const selectVisibleEvents = <Type extends TrackerType>(type: Type) =>
    preferences.visibleTrackers.includes(type) ? selectEvents(events, type) : [];
  return [
    { heading: t('summary.symptoms'), lines: formatSymptomLines(summarizeDayLogs(dayLogs)) },
    {
      heading: t('type.weight'),
      lines: formatWeightLines(
        selectVisibleEvents('weight'),
        pregnancy.prePregnancyWeightKg,
        preferences.units,
      ),
    },
    {
      heading: t('type.blood_pressure'),
      lines: formatBloodPressureLines(selectVisibleEvents('blood_pressure'), preferences),
    },
    {
      heading: t('type.glucose'),
      lines: formatGlucoseLines(selectVisibleEvents('glucose'), preferences),
    },
    {
      heading: t('summary.movement'),
      lines: formatMovementLines(selectEvents(events, 'kick_count'), preferences),
    },
    {
      heading: t('timer.historyTitle.contraction'),
      lines: formatContractionLines(selectEvents(events, 'contraction')),
    },
    { heading: t('summary.habits'), lines: formatHabitLines(events, today) },
  ].filter(({ lines }) => lines.length > 0);
}

/** Returns the non-empty `sections` for the screen, and `text`, which adds a header and the open questions. */
export function formatAppointmentSummary(input: SummaryInput) {
  const {
    pregnancy: { dueDate, status },
    firstDate,
    lastDate,
    openQuestions,
  } = input;
  const title = t(status === 'active' ? 'summary.title' : 'summary.pastTitle');
  const sections = formatSections(input);
  const subtitle =
    status === 'active'
      ? joinDetails(
          formatGestation(getGestation(dueDate, lastDate)),
          t('summary.due', { date: formatCalendarDate(dueDate, 'withYear') }),
        )
      : undefined;
  const headerLines = compact([
    title,
    subtitle,
    t('summary.period', {
      firstDate: formatCalendarDate(firstDate, 'withYear'),
      lastDate: formatCalendarDate(lastDate, 'withYear'),
    }),
  ]);
  const questionSection = openQuestions.length > 0 && {
    heading: t('summary.questions'),
    lines: openQuestions.map(({ text }) => text),
  };
  const paragraphs = compact([questionSection, ...sections]).map(({ heading, lines }) =>
    [heading, ...lines.map(formatListItem)].join('\n'),
  );
  return {
    title,
    subtitle,
    sections,
    text: [headerLines.join('\n'), ...paragraphs, t('summary.source')].join('\n\n'),
  };
}

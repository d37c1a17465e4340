import {
  getCycleDate,
  getPeriodStatus,
  type CalendarDate,
  type CycleHistory,
} from '@moonwren/core';
import { compact } from 'es-toolkit';
import type { DayAppearance } from '@components/MonthGrid';
import { i18n } from '@i18n/i18n';
import { formatPhase } from './formatCycle';

export const DAY_MARKERS = {
  logged: { accent: 'menstrual', style: 'filled' },
  predicted: { accent: 'menstrual', style: 'outlined' },
  fertile: { accent: 'ovulatory', style: 'tinted' },
} satisfies Record<string, DayAppearance['marker']>;

export function getDayAppearance(
  history: CycleHistory,
  date: CalendarDate,
  hasLog: boolean,
): DayAppearance {
  const t = i18n.getFixedT(null, 'cycle');
  const { phase, isFertile } = getCycleDate(history, date) ?? {};
  const periodStatus = getPeriodStatus(history, date);
  const markerName = periodStatus ?? (isFertile ? 'fertile' : undefined);
  return {
    marker: markerName && DAY_MARKERS[markerName],
    bar: phase,
    hasDot: hasLog,
    description: compact([
      periodStatus && t(`calendar.${periodStatus}`),
      isFertile && t('fertile.title'),
      phase && formatPhase(phase),
      hasLog && t('calendar.hasLog'),
    ]).join(', '),
  };
}

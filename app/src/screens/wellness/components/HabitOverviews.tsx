import {
  addDays,
  DAYS_PER_WEEK,
  getPregnancySpan,
  sumHabitByDate,
  toLocalInstant,
  type HabitType,
  type Pregnancy,
} from '@moonwren/core';
import { meanBy, range } from 'es-toolkit';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useTranslation } from 'react-i18next';
import { ColumnChart } from '@components/charts';
import { Column, FigureRow, Glyph, Panel, Row, Tag, Typography } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatCalendarDate, formatRelativeDay } from '@i18n/formatTime';
import { SIZE } from '@theme/metrics';
import { MAX_BAR_FONT_SCALE } from '@theme/textStyles';
import { formatHabitTotal, MINUTES_PER_HOUR } from '../formatWellness';
import { usePregnancyEvents } from '../hooks/usePregnancyEvents';
import { WELLNESS_STYLES } from '../presentations';
import { VitaminReminderPanel } from './PreferenceControls';

/** The totals of the pregnancy's latest 7 days, oldest first, and their description. */
function useHabitWeek(pregnancy: Pregnancy, type: HabitType) {
  const { t } = useTranslation('wellness');
  const today = useCurrentDate();
  const { end: lastDate = today } = getPregnancySpan(pregnancy);
  const firstDate = addDays(lastDate, 1 - DAYS_PER_WEEK);
  const totals = sumHabitByDate(
    usePregnancyEvents(pregnancy.id, { types: [type], from: toLocalInstant(firstDate) }),
  );
  const days = range(DAYS_PER_WEEK)
    .map((dayOffset) => addDays(firstDate, dayOffset))
    .map((date) => ({
      label: formatCalendarDate(date, 'shortWeekday'),
      total: totals.get(date) ?? 0,
      isComplete: date < today,
    }));
  const descriptions = days.map(({ label, total }) =>
    t('summary.line', {
      label,
      value: total > 0 ? formatHabitTotal(type, total) : t('habit.notLogged'),
    }),
  );
  return {
    days,
    loggedDays: days.filter(({ total }) => total > 0),
    lastDay: { label: formatRelativeDay(lastDate, today), total: totals.get(lastDate) ?? 0 },
    summary: t('habit.chartSummary', { name: t(`type.${type}`), days: descriptions.join(', ') }),
  };
}

export function HabitOverview({
  pregnancy,
  type,
}: {
  pregnancy: Pregnancy;
  type: Exclude<HabitType, 'vitamin'>;
}) {
  const { t } = useTranslation(['wellness', 'format']);
  const { days, loggedDays, lastDay, summary } = useHabitWeek(pregnancy, type);
  const { accent } = WELLNESS_STYLES[type];
  const isInHours = type === 'sleep';
  const completeDays = loggedDays.filter(({ isComplete }) => isComplete);
  const average = { label: t('habit.average'), total: meanBy(completeDays, ({ total }) => total) };
  return (
    <Panel>
      <FigureRow
        figures={(completeDays.length > 0 ? [lastDay, average] : [lastDay]).map(
          ({ label, total }) => ({ label, value: formatHabitTotal(type, total), tone: accent }),
        )}
      />
      {loggedDays.length > 0 && (
        <ColumnChart
          summary={summary}
          series={[{ label: t(`type.${type}`), accent }]}
          columns={days.map(({ label, total }) => ({
            label,
            values: [isInHours ? total / MINUTES_PER_HOUR : total],
          }))}
          formatTick={isInHours ? (hours) => t('format:hours', { hours }) : undefined}
        />
      )}
      {pregnancy.status === 'active' && (
        <Typography variant="small" tone="textSoft">
          {t(`habit.guide.${type}`)}
        </Typography>
      )}
    </Panel>
  );
}

export function VitaminOverview({ pregnancy }: { pregnancy: Pregnancy }) {
  const { t } = useTranslation('wellness');
  const { days, loggedDays, summary } = useHabitWeek(pregnancy, 'vitamin');
  const { accent } = WELLNESS_STYLES.vitamin;
  const takenDays = t('vitamin.takenDays', { count: loggedDays.length, dayCount: days.length });
  return (
    <>
      <Panel title={t('vitamin.title')} accessory={<Tag label={takenDays} accent={accent} />}>
        <Row
          accessible
          role="img"
          aria-label={summary}
          justify="space-between"
          gap="tiny"
          wrap={false}>
          {days.map(({ label, total }) => (
            <Column key={label} gap="tiny" align="center">
              <Glyph
                icon={total > 0 ? CircleCheck : Circle}
                tone={total > 0 ? accent : 'textMuted'}
                size={SIZE.largeIcon}
              />
              <Typography
                variant="small"
                tone="textSoft"
                maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
                {label}
              </Typography>
            </Column>
          ))}
        </Row>
      </Panel>
      {pregnancy.status === 'active' && <VitaminReminderPanel />}
    </>
  );
}

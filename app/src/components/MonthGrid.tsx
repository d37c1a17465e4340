import { getMonthStart, getMonthWeeks, type CalendarDate } from '@moonwren/core';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useCurrentDate } from '@hooks/useNow';
import { formatCalendarDate } from '@i18n/formatTime';
import { getEmphasisColors } from '@theme/emphasis';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { getToneColor, type Accent } from '@theme/palette';
import { usePalette } from '@theme/PaletteContext';
import { Column, GlyphButton, Row, Touchable, Typography } from './ui';

export interface DayAppearance {
  marker?: { accent: Accent; style: 'filled' | 'tinted' | 'outlined' };
  /** A short bar under the number. */
  bar?: Accent;
  /** A dot in the corner, for a day that has entries. */
  hasDot?: boolean;
  /** Up to three characters under the number. */
  caption?: string;
  /** The marks in words, for screen readers. */
  description?: string;
  isDisabled?: boolean;
}

interface MonthGridProps {
  /** The first day of the displayed month. */
  month: CalendarDate;
  onChangeMonth(month: CalendarDate): void;
  getDayAppearance(date: CalendarDate): DayAppearance;
  onPressDay(date: CalendarDate): void;
}

/** Seven columns must fit at 320 points, so the cells' text scales less than other text. */
const MAX_CELL_FONT_SCALE = 1.3;

function DayCell({
  date,
  isToday,
  appearance,
  onPress,
}: {
  date: CalendarDate;
  isToday: boolean;
  appearance: DayAppearance;
  onPress(): void;
}) {
  const { t } = useTranslation('format');
  const palette = usePalette();
  const { marker, bar, hasDot, caption, description, isDisabled } = appearance;
  const { tone, ...colors } = getEmphasisColors(
    palette,
    marker?.accent ?? 'brand',
    marker && marker.style !== 'outlined' ? marker.style : 'plain',
  );
  const textTone = marker || isToday ? tone : 'text';
  const outline = marker?.style === 'outlined' && [
    styles.outlined,
    { borderColor: palette.accents[marker.accent].color },
  ];
  const label = [formatCalendarDate(date, 'long'), isToday && t('today'), description]
    .filter(Boolean)
    .join(', ');
  return (
    <Touchable aria-label={label} disabled={isDisabled} onPress={onPress} style={styles.cell}>
      <View style={[styles.number, colors, outline]}>
        <Typography
          variant={isToday ? 'strong' : 'detail'}
          tone={textTone}
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
          style={isToday && styles.today}>
          {Number(date.slice(-2))}
        </Typography>
        {hasDot && <View style={[styles.dot, { backgroundColor: getToneColor(palette, tone) }]} />}
      </View>
      {bar && <View style={[styles.bar, { backgroundColor: palette.accents[bar].color }]} />}
      {caption ? (
        <Typography
          variant="small"
          tone="textMuted"
          maxFontSizeMultiplier={1}
          style={!marker && styles.closeCaption}>
          {caption}
        </Typography>
      ) : null}
    </Touchable>
  );
}

export function MonthGrid({ month, onChangeMonth, getDayAppearance, onPressDay }: MonthGridProps) {
  const { t } = useTranslation();
  const today = useCurrentDate();
  const weeks = getMonthWeeks(month);
  const nextMonth = getMonthStart(month, 1);
  return (
    <Column gap="tiny">
      <Row justify="space-between" wrap={false}>
        <GlyphButton
          icon={ChevronLeft}
          label={t('calendar.previousMonth')}
          repeatable
          onPress={() => onChangeMonth(getMonthStart(month, -1))}
        />
        <Typography
          variant="heading"
          role="heading"
          aria-live="polite"
          align="center"
          maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}>
          {formatCalendarDate(month, 'month')}
        </Typography>
        <GlyphButton
          icon={ChevronRight}
          label={t('calendar.nextMonth')}
          repeatable
          onPress={() => onChangeMonth(nextMonth)}
        />
      </Row>
      <Row gap="none" aria-hidden>
        {weeks[0]?.map((date) => (
          <Typography
            key={date}
            variant="small"
            tone="textMuted"
            align="center"
            maxFontSizeMultiplier={MAX_CELL_FONT_SCALE}
            style={styles.column}>
            {formatCalendarDate(date, 'shortWeekday')}
          </Typography>
        ))}
      </Row>
      {weeks.map((dates, weekIndex) => (
        <Row key={weekIndex} gap="none" align="stretch">
          {dates.map((date, dayIndex) =>
            date >= month && date < nextMonth ? (
              <DayCell
                key={dayIndex}
                date={date}
                isToday={date === today}
                appearance={getDayAppearance(date)}
                onPress={() => onPressDay(date)}
              />
            ) : (
              <View key={dayIndex} style={styles.column} />
            ),
          )}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  column: { flex: 1 },
  cell: { flex: 1, alignItems: 'center', gap: SPACE.tiny / 2, minHeight: SIZE.target },
  number: {
    width: '90%',
    maxWidth: SIZE.badge,
    height: SIZE.chip,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: CORNER.control,
    borderWidth: SIZE.outline,
  },
  closeCaption: { marginTop: -SPACE.small, marginBottom: SPACE.tiny },
  outlined: { borderStyle: 'dashed' },
  today: { textDecorationLine: 'underline' },
  dot: {
    position: 'absolute',
    top: SPACE.tiny,
    right: SPACE.tiny,
    width: SPACE.tiny + 1,
    height: SPACE.tiny + 1,
    borderRadius: CORNER.round,
  },
  bar: { width: SPACE.gutter, height: SPACE.tiny - 1, borderRadius: CORNER.round },
});

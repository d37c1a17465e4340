import { selectDayEvents, toLocalDate, type BabyEvent, type CalendarDate } from '@moonwren/core';
import type { FlashListRef } from '@shopify/flash-list';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, EmptyView, Panel } from '@components/ui';
import { formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import { getEventPresentation } from '@screens/entries/presentations';
import type { EventCategory } from '@screens/entries/types';
import { SPACE } from '@theme/metrics';
import { useDayQuery } from '../hooks/useDayQuery';
import { CategoryFilter } from './CategoryFilter';
import { DaySummary } from './DaySummary';
import { EventRow } from './EventRow';
import { ReviewPrompt } from './ReviewPrompt';
import { VirtualListPanel } from '@components/VirtualListPanel';

export function DayEventList({ babyId, date }: { babyId: string; date: CalendarDate }) {
  const { t } = useTranslation(['timeline', 'entries']);
  const [category, setCategory] = useState<EventCategory>();
  const listRef = useRef<FlashListRef<BabyEvent>>(null);
  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [date]);

  const day = useDayQuery(babyId, date);
  const today = toLocalDate(day.now);
  const events = selectDayEvents(day).filter(
    ({ type }) => category === undefined || getEventPresentation(type).category === category,
  );

  const getTimeLabel = ({ start }: BabyEvent) =>
    start < day.dayStart
      ? `${formatRelativeDay(toLocalDate(start), today)}\n${formatClockTime(start)}`
      : undefined;

  const header = (
    <>
      <Column>
        <Panel>
          <DaySummary babyId={babyId} date={date} />
        </Panel>
        <ReviewPrompt day={day} />
      </Column>
      <CategoryFilter value={category} onChange={setCategory} />
    </>
  );

  const emptyView = category ? (
    <EmptyView
      icon={CalendarDays}
      accent={category}
      title={t('empty.filteredTitle', { category: t(`entries:category.${category}`) })}
      action={{ label: t('empty.showAll'), onPress: () => setCategory(undefined) }}
    />
  ) : (
    <EmptyView
      icon={CalendarDays}
      title={t('empty.title')}
      message={t(date === today ? 'empty.today' : 'empty.past')}
    />
  );

  return (
    <Column fill style={styles.container}>
      <VirtualListPanel
        ref={listRef}
        data={events}
        keyExtractor={({ id }) => id}
        renderRow={(event) => <EventRow event={event} timeLabel={getTimeLabel(event)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={emptyView}
        contentContainerStyle={styles.content}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // The list spans the screen's gutters, so that the filter chips scroll to its edges.
  container: { marginHorizontal: -SPACE.gutter },
  content: { paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.gutter },
});

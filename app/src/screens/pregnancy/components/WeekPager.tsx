import { PREGNANCY_WEEK_RANGE, type Pregnancy } from '@moonwren/core';
import { clamp } from 'es-toolkit';
import { useEffect, useRef } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type NativeScrollEvent,
  type NativeSyntheticEvent,
} from 'react-native';
import { SIZE, SPACE } from '@theme/metrics';
import { WEEK_CONTENTS } from '../weekContent';
import { WeekPage } from './WeekPage';

interface WeekPagerProps {
  pregnancy: Pregnancy;
  week: number;
  onChangeWeek(week: number): void;
}

const SCROLL_EVENT_INTERVAL_MS = 16;

function FixedWidthPager({
  pregnancy,
  week,
  onChangeWeek,
  width,
}: WeekPagerProps & { width: number }) {
  const scrollViewRef = useRef<ScrollView>(null);
  /** The week at the scroll offset. It differs from `week` only after the parent has changed that. */
  const scrolledWeekRef = useRef(week);
  const offset = (week - 1) * width;

  useEffect(() => {
    if (scrolledWeekRef.current !== week) {
      scrolledWeekRef.current = week;
      scrollViewRef.current?.scrollTo({ x: offset, animated: false });
    }
  }, [week, offset]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { min, max } = PREGNANCY_WEEK_RANGE;
    const scrolledWeek = clamp(Math.round(nativeEvent.contentOffset.x / width) + 1, min, max);
    if (scrolledWeek !== scrolledWeekRef.current) {
      scrolledWeekRef.current = scrolledWeek;
      onChangeWeek(scrolledWeek);
    }
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={SCROLL_EVENT_INTERVAL_MS}
      onScroll={handleScroll}
      onContentSizeChange={() => scrollViewRef.current?.scrollTo({ x: offset, animated: false })}
      style={styles.pager}>
      {WEEK_CONTENTS.map((content) => (
        <View
          key={content.week}
          aria-hidden={content.week !== week}
          style={[styles.page, { width }]}>
          {Math.abs(content.week - week) <= 1 && (
            <ScrollView
              tabIndex={content.week === week ? 0 : -1}
              contentContainerStyle={styles.content}>
              <WeekPage pregnancy={pregnancy} content={content} />
            </ScrollView>
          )}
        </View>
      ))}
    </ScrollView>
  );
}

/** Swipes through the weeks. Only `week` and its two neighbors have content mounted. */
export function WeekPager(props: WeekPagerProps) {
  const width = Math.min(useWindowDimensions().width, SIZE.maxContentWidth);
  return <FixedWidthPager key={width} {...props} width={width} />;
}

const styles = StyleSheet.create({
  pager: { marginHorizontal: -SPACE.gutter },
  page: { height: '100%' },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter, paddingBottom: SPACE.small },
});

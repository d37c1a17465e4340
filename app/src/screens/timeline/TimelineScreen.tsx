import { toLocalInstant, type CalendarDate } from '@moonwren/core';
import { useState } from 'react';
import { LoadingView, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { DayEventList } from './components/DayEventList';
import { DayNavigator, type DayNavigatorProps } from './components/DayNavigator';
import { useIsLoadedSince } from './hooks/useIsLoadedSince';

function Timeline(props: DayNavigatorProps) {
  const { baby, date } = props;
  const isLoaded = useIsLoadedSince(baby.id, toLocalInstant(date));
  return (
    <Screen kind="tab" header={<DayNavigator {...props} />} scrollable={false}>
      {isLoaded ? <DayEventList babyId={baby.id} date={date} /> : <LoadingView />}
    </Screen>
  );
}

export function TimelineScreen() {
  const today = useCurrentDate();
  // Undefined follows `today`, so that the screen moves to the new day at midnight.
  const [pastDate, setPastDate] = useState<CalendarDate>();
  const selectDate = (date: CalendarDate) => setPastDate(date < today ? date : undefined);
  return (
    <RequireBaby>
      {(baby) => <Timeline baby={baby} date={pastDate ?? today} onChange={selectDate} />}
    </RequireBaby>
  );
}

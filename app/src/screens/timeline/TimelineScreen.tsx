import { toLocalInstant, type Baby, type CalendarDate } from '@moonwren/core';
import { useState } from 'react';
import { LoadingView, Screen } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { DayEventList } from './components/DayEventList';
import { DayNavigator } from './components/DayNavigator';
import { useIsLoadedSince } from './hooks/useIsLoadedSince';

function Timeline({ baby }: { baby: Baby }) {
  const today = useCurrentDate();
  // Undefined follows `today`, so that the screen moves to the new day at midnight.
  const [pastDate, setPastDate] = useState<CalendarDate>();
  const date = pastDate ?? today;
  const isLoaded = useIsLoadedSince(baby.id, toLocalInstant(date));
  const header = (
    <DayNavigator
      baby={baby}
      date={date}
      onChange={(nextDate) => setPastDate(nextDate < today ? nextDate : undefined)}
    />
  );
  return (
    <Screen kind="tab" header={header} scrollable={false}>
      {isLoaded ? <DayEventList babyId={baby.id} date={date} /> : <LoadingView />}
    </Screen>
  );
}

export function TimelineScreen() {
  return <RequireBaby kind="tab">{(baby) => <Timeline baby={baby} />}</RequireBaby>;
}

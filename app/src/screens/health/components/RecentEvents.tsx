import { toLocalDate, type BabyEvent } from '@moonwren/core';
import { ListPanel, SectionHeading } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import { EventRow } from '@screens/timeline/components/EventRow';

/** A short titled list of entries from several days. It renders nothing if `events` is empty. */
export function RecentEvents({ title, events }: { title: string; events: readonly BabyEvent[] }) {
  const today = useCurrentDate();
  if (events.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={title} />
      <ListPanel>
        {events.map((event) => (
          <EventRow
            key={event.id}
            event={event}
            timeLabel={`${formatRelativeDay(toLocalDate(event.start), today)}\n${formatClockTime(event.start)}`}
          />
        ))}
      </ListPanel>
    </>
  );
}

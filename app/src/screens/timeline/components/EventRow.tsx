import type { BabyEvent } from '@moonwren/core';
import { memo } from 'react';
import { ListRow, Typography } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useUnits } from '@hooks/useUser';
import { formatClockTime } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { getEventPresentation } from '@screens/entries/presentations';
import { useIsCompactWindow } from '@theme/WindowWidthContext';

const NOTE_LINE_COUNT = 2;

interface EventRowProps {
  event: BabyEvent;
  /** Default: the clock time of the event's start. */
  timeLabel?: string;
}

/** Any baby event with its author and note. A tap opens its form. */
export const EventRow = memo(function EventRowView({ event, timeLabel }: EventRowProps) {
  const units = useUnits();
  const getAuthorLabel = useAuthorLabel();
  const presentation = getEventPresentation(event.type);
  const summary = joinDetails(presentation.getSummary(event, units), getAuthorLabel(event));
  const time = timeLabel ?? formatClockTime(event.start);
  const hasTimeColumn = !useIsCompactWindow();
  return (
    <ListRow
      icon={presentation.icon}
      accent={presentation.category}
      title={presentation.getTitle(event, units)}
      summary={summary}
      value={hasTimeColumn ? time : undefined}
      onPress={() => openEntry(event.id)}>
      {!hasTimeColumn && (
        <Typography variant="small" tone="textSoft">
          {time.replace('\n', ' ')}
        </Typography>
      )}
      {event.note ? (
        <Typography variant="detail" numberOfLines={NOTE_LINE_COUNT}>
          {event.note}
        </Typography>
      ) : null}
    </ListRow>
  );
});

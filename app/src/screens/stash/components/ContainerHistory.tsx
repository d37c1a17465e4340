import type { MilkContainer, MilkEvent } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListPanel, ListRow } from '@components/ui';
import { useAuthorLabel } from '@hooks/useAuthorLabel';
import { useNow } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { useUnits } from '@hooks/useUser';
import { formatQuantity } from '@i18n/formatQuantity';
import { formatDayAndTime } from '@i18n/formatTime';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry } from '@navigation/rootNavigation';
import { describeMilkAction } from '../formatStash';
import { useStashSnapshot } from '../hooks/useStash';

/** A draw opens its bottle if that is accessible; any other event opens its own form. */
function MilkEventRow({ event }: { event: MilkEvent }) {
  const { navigate } = useNavigation();
  const getAuthorLabel = useAuthorLabel();
  const feed = useRecord('babyEvents', event.type === 'draw' ? event.feedId : undefined);
  const { id: eventId, containerId } = event;
  return (
    <ListRow
      title={describeMilkAction(event, useUnits())}
      summary={joinDetails(formatDayAndTime(event.start, useNow()), getAuthorLabel(event))}
      onPress={() => (feed ? openEntry(feed.id) : navigate('MilkEvent', { containerId, eventId }))}
    />
  );
}

export function ContainerHistory({ container }: { container: MilkContainer }) {
  const { t } = useTranslation('stash');
  const events = useStashSnapshot().index.listContainerEvents(container.id).reverse();
  const session = useRecord('babyEvents', container.sessionId);
  const amount = formatQuantity('volume', container.initialMl, useUnits());
  const storedTime = formatDayAndTime(container.pumpedAt, useNow());
  return (
    <ListPanel>
      {events.map((event) => (
        <MilkEventRow key={event.id} event={event} />
      ))}
      <ListRow
        title={t('event.stored', { amount })}
        summary={joinDetails(storedTime, t(`location.${container.initialLocation}`))}
        onPress={session && (() => openEntry(session.id))}
      />
    </ListPanel>
  );
}

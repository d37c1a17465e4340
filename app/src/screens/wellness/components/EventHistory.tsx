import { getContractionIntervalMs, type PregnancyEvent } from '@moonwren/core';
import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  ListPanelItem,
  ListRow,
  LoadingView,
  SectionHeading,
  Typography,
} from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useDatabaseStatus } from '@hooks/useRecords';
import { formatDayAndTime } from '@i18n/formatTime';
import { formatEventFlag, formatEventValue, formatMinutesAndSeconds } from '../formatWellness';
import { useWellnessPreferences } from '../hooks/useWellnessPreferences';
import { SPACE } from '@theme/metrics';

interface HistoryRowProps {
  event: PregnancyEvent;
  previousEvent: PregnancyEvent | undefined;
}

const HistoryRow = memo(function HistoryRowView({ event, previousEvent }: HistoryRowProps) {
  const { t } = useTranslation('wellness');
  const navigation = useNavigation();
  const now = useNow();
  const preferences = useWellnessPreferences();
  const { id: eventId, pregnancyId, type, start, note } = event;
  const flag = formatEventFlag(event);
  const intervalMs =
    type === 'contraction' ? getContractionIntervalMs(event, previousEvent) : undefined;
  return (
    <ListRow
      title={formatEventValue(event, preferences)}
      summary={formatDayAndTime(start, now)}
      value={
        intervalMs === undefined
          ? undefined
          : t('contractions.interval', { duration: formatMinutesAndSeconds(intervalMs) })
      }
      onPress={() => navigation.navigate('WellnessEntry', { pregnancyId, type, eventId })}>
      {flag ? (
        <Typography variant="label" tone="danger">
          {flag}
        </Typography>
      ) : null}
      {note ? (
        <Typography variant="detail" tone="textSoft" numberOfLines={2}>
          {note}
        </Typography>
      ) : null}
    </ListRow>
  );
});

interface EventHistoryProps {
  /** Newest first. */
  events: readonly PregnancyEvent[];
  /** Scrolls with the list, above it. */
  children: ReactNode;
}

export function EventHistory({ events, children }: EventHistoryProps) {
  const { t } = useTranslation('wellness');
  const isHistoryLoaded = useDatabaseStatus((status) => status.isUserHistoryLoaded);
  return (
    <FlashList
      data={events}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <ListPanelItem index={index} count={events.length}>
          <HistoryRow event={item} previousEvent={events[index + 1]} />
        </ListPanelItem>
      )}
      ListHeaderComponent={
        <Column style={styles.header}>
          {children}
          {events.length > 0 && <SectionHeading title={t('history')} />}
        </Column>
      }
      ListFooterComponent={isHistoryLoaded ? null : <LoadingView />}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      tabIndex={0}
    />
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: SPACE.small } });

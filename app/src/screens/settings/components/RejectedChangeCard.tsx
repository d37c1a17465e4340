import { getRecordBabyId, type Change } from '@moonwren/core';
import { ActionButton, Column, Panel, Row, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useRecord } from '@hooks/useRecords';
import { useSaveChanges } from '@hooks/useSaveChanges';
import { useSession } from '@hooks/useServices';
import { useUnits } from '@hooks/useUser';
import settingsStrings from '@i18n/en/settings';
import { formatCalendarDate, formatDayAndTime } from '@i18n/formatTime';
import { i18n } from '@i18n/i18n';
import { joinDetails } from '@i18n/joinDetails';
import { openEntry, rootNavigation } from '@navigation/rootNavigation';
import { getEventPresentation } from '@screens/entries/presentations';
import { requestConfirmation } from '@store/confirmationStore';
import type { RejectedChange } from '@sync/types';

const t = i18n.getFixedT(null, 'settings', 'sync');

/** A newer server can send a code that has no string. */
function resolveStringKey<Key extends string>(strings: Record<Key, string>, key: string) {
  return key in strings ? (key as Key) : 'unknown';
}

/** Returns the function that opens the record's form, if it has one. */
function findFormOpener({ collection, record }: Change): (() => void) | undefined {
  switch (collection) {
    case 'babyEvents':
      return () => openEntry(record.id);
    case 'babies':
      return () => rootNavigation.navigate('BabyProfile', { babyId: record.id });
    case 'dayLogs':
      return () => rootNavigation.navigate('DayLog', { date: record.date });
    default:
      return undefined;
  }
}

function useChangeDescription({ collection, record }: Change) {
  const now = useNow();
  const units = useUnits();
  const baby = useRecord('babies', getRecordBabyId(collection, record));
  // Reads omit tombstones and event types of a newer app, which have no presentation.
  const event = useRecord('babyEvents', collection === 'babyEvents' ? record.id : undefined);
  return {
    title: event
      ? getEventPresentation(event.type).getTitle(event, units)
      : t(`collection.${resolveStringKey(settingsStrings.sync.collection, collection)}`),
    details: joinDetails(
      record.deleted && t('deletion'),
      baby?.name,
      collection === 'dayLogs' && !record.deleted
        ? formatCalendarDate(record.date)
        : formatDayAndTime(event?.start ?? record.updatedAt, now),
    ),
  };
}

export function RejectedChangeCard({ change, error }: RejectedChange) {
  const { database } = useSession();
  const saveChanges = useSaveChanges();
  const { title, details } = useChangeDescription(change);
  const openForm = change.record.deleted ? undefined : findFormOpener(change);

  async function confirmDiscard() {
    const isConfirmed = await requestConfirmation({
      title: t('discardTitle'),
      message: t('discardMessage'),
      confirmLabel: t('discard'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.discardRejectedChange(change.collection, change.record.id);
    }
  }

  return (
    <Panel role="group" aria-label={title}>
      <Column gap="tiny">
        <Typography variant="strong">{title}</Typography>
        <Typography variant="detail" tone="textSoft">
          {details}
        </Typography>
        <Typography variant="detail" tone="warning">
          {t(`reason.${resolveStringKey(settingsStrings.sync.reason, error.code)}`)}
        </Typography>
      </Column>
      <Row align="stretch">
        <ActionButton fill emphasis="neutral" label={t('discard')} onPress={confirmDiscard} />
        {error.code !== 'forbidden' && (
          <ActionButton
            fill
            label={t(openForm ? 'fix' : 'resend')}
            onPress={openForm ?? (() => saveChanges([change]))}
          />
        )}
      </Row>
    </Panel>
  );
}

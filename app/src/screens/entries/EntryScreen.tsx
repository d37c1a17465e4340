import type { BabyEventType } from '@moonwren/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyView, Screen } from '@components/ui';
import { useRecord } from '@hooks/useRecords';
import type { RouteProps } from '@navigation/types';
import { getEventPresentation } from './presentations';
import type { EventFormProps } from './types';

interface EntryFormProps extends Omit<EventFormProps<BabyEventType>, 'baby'> {
  babyId?: string;
  type?: BabyEventType;
}

function EntryForm({ babyId, type, ...formProps }: EntryFormProps) {
  const { t } = useTranslation('entries');
  const baby = useRecord('babies', babyId);
  if (baby === undefined || type === undefined) {
    return (
      <Screen kind="modal" title={t('entry')}>
        <EmptyView icon={Trash} title={t('missing.title')} message={t('missing.message')} />
      </Screen>
    );
  }
  const { Form } = getEventPresentation(type);
  return <Form baby={baby} {...formProps} />;
}

function ExistingEntryForm({ eventId }: { eventId: string }) {
  const storedEvent = useRecord('babyEvents', eventId);
  // Keeps the form, and what was typed in it, if the event is deleted while it is open.
  const [openedEvent] = useState(storedEvent);
  const event = storedEvent ?? openedEvent;
  return <EntryForm babyId={event?.babyId} type={event?.type} event={event} />;
}

export function EntryScreen({ route: { params } }: RouteProps<'Entry'>) {
  return 'eventId' in params ? (
    <ExistingEntryForm key={params.eventId} {...params} />
  ) : (
    <EntryForm key={params.babyId + params.type} {...params} />
  );
}

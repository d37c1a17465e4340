import type { Baby, Instant } from '@moonwren/core';
import { countBy, identity } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton, ListPanel, ListRow, SectionHeading } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';
import { formatDayAndTime } from '@i18n/formatTime';
import { requestConfirmation } from '@store/confirmationStore';

interface PastImportsProps {
  baby: Baby;
  onUndo(importedAt: Instant): Promise<void>;
}

/** Derived from the events themselves, so it lists the imports of every device and caregiver. */
export function PastImports({ baby, onUndo }: PastImportsProps) {
  const { t } = useTranslation(['import', 'common']);
  const now = useNow();
  const events = useBabyEvents({ babyIds: [baby.id] });
  const imports = useMemo(() => {
    const counts = countBy(
      events.flatMap(({ importedAt }) => importedAt ?? []),
      identity,
    );
    return Object.entries(counts).sort(([left], [right]) => right.localeCompare(left));
  }, [events]);

  async function confirmUndo(importedAt: Instant, count: number): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('past.confirmTitle'),
      message: t('past.confirmMessage', { count, name: baby.name }),
      confirmLabel: t('past.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await onUndo(importedAt);
    }
  }

  if (imports.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading title={t('past.title')} />
      <ListPanel>
        {imports.map(([importedAt, count]) => {
          const time = formatDayAndTime(importedAt, now);
          return (
            <ListRow
              key={importedAt}
              title={t('entryCount', { count })}
              summary={time}
              action={
                <ActionButton
                  label={t('common:undo')}
                  aria-label={t('past.undo', { time })}
                  onPress={() => confirmUndo(importedAt, count)}
                />
              }
            />
          );
        })}
      </ListPanel>
    </>
  );
}

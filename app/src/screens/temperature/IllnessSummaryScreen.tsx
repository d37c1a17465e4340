import {
  addDays,
  findIllnessStart,
  toLocalDate,
  toLocalInstant,
  type Baby,
  type CalendarDate,
} from '@moonwren/core';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { DateButton } from '@components/form';
import { ActionButton, Column, FieldFrame, Panel, Screen, Typography } from '@components/ui';
import { useNow } from '@hooks/useNow';
import { useBabyEvents, useDatabaseStatus } from '@hooks/useRecords';
import { useShareText } from '@hooks/useShareText';
import { useUnits } from '@hooks/useUser';
import { RequireBaby } from '@screens/babies/RequireBaby';
import { formatIllnessSummary } from './formatIllnessSummary';
import { MAX_ILLNESS_DAY_COUNT, useIllnessReadings } from './hooks/useIllnessReadings';

const SUMMARY_EVENT_TYPES = [
  'temperature',
  'medication',
  'feed_breast',
  'feed_bottle',
  'diaper',
] as const;

function IllnessSummary({ baby }: { baby: Baby }) {
  const { t } = useTranslation(['temperature', 'common']);
  const shareText = useShareText();
  const now = useNow();
  const units = useUnits();
  const today = toLocalDate(now);
  const isHistoryLoaded = useDatabaseStatus((status) => status.isHistoryLoaded);
  const readings = useIllnessReadings(baby.id, today);
  const minDate = addDays(today, -MAX_ILLNESS_DAY_COUNT);
  const doses = useBabyEvents({
    babyIds: [baby.id],
    types: ['medication'],
    from: toLocalInstant(minDate),
  });
  const [selectedDate, setSelectedDate] = useState<CalendarDate>();
  const firstDate = selectedDate ?? toLocalDate(findIllnessStart(readings, doses, now));
  const events = useBabyEvents({
    babyIds: [baby.id],
    types: SUMMARY_EVENT_TYPES,
    from: toLocalInstant(firstDate),
  });
  const { sections, text } = formatIllnessSummary({ baby, events, firstDate, now, units });

  const shareSummary = () => shareText(text);

  return (
    <Screen
      title={t('summary.title')}
      footer={
        <ActionButton
          main
          accent="health"
          icon={Share}
          label={t('common:share')}
          isBusy={!isHistoryLoaded}
          onPress={shareSummary}
        />
      }>
      <FieldFrame label={t('summary.from')}>
        <DateButton
          label={t('summary.from')}
          value={firstDate}
          minDate={minDate}
          maxDate={today}
          onChange={setSelectedDate}
        />
      </FieldFrame>
      {sections.map(({ heading, lines }) => (
        <Panel key={heading} title={heading}>
          <Column gap="tiny">
            {lines.map((line, index) => (
              <Typography key={index} variant="detail" selectable>
                {line}
              </Typography>
            ))}
          </Column>
        </Panel>
      ))}
    </Screen>
  );
}

export function IllnessSummaryScreen() {
  const { t } = useTranslation('temperature');
  return (
    <RequireBaby kind="pushed" title={t('summary.title')}>
      {(baby) => <IllnessSummary baby={baby} />}
    </RequireBaby>
  );
}

import {
  DAILY_DOSE_COUNT_RANGE,
  toClockTime,
  toLocalInstant,
  type MedicationSchedule,
} from '@moonwren/core';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ClockTimeButton, useField } from '@components/form';
import { ActionButton, Column, FieldFrame, GlyphButton, Row } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { usePlatform } from '@hooks/useServices';
import type { ScheduleForm } from '../hooks/useScheduleForm';

const ADDED_CLOCK_TIME = '20:00';

export function ClockTimesField({ form: { control } }: { form: ScheduleForm }) {
  const { t } = useTranslation('medications');
  const { DateTimePicker } = usePlatform();
  const [isAdding, setIsAdding] = useState(false);
  const label = t('schedule.times');
  const {
    value: clockTimes = [],
    setValue,
    error,
  } = useField<string[], MedicationSchedule, MedicationSchedule>({
    control,
    label,
    name: 'clockTimes',
    errorMessages: { duplicate: t('schedule.duplicateTime') },
  });
  const today = useCurrentDate();

  function addTime(date: Date) {
    setIsAdding(false);
    setValue([...clockTimes, toClockTime(date.toISOString())].sort());
  }

  return (
    <FieldFrame label={label} error={error}>
      <Column gap="small">
        {clockTimes.map((clockTime, index) => (
          <Row key={index}>
            <Column fill>
              <ClockTimeButton
                label={t('schedule.timeLabel', { number: index + 1 })}
                value={clockTime}
                onChange={(nextTime) =>
                  setValue(
                    clockTimes.map((time, timeIndex) => (timeIndex === index ? nextTime : time)),
                  )
                }
              />
            </Column>
            {clockTimes.length > 1 && (
              <GlyphButton
                icon={X}
                label={t('schedule.removeTime', { number: index + 1 })}
                onPress={() => setValue(clockTimes.filter((_, timeIndex) => timeIndex !== index))}
              />
            )}
          </Row>
        ))}
        {clockTimes.length < DAILY_DOSE_COUNT_RANGE.max && (
          <ActionButton
            accent="health"
            icon={Plus}
            label={t('schedule.addTime')}
            onPress={() => setIsAdding(true)}
          />
        )}
      </Column>
      {isAdding && (
        <DateTimePicker
          mode="time"
          title={t('schedule.addTime')}
          value={new Date(toLocalInstant(today, ADDED_CLOCK_TIME))}
          onConfirm={addTime}
          onDismiss={() => setIsAdding(false)}
        />
      )}
    </FieldFrame>
  );
}

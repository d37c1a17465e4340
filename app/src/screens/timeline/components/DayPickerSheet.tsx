import { getMonthStart, toLocalDate, toLocalInstant, type CalendarDate } from '@moonwren/core';
import { compact } from 'es-toolkit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MonthGrid, type DayAppearance } from '@components/MonthGrid';
import { ActionButton, Sheet } from '@components/ui';
import { useCurrentDate } from '@hooks/useNow';
import { useBabyEvents } from '@hooks/useRecords';

interface DayPickerSheetProps {
  babyId: string;
  selectedDate: CalendarDate;
  onSelect(date: CalendarDate): void;
  onClose(): void;
}

export function DayPickerSheet({ babyId, selectedDate, onSelect, onClose }: DayPickerSheetProps) {
  const { t } = useTranslation('timeline');
  const today = useCurrentDate();
  const [month, setMonth] = useState(getMonthStart(selectedDate));
  const events = useBabyEvents({
    babyIds: [babyId],
    from: toLocalInstant(month),
    to: toLocalInstant(getMonthStart(month, 1)),
  });
  const loggedDates = new Set(events.map(({ start }) => toLocalDate(start)));

  function getDayAppearance(date: CalendarDate): DayAppearance {
    const isSelected = date === selectedDate;
    const hasDot = loggedDates.has(date);
    return {
      marker: isSelected ? { accent: 'brand', style: 'filled' } : undefined,
      hasDot,
      description: compact([isSelected && t('selected'), hasDot && t('hasEntries')]).join(', '),
      isDisabled: date > today,
    };
  }

  function selectDate(date: CalendarDate) {
    onSelect(date);
    onClose();
  }

  return (
    <Sheet
      title={t('chooseDay')}
      onClose={onClose}
      footer={<ActionButton label={t('goToToday')} onPress={() => selectDate(today)} />}>
      <MonthGrid
        month={month}
        onChangeMonth={setMonth}
        getDayAppearance={getDayAppearance}
        onPressDay={selectDate}
      />
    </Sheet>
  );
}

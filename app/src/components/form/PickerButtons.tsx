import { toClockTime, toLocalDate, toLocalInstant, type CalendarDate } from '@moonwren/core';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Clock from 'lucide-react-native/icons/clock';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Glyph, Touchable, Typography } from '@components/ui';
import { useInputStyles } from '@components/ui/LabeledInput';
import { useCurrentDate } from '@hooks/useNow';
import { usePlatform } from '@hooks/useServices';
import { formatClockTime, formatRelativeDay } from '@i18n/formatTime';
import type { DateTimePickerProps } from '@platform/dateTimePicker';

interface PickerButtonProps extends Omit<DateTimePickerProps, 'onDismiss'> {
  text: string;
  isEmpty: boolean;
  isInvalid?: boolean;
}

function PickerButton({ text, isEmpty, isInvalid, onConfirm, ...pickerProps }: PickerButtonProps) {
  const styles = useInputStyles();
  const { DateTimePicker } = usePlatform();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Touchable
        aria-label={`${pickerProps.title}: ${text}`}
        onPress={() => setIsOpen(true)}
        style={[styles.box, isInvalid && styles.invalid]}>
        <Glyph icon={pickerProps.mode === 'date' ? CalendarDays : Clock} tone="textMuted" />
        <Typography tone={isEmpty ? 'textMuted' : 'text'}>{text}</Typography>
      </Touchable>
      {isOpen && (
        <DateTimePicker
          {...pickerProps}
          onDismiss={() => setIsOpen(false)}
          onConfirm={(value) => {
            setIsOpen(false);
            onConfirm(value);
          }}
        />
      )}
    </>
  );
}

interface ValueButtonProps {
  label: string;
  value: string | undefined;
  onChange(value: string): void;
  isInvalid?: boolean;
}

export interface DateLimits {
  minDate?: CalendarDate;
  maxDate?: CalendarDate;
}

/** A date without a clock change in any time zone, on which every clock time exists. */
const CLOCK_REFERENCE_DATE = '2021-01-15';

function toPickerDate(date: CalendarDate, clockTime: string): Date {
  return new Date(toLocalInstant(date, clockTime));
}

/** Picks a `YYYY-MM-DD` date. */
export function DateButton({
  label,
  value,
  onChange,
  isInvalid,
  minDate,
  maxDate,
}: ValueButtonProps & DateLimits) {
  const { t } = useTranslation('form');
  const today = useCurrentDate();
  return (
    <PickerButton
      mode="date"
      title={label}
      text={value === undefined ? t('chooseDate') : formatRelativeDay(value, today)}
      isEmpty={value === undefined}
      isInvalid={isInvalid}
      value={toPickerDate(value ?? today, '12:00')}
      minimumDate={minDate === undefined ? undefined : toPickerDate(minDate, '00:00')}
      maximumDate={maxDate === undefined ? undefined : toPickerDate(maxDate, '23:59')}
      onConfirm={(date) => onChange(toLocalDate(date.toISOString()))}
    />
  );
}

/** Picks an `HH:mm` clock time. */
export function ClockTimeButton({ label, value, onChange, isInvalid }: ValueButtonProps) {
  const { t } = useTranslation('form');
  const pickerDate = toPickerDate(CLOCK_REFERENCE_DATE, value ?? '12:00');
  return (
    <PickerButton
      mode="time"
      title={label}
      text={value === undefined ? t('chooseTime') : formatClockTime(pickerDate.toISOString())}
      isEmpty={value === undefined}
      isInvalid={isInvalid}
      value={pickerDate}
      onConfirm={(date) => onChange(toClockTime(date.toISOString()))}
    />
  );
}

import DateTimePicker from '@react-native-community/datetimepicker';
import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';
import { ActionButton, Sheet } from '@components/ui';
import { usePalette } from '@theme/PaletteContext';
import type { DateTimePickerProps } from '../dateTimePicker';

/** The iOS picker is an inline view, so a sheet makes it modal. */
export function IosDateTimePicker({
  title,
  mode,
  value,
  minimumDate,
  maximumDate,
  onConfirm,
  onDismiss,
}: DateTimePickerProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  // The wheel displays the nearest allowed value without reporting a change.
  const [selectedValue, setSelectedValue] = useState(
    () =>
      new Date(
        clamp(
          value.getTime(),
          minimumDate?.getTime() ?? -Infinity,
          maximumDate?.getTime() ?? Infinity,
        ),
      ),
  );
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<ActionButton main label={t('done')} onPress={() => onConfirm(selectedValue)} />}>
      <DateTimePicker
        display="spinner"
        mode={mode}
        value={selectedValue}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        themeVariant={palette.isNight ? 'dark' : 'light'}
        textColor={palette.text}
        onValueChange={(_event, changedValue) => setSelectedValue(changedValue)}
        style={styles.wheel}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ wheel: { alignSelf: 'center' } });

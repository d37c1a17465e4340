import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { noop } from 'es-toolkit';
import { useEffect, useEffectEvent } from 'react';
import type { DateTimePickerProps } from '../dateTimePicker';

/** Opens the system dialog once per `mode`: reopening on a render would reset the selection. */
export function AndroidDateTimePicker(props: DateTimePickerProps) {
  const { mode } = props;
  const getLatestProps = useEffectEvent(() => props);

  useEffect(() => {
    const { value, minimumDate, maximumDate } = getLatestProps();
    let isOpen = true;

    function closeDialog(selectedValue?: Date) {
      if (!isOpen) return;
      isOpen = false;
      const { onConfirm, onDismiss } = getLatestProps();
      if (selectedValue) onConfirm(selectedValue);
      else onDismiss();
    }

    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      onValueChange: (_event, selectedValue) => closeDialog(selectedValue),
      onDismiss: () => closeDialog(),
      onError: () => closeDialog(),
    });

    return () => {
      // `dismiss` rejects if the activity, and the dialog with it, has been destroyed.
      if (isOpen) DateTimePickerAndroid.dismiss(mode).catch(noop);
      isOpen = false;
    };
  }, [mode]);

  return null;
}

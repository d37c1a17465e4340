import { clamp } from 'es-toolkit';
import moment from 'moment';
import { useState, type FormEvent } from 'react';
import { Modal } from 'react-native';
import type { DateTimePickerProps } from '@platform/dateTimePicker';
import { usePalette } from '@theme/PaletteContext';
import './dateTimePicker.css';

const INPUT_FORMATS = { date: moment.HTML5_FMT.DATE, time: moment.HTML5_FMT.TIME };

/** Replaces the date or the time of `value`, and keeps the other, as the phones' pickers do. */
function parseInput(text: string, { mode, value, minimumDate, maximumDate }: DateTimePickerProps) {
  const date = mode === 'date' ? text : moment(value).format(INPUT_FORMATS.date);
  const time = mode === 'time' ? text : moment(value).format(INPUT_FORMATS.time);
  const timeMs = new Date(`${date}T${time}`).getTime();
  return new Date(
    clamp(timeMs, minimumDate?.getTime() ?? -Infinity, maximumDate?.getTime() ?? Infinity),
  );
}

/** A React Native `Modal`, so that it opens above the app's own and takes the focus from them. */
export function DateTimePicker(props: DateTimePickerProps) {
  const { title, mode, value, minimumDate, maximumDate, onConfirm, onDismiss } = props;
  const palette = usePalette();
  const [text, setText] = useState(moment(value).format(INPUT_FORMATS[mode]));
  const formatLimit = (limit: Date | string) =>
    mode === 'date' ? moment(limit).format(INPUT_FORMATS.date) : undefined;
  const themeStyle = {
    colorScheme: palette.isNight ? 'dark' : 'light',
    color: palette.text,
    background: palette.scrim,
    '--card': palette.card,
    '--fill': palette.fill,
    '--accent': palette.accents.brand.color,
  };

  function submitValue(event: FormEvent): void {
    event.preventDefault();
    onConfirm(parseInput(text, props));
  }

  return (
    <Modal transparent aria-label={title} onRequestClose={onDismiss}>
      <div
        className="picker-scrim"
        style={themeStyle}
        onClick={({ target, currentTarget }) => target === currentTarget && onDismiss()}>
        <form data-testid="date-time-picker" onSubmit={submitValue}>
          <label>
            {title}
            <input
              required
              type={mode}
              value={text}
              min={formatLimit(minimumDate ?? '1900-01-01')}
              max={formatLimit(maximumDate ?? '2100-12-31')}
              onChange={({ target }) => setText(target.value)}
            />
          </label>
          <button type="button" onClick={onDismiss}>
            Cancel
          </button>
          <button type="submit">OK</button>
        </form>
      </div>
    </Modal>
  );
}

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import '@i18n/i18n';
import { NIGHT_PALETTE } from '@theme/palette';
import { PaletteContext } from '@theme/PaletteContext';
import { describePlatform } from './platforms';

const dialog = { open: jest.fn(), dismiss: jest.fn(async () => true) };
Object.assign(NativeModules, {
  RNCDatePicker: dialog,
  RNCTimePicker: dialog,
  RNCMaterialDatePicker: {},
  RNCMaterialTimePicker: {},
});

const value = new Date('2026-03-10T08:00:00Z');
const earlierValue = new Date('2026-03-08T08:00:00Z');
const props = {
  title: 'Birth date',
  mode: 'date',
  value,
  onConfirm: jest.fn(),
  onDismiss: jest.fn(),
};

jest.useFakeTimers();
beforeEach(() => jest.clearAllMocks());

describePlatform('android', () => {
  const { AndroidDateTimePicker } = jest.requireActual('../AndroidDateTimePicker');
  let resolveDialog;
  dialog.open.mockImplementation(() => new Promise((resolve) => (resolveDialog = resolve)));
  const closeDialog = (action) =>
    act(async () => resolveDialog({ action, timestamp: earlierValue.getTime() }));

  test.each(['date', 'time'])(
    'opens one %s dialog and confirms to the latest callback',
    async (mode) => {
      render(<AndroidDateTimePicker {...props} mode={mode} onConfirm={jest.fn()} />);
      screen.rerender(<AndroidDateTimePicker {...props} mode={mode} value={new Date(value)} />);
      await closeDialog(`${mode}SetAction`);
      expect(dialog.open).toHaveBeenCalledTimes(1);
      expect(props.onConfirm.mock.calls).toEqual([[earlierValue]]);
      expect(props.onDismiss).not.toHaveBeenCalled();
    },
  );

  test('passes the range and reports a dismissal', async () => {
    render(<AndroidDateTimePicker {...props} minimumDate={earlierValue} maximumDate={value} />);
    await closeDialog('dismissedAction');
    expect(dialog.open.mock.lastCall[0]).toMatchObject({
      minimumDate: earlierValue.getTime(),
      maximumDate: value.getTime(),
    });
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
  });

  test('unmounting closes the dialog without a callback', async () => {
    render(<AndroidDateTimePicker {...props} />).unmount();
    await closeDialog('dismissedAction');
    expect(dialog.dismiss).toHaveBeenCalledTimes(1);
    expect(props.onDismiss).not.toHaveBeenCalled();
  });
});

describePlatform('ios', () => {
  const { IosDateTimePicker } = jest.requireActual('../IosDateTimePicker');
  const getWheel = () => screen.UNSAFE_getByType('RNDateTimePicker');
  const pressButton = (name) => fireEvent.press(screen.getByRole('button', { name }));

  test('confirms the selection only on Done', () => {
    render(<IosDateTimePicker {...props} />);
    fireEvent(getWheel(), 'change', { nativeEvent: { timestamp: earlierValue.getTime() } });
    expect(props.onConfirm).not.toHaveBeenCalled();
    pressButton('Done');
    expect(props.onConfirm.mock.calls).toEqual([[earlierValue]]);
  });

  test('confirms the displayed limit when the value is out of range', () => {
    render(<IosDateTimePicker {...props} maximumDate={earlierValue} />);
    pressButton('Done');
    expect(props.onConfirm.mock.calls).toEqual([[earlierValue]]);
  });

  test('closing the sheet dismisses', () => {
    render(<IosDateTimePicker {...props} />);
    pressButton('Close');
    expect(props.onDismiss).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });

  test('follows the night palette', () => {
    render(
      <PaletteContext value={NIGHT_PALETTE}>
        <IosDateTimePicker {...props} />
      </PaletteContext>,
    );
    expect(getWheel().props).toMatchObject({ themeVariant: 'dark', textColor: NIGHT_PALETTE.text });
  });
});

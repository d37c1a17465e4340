import { fireEvent, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  BackHandler,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  TextInput,
} from 'react-native';
import { initialWindowMetrics } from 'react-native-safe-area-context';
import { rootNavigation } from '@navigation/rootNavigation';
import { describePlatform } from '@platform/native/__tests__/platforms';
import { confirmDiscard } from '@components/form';
import { SPACE } from '@theme/metrics';
import { listNativeViolations } from './support/nativeRules';
import {
  createSignedInPlatform,
  openRoute,
  openTab,
  pressControl,
  renderApp,
  runAndSettle,
} from './support/renderApp';
import { baby } from './support/sampleAccounts';

const WINDOW = { x: 0, y: 0, width: 390, height: 844 };
const INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const KEYBOARD_HEIGHT = 336;
const DISCARD_TITLE = 'Discard your changes?';

const getRouteName = () => rootNavigation.getCurrentRoute().name;
const listModals = () => screen.UNSAFE_queryAllByType('Modal');
const getSaveButton = () => screen.getByRole('button', { name: 'Save' });

/** Sums the `styleName` padding of the host ancestors of `element`. */
function sumPadding({ parent }, styleName) {
  if (parent === null) {
    return 0;
  }
  const style = typeof parent.type === 'string' ? StyleSheet.flatten(parent.props.style) : {};
  return (style?.[styleName] ?? 0) + sumPadding(parent, styleName);
}

function typeText(label, text) {
  return runAndSettle(() => fireEvent.changeText(screen.getByLabelText(label), text));
}

function openDiaperForm() {
  return openRoute('Entry', { babyId: baby.id, type: 'diaper' });
}

async function openNameSheet() {
  await openRoute('Settings');
  await pressControl(/^Your name/);
}

function showKeyboard() {
  return runAndSettle(() => {
    for (const { children } of screen.UNSAFE_getAllByType(KeyboardAvoidingView)) {
      children[0].props.onLayout({ persist() {}, nativeEvent: { layout: WINDOW } });
    }
    DeviceEventEmitter.emit(Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow', {
      endCoordinates: { screenY: WINDOW.height - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT },
    });
  });
}

beforeEach(async () => {
  initialWindowMetrics.insets = INSETS;
  const changes = [{ collection: 'babies', record: baby }];
  await renderApp(await createSignedInPlatform({ user: { mode: 'baby' }, changes }));
});

test('the header, the tab bar and a footer clear the safe area insets', async () => {
  expect(sumPadding(screen.getByText('Ada'), 'paddingTop')).toBe(INSETS.top);
  expect(sumPadding(screen.getByText('Insights'), 'paddingBottom')).toBe(INSETS.bottom);
  await openDiaperForm();
  expect(sumPadding(getSaveButton(), 'paddingBottom')).toBe(INSETS.bottom);
});

test.each([
  ['screen', openDiaperForm],
  ['sheet', openNameSheet],
])('the main button of a %s stays one gutter above the keyboard', async (_kind, openForm) => {
  await openForm();
  await showKeyboard();
  expect(sumPadding(getSaveButton(), 'paddingBottom')).toBe(KEYBOARD_HEIGHT + SPACE.gutter);
  expect(listNativeViolations()).toEqual([]);
});

test('a confirmation closes the keyboard, which would cover it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');
  await openDiaperForm();
  await typeText('Note', 'Rash');
  await pressControl('Back');
  expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

describe('a screen reader', () => {
  const announce = AccessibilityInfo.announceForAccessibility;
  beforeEach(() => announce.mockClear());

  test('announces a field error', async () => {
    await openNameSheet();
    await pressControl('Save');
    expect(announce.mock.calls).toEqual([[screen.getByRole('alert').props.children]]);
  });

  test('announces a live text only when it changes', async () => {
    await openTab('Calendar');
    await pressControl('Previous day');
    expect(announce.mock.calls).toEqual([['Yesterday']]);
  });
});

describePlatform('android', () => {
  /** Android sends the press to the topmost dialog, or to the activity if there is none. */
  function pressBackButton() {
    const modal = listModals().at(-1);
    return runAndSettle(() =>
      modal ? modal.props.onRequestClose() : DeviceEventEmitter.emit('hardwareBackPress'),
    );
  }

  test('the back button closes a sheet, a screen, a tab and then the app', async () => {
    const exitApp = jest.spyOn(BackHandler, 'exitApp');
    await openTab('More');
    await openNameSheet();
    for (const expectedRoute of ['Settings', 'More', 'Today']) {
      await pressBackButton();
      expect([getRouteName(), listModals().length]).toEqual([expectedRoute, 0]);
    }
    expect(exitApp).not.toHaveBeenCalled();
    await pressBackButton();
    expect(exitApp).toHaveBeenCalledTimes(1);
  });

  test('the back button asks before a form loses input', async () => {
    await openDiaperForm();
    await typeText('Note', 'Unsaved');
    await pressBackButton();
    expect(screen.getByText(DISCARD_TITLE)).toBeOnTheScreen();
    await pressBackButton();
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();

    await pressBackButton();
    await pressControl('Discard');
    expect(screen.queryByDisplayValue('Unsaved')).toBeNull();
    expect(getRouteName()).toBe('Today');
  });
});

describePlatform('ios', () => {
  test('nested sheets share one native modal, and the escape gesture closes the topmost', async () => {
    await openNameSheet();
    await typeText('Your name', 'Unsaved');
    await runAndSettle(confirmDiscard);
    expect(listModals()).toHaveLength(1);
    expect(screen.queryByDisplayValue('Unsaved')).toBeNull();

    await runAndSettle(() => fireEvent(screen.getByText(DISCARD_TITLE), 'accessibilityEscape'));
    expect(screen.getByDisplayValue('Unsaved')).toBeOnTheScreen();
    expect(screen.queryByText(DISCARD_TITLE)).toBeNull();
  });

  test.each([
    { scrollOffset: 0, expectedCalls: [[{ y: 296 }]] },
    { scrollOffset: 400, expectedCalls: [] },
  ])(
    'at offset $scrollOffset, a form that shrinks keeps its focused input visible',
    async ({ scrollOffset, expectedCalls }) => {
      await openDiaperForm();
      const input = screen.getByLabelText('Note');
      const scrollTo = ScrollView.prototype.scrollTo.mockClear();
      jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
        measureLayout: (_ancestor, onSuccess) => onSuccess(16, 500, 358, 64),
      });
      fireEvent.scroll(input, { nativeEvent: { contentOffset: { y: scrollOffset } } });
      fireEvent(input, 'layout', { nativeEvent: { layout: { height: 300 } } });
      expect(scrollTo.mock.calls).toEqual(expectedCalls);
    },
  );
});

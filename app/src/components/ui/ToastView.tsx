import { useFocusEffect } from '@react-navigation/native';
import { omit, sum } from 'es-toolkit';
import { useCallback, useEffect, useId, useState } from 'react';
import { AccessibilityInfo, View, type LayoutChangeEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { clearToast, useToastState } from '@store/toastStore';
import { MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { useHasLargeText } from '@theme/WindowWidthContext';
import { ActionButton } from './ActionButton';
import { Row } from './Layout';
import { Typography } from './Typography';

const MESSAGE_TIMEOUT_MS = 3000;
const ACTION_TIMEOUT_MS = 7000;
/** Below this text width the actions wrap onto their own line. */
const MIN_TEXT_WIDTH = 150;
/** A toast cannot scroll, and must fit above the bottom bars. */
const MAX_FONT_SCALE = 1.4;

export function ToastView() {
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const toast = useToastState((state) => state.toast);
  if (toast === undefined) {
    return null;
  }
  return (
    <View
      role={toast.isError ? 'alert' : 'status'}
      style={[styles.toast, toast.isError && styles.error]}>
      <MaxFontScaleContext value={MAX_FONT_SCALE}>
        <Typography
          variant="label"
          tone={toast.isError ? 'danger' : 'text'}
          style={[styles.message, hasLargeText && styles.largeTextMessage]}>
          {toast.message}
        </Typography>
        <Row gap="none" justify="flex-end" wrap style={styles.actions}>
          {toast.actions?.map(({ label, onPress }) => (
            <ActionButton
              key={label}
              label={label}
              emphasis="plain"
              startsLocked
              onPress={() => {
                clearToast();
                onPress();
              }}
            />
          ))}
        </Row>
      </MaxFontScaleContext>
    </View>
  );
}

/** Announces and times the current toast, and displays it above the visible bottom bars. */
export function ToastOverlay() {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast, barHeights, sheetIds } = useToastState();

  useEffect(() => {
    if (toast === undefined) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timeout = setTimeout(
      clearToast,
      toast.actions || toast.isError ? ACTION_TIMEOUT_MS : MESSAGE_TIMEOUT_MS,
    );
    return () => clearTimeout(timeout);
  }, [toast]);

  if (toast === undefined || sheetIds.length > 0) {
    return null;
  }
  return (
    <View
      style={[styles.overlay, { bottom: Math.max(insets.bottom, sum(Object.values(barHeights))) }]}>
      <ToastView />
    </View>
  );
}

/** Returns the `onLayout` handler of a bottom bar that toasts must not cover. */
export function useToastClearance() {
  const barId = useId();
  const [height, setHeight] = useState(0);
  useFocusEffect(
    useCallback(() => {
      useToastState.setState(({ barHeights }) => ({
        barHeights: { ...barHeights, [barId]: height },
      }));
      return () =>
        useToastState.setState(({ barHeights }) => ({ barHeights: omit(barHeights, [barId]) }));
    }, [barId, height]),
  );
  return (event: LayoutChangeEvent) => setHeight(event.nativeEvent.layout.height);
}

const useStyles = createThemedStyles((palette) => ({
  overlay: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    pointerEvents: 'box-none',
  },
  toast: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    marginHorizontal: SPACE.gutter,
    marginBottom: SPACE.small,
    paddingHorizontal: SPACE.tiny,
    borderRadius: CORNER.card,
    borderWidth: SIZE.outline,
    borderColor: palette.accents.brand.color,
    backgroundColor: palette.accents.brand.tint,
    boxShadow: `0 4px 16px -6px ${palette.scrim}`,
  },
  error: {
    borderColor: palette.accents.danger.color,
    backgroundColor: palette.accents.danger.tint,
  },
  message: { flexGrow: 1, flexBasis: MIN_TEXT_WIDTH, padding: SPACE.medium },
  largeTextMessage: { flexBasis: 'auto' },
  actions: { flexShrink: 1 },
}));

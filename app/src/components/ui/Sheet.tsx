import X from 'lucide-react-native/icons/x';
import { useEffect, useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, KeyboardAvoidingView, Pressable, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useEntranceProgress } from '@hooks/useEntranceProgress';
import { answerConfirmation, useConfirmationState } from '@store/confirmationStore';
import { useToastState } from '@store/toastStore';
import { DEFAULT_MAX_FONT_SCALE, MaxFontScaleContext } from '@theme/MaxFontScaleContext';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { ActionButton } from './ActionButton';
import { GlyphButton } from './GlyphButton';
import { InputScrollView } from './InputScrollView';
import { Column, Row } from './Layout';
import { ModalLayer } from './ModalLayer';
import { ToastView } from './ToastView';
import { Typography } from './Typography';

interface SheetProps {
  title: string;
  onClose(): void;
  children?: ReactNode;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
}

function SheetModal({
  title,
  onClose,
  children,
  footer,
  overlay,
}: SheetProps & { overlay?: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const translateY = useEntranceProgress().interpolate({
    inputRange: [0, 1],
    outputRange: [SIZE.target, 0],
  });
  return (
    <ModalLayer label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + SPACE.large }]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        {overlay}
        <Animated.View
          style={[
            styles.sheet,
            { paddingBottom: insets.bottom + SPACE.gutter, transform: [{ translateY }] },
          ]}>
          <Row justify="space-between" wrap={false} style={styles.header}>
            <Typography variant="heading" role="heading">
              {title}
            </Typography>
            <GlyphButton icon={X} label={t('close')} onPress={onClose} />
          </Row>
          <InputScrollView contentContainerStyle={styles.content}>{children}</InputScrollView>
          {footer ? (
            <Column gap="small" style={styles.footer}>
              {footer}
            </Column>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </ModalLayer>
  );
}

/**
 * Displays the pending `requestConfirmation`. iOS presents a modal only from the topmost one, so
 * each sheet has an outlet, and the one without `sheetId` serves when no sheet is open.
 */
export function ConfirmationOutlet({ sheetId }: { sheetId?: string }) {
  const { t } = useTranslation();
  const request = useConfirmationState((state) => state.request);
  const isTopmost = useToastState((state) => state.sheetIds.at(-1) === sheetId);
  // `KeyboardAvoidingView` ignores a keyboard that was open before it mounted.
  useEffect(() => {
    if (request) {
      Keyboard.dismiss();
    }
  }, [request]);
  if (request === undefined || !isTopmost) {
    return null;
  }
  const footer = (
    <>
      <ActionButton
        main
        startsLocked
        label={request.confirmLabel}
        accent={request.isDestructive ? 'danger' : 'brand'}
        onPress={() => answerConfirmation(true)}
      />
      <ActionButton
        startsLocked
        label={request.alternative?.label ?? request.cancelLabel ?? t('cancel')}
        emphasis={request.alternative ? 'tinted' : 'neutral'}
        onPress={() => {
          answerConfirmation(false);
          request.alternative?.onPress();
        }}
      />
    </>
  );
  return (
    <SheetModal title={request.title} footer={footer} onClose={() => answerConfirmation(false)}>
      {request.message ? <Typography tone="textSoft">{request.message}</Typography> : null}
    </SheetModal>
  );
}

/** A bottom sheet that is open while it is mounted. */
export function Sheet(props: SheetProps) {
  const sheetId = useId();
  const isTopmost = useToastState((state) => state.sheetIds.at(-1) === sheetId);
  useEffect(() => {
    useToastState.setState(({ sheetIds }) => ({ sheetIds: [...sheetIds, sheetId] }));
    return () =>
      useToastState.setState(({ sheetIds }) => ({
        sheetIds: sheetIds.filter((id) => id !== sheetId),
      }));
  }, [sheetId]);

  const overlay = (
    <>
      {isTopmost && <ToastView />}
      <ConfirmationOutlet sheetId={sheetId} />
    </>
  );
  // A sheet that a fixed bar opens must not inherit that bar's limit.
  return (
    <MaxFontScaleContext value={DEFAULT_MAX_FONT_SCALE}>
      <SheetModal {...props} overlay={overlay} />
    </MaxFontScaleContext>
  );
}

const useStyles = createThemedStyles((palette) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: palette.scrim },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: SIZE.maxContentWidth,
    borderTopLeftRadius: CORNER.sheet,
    borderTopRightRadius: CORNER.sheet,
    borderTopWidth: SIZE.outline,
    borderColor: palette.outline,
    backgroundColor: palette.background,
  },
  header: { paddingLeft: SPACE.gutter, padding: SPACE.small },
  content: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter },
  footer: { paddingHorizontal: SPACE.gutter, paddingTop: SPACE.gutter },
}));

import { useEffect, useRef, useState } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { OPACITY } from '@theme/metrics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress(): unknown;
  style?: StyleProp<ViewStyle>;
  /** Accepts every tap, as a stepper or counter must. By default a double tap counts once. */
  repeatable?: boolean;
  /** For a control that may appear under the finger: it ignores the rest of that double tap. */
  startsLocked?: boolean;
}

export const DOUBLE_TAP_INTERVAL_MS = 400;

/** The base of every control. It ignores taps until an asynchronous `onPress` has settled. */
export function Touchable({
  onPress,
  style,
  repeatable,
  startsLocked = false,
  disabled,
  ...props
}: TouchableProps) {
  const [isLocked, setIsLocked] = useState(startsLocked);
  const isLockedRef = useRef(startsLocked);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);

  function updateLock(nextIsLocked: boolean) {
    isLockedRef.current = nextIsLocked;
    setIsLocked(nextIsLocked);
  }

  useEffect(() => {
    if (startsLocked) {
      timeoutRef.current = setTimeout(() => updateLock(false), DOUBLE_TAP_INTERVAL_MS);
    }
    return () => clearTimeout(timeoutRef.current);
  }, [startsLocked]);

  async function handleSinglePress() {
    if (isLockedRef.current) {
      return;
    }
    updateLock(true);
    const interval = new Promise<void>((resolve) => {
      timeoutRef.current = setTimeout(resolve, DOUBLE_TAP_INTERVAL_MS);
    });
    try {
      await onPress();
    } finally {
      await interval;
      updateLock(false);
    }
  }

  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled || isLocked}
      onPress={repeatable ? () => onPress() : handleSinglePress}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: OPACITY.pressed },
  disabled: { opacity: OPACITY.disabled },
});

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
}

const DOUBLE_TAP_INTERVAL_MS = 400;

/** The base of every control. It ignores taps until an asynchronous `onPress` has settled. */
export function Touchable({ onPress, style, repeatable, disabled, ...props }: TouchableProps) {
  const [isLocked, setIsLocked] = useState(false);
  const isLockedRef = useRef(false);
  const timeoutRef = useRef<ReturnType<typeof setTimeout>>(undefined);
  useEffect(() => () => clearTimeout(timeoutRef.current), []);

  function updateLock(nextIsLocked: boolean) {
    isLockedRef.current = nextIsLocked;
    setIsLocked(nextIsLocked);
  }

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

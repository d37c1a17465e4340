import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type Space } from '@theme/metrics';
import { useHasLargeText } from '@theme/WindowWidthContext';

interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. With large text, it takes over half of a row. */
  fill?: boolean;
}

export function Column({ gap = 'medium', align, justify, fill, style, ...props }: LayoutProps) {
  const hasLargeText = useHasLargeText();
  return (
    <View
      {...props}
      style={[
        { gap: SPACE[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        fill && hasLargeText && styles.largeTextFill,
        style,
      ]}
    />
  );
}

/** By default a row wraps only with large text. */
export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  const hasLargeText = useHasLargeText();
  return (
    <Column
      gap="small"
      align="center"
      {...props}
      style={[styles.row, (wrap ?? hasLargeText) && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
  largeTextFill: { minWidth: '55%' },
});

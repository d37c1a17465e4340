import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACE, type Space } from '@theme/metrics';

interface LayoutProps extends ViewProps {
  gap?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the remaining space of its parent. */
  fill?: boolean;
}

export function Column({ gap = 'medium', align, justify, fill, style, ...props }: LayoutProps) {
  return (
    <View
      {...props}
      style={[
        { gap: SPACE[gap], alignItems: align, justifyContent: justify },
        fill && styles.fill,
        style,
      ]}
    />
  );
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }) {
  return (
    <Column
      gap="small"
      align="center"
      {...props}
      style={[styles.row, wrap && styles.wrap, style]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  wrap: { flexWrap: 'wrap' },
  fill: { flex: 1 },
});

import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { CORNER, SIZE, SPACE } from '@theme/metrics';
import { createThemedStyles } from '@theme/PaletteContext';
import { Row } from './Layout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface PanelProps extends ViewProps {
  title?: string;
  /** Shown at the end of the title's row. */
  accessory?: ReactNode;
  /** Makes the whole card one button; it must then contain no other control. */
  onPress?(): unknown;
}

/** The outlined card. */
export function Panel({ title, accessory, onPress, children, style, ...props }: PanelProps) {
  const styles = usePanelStyles();
  const containerProps = { ...props, style: [styles.surface, styles.panel, style] };
  const content = (
    <>
      {title !== undefined && (
        <Row justify="space-between">
          <Typography variant="strong" role={onPress ? undefined : 'heading'}>
            {title}
          </Typography>
          {accessory}
        </Row>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Touchable {...containerProps} onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    <View {...containerProps}>{content}</View>
  );
}

export function Separator() {
  return <View style={usePanelStyles().separator} />;
}

/** A card of rows with a hairline between them. A list that grows with history uses FlashList. */
export function ListPanel({ children }: { children: ReactNode }) {
  const styles = usePanelStyles();
  return (
    <View style={[styles.surface, styles.list]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={isValidElement(child) ? child.key : index}>
          {index > 0 && <Separator />}
          {child}
        </Fragment>
      ))}
    </View>
  );
}

/** One row of a virtualized list, drawn as its slice of a `ListPanel`. */
export function ListPanelItem({
  index,
  count,
  children,
}: {
  index: number;
  count: number;
  children: ReactNode;
}) {
  const styles = usePanelStyles();
  return (
    <View
      style={[
        styles.surface,
        styles.list,
        index > 0 && styles.openTop,
        index < count - 1 && styles.openBottom,
      ]}>
      {index > 0 && <Separator />}
      {children}
    </View>
  );
}

const usePanelStyles = createThemedStyles((palette) => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.outline,
    borderWidth: SIZE.outline,
    borderRadius: CORNER.card,
  },
  panel: { gap: SPACE.medium, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.medium },
  list: { paddingHorizontal: SPACE.gutter },
  openTop: { borderTopWidth: 0, borderTopLeftRadius: 0, borderTopRightRadius: 0 },
  openBottom: { borderBottomWidth: 0, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 },
  separator: { height: SIZE.outline, backgroundColor: palette.outline },
}));

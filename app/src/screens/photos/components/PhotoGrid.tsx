import type { PhotoEvent } from '@moonwren/core';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Column } from '@components/ui';
import { SIZE, SPACE } from '@theme/metrics';
import { PhotoTile } from './PhotoTile';

/** Window width per column, at the default text size. */
const MIN_COLUMN_WIDTH = 106;
const MIN_COLUMN_COUNT = 2;

interface PhotoGridProps {
  photos: readonly PhotoEvent[];
  showsTime: boolean;
  onPress(photoId: string): void;
}

export function PhotoGrid({ photos, ...tileProps }: PhotoGridProps) {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.floor(
    Math.min(width, SIZE.maxContentWidth) / fontScale / MIN_COLUMN_WIDTH,
  );
  return (
    <Column fill style={styles.grid}>
      <FlashList
        data={photos}
        numColumns={Math.max(MIN_COLUMN_COUNT, columnCount)}
        keyExtractor={({ id }) => id}
        maintainVisibleContentPosition={{ disabled: true }}
        renderItem={({ item }) => <PhotoTile photo={item} {...tileProps} />}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ grid: { marginHorizontal: -SPACE.tiny } });

import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { ListPanelItem } from './ui';

interface VirtualListPanelProps<Item> extends Omit<FlashListProps<Item>, 'renderItem'> {
  ref?: Ref<FlashListRef<Item>>;
  data: readonly Item[];
  renderRow(item: Item): ReactNode;
}

/** FlashList renders twice this distance beyond the screen: about three rows. */
const DRAW_DISTANCE = 100;
/** A screenful, so that the first render needs one layout pass instead of one per two rows. */
const INITIAL_ROW_COUNT = 8;

/** A `ListPanel` that renders only the rows near the screen. */
export function VirtualListPanel<Item>({ renderRow, ...props }: VirtualListPanelProps<Item>) {
  return (
    <FlashList
      {...props}
      renderItem={({ item, index }) => (
        <ListPanelItem index={index} count={props.data.length}>
          {renderRow(item)}
        </ListPanelItem>
      )}
      drawDistance={DRAW_DISTANCE}
      overrideProps={{ initialDrawBatchSize: INITIAL_ROW_COUNT }}
      maintainVisibleContentPosition={{ disabled: true }}
    />
  );
}

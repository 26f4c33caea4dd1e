import { FlashList } from '@shopify/flash-list';
import { createContext, useContext, useRef } from 'react';
import { View } from 'react-native';

// By default FlashList anchors the visible rows, which hides a row inserted at the top.
const SCROLL_ANCHORING = { disabled: true };

const ListRefContext = createContext(null);

/** A layout event can arrive after the data shrank, and FlashList throws on its index (Shopify/flash-list#2291). */
const Cell = ({ index, onLayout, ...props }) => {
  const listRef = useContext(ListRefContext);

  const handleLayout = event => {
    if (listRef.current?.getLayout(index)) {
      onLayout(event);
    }
  };

  return <View onLayout={handleLayout} {...props} />;
};

/** A FlashList whose data may shrink at any time. `ref` must be a ref object. */
export const VirtualList = ({ ref, ...props }) => {
  const fallbackRef = useRef(null);
  const listRef = ref ?? fallbackRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={Cell}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        {...props}
      />
    </ListRefContext>
  );
};

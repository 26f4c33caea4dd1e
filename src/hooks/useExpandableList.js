import { useState } from 'react';

const EXPANSION_STEP = 30;

/** Limits a list that is not virtualized. `moreButtonProps` is null once every item is visible. */
export const useExpandableList = (items, initialCount) => {
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const hiddenCount = items.length - visibleCount;
  return {
    visibleItems: items.slice(0, visibleCount),
    moreButtonProps:
      hiddenCount > 0
        ? {
            title: `Show ${Math.min(hiddenCount, EXPANSION_STEP)} more`,
            variant: 'text',
            onPress: () => setVisibleCount(visibleCount + EXPANSION_STEP),
          }
        : null,
  };
};

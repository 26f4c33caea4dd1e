import { joinLists } from './segmentedList';

const MAX_CHUNK_LENGTH = 128;

/**
 * Keeps items in the order of their unique string keys. The items are held in
 * short chunks, so that a change moves few items and replaces one segment of `listItems`.
 */
export const createSortedMap = ({
  isDescending = false,
  maxChunkLength = MAX_CHUNK_LENGTH,
} = {}) => {
  const chunks = [{ keys: [], items: [], snapshot: null }];
  // No key of `chunks[index]` follows `boundaryKeys[index]`. The last chunk has no boundary.
  const boundaryKeys = [];

  const countPrecedingKeys = (keys, key) => {
    let lowIndex = 0;
    let highIndex = keys.length;
    while (lowIndex < highIndex) {
      // eslint-disable-next-line no-bitwise -- Math.floor is a call without a JIT compiler.
      const middleIndex = (lowIndex + highIndex) >> 1;
      if (isDescending ? keys[middleIndex] > key : keys[middleIndex] < key) {
        lowIndex = middleIndex + 1;
      } else {
        highIndex = middleIndex;
      }
    }
    return lowIndex;
  };

  const splitChunk = chunkIndex => {
    const { keys, items } = chunks[chunkIndex];
    const middleIndex = Math.floor(keys.length / 2);
    boundaryKeys.splice(chunkIndex, 0, keys[middleIndex - 1]);
    chunks.splice(chunkIndex + 1, 0, {
      keys: keys.splice(middleIndex),
      items: items.splice(middleIndex),
      snapshot: null,
    });
  };

  return {
    /** `key` must not be in the map. */
    addItem(key, item) {
      const chunkIndex = countPrecedingKeys(boundaryKeys, key);
      const chunk = chunks[chunkIndex];
      const index = countPrecedingKeys(chunk.keys, key);
      chunk.keys.splice(index, 0, key);
      chunk.items.splice(index, 0, item);
      chunk.snapshot = null;
      if (chunk.keys.length > maxChunkLength) {
        splitChunk(chunkIndex);
      }
    },

    /** `key` must be in the map. */
    removeItem(key) {
      const chunk = chunks[countPrecedingKeys(boundaryKeys, key)];
      const index = countPrecedingKeys(chunk.keys, key);
      chunk.keys.splice(index, 1);
      chunk.items.splice(index, 1);
      chunk.snapshot = null;
    },

    /** Returns a segmented list, which later changes do not affect. */
    listItems() {
      for (const chunk of chunks) {
        chunk.snapshot ??= chunk.items.slice();
      }
      return joinLists(chunks.map(({ snapshot }) => snapshot));
    },
  };
};

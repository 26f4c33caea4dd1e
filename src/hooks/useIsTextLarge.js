import { useWindowDimensions } from 'react-native';

// Side-by-side layouts are designed to fit this width at the default text size.
const MIN_LAYOUT_WIDTH = 320;

/** Returns true if the text size setting leaves too little width for side-by-side layouts. */
export const useIsTextLarge = () => {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_LAYOUT_WIDTH;
};

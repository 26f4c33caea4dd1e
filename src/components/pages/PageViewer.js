import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../../constants/colors';
import { ZoomablePages } from './ZoomablePages';

/**
 * Fills its parent with the pages of a preview, zoomable by pinch and double tap.
 *
 * @param {object} props
 * @param {import('../../services/api/schema').PreviewPage[]} props.pages
 * @param {number} [props.bottomInset] Height of whatever covers the bottom edge.
 * @param {string[]} [props.selectedBlockIds] A block and its descendants, outlined together.
 * @param {(blockId: string | null) => void} [props.onSelectBlock] Receives null for a tap beside all blocks.
 */
export const PageViewer = ({
  pages,
  bottomInset = 0,
  selectedBlockIds,
  onSelectBlock,
}) => {
  const [viewport, setViewport] = useState({ width: 0, height: 0 });

  return (
    <View
      testID="page-viewer"
      style={styles.container}
      onLayout={event => setViewport(event.nativeEvent.layout)}
    >
      {viewport.width > 0 && pages.length > 0 && (
        <GestureHandlerRootView>
          <ZoomablePages
            pages={pages}
            viewport={viewport}
            bottomInset={bottomInset}
            selectedBlockIds={selectedBlockIds}
            onSelectBlock={onSelectBlock}
          />
        </GestureHandlerRootView>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  container: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: colors.backgroundDark,
  },
});

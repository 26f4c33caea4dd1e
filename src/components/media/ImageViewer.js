import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { MAX_HEADER_LINE_COUNT } from '../../constants/fonts';
import { sizes, spacing } from '../../constants/spacing';
import { IconButton, Row, Text } from '../common';
import { IconColorContext } from '../common/IconButton';
import { Overlay, OverlayTitle } from '../modals';
import { ImagePager } from './ImagePager';

const ViewerPanel = ({ urls, initialIndex = 0, title, onDelete, onClose }) => {
  const insets = useSafeAreaInsets();
  const [requestedIndex, setIndex] = useState(initialIndex);
  const index = Math.min(requestedIndex, urls.length - 1);

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      style={[
        styles.panel,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
      onAccessibilityEscape={onClose}
    >
      <IconColorContext value="onBrand">
        <Row gap="sm" style={styles.header}>
          <IconButton icon="close" label="Close" onPress={() => onClose()} />
          <OverlayTitle
            color="onBrand"
            numberOfLines={MAX_HEADER_LINE_COUNT}
            style={styles.title}
          >
            {title}
          </OverlayTitle>
          {onDelete && (
            <IconButton
              icon="delete-outline"
              label="Delete photo"
              onPress={() => onDelete(urls[index])}
            />
          )}
        </Row>
        <ImagePager urls={urls} index={index} onIndexChange={setIndex} />
        {urls.length > 1 && (
          <Row justify="space-between" style={styles.footer}>
            <IconButton
              icon="chevron-left"
              label="Previous photo"
              size={32}
              disabled={index === 0}
              style={styles.pageButton}
              onPress={() => setIndex(index - 1)}
            />
            <Text variant="bodyStrong" color="onBrand">
              {index + 1} / {urls.length}
            </Text>
            <IconButton
              icon="chevron-right"
              label="Next photo"
              size={32}
              disabled={index === urls.length - 1}
              style={styles.pageButton}
              onPress={() => setIndex(index + 1)}
            />
          </Row>
        )}
      </IconColorContext>
    </View>
  );
};

/** Shows the media `urls` full screen, from `initialIndex`. `onDelete(url)` adds a delete button. */
export const ImageViewer = ({ visible = true, ...props }) =>
  visible && props.urls.length > 0 ? (
    <Overlay onRequestClose={props.onClose}>
      <ViewerPanel {...props} />
    </Overlay>
  ) : null;

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.brandDark },
  header: { minHeight: sizes.topBar, paddingHorizontal: 6 },
  title: { flex: 1 },
  footer: { padding: spacing.lg },
  pageButton: {
    width: sizes.fab,
    height: sizes.fab,
    backgroundColor: colors.onBrandSurface,
  },
});

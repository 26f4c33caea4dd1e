import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import {
  Icon,
  IconButton,
  Row,
  Text,
  Touchable,
} from '../../../components/common';
import { ImageViewer } from '../../../components/media/ImageViewer';
import { colors } from '../../../constants/colors';
import { radius, sizes, spacing } from '../../../constants/spacing';
import { PRODUCT_KINDS } from '../../../features/catalog/productRules';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatCount } from '../../../utils/text';
import { ProductDetails } from './ProductDetails';
import { ProductPager } from './ProductPager';
import { ThumbnailList } from './ThumbnailList';

/** Keeps the status bar's white text legible on a light image. */
const StatusBarScrim = ({ height }) => (
  <View style={[styles.scrim, { height }]}>
    <Svg width="100%" height="100%">
      <Defs>
        <LinearGradient id="statusBarScrim" x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor={colors.brandDark} stopOpacity={0.6} />
          <Stop offset="1" stopColor={colors.brandDark} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill="url(#statusBarScrim)" />
    </Svg>
  </View>
);

const ZoomButton = ({ imageCount, onPress }) => (
  <Touchable
    label={`Zoom, ${formatCount(imageCount, 'picture')}`}
    style={styles.zoomButton}
    onPress={onPress}
  >
    <Icon name="zoom-in" color="onBrand" />
    {imageCount > 1 && (
      <Text variant="chip" color="onBrand" style={styles.imageCount}>
        {formatCount(imageCount, 'picture')}
      </Text>
    )}
  </Touchable>
);

export const ShowroomDetail = ({
  products,
  index,
  isCustomerView,
  toggle,
  onSelect,
  onClose,
}) => {
  const insets = useSafeAreaInsets();
  const viewer = useDisclosure();
  const product = products[index];
  const imageCount = product.imageUrls.length;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Item details"
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      onAccessibilityEscape={onClose}
    >
      <View style={styles.imageArea}>
        <ProductPager
          products={products}
          index={index}
          onSelect={onSelect}
          onZoom={imageCount > 0 ? viewer.open : undefined}
        />
        <StatusBarScrim height={insets.top + sizes.topBar} />
        <Row
          justify="space-between"
          style={[styles.controls, { top: insets.top }]}
        >
          <IconButton
            icon="close"
            label="Close"
            color="onBrand"
            style={styles.closeButton}
            onPress={onClose}
          />
          {toggle}
        </Row>
        {imageCount > 0 && (
          <ZoomButton imageCount={imageCount} onPress={viewer.open} />
        )}
      </View>
      <ScrollView
        key={product.id}
        style={styles.details}
        contentContainerStyle={styles.detailsContent}
      >
        <ProductDetails
          product={product}
          caption={`${PRODUCT_KINDS[product.kind].label} · ${index + 1} of ${products.length}`}
          isCustomerView={isCustomerView}
        />
      </ScrollView>
      <ThumbnailList products={products} index={index} onSelect={onSelect} />
      {viewer.visible && imageCount > 0 && (
        <ImageViewer
          urls={product.imageUrls}
          title={product.name}
          onClose={viewer.close}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: { flex: 1, backgroundColor: colors.brandDark },
  imageArea: { flex: 3 },
  details: { flex: 2, marginBottom: spacing.sm },
  detailsContent: { padding: 20, paddingBottom: spacing.sm },
  scrim: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    pointerEvents: 'none',
  },
  controls: {
    position: 'absolute',
    left: spacing.lg,
    right: 6,
    height: sizes.topBar,
    pointerEvents: 'box-none',
  },
  closeButton: { backgroundColor: colors.brandMid },
  zoomButton: {
    position: 'absolute',
    right: spacing.lg,
    bottom: spacing.md,
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.touchTarget,
    paddingHorizontal: 10,
    borderRadius: radius.pill,
    backgroundColor: colors.brandMid,
  },
  imageCount: { marginHorizontal: spacing.xs },
});

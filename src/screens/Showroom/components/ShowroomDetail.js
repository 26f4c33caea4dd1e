import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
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
import { calculateUnitPricing } from '../../../features/catalog/pricing';
import { PRODUCT_KINDS } from '../../../features/catalog/productRules';
import { usePricingContext } from '../../../features/catalog/usePricingContext';
import { useDisclosure } from '../../../hooks/useDisclosure';
import { formatCount } from '../../../utils/text';
import { CostBar } from './CostBar';
import { EdgeGradient } from './EdgeGradient';
import { ProductDetails } from './ProductDetails';
import { ProductPager } from './ProductPager';
import { ThumbnailList } from './ThumbnailList';

const CONTENT_PADDING = 20;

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

const DetailsToggle = ({ value, onChange }) => (
  <Touchable
    label="Details"
    aria-expanded={value}
    style={styles.detailsToggle}
    onPress={() => onChange(!value)}
  >
    <Text variant="label" color="onBrand">
      Details
    </Text>
    <Icon
      name={value ? 'expand-more' : 'expand-less'}
      size={20}
      color="onBrand"
    />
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
  const [isExpanded, setIsExpanded] = useState(false);
  const product = products[index];
  const pricing = calculateUnitPricing(product, usePricingContext());
  const imageCount = product.imageUrls.length;

  return (
    <View
      role="dialog"
      aria-modal
      aria-label="Item details"
      style={[styles.panel, { paddingBottom: insets.bottom + spacing.md }]}
      onAccessibilityEscape={onClose}
    >
      <View
        style={[styles.imageArea, { minHeight: insets.top + 2 * sizes.topBar }]}
      >
        <ProductPager
          products={products}
          index={index}
          onSelect={onSelect}
          onZoom={imageCount > 0 ? viewer.open : undefined}
        />
        {/* Keeps the status bar's white text legible on a light image. */}
        <EdgeGradient
          edge="top"
          opacity={0.6}
          height={insets.top + sizes.topBar}
        />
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
      {!isCustomerView && <CostBar product={product} pricing={pricing} />}
      <Row justify="space-between" style={styles.captionRow}>
        <Text
          variant="label"
          color="onBrandMuted"
        >{`${PRODUCT_KINDS[product.kind].label} · ${index + 1} of ${products.length}`}</Text>
        <DetailsToggle value={isExpanded} onChange={setIsExpanded} />
      </Row>
      <View style={[styles.details, isExpanded && styles.expandedDetails]}>
        <ScrollView
          key={product.id}
          contentContainerStyle={styles.detailsContent}
        >
          <ProductDetails product={product} pricing={pricing} />
        </ScrollView>
        <EdgeGradient edge="bottom" height={spacing.xl} />
      </View>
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
  imageArea: { flex: 1 },
  captionRow: { paddingHorizontal: CONTENT_PADDING },
  detailsToggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.touchTarget,
  },
  details: { flexGrow: 0.1, flexBasis: 140, marginBottom: spacing.sm },
  expandedDetails: { flexGrow: 1 },
  detailsContent: {
    paddingHorizontal: CONTENT_PADDING,
    paddingBottom: spacing.lg,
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

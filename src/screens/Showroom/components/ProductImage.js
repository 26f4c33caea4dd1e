import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { Icon } from '../../../components/common';
import { MediaImage } from '../../../components/media/MediaImage';
import { colors } from '../../../constants/colors';
import { PRODUCT_KINDS } from '../../../features/catalog/productRules';

const RING_RADII = [62, 48, 34];
const ICON_WIDTH_RATIO = 0.24;

const KindIllustration = ({ kind, width, style }) => (
  <View aria-hidden style={[styles.illustration, style]}>
    <Svg
      width="100%"
      height="100%"
      viewBox="0 0 100 100"
      preserveAspectRatio="xMidYMid slice"
      style={StyleSheet.absoluteFill}
    >
      <Rect width={100} height={100} fill={colors.brandMid} />
      {RING_RADII.map(r => (
        <Circle
          key={r}
          cx={50}
          cy={50}
          r={r}
          fill={colors.onBrand}
          opacity={0.05}
        />
      ))}
      <Circle cx={50} cy={50} r={21} fill={colors.brand} />
    </Svg>
    <Icon
      name={PRODUCT_KINDS[kind].icon}
      size={Math.round(width * ICON_WIDTH_RATIO)}
      color="accent"
    />
  </View>
);

/** Shows the first image of `product`, or an illustration of its kind that is scaled to `width`. */
export const ProductImage = ({ product, size, width, style }) =>
  product.imageUrls.length > 0 ? (
    <MediaImage url={product.imageUrls[0]} size={size} style={style} />
  ) : (
    <KindIllustration kind={product.kind} width={width} style={style} />
  );

const styles = StyleSheet.create({
  illustration: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});

import { Image, StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { useMediaUri } from '../../features/media/mediaHooks';
import { Icon } from '../common';

/** Shows a media URL from the phone's cache. `style` sets the size; without a label it is decorative. */
export const MediaImage = ({
  url,
  size = 'full',
  resizeMode = 'cover',
  accessibilityLabel,
  style,
}) => {
  const uri = useMediaUri(url, { size });
  const isDecorative = !accessibilityLabel;

  return (
    <View
      accessible={!isDecorative}
      aria-hidden={isDecorative}
      role="img"
      aria-label={accessibilityLabel}
      aria-busy={uri === undefined}
      style={[styles.frame, !uri && styles.empty, style]}
    >
      {Boolean(uri) && (
        <Image source={{ uri }} resizeMode={resizeMode} style={styles.image} />
      )}
      {uri === null && (
        <Icon name="image-not-supported" color="textSecondary" />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  empty: { backgroundColor: colors.divider },
  image: { width: '100%', height: '100%' },
});

import { Animated, Pressable, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';

/** The dimmed backdrop of an overlay. Screen readers use the overlay's own close control. */
export const Scrim = ({ opacity, onPress }) => (
  <Animated.View aria-hidden style={[StyleSheet.absoluteFill, { opacity }]}>
    <Pressable
      accessible={false}
      tabIndex={-1}
      style={styles.scrim}
      onPress={() => onPress()}
    />
  </Animated.View>
);

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
});

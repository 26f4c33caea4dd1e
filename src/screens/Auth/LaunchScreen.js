import { StyleSheet, View } from 'react-native';
import { Logo } from '../../components/common';
import { colors } from '../../constants/colors';

/** Continues the native splash screen while the session is restored. */
export const LaunchScreen = () => (
  <View
    style={styles.screen}
    accessible
    role="progressbar"
    aria-label="Opening Corbel"
  >
    <Logo size={96} />
  </View>
);

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.brand,
  },
});

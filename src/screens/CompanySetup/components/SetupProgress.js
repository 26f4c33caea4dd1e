import { StyleSheet, View } from 'react-native';
import { ProgressBar } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';

export const SetupProgress = ({ progress }) => (
  <View style={styles.container}>
    <ProgressBar onBrand label="Setup progress" progress={progress} />
  </View>
);

const styles = StyleSheet.create({
  container: {
    paddingTop: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
    backgroundColor: colors.brand,
  },
});

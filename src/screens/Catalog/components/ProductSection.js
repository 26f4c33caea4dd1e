import { StyleSheet, View } from 'react-native';
import { CollapsibleSection, Stack } from '../../../components/common';
import { spacing } from '../../../constants/spacing';

/** One collapsible row of the product form's card. */
export const ProductSection = ({ title, summary, children }) => (
  <View style={styles.section}>
    <CollapsibleSection title={title} summary={summary}>
      <Stack style={styles.fields}>{children}</Stack>
    </CollapsibleSection>
  </View>
);

const styles = StyleSheet.create({
  section: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  fields: { paddingBottom: spacing.sm },
});

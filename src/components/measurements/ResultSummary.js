import { StyleSheet } from 'react-native';
import { Row, Text } from '../common';

/** A live result in the footer of a sheet. */
export const ResultSummary = ({ caption, figure }) => (
  <Row accessible aria-live="polite">
    <Text variant="caption" color="textSecondary" style={styles.caption}>
      {caption}
    </Text>
    <Text variant="title">{figure}</Text>
  </Row>
);

const styles = StyleSheet.create({
  caption: { flex: 1 },
});

import { StyleSheet } from 'react-native';
import { Button } from '../../../components/common';
import { spacing } from '../../../constants/spacing';

export const AddEntryButton = ({ title, onPress }) => (
  <Button
    title={title}
    icon="add"
    variant="text"
    size="small"
    style={styles.button}
    onPress={onPress}
  />
);

const styles = StyleSheet.create({
  button: { alignSelf: 'flex-start', marginLeft: -spacing.sm },
});

import { StyleSheet } from 'react-native';
import { Text, Touchable } from '../../../components/common';
import { sizes } from '../../../constants/spacing';

/** A text button without side padding, which aligns with the fields above it. */
export const TextLink = ({ title, disabled, onPress }) => (
  <Touchable
    label={title}
    disabled={disabled}
    onPress={onPress}
    style={styles.link}
  >
    <Text variant="bodyStrong" color="brand">
      {title}
    </Text>
  </Touchable>
);

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

import { StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../constants/spacing';
import { Icon, Text, Touchable } from '../common';

/** A labelled value inside a padded Card. With `onPress`, it is a link. */
export const DetailRow = ({ label, value, onPress }) => {
  const content = (
    <>
      <Text color="textSecondary" style={styles.label}>
        {label}
      </Text>
      <Text
        variant="bodyMedium"
        color={onPress ? 'brand' : 'text'}
        align="right"
        style={styles.value}
      >
        {value}
      </Text>
    </>
  );

  return onPress ? (
    <Touchable
      label={`${label}: ${value}`}
      style={[styles.row, styles.link]}
      onPress={onPress}
    >
      {content}
      <Icon
        name="chevron-right"
        size={20}
        color="textSecondary"
        style={styles.chevron}
      />
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, paddingVertical: 6 },
  link: { alignItems: 'center', minHeight: sizes.touchTarget },
  label: { maxWidth: '50%' },
  value: { flex: 1 },
  chevron: { marginLeft: -spacing.sm, marginRight: -spacing.xs },
});

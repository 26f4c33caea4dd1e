import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { TextInput } from './TextInput';

export const SearchInput = ({
  value,
  onChange,
  placeholder = 'Search',
  style,
  ...props
}) => (
  <View style={[styles.container, style]}>
    <Icon name="search" size={20} color="textSecondary" />
    <TextInput
      role="searchbox"
      aria-label={placeholder}
      placeholder={placeholder}
      placeholderTextColor={colors.textSecondary}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      value={value}
      onChangeText={onChange}
      {...props}
    />
    {Boolean(value) && (
      <IconButton
        icon="cancel"
        label="Clear search"
        size={20}
        color="textSecondary"
        onPress={() => onChange('')}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
    paddingLeft: spacing.md,
    borderRadius: radius.button,
    backgroundColor: colors.divider,
  },
});

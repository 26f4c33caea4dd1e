import { StyleSheet, View } from 'react-native';
import { Icon, Text, Touchable } from '../components/common';
import { colors } from '../constants/colors';
import { radius, spacing } from '../constants/spacing';

// Five labels fit a 360-point screen up to this scale.
const MAX_LABEL_SCALE = 1.05;

export const TabBar = ({ state, descriptors, navigation, insets }) => {
  const selectTab = (route, isFocused) => {
    const event = navigation.emit({
      type: 'tabPress',
      target: route.key,
      canPreventDefault: true,
    });
    if (!isFocused && !event.defaultPrevented) {
      navigation.navigate(route.name, route.params);
    }
  };

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const isFocused = index === state.index;
        const color = isFocused ? 'brand' : 'textSecondary';
        return (
          <Touchable
            key={route.key}
            role="tab"
            label={route.name}
            aria-selected={isFocused}
            onPress={() => selectTab(route, isFocused)}
            style={styles.tab}
          >
            <View
              style={[styles.indicator, isFocused && styles.focusedIndicator]}
            >
              <Icon
                name={descriptors[route.key].options.iconName}
                size={24}
                color={color}
              />
            </View>
            <Text
              variant={isFocused ? 'badge' : 'small'}
              color={color}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
            >
              {route.name}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.card,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
  indicator: {
    width: 56,
    height: 30,
    borderRadius: radius.pill,
    overflow: 'hidden',
    alignItems: 'center',
    justifyContent: 'center',
  },
  focusedIndicator: { backgroundColor: colors.brandTint },
});

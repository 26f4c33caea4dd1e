import { useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { colors } from '../../constants/colors';
import { sizes, spacing } from '../../constants/spacing';
import { Text } from './Text';
import { Touchable } from './Touchable';

// Five tabs still fit the narrowest phone.
const MAX_TAB_FONT_SCALE = 1.1;

/** Underlined tabs for a brand background. They scroll when they overflow. */
export const Tabs = ({ options, value, onChange }) => {
  const scrollViewRef = useRef(null);

  // A screen can open on a tab that lies beyond the edge.
  const scrollToTab = ({ nativeEvent: { layout } }) =>
    scrollViewRef.current?.scrollTo({
      x: layout.x - spacing.lg,
      animated: false,
    });

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      role="tablist"
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="tab"
            label={option.label}
            aria-selected={isSelected}
            style={[styles.tab, isSelected && styles.selected]}
            onLayout={isSelected ? scrollToTab : undefined}
            onPress={() => onChange(option.value)}
          >
            <Text
              variant="chip"
              maxFontSizeMultiplier={MAX_TAB_FONT_SCALE}
              color={isSelected ? 'onBrand' : 'onBrandMuted'}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0, backgroundColor: colors.brand },
  content: { flexGrow: 1, paddingHorizontal: spacing.lg },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingTop: 3,
    paddingHorizontal: spacing.sm,
    borderBottomWidth: 3,
    borderBottomColor: colors.transparent,
  },
  selected: { borderBottomColor: colors.accent },
});

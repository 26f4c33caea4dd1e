import {
  NavigationContext,
  NavigationRouteContext,
} from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import {
  MAX_FULL_SIZE_TITLE_LENGTH,
  MAX_HEADER_LINE_COUNT,
} from '../../constants/fonts';
import { sizes, spacing } from '../../constants/spacing';
import { useDisclosure } from '../../hooks/useDisclosure';
import { useHardwareBack } from '../../hooks/useHardwareBack';
import { useIsScreenFocused } from '../../hooks/useIsScreenFocused';
import { IconButton, IconColorContext } from './IconButton';
import { SearchInput } from './SearchInput';
import { Tabs } from './Tabs';
import { Text } from './Text';

/** Returns the props of the back button on a pushed stack screen, and null elsewhere. */
const useStackBack = () => {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const state = navigation?.getState();
  const isPushed = state?.type === 'stack' && state.routes[0].key !== route.key;
  return isPushed
    ? {
        accessibilityHint: 'Hold to close all open screens',
        onPress: () => navigation.goBack(),
        onLongPress: () => navigation.popToTop(),
      }
    : null;
};

const Title = ({ text, large }) => {
  const isLong = text?.length > MAX_FULL_SIZE_TITLE_LENGTH;
  const isOneWord = !text?.includes(' ');
  const fullSizeVariant = large ? 'title' : 'barTitle';
  return (
    <Text
      role="heading"
      variant={isLong ? 'section' : fullSizeVariant}
      color="onBrand"
      numberOfLines={isOneWord ? 1 : 4}
      adjustsFontSizeToFit={isOneWord}
      maxFontSizeMultiplier={isLong ? 1 : 1.3}
    >
      {text}
    </Text>
  );
};

const Subtitle = ({ text }) => (
  <Text
    variant="caption"
    color="onBrandMuted"
    numberOfLines={MAX_HEADER_LINE_COUNT}
    maxFontSizeMultiplier={text.length > MAX_FULL_SIZE_TITLE_LENGTH ? 1 : 1.3}
  >
    {text}
  </Text>
);

const SearchRow = ({ onClose, ...inputProps }) => {
  useHardwareBack(useIsScreenFocused(), onClose);
  return (
    <View style={styles.row}>
      <IconButton icon="arrow-back" label="Close search" onPress={onClose} />
      <SearchInput autoFocus style={styles.search} {...inputProps} />
    </View>
  );
};

/**
 * `onBack` defaults to going back on a pushed screen; null hides the arrow. `children` form the hero.
 * With `search.onClose` the search field stays open.
 */
export const TopBar = ({
  title,
  subtitle,
  onBack,
  large = false,
  leading,
  actions,
  search,
  tabs,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const stackBackProps = useStackBack();
  const searchRow = useDisclosure();
  const backProps =
    onBack === undefined
      ? stackBackProps
      : onBack && { onPress: () => onBack() };

  const closeSearch = () => {
    search.onChange('');
    searchRow.close();
  };

  return (
    <IconColorContext value="onBrand">
      <View
        style={[
          styles.bar,
          {
            paddingTop: insets.top,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        {search && (searchRow.visible || search.value || search.onClose) ? (
          <SearchRow
            onFocus={searchRow.open}
            onClose={closeSearch}
            {...search}
          />
        ) : (
          <View style={styles.row}>
            {backProps && (
              <IconButton icon="arrow-back" label="Back" {...backProps} />
            )}
            {Boolean(leading) && <View style={styles.leading}>{leading}</View>}
            <View style={styles.titles}>
              <Title text={title} large={large} />
              {Boolean(subtitle) && <Subtitle text={subtitle} />}
            </View>
            {Boolean(search) && (
              <IconButton
                icon="search"
                label="Search"
                onPress={searchRow.open}
              />
            )}
            {actions}
          </View>
        )}
        {Boolean(children) && <View style={styles.hero}>{children}</View>}
        {Boolean(tabs) && <Tabs {...tabs} />}
      </View>
    </IconColorContext>
  );
};

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.brand },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.topBar,
    paddingHorizontal: 6,
  },
  leading: { marginLeft: 10 },
  titles: {
    flex: 1,
    paddingLeft: 10,
    paddingRight: spacing.xs,
    paddingVertical: 6,
  },
  search: {
    flex: 1,
    marginLeft: spacing.xs,
    marginRight: 10,
    backgroundColor: colors.card,
  },
  hero: {
    gap: spacing.sm,
    paddingTop: 6,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});

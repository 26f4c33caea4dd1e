import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { createContext, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { sizes, spacing } from '../../constants/spacing';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { KeyboardAvoidingContainer } from './KeyboardAvoidingContainer';
import { ScrollBody } from './ScrollBody';

/** The bottom padding that keeps scrolling content clear of the home bar and the Fab. */
export const BottomPaddingContext = createContext(spacing.lg);

/** The root of a screen. With `scroll` false, `children` do their own scrolling. */
export const Screen = ({
  topBar,
  banner,
  bottomBar,
  fab,
  scroll = true,
  onRefresh,
  style,
  contentStyle,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const hasTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const refreshControl = useRefreshControl(onRefresh);

  const bottomOffset =
    spacing.lg + (hasTabBar || bottomBar ? 0 : insets.bottom);
  const paddingBottom = bottomOffset + (fab ? sizes.fab + spacing.lg : 0);

  return (
    <KeyboardAvoidingContainer
      bottomInset={bottomBar ? insets.bottom : 0}
      style={[styles.screen, style]}
    >
      {topBar}
      {banner}
      <View
        style={[
          styles.body,
          { marginLeft: insets.left, marginRight: insets.right },
        ]}
      >
        {scroll ? (
          <ScrollBody
            refreshControl={refreshControl}
            contentStyle={[{ paddingBottom }, contentStyle]}
          >
            {children}
          </ScrollBody>
        ) : (
          <BottomPaddingContext value={paddingBottom}>
            {children}
          </BottomPaddingContext>
        )}
        {Boolean(fab) && (
          <View style={[styles.fab, { bottom: bottomOffset }]}>{fab}</View>
        )}
      </View>
      {bottomBar}
    </KeyboardAvoidingContainer>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  fab: { position: 'absolute', right: spacing.lg },
});

import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Logo, Row, Screen, Stack, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { useIsKeyboardVisible } from '../../../hooks/useIsKeyboardVisible';

const MIN_FULL_HEADER_WINDOW_HEIGHT = 700;

const BrandHeader = () => {
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact =
    useIsKeyboardVisible() ||
    height / fontScale < MIN_FULL_HEADER_WINDOW_HEIGHT;

  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isCompact ? (
        <Row gap="sm" style={styles.compactBrand}>
          <Logo size={32} />
          <Text variant="title" color="onBrand">
            Corbel
          </Text>
        </Row>
      ) : (
        <Stack gap="xs" style={styles.brand}>
          <Logo size={56} />
          <Text variant="figure" color="onBrand" style={styles.name}>
            Corbel
          </Text>
          <Text color="onBrandMuted">
            Measure, quote and get paid,{'\n'}right from the site.
          </Text>
        </Stack>
      )}
      <View style={styles.cardEdge} />
    </View>
  );
};

export const AuthLayout = ({ title, children }) => (
  <Screen
    topBar={<BrandHeader />}
    style={styles.screen}
    contentStyle={styles.content}
  >
    <Text role="heading" variant="title">
      {title}
    </Text>
    {children}
  </Screen>
);

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.card },
  header: { backgroundColor: colors.brand },
  brand: { paddingHorizontal: spacing.xl, paddingTop: 40, paddingBottom: 36 },
  compactBrand: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
  name: { marginTop: spacing.md },
  cardEdge: {
    height: radius.sheet,
    marginBottom: -1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  content: {
    gap: spacing.lg,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});

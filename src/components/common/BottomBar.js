import { Children } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../constants/colors';
import { spacing } from '../../constants/spacing';
import { Row } from './Layout';
import { Text } from './Text';

const FIGURE_CHARACTER_WIDTH = 14;

/** Holds a screen's primary action, optionally beside a `figure` and below a `header`. */
export const BottomBar = ({ caption, figure, header, children }) => {
  const insets = useSafeAreaInsets();
  const { fontScale } = useWindowDimensions();
  // The actions wrap below a figure that needs the width.
  const flexBasis = (figure?.length ?? 0) * FIGURE_CHARACTER_WIDTH * fontScale;

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom + spacing.sm, spacing.md) },
      ]}
    >
      {header}
      {figure ? (
        <Row wrap justify="flex-end">
          <View accessible style={[styles.summary, { flexBasis }]}>
            {Boolean(caption) && (
              <Text variant="caption" color="textSecondary">
                {caption}
              </Text>
            )}
            <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
              {figure}
            </Text>
          </View>
          {Children.map(
            children,
            child => child && <View style={styles.action}>{child}</View>,
          )}
        </Row>
      ) : (
        <Row fill gap="sm">
          {children}
        </Row>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  bar: {
    gap: spacing.md,
    paddingTop: spacing.md,
    paddingHorizontal: spacing.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
  summary: { flexGrow: 100, flexShrink: 1 },
  action: { flexGrow: 1, minWidth: 116 },
});

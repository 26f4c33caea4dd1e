import { Animated, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows } from '../../constants/colors';
import { radius, sizes, spacing } from '../../constants/spacing';
import { Button, Icon, KeyboardAvoidingContainer, Text } from '../common';
import { useTopLayer } from './OverlayHost';
import { useEnterTransition } from './useEnterTransition';

// Clears the tab bar with a Fab above it, and therefore also a BottomBar.
const BOTTOM_OFFSET = 140;

/** The message behind `useToast`. It moves to the top while a sheet occupies the bottom. */
export const Toast = ({ message, tone, onUndo }) => {
  const insets = useSafeAreaInsets();
  const progress = useEnterTransition();
  const hasOverlay = Boolean(useTopLayer());
  const isError = tone === 'danger';

  return (
    <KeyboardAvoidingContainer
      bottomInset={sizes.fab}
      style={[
        StyleSheet.absoluteFill,
        styles.container,
        hasOverlay && styles.atTop,
      ]}
    >
      <Animated.View
        style={[
          styles.toast,
          isError && styles.error,
          !onUndo && styles.passive,
          {
            marginTop: insets.top + spacing.sm,
            marginBottom: insets.bottom + BOTTOM_OFFSET,
            opacity: progress,
          },
        ]}
      >
        <Icon
          name={isError ? 'error' : 'check-circle'}
          size={20}
          color={isError ? 'onBrand' : 'accent'}
        />
        <Text
          role={isError ? 'alert' : 'status'}
          variant="chip"
          color="onBrand"
          style={styles.message}
        >
          {message}
        </Text>
        {onUndo && (
          <Button
            title="Undo"
            variant="accentText"
            size="small"
            onPress={onUndo}
          />
        )}
      </Animated.View>
    </KeyboardAvoidingContainer>
  );
};

const styles = StyleSheet.create({
  container: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
  atTop: { justifyContent: 'flex-start' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    maxWidth: '100%',
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderColor: colors.onBrandSurface,
    borderRadius: radius.card,
    backgroundColor: colors.brandDark,
    boxShadow: shadows.floating,
  },
  error: { backgroundColor: colors.danger },
  passive: { pointerEvents: 'none' },
  message: { flexShrink: 1, paddingVertical: spacing.md },
});

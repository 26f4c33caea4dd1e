import { useLayoutEffect, useMemo, useRef } from 'react';
import { Animated, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, shadows } from '../../constants/colors';
import { MAX_HEADER_LINE_COUNT } from '../../constants/fonts';
import { radius, spacing } from '../../constants/spacing';
import {
  IconButton,
  KeyboardAvoidingContainer,
  ScrollBody,
  Text,
} from '../common';
import { Overlay } from './Overlay';
import { useOverlayRegistry } from './OverlayHost';
import { OverlayTitle } from './OverlayTitle';
import { Scrim } from './Scrim';
import { useDragToClose } from './useDragToClose';
import { useEnterTransition } from './useEnterTransition';

const useSheetMotion = onClose => {
  const { height: windowHeight } = useWindowDimensions();
  const { startExitTransition } = useOverlayRegistry();
  const progress = useEnterTransition();
  const { dragOffset, dragDistanceRef, panHandlers } = useDragToClose(onClose);
  const panelHeightRef = useRef(0);

  const translateY = useMemo(
    () =>
      Animated.add(
        progress.interpolate({
          inputRange: [0, 1],
          outputRange: [windowHeight, 0],
        }),
        dragOffset,
      ),
    [progress, dragOffset, windowHeight],
  );

  useLayoutEffect(
    () => () => {
      const visibleHeight = panelHeightRef.current - dragDistanceRef.current;
      if (visibleHeight > 0) {
        startExitTransition(visibleHeight);
      }
    },
    [dragDistanceRef, startExitTransition],
  );

  const handlePanelLayout = ({ nativeEvent }) => {
    panelHeightRef.current = nativeEvent.layout.height;
  };

  return { progress, translateY, panHandlers, handlePanelLayout };
};

const SheetPanel = ({
  title,
  subtitle,
  onClose,
  actions,
  footer,
  scroll = true,
  fullHeight = false,
  contentStyle,
  children,
}) => {
  const insets = useSafeAreaInsets();
  const { progress, translateY, panHandlers, handlePanelLayout } =
    useSheetMotion(onClose);

  return (
    <KeyboardAvoidingContainer
      bottomInset={insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
    >
      <Scrim opacity={progress} onPress={onClose} />
      <Animated.View
        role="dialog"
        aria-modal
        aria-label={title}
        style={[
          styles.panel,
          fullHeight && styles.fullHeight,
          { paddingBottom: insets.bottom, transform: [{ translateY }] },
        ]}
        onAccessibilityEscape={onClose}
        onLayout={handlePanelLayout}
      >
        <View {...panHandlers}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <View style={styles.titles}>
              {Boolean(title) && (
                <OverlayTitle numberOfLines={MAX_HEADER_LINE_COUNT}>
                  {title}
                </OverlayTitle>
              )}
              {Boolean(subtitle) && (
                <Text
                  variant="caption"
                  color="textSecondary"
                  numberOfLines={MAX_HEADER_LINE_COUNT}
                >
                  {subtitle}
                </Text>
              )}
            </View>
            {actions}
            <IconButton icon="close" label="Close" onPress={() => onClose()} />
          </View>
        </View>
        {scroll ? (
          <ScrollBody
            alwaysBounceVertical={false}
            contentStyle={[styles.content, contentStyle]}
          >
            {children}
          </ScrollBody>
        ) : (
          children
        )}
        {Boolean(footer) && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingContainer>
  );
};

/** A bottom sheet. Its content is mounted only while it is `visible`. */
export const Sheet = ({ visible = true, ...props }) =>
  visible ? (
    <Overlay onRequestClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  ) : null;

const styles = StyleSheet.create({
  container: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 640,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.card,
  },
  fullHeight: { flex: 1 },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginTop: spacing.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
    paddingLeft: spacing.lg,
    paddingRight: 6,
  },
  titles: { flex: 1 },
  content: { paddingTop: spacing.xs, paddingBottom: spacing.md },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.md,
    boxShadow: shadows.sheetFooter,
  },
});

import { useCallback, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { ScrollIntoViewContext } from '../../context/ScrollIntoViewContext';
import { calculateScrollOffset } from '../../utils/scrolling';

/**
 * A padded, scrolling column that keeps the active field visible: on request,
 * and again when the keyboard shrinks the viewport.
 */
export const ScrollBody = ({ contentStyle, children, ...props }) => {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const viewportRef = useRef({ top: 0, height: 0 });
  const targetRef = useRef(null);

  const scrollToTarget = useCallback(() => {
    const target = targetRef.current;
    target?.viewRef.current?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const viewport = viewportRef.current;
        target.isAwaitingLayout = height === 0 || viewport.height === 0;
        const offset = calculateScrollOffset(
          { top, height },
          viewport,
          spacing.xl,
        );
        if (!target.isAwaitingLayout && offset !== viewport.top) {
          scrollRef.current?.scrollTo({ y: offset });
        }
      },
    );
  }, []);

  const scrollIntoView = useCallback(
    viewRef => {
      targetRef.current = { viewRef, isAwaitingLayout: true };
      scrollToTarget();
    },
    [scrollToTarget],
  );

  const handleLayout = ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < viewportRef.current.height;
    viewportRef.current.height = layout.height;
    if (hasShrunk) {
      scrollToTarget();
    }
  };

  const handleContentSizeChange = () => {
    if (targetRef.current?.isAwaitingLayout) {
      scrollToTarget();
    }
  };

  const clearTarget = () => {
    targetRef.current = null;
  };

  const handleScroll = ({ nativeEvent }) => {
    viewportRef.current.top = nativeEvent.contentOffset.y;
  };

  return (
    <ScrollView
      ref={scrollRef}
      keyboardShouldPersistTaps="handled"
      scrollEventThrottle={16}
      contentContainerStyle={styles.container}
      onLayout={handleLayout}
      onContentSizeChange={handleContentSizeChange}
      onScroll={handleScroll}
      onScrollBeginDrag={clearTarget}
      {...props}
    >
      <View
        ref={contentRef}
        collapsable={false}
        style={[styles.content, contentStyle]}
      >
        <ScrollIntoViewContext value={scrollIntoView}>
          {children}
        </ScrollIntoViewContext>
      </View>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  container: { flexGrow: 1 },
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});

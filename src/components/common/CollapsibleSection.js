import { createContext, useCallback, useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_HEADER_LINE_COUNT } from '../../constants/fonts';
import { sizes, spacing } from '../../constants/spacing';
import { ScrollIntoViewContext } from '../../context/ScrollIntoViewContext';
import { useDisclosure } from '../../hooks/useDisclosure';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export const IsCollapsedContext = createContext(false);

/**
 * Collapsed `children` stay mounted, so their fields are still validated, and
 * the section expands when one of them is scrolled into view.
 */
export const CollapsibleSection = ({
  title,
  summary,
  initiallyExpanded = false,
  children,
}) => {
  const { visible: isExpanded, open, close } = useDisclosure(initiallyExpanded);
  const isParentCollapsed = useContext(IsCollapsedContext);
  const scrollIntoView = useContext(ScrollIntoViewContext);

  const expandAndScroll = useCallback(
    viewRef => {
      open();
      scrollIntoView(viewRef);
    },
    [open, scrollIntoView],
  );

  return (
    <View>
      <Touchable
        label={title}
        aria-expanded={isExpanded}
        style={styles.header}
        onPress={isExpanded ? close : open}
      >
        <View style={styles.titles}>
          <Text variant="section">{title}</Text>
          {Boolean(summary) && !isExpanded && (
            <Text
              variant="caption"
              color="textSecondary"
              numberOfLines={MAX_HEADER_LINE_COUNT}
            >
              {summary}
            </Text>
          )}
        </View>
        <Icon
          name={isExpanded ? 'expand-less' : 'expand-more'}
          color="textSecondary"
        />
      </Touchable>
      <View style={isExpanded ? styles.content : styles.collapsed}>
        <ScrollIntoViewContext value={expandAndScroll}>
          <IsCollapsedContext value={isParentCollapsed || !isExpanded}>
            {children}
          </IsCollapsedContext>
        </ScrollIntoViewContext>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
  titles: { flex: 1 },
  content: { gap: spacing.md, paddingTop: spacing.xs },
  collapsed: { display: 'none' },
});

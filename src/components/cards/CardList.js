import { useContext, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '../../constants/colors';
import { radius, spacing } from '../../constants/spacing';
import { useRefreshControl } from '../../hooks/useRefreshControl';
import { Divider, ListSkeleton, SectionHeader, VirtualList } from '../common';
import { BottomPaddingContext } from '../common/Screen';

const getItemId = item => item.id;

/** Returns the headers and items of the non-empty `sections` in one array, and the set of headers. */
const flattenSections = sections => {
  const filledSections = sections.filter(section => section.items.length > 0);
  return {
    rows: filledSections.flatMap(section =>
      section.title ? [section].concat(section.items) : section.items,
    ),
    headers: new Set(filledSections),
  };
};

/** A virtualized list that draws `items`, or each of `sections`, as one card. With `separate`, each item is a card. */
export const CardList = ({
  items,
  sections,
  renderItem,
  getKey = getItemId,
  header,
  footer,
  empty,
  separate = false,
  isLoading = false,
  onRefresh,
  ...props
}) => {
  const paddingBottom = useContext(BottomPaddingContext);
  const refreshControl = useRefreshControl(onRefresh);
  const { rows, headers } = useMemo(
    () =>
      sections
        ? flattenSections(sections)
        : { rows: items ?? [], headers: new Set() },
    [items, sections],
  );

  const isItemAt = index =>
    index >= 0 && index < rows.length && !headers.has(rows[index]);

  const renderRow = ({ item: row, index }) => {
    if (headers.has(row)) {
      return (
        <SectionHeader
          subtle
          title={row.title}
          style={[styles.sectionHeader, index > 0 && styles.laterSectionHeader]}
        />
      );
    }
    const isFirst = separate || !isItemAt(index - 1);
    const isLast = separate || !isItemAt(index + 1);
    return (
      <View
        style={[
          styles.item,
          isFirst && styles.firstItem,
          isLast && styles.lastItem,
          separate && isItemAt(index - 1) && styles.separateItem,
        ]}
      >
        {!isFirst && <Divider inset />}
        {renderItem(row)}
      </View>
    );
  };

  return (
    <VirtualList
      data={rows}
      renderItem={renderRow}
      keyExtractor={row =>
        headers.has(row)
          ? `section:${row.key ?? row.title}`
          : String(getKey(row))
      }
      getItemType={row => (headers.has(row) ? 'header' : 'item')}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      ListEmptyComponent={
        isLoading ? <ListSkeleton /> : <View style={styles.empty}>{empty}</View>
      }
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      contentContainerStyle={{ padding: spacing.lg, paddingBottom }}
      {...props}
    />
  );
};

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.md, paddingTop: spacing.md },
  empty: { paddingTop: spacing.xl * 2 },
  sectionHeader: { paddingBottom: spacing.md },
  laterSectionHeader: { paddingTop: spacing.md },
  // Android draws a rounded, clipping view empty once its border width is unset.
  item: {
    overflow: 'hidden',
    borderBottomWidth: 0,
    backgroundColor: colors.card,
  },
  separateItem: { marginTop: spacing.md },
  firstItem: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
});

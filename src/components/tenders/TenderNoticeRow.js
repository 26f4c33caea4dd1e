import { StyleSheet, View } from 'react-native';
import { spacing } from '../../constants/spacing';
import { useExpandableList } from '../../hooks/useExpandableList';
import { Button, Text } from '../common';

const INITIAL_NUMBER_COUNT = 6;

/** @param {{notice: import('../../services/api/schema').TenderNotice}} props */
export const TenderNoticeRow = ({ notice }) => {
  const { visibleItems, moreButtonProps } = useExpandableList(
    notice.itemNumbers,
    INITIAL_NUMBER_COUNT,
  );
  return (
    <View style={styles.row}>
      <Text variant="bodyStrong">{notice.title}</Text>
      <Text variant="caption" color="textSecondary">
        {notice.message}
      </Text>
      {visibleItems.length > 0 && (
        <Text variant="captionStrong">{visibleItems.join(', ')}</Text>
      )}
      {moreButtonProps && <Button {...moreButtonProps} />}
    </View>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
});

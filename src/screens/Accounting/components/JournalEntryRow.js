import { StyleSheet, View } from 'react-native';
import { Badge, Row, Text, Touchable } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { EntryLines } from './EntryLines';

export const JournalEntryRow = ({ entry, onPress }) => {
  const date = useFormat().formatDate(entry.date);
  return (
    <Touchable
      label={`${entry.description}, ${date}`}
      style={styles.row}
      pressedStyle={styles.pressed}
      onPress={onPress}
    >
      <Row align="flex-start">
        <View style={styles.titles}>
          <Text variant="bodyStrong">{entry.description}</Text>
          <Text variant="caption" color="textSecondary">
            {date}
          </Text>
        </View>
        {entry.isReversed && <Badge label="Reversed" tone="neutral" />}
      </Row>
      <EntryLines lines={entry.lines} />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  row: {
    gap: spacing.sm,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  titles: { flex: 1 },
  pressed: { backgroundColor: colors.brandTint },
});

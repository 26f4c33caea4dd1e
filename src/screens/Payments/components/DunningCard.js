import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { ListRow } from '../../../components/cards';
import { Button, Row, Stack, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { radius, spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { formatDaysLate } from '../../../features/documents/documentStatus';
import {
  getFirstReminderDate,
  isReadyForReminder,
} from '../../../features/dunning/dunningRules';
import {
  useRecord,
  useSyncState,
} from '../../../features/records/recordsHooks';
import { getToday } from '../../../utils/dates';
import { joinDetails } from '../../../utils/text';

const describeNextStep = (item, { formatMoney, formatShortDate }) => {
  const { nextLevel, lastReminderDate, isDue } = item;
  if (isReadyForReminder(item)) {
    return Number(nextLevel.fee) > 0
      ? `Adds a ${formatMoney(nextLevel.fee)} fee`
      : 'No fee';
  }
  return joinDetails([
    lastReminderDate && `Reminded ${formatShortDate(lastReminderDate)}`,
    !isDue && `next from ${formatShortDate(getFirstReminderDate(item))}`,
  ]);
};

const LevelIndicator = ({ levels, reachedLevel }) => (
  <Row
    gap="xs"
    accessible
    role="img"
    aria-label={`Reminder level ${reachedLevel} of ${levels.length}`}
  >
    {levels.map(({ level }) => (
      <View
        key={level}
        style={[styles.level, level <= reachedLevel && styles.reachedLevel]}
      />
    ))}
  </Row>
);

export const DunningCard = ({ item, levels, onRemind }) => {
  const { invoice } = item;
  const navigation = useNavigation();
  const format = useFormat();
  const contact = useRecord('contact', invoice.contactId);
  const syncState = useSyncState(invoice.id);
  const buttonTitle = item.isRecentlyReminded
    ? 'Remind again'
    : 'Create reminder';

  return (
    <>
      <ListRow
        title={contact?.name}
        subtitle={joinDetails([
          invoice.number,
          formatDaysLate(invoice, getToday()),
        ])}
        amount={format.formatMoney(invoice.balance)}
        syncState={syncState}
        onPress={() => navigation.push('Document', { documentId: invoice.id })}
      />
      <Row gap="sm" wrap style={styles.footer}>
        <Stack gap="xs" style={styles.progress}>
          <LevelIndicator levels={levels} reachedLevel={invoice.dunningLevel} />
          <Text variant="caption" color="textSecondary">
            {describeNextStep(item, format)}
          </Text>
        </Stack>
        {item.isDue && (
          <Button
            size="small"
            variant="outline"
            title={buttonTitle}
            label={`${buttonTitle} for ${invoice.number}`}
            onPress={onRemind}
          />
        )}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  footer: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  progress: { flexGrow: 1, flexShrink: 1, flexBasis: 110 },
  level: {
    flex: 1,
    maxWidth: 28,
    height: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.border,
  },
  reachedLevel: { backgroundColor: colors.danger },
});

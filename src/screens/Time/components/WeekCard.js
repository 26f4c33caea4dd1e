import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/cards';
import { IconButton, Row, Text } from '../../../components/common';
import { colors } from '../../../constants/colors';
import { spacing } from '../../../constants/spacing';
import { useFormat } from '../../../context/FormatContext';
import { formatHours, sumMinutes } from '../../../features/time/timeEntryRules';
import { useTimerEntries } from '../../../features/time/timeHooks';
import {
  formatWeekTitle,
  matchesFilter,
} from '../../../features/time/timeList';
import { useToday } from '../../../hooks/useToday';

const MAX_BAR_HEIGHT = 76;
const MIN_BAR_HEIGHT = 4;
// A short first day of the week does not fill the chart.
const MIN_SCALE_MINUTES = 8 * 60;

const DayBar = ({ weekday, minutes, scaleMinutes, isToday }) => (
  <View
    accessible
    role="img"
    aria-label={`${weekday}: ${formatHours(minutes)}`}
    style={styles.day}
  >
    <View style={styles.track}>
      <View
        style={[
          styles.bar,
          isToday && styles.todayBar,
          minutes === 0 && styles.emptyBar,
          { height: (MAX_BAR_HEIGHT * minutes) / scaleMinutes },
        ]}
      />
    </View>
    <Text
      variant={isToday ? 'captionStrong' : 'caption'}
      color={isToday ? 'text' : 'textSecondary'}
      align="center"
    >
      {weekday[0]}
    </Text>
  </View>
);

/** The hours of each of `weekDates`, the active timer's included. `onMove` receives -1 or 1. */
export const WeekCard = ({ weekDates, entries, filter, onMove }) => {
  const today = useToday();
  const format = useFormat();
  const timerEntries = useTimerEntries().filter(entry =>
    matchesFilter(entry, filter),
  );
  const weekEntries = entries
    .concat(timerEntries)
    .filter(({ date }) => date >= weekDates[0] && date <= weekDates.at(-1));
  const dayMinutes = weekDates.map(date =>
    sumMinutes(weekEntries.filter(entry => entry.date === date)),
  );

  return (
    <Card style={styles.card}>
      <Row gap={0} style={styles.header}>
        <IconButton
          icon="chevron-left"
          label="Previous week"
          onPress={() => onMove(-1)}
        />
        <Text role="heading" variant="section" style={styles.title}>
          {formatWeekTitle(weekDates, today, format)}
        </Text>
        <Text variant="bodyStrong">{formatHours(sumMinutes(weekEntries))}</Text>
        <IconButton
          icon="chevron-right"
          label="Next week"
          disabled={weekDates.includes(today)}
          onPress={() => onMove(1)}
        />
      </Row>
      <Row fill>
        {weekDates.map((date, index) => (
          <DayBar
            key={date}
            weekday={format.formatWeekday(date)}
            minutes={dayMinutes[index]}
            scaleMinutes={Math.max(MIN_SCALE_MINUTES, ...dayMinutes)}
            isToday={date === today}
          />
        ))}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingTop: spacing.xs },
  header: { marginHorizontal: -spacing.md },
  title: { flex: 1 },
  day: { gap: spacing.xs },
  track: { height: MAX_BAR_HEIGHT, justifyContent: 'flex-end' },
  bar: {
    minHeight: MIN_BAR_HEIGHT,
    borderRadius: 6,
    backgroundColor: colors.brandMid,
  },
  todayBar: { backgroundColor: colors.accent },
  emptyBar: { backgroundColor: colors.border },
});

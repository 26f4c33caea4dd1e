import moment from 'moment';
import { View } from 'react-native';
import { useFormat } from '../../context/FormatContext';
import { addDays, getPeriodEnd, getPeriodStart } from '../../utils/dates';
import { IconButton, Row, Text } from '../common';

const WEEKDAYS = moment.weekdaysShort();

/** Shows the month of `date`. `onChange` receives a date of the previous or next month. */
export const CalendarHeader = ({ date, onChange }) => {
  const { firstWeekday, formatMonth } = useFormat();
  const weekdays = [
    ...WEEKDAYS.slice(firstWeekday),
    ...WEEKDAYS.slice(0, firstWeekday),
  ];

  return (
    <View>
      <Row justify="space-between">
        <IconButton
          icon="chevron-left"
          label="Previous month"
          onPress={() => onChange(addDays(getPeriodStart(date, 'month'), -1))}
        />
        <Text variant="section">{formatMonth(date)}</Text>
        <IconButton
          icon="chevron-right"
          label="Next month"
          onPress={() => onChange(addDays(getPeriodEnd(date, 'month'), 1))}
        />
      </Row>
      <Row aria-hidden fill gap="xs">
        {weekdays.map(weekday => (
          <Text
            key={weekday}
            variant="label"
            color="textSecondary"
            align="center"
          >
            {weekday}
          </Text>
        ))}
      </Row>
    </View>
  );
};

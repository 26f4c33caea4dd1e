import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors } from '../../constants/colors';
import { fonts } from '../../constants/fonts';
import { radius, sizes } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { getToday } from '../../utils/dates';
import { Button, Icon, Row } from '../common';
import { Sheet } from './Sheet';

const CALENDAR_THEME = {
  calendarBackground: colors.card,
  dayTextColor: colors.text,
  monthTextColor: colors.text,
  textSectionTitleColor: colors.textSecondary,
  textDisabledColor: colors.fieldBorder,
  todayTextColor: colors.brand,
  selectedDayTextColor: colors.onBrand,
  textDayFontFamily: fonts.semiBold,
  textDayFontWeight: 'normal',
  textDayHeaderFontFamily: fonts.semiBold,
  textMonthFontFamily: fonts.headingSemiBold,
  textMonthFontWeight: 'normal',
  textDayStyle: { marginTop: 0 },
  dotStyle: { display: 'none' },
  weekVerticalMargin: 0,
  'stylesheet.day.basic': {
    base: {
      width: sizes.touchTarget,
      height: sizes.touchTarget,
      alignItems: 'center',
      justifyContent: 'center',
    },
    today: { borderRadius: radius.pill, backgroundColor: colors.brandTint },
    selected: { borderRadius: radius.pill, backgroundColor: colors.brand },
  },
};

const renderArrow = direction => <Icon name={`chevron-${direction}`} />;

/** Picks a calendar date and closes. With `clearable`, it can also pick null. */
export const CalendarSheet = ({
  visible,
  title,
  value,
  minDate,
  maxDate,
  clearable = false,
  onChange,
  onClose,
}) => {
  const { firstWeekday } = useFormat();

  const selectDate = date => {
    onClose();
    onChange(date);
  };

  return (
    <Sheet
      visible={visible}
      title={title}
      footer={
        <Row fill gap="sm">
          {clearable && (
            <Button
              title="No date"
              variant="outline"
              onPress={() => selectDate(null)}
            />
          )}
          <Button
            title="Today"
            variant="outline"
            onPress={() => selectDate(getToday())}
          />
        </Row>
      }
      onClose={onClose}
    >
      <Calendar
        enableSwipeMonths
        hideExtraDays
        style={styles.calendar}
        initialDate={value ?? undefined}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={firstWeekday}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        theme={CALENDAR_THEME}
        renderArrow={renderArrow}
        onDayPress={day => selectDate(day.dateString)}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Fits six weeks, so the arrows stay in position from month to month.
  calendar: { minHeight: 348 },
});

import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { colors } from '../../constants/colors';
import { fonts } from '../../constants/fonts';
import { radius, sizes } from '../../constants/spacing';
import { useFormat } from '../../context/FormatContext';
import { getToday } from '../../utils/dates';
import { Button, Row } from '../common';
import { CalendarHeader } from './CalendarHeader';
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

const MonthCalendar = ({ value, minDate, maxDate, onChange }) => {
  const { firstWeekday } = useFormat();
  const [visibleDate, setVisibleDate] = useState(value ?? getToday());
  return (
    <>
      <CalendarHeader date={visibleDate} onChange={setVisibleDate} />
      <Calendar
        enableSwipeMonths
        hideExtraDays
        style={styles.calendar}
        headerStyle={styles.libraryHeader}
        initialDate={visibleDate}
        minDate={minDate}
        maxDate={maxDate}
        firstDay={firstWeekday}
        markedDates={value ? { [value]: { selected: true } } : undefined}
        theme={CALENDAR_THEME}
        onMonthChange={month => setVisibleDate(month.dateString)}
        onDayPress={day => onChange(day.dateString)}
      />
    </>
  );
};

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
      <MonthCalendar
        value={value}
        minDate={minDate}
        maxDate={maxDate}
        onChange={selectDate}
      />
    </Sheet>
  );
};

const styles = StyleSheet.create({
  // Fits six weeks, so the arrows stay in position from month to month.
  calendar: {
    minHeight: 6 * sizes.touchTarget,
    paddingLeft: 0,
    paddingRight: 0,
  },
  // It has no accessible name, and replacing it with `customHeader` disables swiping.
  libraryHeader: { display: 'none' },
});

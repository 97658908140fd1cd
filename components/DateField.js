import { Calendar } from 'react-native-calendars';
import { FONTS } from '../constants/theme';
import { useTheme } from '../contexts/useTheme';
import { formatDate } from '../lib/formatDate';
import { Button } from './Button';
import { DropdownField } from './DropdownField';
import { Icon } from './Icon';

const CALENDAR_WIDTH = 320;

function createCalendarTheme(colors) {
  return {
    calendarBackground: colors.surface,
    dayTextColor: colors.text,
    monthTextColor: colors.text,
    textSectionTitleColor: colors.muted,
    textDisabledColor: colors.inputBorder,
    todayTextColor: colors.accent,
    selectedDayBackgroundColor: colors.accentFill,
    selectedDayTextColor: colors.onAccent,
    textDayFontFamily: FONTS.regular,
    textDayHeaderFontFamily: FONTS.medium,
    textMonthFontFamily: FONTS.medium,
    weekVerticalMargin: 4,
  };
}

/** value and minDate are yyyy-MM-dd strings. With isClearable, onChange may receive null. */
export function DateField({ value, minDate, isClearable, onChange, ...props }) {
  const { colors } = useTheme();
  const renderCalendar = (close) => {
    const selectDate = (date) => {
      close();
      onChange(date);
    };
    return (
      <>
        <Calendar
          showSixWeeks
          current={value ?? undefined}
          minDate={minDate ?? undefined}
          markedDates={value ? { [value]: { selected: true } } : {}}
          theme={createCalendarTheme(colors)}
          renderArrow={(direction) => (
            <Icon name={direction === 'left' ? 'chevron-back' : 'chevron-forward'} color="accent" />
          )}
          onDayPress={(day) => selectDate(day.dateString)}
        />
        {isClearable && value && (
          <Button variant="link" label="Clear date" onPress={() => selectDate(null)} />
        )}
      </>
    );
  };
  return (
    <DropdownField
      valueText={value ? formatDate(value) : undefined}
      icon="calendar-outline"
      minWidth={CALENDAR_WIDTH}
      renderContent={renderCalendar}
      {...props}
    />
  );
}

import { getCalendars } from 'expo-localization';
import { StyleSheet } from 'react-native';
import { Calendar } from 'react-native-calendars';
import Card from '../../../common/components/Card';
import Field from '../../../common/forms/Field';
import { useFormField } from '../../../common/forms/useFormField';
import { useScrollOnFocus } from '../../../common/forms/useScrollOnFocus';
import { spacing } from '../../../common/theme/theme';
import { selectDate } from '../../services/bookingForm';
import { CalendarContext } from './CalendarContext';
import CalendarDay from './CalendarDay';
import CalendarHeader from './CalendarHeader';

const CALENDAR_THEME = { calendarBackground: 'transparent', weekVerticalMargin: 0 };
/** expo-localization counts weekdays from 1 for Sunday, and the calendar from 0. */
const MONDAY = 2;

/** A month view bound to the `startDate` and `endDate` of the react-hook-form `form`. */
export default function FormCalendar({ form, place, bookingWindow }) {
  const startField = useFormField(form.control, 'startDate');
  const endField = useFormField(form.control, 'endDate');
  const startRef = useScrollOnFocus(startField.setFocusTarget);
  const endRef = useScrollOnFocus(endField.setFocusTarget);
  const selectedDates = { startDate: startField.value, endDate: endField.value };

  function isAvailable(date) {
    return selectDate(selectedDates, date, place, bookingWindow).errorCode === null;
  }

  function handleSelect(date) {
    const { dates, errorCode } = selectDate(selectedDates, date, place, bookingWindow);
    if (errorCode) {
      form.setError('startDate', { message: errorCode }, { shouldFocus: true });
    } else {
      form.clearErrors(['startDate', 'endDate']);
      form.setValue('startDate', dates.startDate);
      form.setValue('endDate', dates.endDate);
    }
  }

  return (
    <Field ref={startRef} error={startField.error ?? endField.error}>
      <Card ref={endRef} isPadded={false} style={styles.card}>
        <CalendarContext
          value={{ ...selectedDates, bookingWindow, isAvailable, onSelect: handleSelect }}
        >
          <Calendar
            current={bookingWindow.firstDate}
            firstDay={(getCalendars()[0].firstWeekday ?? MONDAY) - 1}
            hideExtraDays
            theme={CALENDAR_THEME}
            customHeader={CalendarHeader}
            dayComponent={CalendarDay}
          />
        </CalendarContext>
      </Card>
    </Field>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, paddingBottom: spacing.sm },
});

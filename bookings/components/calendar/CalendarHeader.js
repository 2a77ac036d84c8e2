import { addCalendarMonths } from '@wendwell/functions/domain/bookingDates';
import { useContext } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../common/components/AppText';
import IconButton from '../../../common/components/IconButton';
import { spacing } from '../../../common/theme/theme';
import { formatCalendarDate } from '../../services/bookingFormatters';
import { CalendarContext } from './CalendarContext';

/** `firstDay` is 0 for Sunday. */
function listWeekdayInitials(firstDay) {
  // 1 January 2023 was a Sunday.
  return Array.from({ length: 7 }, (_, index) =>
    formatCalendarDate(`2023-01-0${1 + ((firstDay + index) % 7)}`, { weekday: 'narrow' }),
  );
}

/** The `customHeader` of react-native-calendars, which supplies the props. */
export default function CalendarHeader({ month, addMonth, firstDay }) {
  const { t } = useTranslation();
  const { bookingWindow, isAvailable } = useContext(CalendarContext);
  const monthStart = `${month.toString('yyyy-MM')}-01`;
  const nextMonthStart = addCalendarMonths(monthStart, 1);
  // A check-out day can lie after the last check-in day.
  const hasNextMonth = nextMonthStart <= bookingWindow.lastDate || isAvailable(nextMonthStart);

  return (
    <View>
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          iconSize={20}
          label={t('bookings.previousMonth')}
          disabled={monthStart <= bookingWindow.firstDate}
          onPress={() => addMonth(-1)}
        />
        <AppText role="heading" variant="row" align="center" style={styles.title}>
          {formatCalendarDate(monthStart, { month: 'long', year: 'numeric' })}
        </AppText>
        <IconButton
          icon="chevron-forward"
          iconSize={20}
          label={t('bookings.nextMonth')}
          disabled={!hasNextMonth}
          onPress={() => addMonth(1)}
        />
      </View>
      <View aria-hidden style={styles.row}>
        {listWeekdayInitials(firstDay).map((initial, index) => (
          <AppText key={index} variant="secondary" align="center" style={styles.weekday}>
            {initial}
          </AppText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1, textTransform: 'capitalize' },
  weekday: { flex: 1, paddingVertical: spacing.xs },
});

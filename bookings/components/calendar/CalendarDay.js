import { useContext, useMemo } from 'react';
import { View } from 'react-native';
import AppText from '../../../common/components/AppText';
import Touchable from '../../../common/components/Touchable';
import { createThemedStyles } from '../../../common/theme/createThemedStyles';
import { radii, sizes } from '../../../common/theme/theme';
import { formatFullDate } from '../../services/bookingFormatters';
import { CalendarContext } from './CalendarContext';

const MARK_SIZE = 38;
const TEXT_COLORS = {
  single: 'onAccent',
  rangeStart: 'onAccent',
  rangeEnd: 'onAccent',
  inRange: 'accent',
  today: 'text',
  available: 'text',
  unavailable: 'textSecondary',
};

function getSelectionState(date, { startDate, endDate }) {
  if (date === startDate) return endDate ? 'rangeStart' : 'single';
  if (date === endDate) return 'rangeEnd';
  return endDate && date > startDate && date < endDate ? 'inRange' : null;
}

function getAvailabilityState(date, { isAvailable, bookingWindow }) {
  if (!isAvailable(date)) return 'unavailable';
  return date === bookingWindow.firstDate ? 'today' : 'available';
}

/** The `dayComponent` of react-native-calendars. An unavailable day takes a tap, to explain why. */
export default function CalendarDay({ date: { dateString, day } }) {
  const styles = useStyles();
  const calendar = useContext(CalendarContext);
  const label = useMemo(() => formatFullDate(dateString), [dateString]);
  const selectionState = getSelectionState(dateString, calendar);
  const state = selectionState ?? getAvailabilityState(dateString, calendar);

  return (
    <Touchable
      aria-label={label}
      aria-selected={selectionState !== null}
      onPress={() => calendar.onSelect(dateString)}
      style={styles.day}
    >
      <View style={[styles.mark, styles[state]]}>
        <AppText
          variant={state === 'unavailable' ? 'body' : 'bodyStrong'}
          color={TEXT_COLORS[state]}
          maxFontSizeMultiplier={1.5}
          style={state === 'unavailable' && styles.unavailableText}
        >
          {day}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => {
  const circle = { width: MARK_SIZE, alignSelf: 'center', borderRadius: radii.pill };
  const radius = MARK_SIZE / 2;
  return {
    day: { height: sizes.touchTarget, alignSelf: 'stretch', justifyContent: 'center' },
    mark: { height: MARK_SIZE, alignItems: 'center', justifyContent: 'center' },
    single: { ...circle, backgroundColor: colors.accent },
    today: { ...circle, borderWidth: 1, borderColor: colors.borderStrong },
    rangeStart: {
      borderTopLeftRadius: radius,
      borderBottomLeftRadius: radius,
      backgroundColor: colors.accent,
    },
    rangeEnd: {
      borderTopRightRadius: radius,
      borderBottomRightRadius: radius,
      backgroundColor: colors.accent,
    },
    inRange: { backgroundColor: colors.accentSurface },
    unavailableText: { opacity: 0.6, textDecorationLine: 'line-through' },
  };
});

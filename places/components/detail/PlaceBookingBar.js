import { useNavigation } from '@react-navigation/native';
import { getAvailableBookingMode } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSignedInAction } from '../../../auth/hooks/useSignedInAction';
import AppText from '../../../common/components/AppText';
import Button from '../../../common/components/Button';
import ScreenFooter from '../../../common/components/ScreenFooter';
import Touchable from '../../../common/components/Touchable';
import { useDependencies } from '../../../common/dependencies';
import { spacing } from '../../../common/theme/theme';
import { formatPlacePrice, formatPriceUnit } from '../../services/placeFormatters';

/** The price and Book. Renders nothing for a place that this build cannot book. */
export default function PlaceBookingBar({ place }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { config } = useDependencies();
  const handleBook = useSignedInAction(() => navigation.navigate('Booking', { placeId: place.id }));
  const bookingMode = getAvailableBookingMode(place, config);

  if (bookingMode === 'none') return null;
  return (
    <ScreenFooter>
      <View style={styles.bar}>
        <Touchable onPress={() => navigation.navigate('OurImpact')} style={styles.texts}>
          {bookingMode === 'in_app' ? (
            <AppText variant="secondary">
              <AppText variant="section">{formatPlacePrice(place)}</AppText>{' '}
              {formatPriceUnit(place)}
            </AppText>
          ) : (
            <AppText variant="bodyStrong">{t('places.partnerBooking')}</AppText>
          )}
          <AppText variant="secondary" color="accent">
            {t('places.pledge')}
          </AppText>
        </Touchable>
        <Button label={t('places.book')} onPress={handleBook} style={styles.button} />
      </View>
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1, alignSelf: 'stretch', justifyContent: 'center' },
  button: { minWidth: '34%' },
});

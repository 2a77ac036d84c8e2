import { formatPrice } from '@wendwell/functions/domain/money';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../components/AppText';
import IconTile from '../components/IconTile';
import { spacing } from '../theme/theme';
import { formatCountry, joinDetails } from '../translations/formatters';
import { formatPeriod } from './donationService';

/** A row of a ListGroup. The amount moves below the name when both do not fit on one line. */
export default function DonationRow({ donation }) {
  const { i18n } = useTranslation();

  return (
    <View style={styles.row}>
      <IconTile icon="earth" />
      <View style={styles.texts}>
        <View style={styles.heading}>
          <AppText variant="bodyStrong" style={styles.name}>
            {donation.projectName}
          </AppText>
          <AppText variant="bodyStrong">
            {formatPrice(donation.amount, donation.currency, i18n.language)}
          </AppText>
        </View>
        <AppText variant="secondary">
          {joinDetails([formatCountry(donation.countryCode), formatPeriod(donation.period)])}
        </AppText>
        {donation.note && <AppText variant="secondary">{donation.note}</AppText>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md, padding: 14 },
  texts: { flex: 1, gap: 2 },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  name: { flexShrink: 1 },
});

import { formatPrice } from '@wendwell/functions/domain/money';
import { useTranslation } from 'react-i18next';
import AppText from '../components/AppText';
import ListRow from '../components/ListRow';
import { formatCountry, joinDetails } from '../translations/formatters';
import { formatPeriod } from './donationService';

export default function DonationRow({ donation, onPress }) {
  const { i18n } = useTranslation();
  const details = joinDetails([formatCountry(donation.countryCode), formatPeriod(donation.period)]);

  return (
    <ListRow
      icon="earth"
      title={donation.projectName}
      subtitle={donation.note ? `${details}\n${donation.note}` : details}
      accessory={
        <AppText variant="bodyStrong">
          {formatPrice(donation.amount, donation.currency, i18n.language)}
        </AppText>
      }
      onPress={onPress}
    />
  );
}

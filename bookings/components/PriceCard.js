import { isStay } from '@wendwell/functions/domain/booking';
import { formatPrice } from '@wendwell/functions/domain/money';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Card from '../../common/components/Card';
import { createThemedStyles } from '../../common/theme/createThemedStyles';
import AmountRow from './AmountRow';

/** The breakdown of `quote`, from getBookingQuote or a paid booking, above `children`. */
export default function PriceCard({ quote, category, totalLabel, children }) {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const { unitPrice, unitCount, amount, currency } = quote;
  const units = t(isStay({ category }) ? 'bookings.nights' : 'bookings.guestCount', {
    count: unitCount,
  });

  return (
    <Card>
      <AmountRow
        label={`${formatPrice(unitPrice, currency, i18n.language)} × ${units}`}
        amount={amount}
        currency={currency}
      />
      <View style={styles.divider} />
      <AmountRow label={totalLabel} amount={amount} currency={currency} variant="row" />
      {children}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import { formatDate } from '../../common/translations/formatters';
import { formatReference } from '../services/bookingFormatters';
import AmountRow from './AmountRow';
import PriceCard from './PriceCard';
import RefundTerms from './RefundTerms';

/** What was paid and refunded for an in-app booking. */
export default function BookingReceipt({ booking }) {
  const { t } = useTranslation();
  const { refundStatus } = booking;

  return (
    <>
      <PriceCard quote={booking} category={booking.category} totalLabel={t('bookings.paid')}>
        {refundStatus && (
          <AmountRow
            label={t(`bookings.refundStatuses.${refundStatus}`)}
            amount={booking.refundAmount}
            currency={booking.currency}
            variant="row"
            color={refundStatus === 'refunded' ? 'accent' : 'warning'}
          />
        )}
        {refundStatus ? (
          <AppText variant="secondary">{t('bookings.refundDelay')}</AppText>
        ) : (
          <RefundTerms quote={booking} />
        )}
      </PriceCard>
      <AppText variant="secondary" align="center" selectable>
        {t('bookings.reference', {
          reference: formatReference(booking.id),
          date: formatDate(booking.createdAt),
        })}
      </AppText>
    </>
  );
}

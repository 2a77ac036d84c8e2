import { getCancellationRefund } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import AppText from '../../common/components/AppText';
import { formatAmount } from '../services/bookingFormatters';

const TERMS_BY_PERCENT = { 0: 'none', 100: 'full' };

/** The refund terms of `quote`, from getBookingQuote or a paid booking. */
export default function RefundTerms({ quote }) {
  const { t } = useTranslation();
  const cancellationText = t(
    `bookings.refundTerms.${TERMS_BY_PERCENT[quote.refundPercent] ?? 'partial'}`,
    {
      percent: quote.refundPercent,
      amount: formatAmount(getCancellationRefund(quote), quote.currency),
    },
  );
  const requestTerms = [cancellationText, t('bookings.refundTerms.declined')];
  const sentences = [
    ...(quote.status === 'confirmed' ? [] : requestTerms),
    t('bookings.refundTerms.confirmed'),
    quote.refundNote,
  ];

  return (
    <AppText variant="secondary">
      <AppText variant="label">{t('bookings.refundTerms.title')}</AppText>{' '}
      {sentences.filter(Boolean).join(' ')}
    </AppText>
  );
}

import { zodResolver } from '@hookform/resolvers/zod';
import { usePreventRemove } from '@react-navigation/native';
import { BOOKING_LIMITS, getBookingQuote } from '@wendwell/functions/domain/booking';
import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import AppText from '../../common/components/AppText';
import Screen from '../../common/components/Screen';
import SectionHeader from '../../common/components/SectionHeader';
import { useShowToast } from '../../common/components/ToastProvider';
import { joinDetails } from '../../common/translations/formatters';
import { usePayment } from '../hooks/usePayment';
import { formatPartySize, formatSchedule } from '../services/bookingFormatters';
import { cardSchema } from '../services/cardForm';
import BookingHeading from './BookingHeading';
import CardFields from './CardFields';
import PaymentFooter from './PaymentFooter';
import PriceCard from './PriceCard';
import RefundTerms from './RefundTerms';

/** Takes the payment for `request`, and calls `onBooked(bookingId)`, which must keep its identity. */
export default function PaymentForm({ place, request, onBooked }) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const quote = getBookingQuote(request, place);
  const checkout = { place, request, quote };
  const payment = usePayment(checkout);
  const form = useForm({
    resolver: zodResolver(cardSchema),
    mode: 'onTouched',
    defaultValues: { number: '', expiry: '', securityCode: '', holderName: '' },
  });

  usePreventRemove(payment.status === 'paying', () =>
    showToast({ icon: 'hourglass', message: t('payment.pleaseWait') }),
  );

  useEffect(() => {
    if (payment.status === 'booked') onBooked(payment.bookingId);
  }, [payment.status, payment.bookingId, onBooked]);

  const handlePay = form.handleSubmit((card) => {
    Keyboard.dismiss();
    payment.payWithCard(card);
  });

  return (
    <Screen
      title={t('payment.title')}
      footer={<PaymentFooter payment={payment} checkout={checkout} onPay={handlePay} />}
    >
      <BookingHeading
        place={place}
        details={joinDetails([formatSchedule(request), formatPartySize(request.partySize)])}
      />
      <PriceCard quote={quote} category={place.category} totalLabel={t('bookings.total')}>
        <RefundTerms quote={quote} />
      </PriceCard>
      <SectionHeader title={t('payment.payByCard')} />
      <CardFields form={form} isEditable={payment.status !== 'paying'} />
      <AppText variant="secondary">
        {t('payment.explanation', { hours: BOOKING_LIMITS.answerHours })}
      </AppText>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Banner from '../../common/components/Banner';
import Button from '../../common/components/Button';
import ErrorBanner from '../../common/components/ErrorBanner';
import { useIsOnline } from '../../common/connectivity/useIsOnline';
import { OFFLINE_ERROR } from '../../common/firebase/errors';
import { getErrorMessage } from '../../common/translations/getErrorMessage';
import { formatAmount } from '../services/bookingFormatters';
import ExistingBookingBanner from './ExistingBookingBanner';
import PendingPaymentBanner from './PendingPaymentBanner';

/** The Pay button, under the state of `payment` from usePayment. */
export default function PaymentFooter({ payment: { status, error }, checkout, onPay }) {
  const { t } = useTranslation();
  const { place, request, quote } = checkout;
  const isOnline = useIsOnline();
  // On a small phone the keyboard and a banner would leave no room for the field.
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const canPay = status === 'idle' || status === 'notCharged';

  const notice =
    status === 'notCharged' ? (
      <Banner
        icon="alert-circle"
        tone="danger"
        title={t('payment.notCharged')}
        message={error && getErrorMessage(error)}
      />
    ) : (
      <ExistingBookingBanner placeId={place.id} startDate={request.startDate} />
    );

  return (
    <>
      {!isOnline && <ErrorBanner error={OFFLINE_ERROR} />}
      {canPay && !isKeyboardVisible && notice}
      <PendingPaymentBanner />
      <Button
        label={
          canPay
            ? t('payment.pay', { amount: formatAmount(quote.amount, quote.currency) })
            : t('payment.inProgress')
        }
        icon="lock-closed"
        isLoading={!canPay}
        disabled={!isOnline}
        onPress={onPay}
      />
    </>
  );
}

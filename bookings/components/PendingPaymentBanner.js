import { useTranslation } from 'react-i18next';
import Banner from '../../common/components/Banner';
import { usePendingPayment } from '../hooks/usePendingPayment';

/** Renders nothing unless a payment's outcome is being checked. */
export default function PendingPaymentBanner() {
  const { t } = useTranslation();
  const [pendingPayment] = usePendingPayment();
  if (!pendingPayment) return null;

  return (
    <Banner
      icon="hourglass"
      tone="warning"
      title={t('payment.checkingTitle')}
      message={t('payment.checkingMessage', { placeName: pendingPayment.placeName })}
    />
  );
}

import { getCancellationRefund } from '@wendwell/functions/domain/booking';
import { useTranslation } from 'react-i18next';
import Card from '../../common/components/Card';
import ConfirmSheet from '../../common/components/ConfirmSheet';
import { useCancelBooking } from '../hooks/useCancelBooking';
import AmountRow from './AmountRow';

export default function CancelBookingSheet({ booking, onClose }) {
  const { t } = useTranslation();
  const cancellation = useCancelBooking();
  const { amount, currency } = booking;

  return (
    <ConfirmSheet
      title={t('bookings.cancelTitle')}
      message={t('bookings.cancelMessage')}
      confirmLabel={t('bookings.confirmCancel')}
      cancelLabel={t('bookings.keepRequest')}
      isLoading={cancellation.isPending}
      error={cancellation.error}
      onConfirm={() => cancellation.mutate(booking.id, { onSuccess: onClose })}
      onClose={onClose}
    >
      <Card>
        <AmountRow label={t('bookings.paid')} amount={amount} currency={currency} />
        <AmountRow
          label={t('bookings.yourRefund', { percent: booking.refundPercent })}
          amount={getCancellationRefund(booking)}
          currency={currency}
          variant="row"
        />
      </Card>
    </ConfirmSheet>
  );
}
